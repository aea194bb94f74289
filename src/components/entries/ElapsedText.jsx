import { AppText } from "@/components/ui/AppText";
import { formatStopwatch } from "@/features/time/formatDuration";
import { useElapsedMs } from "@/hooks/useClock";

/** A timer's stopwatch figure. It is the only thing that re-renders each second. */
export function ElapsedText({ timer, ...textProps }) {
  return (
    <AppText isTabular {...textProps}>
      {formatStopwatch(useElapsedMs(timer))}
    </AppText>
  );
}
