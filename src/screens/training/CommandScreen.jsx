import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Timeline } from "@/components/entries/Timeline";
import { SessionTotals } from "@/components/training/SessionTotals";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { MissingRecordScreen } from "@/components/ui/DetailsScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { buildLogRows } from "@/features/log/buildLogRows";
import { getRecentScores, summarizeSessions } from "@/features/training/summarizeSessions";
import { useCalendar } from "@/hooks/useClock";
import { useDog } from "@/hooks/useDog";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { ROUTES } from "@/navigation/routeNames";
import { selectCommands } from "@/store/selectors/trainingSelectors";
import { SPACING } from "@/theme/metrics";
import { ScoreLine } from "./ScoreLine";

const PAGE_SESSION_COUNT = 40;
const CHART_SCORE_COUNT = 20;

function SessionHistory({ sessions }) {
  const { today, timeZone } = useCalendar();
  const [visibleCount, setVisibleCount] = useState(PAGE_SESSION_COUNT);
  const rows = useMemo(
    () => buildLogRows({ entries: sessions.slice(-visibleCount), endAt: today.endAt, timeZone }),
    [sessions, timeZone, today, visibleCount],
  );
  const scores = getRecentScores(sessions, CHART_SCORE_COUNT);

  return (
    <Timeline
      rows={rows}
      onEndReached={
        visibleCount < sessions.length ? () => setVisibleCount(visibleCount + PAGE_SESSION_COUNT) : undefined
      }
      ListHeaderComponent={
        <View style={styles.cards}>
          <Card>
            <SessionTotals summary={summarizeSessions(sessions)} />
          </Card>
          {scores.length > 0 && (
            <Card title="Recent scores" caption="Oldest to newest">
              <ScoreLine scores={scores} height={110} hasAxis />
            </Card>
          )}
        </View>
      }
    />
  );
}

/** params: { commandKey }. */
export function CommandScreen({ navigation, route }) {
  const dog = useDog();
  const command = useFocusedSelector((state) => selectCommands(state, dog.id)).find(
    ({ key }) => key === route.params.commandKey,
  );
  if (!command) return <MissingRecordScreen title="Command" />;

  const { key, name, sessions } = command;
  return (
    <Screen
      isScrollable={sessions.length === 0}
      header={<DetailHeader title={name} />}
      footer={
        <Button
          label="Practise"
          icon="play"
          color="training"
          onPress={() => navigation.navigate(ROUTES.practice, { command: key && name })}
        />
      }
    >
      {sessions.length > 0 ? (
        <SessionHistory sessions={sessions} />
      ) : (
        <EmptyState
          icon="whistle"
          color="training"
          title="Not practised yet"
          message="Each session and its score will show here."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { paddingTop: 4, gap: SPACING.cardGap },
});
