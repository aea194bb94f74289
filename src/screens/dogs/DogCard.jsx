import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { DogAvatar } from "@/components/dogs/DogAvatar";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { DetailsText } from "@/components/ui/DetailsText";
import { Icon } from "@/components/ui/Icon";
import { StatStrip } from "@/components/ui/StatStrip";
import { formatAge } from "@/features/dogs/dogProfile";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { summarizeDay } from "@/features/entries/summarizeDay";
import { formatDuration, formatTimeSince } from "@/features/time/formatDuration";
import { useCalendar, useNow } from "@/hooks/useClock";
import { useOpenDog } from "@/hooks/useOpenDog";
import { useRecentEntries } from "@/hooks/useRecentEntries";
import { useIsLargeText } from "@/hooks/useWindowLayout";
import { selectIsOwner } from "@/store/selectors/dogSelectors";
import { selectRunningTimers } from "@/store/selectors/entrySelectors";
import { selectLastPottyAt, selectPottySuggestion } from "@/store/selectors/pottySelectors";
import { selectDownloadProgress } from "@/store/selectors/syncSelectors";
import { joinDetails } from "@/utils/text";

function formatNextPotty(suggestion, now, formatter) {
  if (!suggestion) return "—";
  return suggestion.suggestedAt <= now ? "Now" : formatter.formatTime(suggestion.suggestedAt);
}

function DogStats({ dogId }) {
  const now = useNow();
  const { today, formatter } = useCalendar();
  const { entries } = useRecentEntries(dogId, 1);
  const lastPottyAt = useSelector((state) => selectLastPottyAt(state, dogId));
  const suggestion = useSelector((state) => selectPottySuggestion(state, dogId));
  const timer = useSelector((state) => selectRunningTimers(state, dogId).at(-1));
  const activityStat = timer
    ? { label: ENTRY_TYPES[timer.type].runningLabel, value: formatTimeSince(timer.startAt, now) }
    : { label: "Walked today", value: formatDuration(summarizeDay({ entries, day: today, now }).walkMs) };

  return (
    <StatStrip
      stats={[
        { label: "Last potty", value: lastPottyAt ? `${formatTimeSince(lastPottyAt, now)} ago` : "—" },
        { label: "Next potty", value: formatNextPotty(suggestion, now, formatter) },
        activityStat,
      ]}
    />
  );
}

export function DogCard({ dog }) {
  const openDog = useOpenDog();
  const { today } = useCalendar();
  const isOwner = useSelector((state) => selectIsOwner(state, dog.id));
  const downloadProgress = useSelector((state) => selectDownloadProgress(state, dog.id));
  const isLargeText = useIsLargeText();
  const roleBadge = !isOwner && <Badge label="Caregiver" />;
  const subtitle =
    downloadProgress < 1
      ? "Fetching records…"
      : joinDetails([dog.breed, formatAge(dog.birthDate, today.date)]);

  return (
    <AppPressable isWide testID="dog-card" onPress={() => openDog(dog.id)}>
      <Card isHero style={styles.card}>
        <View style={styles.row}>
          <DogAvatar dogId={dog.id} size={62} />
          <View style={styles.text}>
            <AppText variant="name" isCompact>
              {dog.name}
            </AppText>
            {subtitle !== "" && <DetailsText text={subtitle} />}
            {isLargeText && <View style={styles.row}>{roleBadge}</View>}
          </View>
          {!isLargeText && roleBadge}
          <Icon name="chevron-right" color="textSecondary" />
        </View>
        {downloadProgress < 1 ? (
          <ProgressBar label="Download" progress={downloadProgress} />
        ) : (
          <DogStats dogId={dog.id} />
        )}
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 15 },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1, marginLeft: 6 },
});
