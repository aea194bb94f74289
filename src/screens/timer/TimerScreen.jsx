import { useSelector } from "react-redux";
import { StopwatchRing } from "@/components/entries/StopwatchRing";
import { WalkEntriesCard } from "@/components/entries/WalkEntriesCard";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { formatEntryDuration, getRunningLabel } from "@/features/entries/describeEntry";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { getUsualDurationMs } from "@/features/timers/timerHistory";
import { useVisibleTimers } from "@/hooks/logging/useVisibleTimers";
import { useCalendar, useNow } from "@/hooks/useClock";
import { useDog } from "@/hooks/useDog";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useRecentEntries } from "@/hooks/useRecentEntries";
import { selectCurrentTimer } from "@/store/selectors/timerSelectors";
import { TimerFooter } from "./TimerFooter";
import { TimerHistory } from "./TimerHistory";
import { TimerStartCard } from "./TimerStartCard";

const HISTORY_DAY_COUNT = 30;

function getCaption({ type, timer, usualMs }) {
  if (timer?.endAt) return "Stopped";
  if (usualMs) return `Usually about ${formatEntryDuration(type, usualMs)}`;
  return timer ? getRunningLabel(timer) : "Not running";
}

/** params: { type }. */
export function TimerScreen({ route }) {
  const { type } = route.params;
  const dog = useDog();
  const now = useNow();
  const { timeZone } = useCalendar();
  const { entries } = useRecentEntries(dog.id, HISTORY_DAY_COUNT);
  const timer = useVisibleTimers(dog.id).find((visibleTimer) => visibleTimer.type === type) ?? null;
  const latestTimer = useSelector((state) => selectCurrentTimer(state, dog.id, type));
  const isRunning = timer?.endAt === null;
  const usualMs = getUsualDurationMs({ entries, type, startAt: timer?.startAt ?? now, timeZone });
  const defaultFullMs = type === "foodWait" ? MINUTE_MS : HOUR_MS;
  useKeepScreenAwake(isRunning && type === "foodWait");

  return (
    <Screen
      header={<DetailHeader title={ENTRY_TYPES[type].label} backIcon="chevron-down" isAboutDog />}
      footer={<TimerFooter dogId={dog.id} type={type} timer={timer} />}
    >
      <StopwatchRing
        type={type}
        timer={timer}
        fullMs={usualMs ?? defaultFullMs}
        caption={getCaption({ type, timer, usualMs })}
      />
      {isRunning && <TimerStartCard timer={timer} />}
      {type === "walk" && latestTimer && (
        <WalkEntriesCard walk={latestTimer} title={timer ? "On this walk" : "On the last walk"} />
      )}
      <TimerHistory dogId={dog.id} type={type} />
    </Screen>
  );
}
