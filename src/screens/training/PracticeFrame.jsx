import { StopwatchRing } from "@/components/entries/StopwatchRing";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { MINUTE_MS } from "@/features/time/timeUnits";

const FULL_RING_MS = 5 * MINUTE_MS;

/** The screen around each step of a practice. */
export function PracticeFrame({ title = "Practice", footer, children }) {
  return (
    <Screen header={<DetailHeader title={title} backIcon="chevron-down" isAboutDog />} footer={footer}>
      {children}
    </Screen>
  );
}

export function PracticeRing({ practice, caption }) {
  return <StopwatchRing type="training" timer={practice} fullMs={FULL_RING_MS} caption={caption} />;
}
