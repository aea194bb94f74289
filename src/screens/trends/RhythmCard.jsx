import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { getDayLabels } from "@/components/charts/chartAxes";
import { ChartCanvas } from "@/components/charts/ChartCanvas";
import { ChartText } from "@/components/charts/ChartText";
import { SelectedDayRow } from "@/components/charts/SelectedDayRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { MINUTES_PER_DAY } from "@/features/time/timeUnits";
import { getDailyRhythm } from "@/features/trends/getDailyRhythm";
import { useCalendar, useFocusedNow } from "@/hooks/useClock";
import { useTheme } from "@/theme/useTheme";
import { formatCount } from "@/utils/text";
import { createSpanPath, POINT_PATH_CREATORS } from "./rhythmShapes";

const LAYOUTS_BY_DAY_COUNT = {
  7: { rowHeight: 25, barHeight: 19, pointSize: 3.5, labelWidth: 32 },
  30: { rowHeight: 10, barHeight: 8, pointSize: 2.6, labelWidth: 44 },
  90: { rowHeight: 5, barHeight: 4, pointSize: 1.9, labelWidth: 44 },
};
const SPAN_OPACITIES = { sleep: 0.24, crate: 0.62, walk: 0.62, play: 0.62 };
const AXIS_HOURS = [0, 6, 12, 18];
const AXIS_HEIGHT = 16;

function describeCounts(entries) {
  const countType = (type) => formatCount(entries.filter((entry) => entry.type === type).length, type);
  return entries.length > 0 ? Object.keys(POINT_PATH_CREATORS).map(countType).join(", ") : "not logged";
}

function SeriesPath({ type, path }) {
  const { colors } = useTheme();
  const outlineColor = type in POINT_PATH_CREATORS ? colors.surface : "none";
  return (
    <Path
      d={path}
      fill={colors[ENTRY_TYPES[type].color]}
      fillOpacity={SPAN_OPACITIES[type] ?? 1}
      stroke={outlineColor}
      strokeWidth={0.6}
    />
  );
}

function LegendItem({ type }) {
  const path = POINT_PATH_CREATORS[type]?.(6, 6, 4) ?? createSpanPath({ x: 0, y: 1, width: 12, height: 10 });
  return (
    <View style={styles.legendItem}>
      <Svg width={12} height={12}>
        <SeriesPath type={type} path={path} />
      </Svg>
      <AppText variant="caption">{ENTRY_TYPES[type].label}</AppText>
    </View>
  );
}

export function RhythmCard({ dogName, periods }) {
  const { colors } = useTheme();
  const now = useFocusedNow();
  const { timeZone, formatter } = useCalendar();
  const [selectedDate, setSelectedDate] = useState(null);
  const seriesList = useMemo(() => getDailyRhythm(periods, { now, timeZone }), [now, periods, timeZone]);
  const { days, entries, entriesByDay } = periods.current;
  const { rowHeight, barHeight, pointSize, labelWidth } = LAYOUTS_BY_DAY_COUNT[days.length];
  const selectedIndex = days.findIndex((day) => day.date === selectedDate);
  const getTop = (dayIndex) => dayIndex * rowHeight + 1;

  function renderContent(width) {
    const getX = (minute) => labelWidth + Math.round((minute / MINUTES_PER_DAY) * (width - labelWidth - 1));
    const createSpan = ({ dayIndex, startMinute, endMinute }) =>
      createSpanPath({
        x: getX(startMinute),
        y: getTop(dayIndex),
        width: Math.max(2, getX(endMinute) - getX(startMinute)),
        height: barHeight,
      });
    const createRow = (dayIndex) => createSpan({ dayIndex, startMinute: 0, endMinute: MINUTES_PER_DAY });
    const createMark = (type, mark) =>
      POINT_PATH_CREATORS[type]?.(getX(mark.startMinute), getTop(mark.dayIndex) + barHeight / 2, pointSize) ??
      createSpan(mark);

    return (
      <>
        <Path d={[...days.keys()].map(createRow).join("")} fill={colors.background} />
        {seriesList.map(({ type, marks }) => (
          <SeriesPath key={type} type={type} path={marks.map((mark) => createMark(type, mark)).join("")} />
        ))}
        {selectedIndex !== -1 && (
          <Path d={createRow(selectedIndex)} fill="none" stroke={colors.primary} strokeWidth={1.5} />
        )}
        {getDayLabels(days, formatter).map(({ index, text }) => (
          <ChartText key={index} x={0} y={getTop(index) + barHeight / 2 + 4} textAnchor="start">
            {text}
          </ChartText>
        ))}
        {AXIS_HOURS.map((hour) => (
          <ChartText
            key={hour}
            x={getX(hour * 60)}
            y={getTop(days.length) + AXIS_HEIGHT - 4}
            textAnchor="start"
          >
            {formatter.formatMinuteOfDay(hour * 60)}
          </ChartText>
        ))}
      </>
    );
  }

  return (
    <Card title={`${dogName}’s daily rhythm`}>
      <ChartCanvas
        height={getTop(days.length) + AXIS_HEIGHT}
        summary={`Daily rhythm, one row for each of ${days.length} days: ${describeCounts(entries)}. The usual times are listed under A typical day.`}
        renderContent={renderContent}
        onTap={({ y }) => setSelectedDate(days[Math.floor(y / rowHeight)]?.date)}
      />
      <View aria-hidden style={styles.legend}>
        {seriesList.map(({ type }) => (
          <LegendItem key={type} type={type} />
        ))}
      </View>
      {selectedIndex !== -1 && (
        <SelectedDayRow date={selectedDate} valueText={describeCounts(entriesByDay[selectedIndex])} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", rowGap: 6 },
  legendItem: { minWidth: "25%", paddingRight: 6, flexDirection: "row", alignItems: "center", gap: 5 },
});
