import { FlashList } from "@shopify/flash-list";
import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GivenDoseRow } from "@/components/medications/GivenDoseRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useFormatter } from "@/hooks/useClock";
import { useFontScale } from "@/hooks/useWindowLayout";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { EntryRow } from "./EntryRow";
import { EntryTypeDisc } from "./EntryTypeDisc";

function DayHeading({ date }) {
  const styles = useStyles();
  return (
    <AppText variant="label" role="heading" style={styles.dayHeading}>
      {useFormatter().formatDayHeading(date)}
    </AppText>
  );
}

const TimelineEntry = memo(function TimelineEntry({ entry, at, durationMs }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const fontScale = useFontScale(COMPACT_MAX_FONT_SCALE);
  const isSplit = entry.endAt === null ? at > entry.startAt : durationMs < entry.endAt - entry.startAt;
  const startText = formatter.formatTime(entry.startAt);
  const spanText =
    entry.endAt === null ? `Since ${startText}` : `${startText} to ${formatter.formatTime(entry.endAt)}`;

  return (
    <View testID="timeline-entry" style={styles.row}>
      <AppText variant="control" color="textSecondary" isTabular isCompact style={{ width: 40 * fontScale }}>
        {formatter.formatTime(at)}
      </AppText>
      <View style={styles.track}>
        <View style={styles.line} />
        <View style={styles.discBacking}>
          <EntryTypeDisc type={entry.type} />
        </View>
      </View>
      <Card style={styles.card}>
        {entry.mark ? (
          <GivenDoseRow mark={entry.mark} />
        ) : (
          <EntryRow entry={entry} durationMs={durationMs} timeText={isSplit && spanText} />
        )}
      </Card>
    </View>
  );
});

function renderRow({ item: row }) {
  if (row.kind === "day") return <DayHeading date={row.date} />;
  return <TimelineEntry entry={row.entry} at={row.at} durationMs={row.durationMs} />;
}

/** A virtualised day-by-day list of the rows from buildLogRows. Other props go to FlashList. */
export function Timeline({ rows, ...listProps }) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      // A new entry appears at the top, where FlashList would otherwise keep it scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACING.gutter,
        paddingBottom: insets.bottom + SPACING.gutter,
      }}
      {...listProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  dayHeading: { paddingTop: 18, paddingBottom: 5, paddingHorizontal: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: 9 },
  track: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  line: { position: "absolute", top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  discBacking: { borderRadius: 999, backgroundColor: colors.surface },
  card: { flex: 1, marginVertical: 4, paddingVertical: 0 },
}));
