import { DAY_MS } from "@/features/time/timeUnits";
import { listDueDoses } from "./findCurrentDoses";
import { getDoseRows } from "./getDoseRows";
import { getCourseEndAt, getCycleMs } from "./scheduleVersions";

const UPCOMING_DAY_COUNT = 7;

/** Today's rows and the next 7 days'. When those days have none, the next dose stands in, however far away. */
export function getUpcomingDoses({ today, ...query }) {
  const weekRows = getDoseRows({
    ...query,
    fromAt: today.endAt,
    toAt: today.endAt + UPCOMING_DAY_COUNT * DAY_MS,
  });
  const [nextRow] = listDueDoses({ ...query, fromAt: today.endAt, count: 1 });
  const isNextBeyondWeek = nextRow && !weekRows.some((row) => row.id === nextRow.id);
  return {
    todayRows: getDoseRows({ ...query, fromAt: today.startAt, toAt: today.endAt }),
    upcomingRows: isNextBeyondWeek
      ? getDoseRows({ ...query, fromAt: today.endAt, toAt: nextRow.dueAt + 1 })
      : weekRows,
  };
}

/** Adds about historyCount earlier rows, newest first, counted back from where the course ended or paused. */
export function getDoseTimeline({ today, historyCount, ...query }) {
  const { active, times, timeZone, scheduleHistory } = query.medication;
  const courseEndAt = getCourseEndAt(query.medication, timeZone);
  const lastAt = Math.min(today.startAt, courseEndAt, active ? Infinity : scheduleHistory.at(-1).effectiveAt);
  const fromAt = lastAt - Math.ceil(historyCount / Math.max(1, times.length)) * getCycleMs(query.medication);
  return {
    ...getUpcomingDoses({ today, ...query }),
    pastRows: getDoseRows({ ...query, fromAt, toAt: today.startAt }).reverse(),
    hasEarlierRows: fromAt > scheduleHistory[0].effectiveAt,
  };
}
