import { useNavigation } from "@react-navigation/native";
import { PendingDot } from "@/components/sync/PendingDot";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { describeEntryFields, formatEntryDuration } from "@/features/entries/describeEntry";
import { ENTRY_TYPES, isRunningTimer } from "@/features/entries/entryTypes";
import { describeEntryContext } from "@/features/log/describeEntryContext";
import { useMemberName } from "@/hooks/useDog";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { ROUTES } from "@/navigation/routeNames";
import { selectNearbyEntries } from "@/store/selectors/entrySelectors";
import { joinDetails } from "@/utils/text";

/** An entry's title, details, author, pending dot and length. It opens the entry, or its running timer. */
export function EntryRow({
  entry,
  leading,
  timeText,
  durationMs = entry.endAt && entry.endAt - entry.startAt,
}) {
  const navigation = useNavigation();
  const authorName = useMemberName(entry.dogId, entry.authorId);
  const contextText = useFocusedSelector((state) =>
    describeEntryContext(entry, selectNearbyEntries(state, entry)),
  );
  const isRunning = isRunningTimer(entry);

  function openEntry() {
    if (isRunning) navigation.navigate(ROUTES.timer, { type: entry.type });
    else navigation.push(ROUTES.entry, { entryId: entry.id });
  }

  return (
    <ListRow
      leading={leading}
      title={ENTRY_TYPES[entry.type].label}
      subtitle={joinDetails([timeText, describeEntryFields(entry), contextText, authorName])}
      detail={entry.note}
      detailColor="text"
      hasChevron={false}
      onPress={openEntry}
      accessory={
        <>
          <PendingDot collection="entries" record={entry} />
          {isRunning && <Badge label="Running" />}
          {durationMs !== null && (
            <AppText variant="row">{formatEntryDuration(entry.type, durationMs)}</AppText>
          )}
        </>
      }
    />
  );
}
