import { StyleSheet, View } from "react-native";
import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { formatStopwatch } from "@/features/time/formatDuration";
import { HOUR_MS } from "@/features/time/timeUnits";
import { useElapsedMs } from "@/hooks/useClock";
import { useIsShortScreen } from "@/hooks/useWindowLayout";
import { EntryTypeDisc } from "./EntryTypeDisc";

const IDLE_TIMER = { startAt: 0, endAt: 0 };

/** A large stopwatch for `timer` ({ startAt, endAt }, or null when idle). The ring is full at fullMs. */
export function StopwatchRing({ type, timer, fullMs, caption }) {
  const elapsedMs = useElapsedMs(timer ?? IDLE_TIMER);
  const size = useIsShortScreen() ? 212 : 232;
  const fontSize = size * (elapsedMs < HOUR_MS ? 0.22 : 0.16);
  return (
    <View accessible role="timer" style={styles.container}>
      <ProgressRing
        size={size}
        strokeWidth={14}
        progress={elapsedMs / fullMs}
        color={ENTRY_TYPES[type].color}
      >
        <EntryTypeDisc type={type} size={size * 0.19} />
        <AppText
          variant="figure"
          isTabular
          allowFontScaling={false}
          style={[styles.figure, { fontSize, lineHeight: size * 0.25 }]}
        >
          {formatStopwatch(elapsedMs)}
        </AppText>
        <AppText
          variant="secondary"
          align="center"
          numberOfLines={2}
          isCompact
          style={[styles.caption, { maxWidth: size * 0.66 }]}
        >
          {caption}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingTop: 6, paddingBottom: 10 },
  caption: { marginBottom: 16 },
  figure: { letterSpacing: -1.2 },
});
