import { greatest, max, nice, ticks } from "d3-array";
import { Fragment, useState } from "react";
import { Circle, Line, Rect } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { useFormatter } from "@/hooks/useClock";
import { useTheme } from "@/theme/useTheme";
import { formatCount } from "@/utils/text";
import { getDayLabels } from "./chartAxes";
import { ChartCanvas } from "./ChartCanvas";
import { ChartText } from "./ChartText";
import { SelectedDayRow } from "./SelectedDayRow";

const PLOT_TOP = 16;
const PLOT_BOTTOM = 96;
const CHART_HEIGHT = 116;
const AXIS_WIDTH = 26;
const MIN_BAR_HEIGHT = 3;

function summarizeValues({ days, values, formatValue, formatter }) {
  const loggedIndexes = [...values.keys()].filter((index) => values[index] !== null);
  const describeDay = (index) =>
    `${formatter.formatRelativeDate(days[index].date)}: ${formatValue(values[index])}`;
  if (loggedIndexes.length === 0) return "Nothing logged";
  if (days.length <= 7) return loggedIndexes.map(describeDay).join(". ");
  const highestIndex = greatest(loggedIndexes, (index) => values[index]);
  return `${formatCount(loggedIndexes.length, "day")} logged. Highest, ${describeDay(highestIndex)}. Latest, ${describeDay(loggedIndexes.at(-1))}`;
}

/** One bar per day. A null value is a day that was not logged, and is drawn as a dot and not as zero. */
export function DailyBarChart({
  title,
  days,
  values,
  color,
  zeroColor = color,
  fractionDigits = 0,
  formatValue,
}) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedIndex = days.findIndex((day) => day.date === selectedDate);
  // A week has room for a label on each bar. Longer ranges get a value axis instead.
  const hasBarLabels = days.length <= 7;
  const plotLeft = hasBarLabels ? 0 : AXIS_WIDTH;
  const highestValue = Math.max(1, max(values) ?? 0);
  const axisMax = hasBarLabels ? highestValue : nice(0, highestValue, 3)[1];
  const axisTicks = hasBarLabels ? [] : ticks(0, axisMax, 3).filter(Number.isInteger);
  const getY = (value) => PLOT_BOTTOM - (value / axisMax) * (PLOT_BOTTOM - PLOT_TOP);
  const getSlotWidth = (width) => (width - plotLeft) / days.length;

  function selectDay({ x, width }) {
    const date = days[Math.floor((x - plotLeft) / getSlotWidth(width))]?.date;
    setSelectedDate(date === selectedDate ? null : date);
  }

  function renderBar(index, centerX, barWidth) {
    const value = values[index];
    if (value === null)
      return (
        <Circle cx={centerX} cy={PLOT_BOTTOM - 2} r={Math.min(2, barWidth / 2)} fill={colors.textSecondary} />
      );
    const barHeight = Math.max(MIN_BAR_HEIGHT, PLOT_BOTTOM - getY(value));
    return (
      <>
        <Rect
          x={centerX - barWidth / 2}
          y={PLOT_BOTTOM - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(7, barWidth / 2, barHeight / 2)}
          fill={colors[value === 0 ? zeroColor : color]}
          fillOpacity={selectedIndex === -1 || selectedIndex === index ? 0.82 : 0.3}
        />
        {hasBarLabels && (
          <ChartText isValue x={centerX} y={PLOT_BOTTOM - barHeight - 5}>
            {formatter.formatNumber(value, fractionDigits)}
          </ChartText>
        )}
      </>
    );
  }

  function renderContent(width) {
    const slotWidth = getSlotWidth(width);
    const getCenterX = (index) => plotLeft + (index + 0.5) * slotWidth;
    return (
      <>
        {axisTicks.map((tick) => (
          <Fragment key={tick}>
            <Line x1={plotLeft} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
            <ChartText x={plotLeft - 5} y={getY(tick) + 4} textAnchor="end">
              {tick}
            </ChartText>
          </Fragment>
        ))}
        {days.map((day, index) => (
          <Fragment key={day.date}>
            {renderBar(index, getCenterX(index), Math.min(28, slotWidth * 0.7))}
          </Fragment>
        ))}
        {getDayLabels(days, formatter).map(({ index, text }) => (
          <ChartText key={index} x={getCenterX(index)} y={CHART_HEIGHT - 3}>
            {text}
          </ChartText>
        ))}
      </>
    );
  }

  return (
    <>
      <ChartCanvas
        height={CHART_HEIGHT}
        summary={`${title}. ${summarizeValues({ days, values, formatValue, formatter })}`}
        renderContent={renderContent}
        onTap={selectDay}
      />
      {values.includes(null) && <AppText variant="caption">A dot is a day with nothing logged.</AppText>}
      {selectedIndex !== -1 && (
        <SelectedDayRow
          date={selectedDate}
          valueText={values[selectedIndex] === null ? "not logged" : formatValue(values[selectedIndex])}
        />
      )}
    </>
  );
}
