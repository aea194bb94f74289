import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { formatEntryDuration } from "@/features/entries/describeEntry";
import { findEntryIndex } from "@/features/entries/groupEntriesByDay";
import { getDaysEndingOn } from "@/features/time/calendar";
import {
  describeLastPractice,
  getRecentScores,
  summarizeSessions,
} from "@/features/training/summarizeSessions";
import { useCalendar } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { ScoreLine } from "./ScoreLine";

const SPARKLINE_SCORE_COUNT = 8;

export function CommandCard({ command: { key, name, sessions } }) {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const [firstDay] = getDaysEndingOn(calendar.today.date, 7, calendar.timeZone);
  const { durationMs } = summarizeSessions(sessions.slice(findEntryIndex(sessions, firstDay.startAt)));
  const scores = getRecentScores(sessions, SPARKLINE_SCORE_COUNT);

  return (
    <RowGroup>
      <ListRow
        icon="whistle"
        iconColor={sessions.length > 0 ? "training" : "note"}
        title={name}
        subtitle={describeLastPractice(sessions, calendar)}
        detail={sessions.length > 0 && `${formatEntryDuration("training", durationMs)} this week`}
        onPress={() => navigation.navigate(ROUTES.command, { commandKey: key })}
        accessory={
          scores.length > 0 && (
            <View style={styles.trend}>
              <ScoreLine scores={scores} height={34} />
              <AppText variant="caption" align="right" isCompact>
                Scored {scores.at(-1)}
              </AppText>
            </View>
          )
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  trend: { width: 66 },
});
