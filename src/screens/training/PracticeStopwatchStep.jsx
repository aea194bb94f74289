import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { PracticeFrame, PracticeRing } from "./PracticeFrame";

export function PracticeStopwatchStep({ practice, onFinish }) {
  useKeepScreenAwake(true);
  return (
    <PracticeFrame
      title={practice.command}
      footer={<Button label="Finish" icon="stop" color="training" onPress={onFinish} />}
    >
      <PracticeRing practice={practice} caption="Practising" />
      <Notice
        tone="neutral"
        message="The screen stays on while you practise. The stopwatch keeps going if you leave."
      />
    </PracticeFrame>
  );
}
