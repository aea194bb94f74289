import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { getPottyCountdown } from "@/features/potty/getPottySuggestion";
import { getLocalDate } from "@/features/time/calendar";
import { formatDuration } from "@/features/time/formatDuration";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { useQuickLog } from "@/hooks/logging/useQuickLog";
import { useRepeatGuard } from "@/hooks/logging/useRepeatGuard";
import { useCalendar, useNow } from "@/hooks/useClock";
import { selectPottySuggestion } from "@/store/selectors/pottySelectors";
import { HabitHint } from "./HabitHint";

const RING_PROPS = { size: 76, strokeWidth: 8 };
const MAX_RING_MINUTES = 120;

function CountdownRing({ progress, isOverdue, minuteCount }) {
  const [figure, unit] =
    minuteCount > MAX_RING_MINUTES
      ? formatDuration(minuteCount * MINUTE_MS).split(" ")
      : [minuteCount, "min"];
  return (
    <View accessible aria-label={isOverdue ? "Due now" : `In ${formatDuration(minuteCount * MINUTE_MS)}`}>
      <ProgressRing
        {...RING_PROPS}
        progress={Math.max(progress, 0.005)}
        color={isOverdue ? "warning" : "primary"}
      >
        <AppText variant="cardTitle" color={isOverdue ? "warning" : "text"} isTabular isCompact>
          {isOverdue ? "Now" : figure}
        </AppText>
        {!isOverdue && unit && (
          <AppText variant="caption" isCompact style={styles.unit}>
            {unit}
          </AppText>
        )}
      </ProgressRing>
    </View>
  );
}

function FirstPottyPrompt() {
  return (
    <View style={styles.row}>
      <ProgressRing {...RING_PROPS} progress={0}>
        <Icon name="paw" size={28} color="primary" />
      </ProgressRing>
      <View style={styles.text}>
        <AppText variant="label">Next potty</AppText>
        <AppText variant="cardTitle">Start with one tap</AppText>
        <AppText variant="secondary">Log a pee or poop below, and the next break shows here.</AppText>
      </View>
    </View>
  );
}

/** Names the day of a time that passed before today, which would otherwise read as later today. */
function getSuggestionLabel({ suggestedAt, isRetry }, { today, timeZone, formatter }) {
  if (suggestedAt >= today.startAt) return isRetry ? "Try again" : "Next potty";
  return `Due ${formatter.formatRelativeDate(getLocalDate(suggestedAt, timeZone), "short")}`;
}

export function NextPotty({ dog }) {
  const now = useNow();
  const calendar = useCalendar();
  const { logType } = useQuickLog(dog.id);
  const logAttempt = useRepeatGuard(() => logType("pottyAttempt"));
  const suggestion = useSelector((state) => selectPottySuggestion(state, dog.id));
  if (!suggestion) return <FirstPottyPrompt />;

  const countdown = getPottyCountdown(suggestion, now);
  const [clockTime, dayPeriod] = calendar.formatter.formatTime(suggestion.suggestedAt).split(" ");
  return (
    <View testID="next-potty" style={styles.row}>
      <CountdownRing {...countdown} />
      <View style={styles.text}>
        <View style={styles.timeRow}>
          <View accessible>
            <AppText variant="label" isCompact>
              {getSuggestionLabel(suggestion, calendar)}
            </AppText>
            <AppText variant={dayPeriod ? "pageTitle" : "figure"} isTabular isCompact>
              {clockTime}
              {dayPeriod && <AppText variant="badge" isCompact>{` ${dayPeriod}`}</AppText>}
            </AppText>
          </View>
          <Button label="Didn’t go" variant="tonal" isSmall onPress={logAttempt} />
        </View>
        {countdown.isOverdue && countdown.minuteCount > 0 && (
          <AppText variant="control" color="warning">
            {formatDuration(countdown.minuteCount * MINUTE_MS)} past the suggested time
          </AppText>
        )}
        <HabitHint dogId={dog.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
  timeRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "space-between",
  },
  unit: { marginTop: -3 },
});
