import { useState } from "react";
import { useDispatch } from "react-redux";
import { ValuePicker } from "@/components/forms/ValuePicker";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { getEndError } from "@/features/entries/entryTimeRules";
import { getLocalDate } from "@/features/time/calendar";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { useStopToast } from "@/hooks/logging/useStopToast";
import { useCalendar } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";
import { stopTimer } from "@/store/thunks/timerThunks";

const INITIAL_DURATION_MS = 30 * MINUTE_MS;

/** Stops a timer that was left running, at a time that the user picks. Any member may do this. */
export function EndTimeButton({ timer, ...buttonProps }) {
  const dispatch = useDispatch();
  const { getNow } = useServices();
  const { today, timeZone } = useCalendar();
  const showStopToast = useStopToast();
  const [isPicking, setIsPicking] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function stopAtPickedTime(stoppedAt) {
    const endError = getEndError({ startAt: timer.startAt, endAt: stoppedAt, now: getNow() });
    setErrorMessage(endError);
    if (!endError) showStopToast(dispatch(stopTimer({ dogId: timer.dogId, type: timer.type, stoppedAt })));
  }

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button icon="clock-edit-outline" onPress={() => setIsPicking(true)} {...buttonProps} />
      {isPicking && (
        <ValuePicker
          title="When did it end?"
          mode="datetime"
          value={timer.startAt + INITIAL_DURATION_MS}
          minDate={getLocalDate(timer.startAt, timeZone)}
          maxDate={today.date}
          onPick={stopAtPickedTime}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
