import { Fragment } from "react";
import { Circle, Line, Polyline } from "react-native-svg";
import { ChartCanvas } from "@/components/charts/ChartCanvas";
import { ChartText } from "@/components/charts/ChartText";
import { useTheme } from "@/theme/useTheme";

const MARGIN = 6;
const AXIS_WIDTH = 16;
const AXIS_SCORES = [1, 2, 3, 4, 5];

/** Scores from 1 to 5, oldest first. Without hasAxis it is a sparkline. */
export function ScoreLine({ scores, height, hasAxis = false }) {
  const { colors } = useTheme();
  const plotLeft = MARGIN + (hasAxis ? AXIS_WIDTH : 0);
  const getY = (score) => height - MARGIN - ((score - 1) / 4) * (height - 2 * MARGIN);

  function renderContent(width) {
    const getX = (index) =>
      plotLeft + (scores.length > 1 ? index / (scores.length - 1) : 0.5) * (width - plotLeft - MARGIN);
    const points = scores.map((score, index) => [getX(index), getY(score)]);
    return (
      <>
        {hasAxis &&
          AXIS_SCORES.map((score) => (
            <Fragment key={score}>
              <Line x1={AXIS_WIDTH} x2={width} y1={getY(score)} y2={getY(score)} stroke={colors.border} />
              <ChartText x={5} y={getY(score) + 4}>
                {score}
              </ChartText>
            </Fragment>
          ))}
        <Polyline
          points={points.join(" ")}
          fill="none"
          stroke={colors.training}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {points.slice(hasAxis ? 0 : -1).map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={3.5} fill={colors.training} />
        ))}
      </>
    );
  }

  return (
    <ChartCanvas
      height={height}
      summary={`Scores, oldest first: ${scores.join(", ")}`}
      renderContent={renderContent}
    />
  );
}
