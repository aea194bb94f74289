import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { PendingDot } from "@/components/sync/PendingDot";
import { ListRow } from "@/components/ui/ListRow";
import { LOG_TYPES } from "@/features/entries/entryTypes";
import { useMemberName } from "@/hooks/useDog";
import { ROUTES } from "@/navigation/routeNames";
import { selectStoredRecord } from "@/store/selectors/recordSelectors";
import { joinDetails } from "@/utils/text";

/** A given dose in Log. A deleted medication's tombstone still supplies the name. */
export function GivenDoseRow({ mark }) {
  const navigation = useNavigation();
  const medication = useSelector((state) =>
    selectStoredRecord(state, mark.dogId, "medications", mark.medicationId),
  );
  const memberName = useMemberName(mark.dogId, mark.byUserId);
  return (
    <ListRow
      title={medication?.name ?? LOG_TYPES.dose.label}
      subtitle={joinDetails([mark.dose, memberName])}
      accessory={<PendingDot collection="doses" record={mark} />}
      hasChevron={false}
      onPress={() =>
        navigation.navigate(ROUTES.medication, { recordId: mark.medicationId, dueAt: mark.dueAt })
      }
    />
  );
}
