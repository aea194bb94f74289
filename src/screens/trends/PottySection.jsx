import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { DailyBarChart } from "@/components/charts/DailyBarChart";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { IconDisc } from "@/components/ui/IconDisc";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { getLocalDate } from "@/features/time/calendar";
import { formatDuration } from "@/features/time/formatDuration";
import { MIN_LOGGED_DAY_COUNT } from "@/features/trends/createTrendPeriods";
import { getPottyTrends } from "@/features/trends/getPottyTrends";
import { useCalendar } from "@/hooks/useClock";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { selectAccidentFreeDayCount } from "@/store/selectors/pottySelectors";
import { formatCount } from "@/utils/text";
import { AccidentHeatmapCard } from "./AccidentHeatmapCard";
import { NotEnoughData } from "./NotEnoughData";
import { SuccessRateCard } from "./SuccessRateCard";

function DurationTile({ icon, color, label, durationMs, caption }) {
  return (
    <Card style={styles.tile}>
      <View accessible style={styles.tileContent}>
        <View style={styles.tileHeading}>
          <IconDisc icon={icon} color={color} size={26} />
          <AppText variant="secondary">{label}</AppText>
        </View>
        <AppText variant="pageTitle" isCompact>
          {durationMs ? formatDuration(durationMs) : "—"}
        </AppText>
        <AppText variant="secondary">{caption}</AppText>
      </View>
    </Card>
  );
}

function StreakCard({ dogId }) {
  const calendar = useCalendar();
  const dayCount = useFocusedSelector((state) => selectAccidentFreeDayCount(state, dogId, calendar));
  return (
    <RowGroup>
      <ListRow
        icon="calendar-check"
        title={
          dayCount > 0 ? `${formatCount(dayCount, "day")} accident-free` : "No accident-free streak right now"
        }
        subtitle={
          dayCount > 0
            ? "Logged days in a row, up to yesterday"
            : "It starts with one logged day without an accident"
        }
      />
    </RowGroup>
  );
}

export function PottySection({ dog, periods }) {
  const { timeZone, formatter } = useCalendar();
  const trends = useMemo(() => getPottyTrends(periods, timeZone), [periods, timeZone]);
  const { days, loggedDayCount } = periods.current;
  const { averageGapMs, gapCount, longestNight } = trends;

  return (
    <>
      <SuccessRateCard dog={dog} trends={trends} dayCount={days.length} />
      {loggedDayCount < MIN_LOGGED_DAY_COUNT ? (
        <NotEnoughData loggedDayCount={loggedDayCount} />
      ) : (
        <>
          <Columns>
            <DurationTile
              icon="timer-outline"
              color="pee"
              label="Average gap"
              durationMs={averageGapMs}
              caption={`Daytime, ${formatCount(gapCount, "gap")}`}
            />
            <DurationTile
              icon="power-sleep"
              color="sleep"
              label="Longest night"
              durationMs={longestNight?.durationMs}
              caption={
                longestNight
                  ? `Ended ${formatter.formatDatePhrase(getLocalDate(longestNight.endAt, timeZone))}`
                  : "No night logged"
              }
            />
          </Columns>
          <Card title="Accidents per day">
            <DailyBarChart
              title="Accidents per day"
              days={days}
              values={trends.dailyAccidentCounts}
              color="accident"
              zeroColor="primary"
              formatValue={(count) => formatCount(count, "accident")}
            />
          </Card>
          <AccidentHeatmapCard accidentsByHour={trends.accidentsByHour} cluster={trends.accidentCluster} />
          <StreakCard dogId={dog.id} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  tileContent: { gap: 3 },
  tileHeading: { flexDirection: "row", alignItems: "center", gap: 8, marginBottom: 2 },
});
