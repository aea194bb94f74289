import {
  describeAccidentCluster,
  describeAccidentDelay,
  describeTriggerPattern,
} from "@/features/insights/describeInsights";
import { findAccidentCluster, getAccidentDelay } from "@/features/insights/findAccidentHabits";
import { findTriggerPatterns } from "@/features/insights/findTriggerPatterns";
import { findTypicalDay } from "@/features/insights/findTypicalDay";
import { getPottyGaps } from "@/features/potty/pottyGaps";

export function getHabitTrends({ current: { entries, loggedDayCount } }, { timeZone, formatter }) {
  const cluster = findAccidentCluster({ entries, timeZone });
  const delay = getAccidentDelay(getPottyGaps(entries, timeZone).daytimeGaps);
  const insights = [
    ...findTriggerPatterns({ entries, timeZone }).map(describeTriggerPattern),
    cluster && describeAccidentCluster(cluster, formatter),
    delay && describeAccidentDelay(delay),
  ];
  return {
    insights: insights.filter(Boolean),
    typicalDay: findTypicalDay({ entries, loggedDayCount, timeZone }),
  };
}
