import { useNavigation } from "@react-navigation/native";
import { max } from "d3-array";
import { useState } from "react";
import { Rect } from "react-native-svg";
import { ChartCanvas } from "@/components/charts/ChartCanvas";
import { ChartText } from "@/components/charts/ChartText";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { formatClusterHours } from "@/features/insights/describeInsights";
import { useFormatter } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { getTint } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";
import { formatCount } from "@/utils/text";

const COLUMN_COUNT = 8;
const ROW_HEIGHT = 44;
const CELL_GAP = 4;

function HourCell({ hour, count, highestCount, columnWidth, isSelected }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const x = (hour % COLUMN_COUNT) * columnWidth;
  const y = Math.floor(hour / COLUMN_COUNT) * ROW_HEIGHT;
  const isHighest = count > 0 && count === highestCount;
  // Tints stay light or are solid, so that one of the two text colours always has enough contrast.
  const accidentFill = isHighest
    ? colors.accident
    : getTint(colors.accident, 0.12 + (0.33 * count) / highestCount);
  const textProps = {
    x: x + columnWidth / 2,
    ...(count > 0 && { fill: isHighest ? colors.onPrimary : colors.text }),
  };
  return (
    <>
      <Rect
        x={x + CELL_GAP / 2}
        y={y + CELL_GAP / 2}
        width={columnWidth - CELL_GAP}
        height={ROW_HEIGHT - CELL_GAP}
        rx={8}
        fill={count > 0 ? accidentFill : colors.background}
        stroke={isSelected ? colors.text : "none"}
        strokeWidth={2}
      />
      <ChartText {...textProps} isValue={count > 0} y={y + (count > 0 ? 20 : 26)}>
        {formatter.formatHour(hour)}
      </ChartText>
      {count > 0 && <ChartText {...textProps} y={y + 33}>{`×${count}`}</ChartText>}
    </>
  );
}

export function AccidentHeatmapCard({ accidentsByHour, cluster }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [selectedHour, setSelectedHour] = useState(null);
  const counts = accidentsByHour.map((accidents) => accidents.length);
  const formatHourRange = (hour) => formatClusterHours({ startHour: hour, endHour: hour + 1 }, formatter);
  const describeHour = (hour) => `${formatHourRange(hour)}: ${formatCount(counts[hour], "accident")}`;
  const summary =
    [...counts.keys()]
      .filter((hour) => counts[hour] > 0)
      .map(describeHour)
      .join(". ") || "No accidents";

  function selectHour({ x, y, width }) {
    const hour = Math.floor(y / ROW_HEIGHT) * COLUMN_COUNT + Math.floor((x / width) * COLUMN_COUNT);
    setSelectedHour(hour in counts && hour !== selectedHour ? hour : null);
  }

  function openAccidents() {
    const entryIds = accidentsByHour[selectedHour].map((entry) => entry.id);
    navigation.navigate(ROUTES.evidence, {
      type: "accident",
      title: `Accidents from ${formatHourRange(selectedHour)}`,
      evidence: formatCount(entryIds.length, "accident"),
      entryIds,
    });
  }

  return (
    <Card title="Accidents by hour" caption={cluster && `Peak ${formatClusterHours(cluster, formatter)}`}>
      <ChartCanvas
        height={3 * ROW_HEIGHT}
        summary={`Accidents by hour. ${summary}`}
        onTap={selectHour}
        renderContent={(width) =>
          counts.map((count, hour) => (
            <HourCell
              key={hour}
              hour={hour}
              count={count}
              highestCount={Math.max(1, max(counts))}
              columnWidth={width / COLUMN_COUNT}
              isSelected={hour === selectedHour}
            />
          ))
        }
      />
      {selectedHour !== null && (
        <Notice
          icon="clock-outline"
          message={describeHour(selectedHour)}
          actionLabel={counts[selectedHour] > 0 ? "See entries" : null}
          onAction={openAccidents}
        />
      )}
    </Card>
  );
}
