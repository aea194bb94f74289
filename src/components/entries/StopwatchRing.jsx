import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { formatStopwatch } from "@/features/time/formatDuration";
import { HOUR_MS } from "@/features/time/timeUnits";
import { useElapsedMs } from "@/hooks/useClock";
import { SHORT_SCREEN_HEIGHT } from "@/theme/metrics";
import { EntryTypeDisc } from "./EntryTypeDisc";

const IDLE_TIMER = { startAt: 0, endAt: 0 };

/** A large stopwatch for `timer` ({ startAt, endAt }, or null when idle). The ring is full at fullMs. */
export function StopwatchRing({ type, timer, fullMs, caption }) {
  const elapsedMs = useElapsedMs(timer ?? IDLE_TIMER);
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 204 : 232;
  const fontSize = size * (elapsedMs < HOUR_MS ? 0.22 : 0.16);
  return (
    <View accessible role="timer" style={styles.container}>
      <ProgressRing
        size={size}
        strokeWidth={14}
        progress={elapsedMs / fullMs}
        color={ENTRY_TYPES[type].color}
      >
        <EntryTypeDisc type={type} size={46} />
        <AppText variant="figure" isTabular allowFontScaling={false} style={[styles.figure, { fontSize }]}>
          {formatStopwatch(elapsedMs)}
        </AppText>
        <AppText
          variant="secondary"
          align="center"
          numberOfLines={2}
          isCompact
          style={{ maxWidth: size * 0.66 }}
        >
          {caption}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingTop: 6, paddingBottom: 10 },
  figure: { lineHeight: 62, letterSpacing: -1.2 },
});
