import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { ValuePicker } from "@/components/forms/ValuePicker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { getEndError } from "@/features/entries/entryTimeRules";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { getLocalDate } from "@/features/time/calendar";
import { formatTimeSince } from "@/features/time/formatDuration";
import { HOUR_MS } from "@/features/time/timeUnits";
import { findOverdueTimer } from "@/features/timers/findOverdueTimer";
import { useStopToast } from "@/hooks/logging/useStopToast";
import { useCalendar, useNow } from "@/hooks/useClock";
import { useDeleteRecord } from "@/hooks/useDeleteRecord";
import { useServices } from "@/hooks/useServices";
import { selectCanEditEntry, selectRunningTimers } from "@/store/selectors/entrySelectors";
import { selectLocalDogState } from "@/store/selectors/sessionSelectors";
import { localDogStateChanged } from "@/store/slices/localDogStateSlice";
import { stopTimer } from "@/store/thunks/timerThunks";

function CorrectionSheet({ timer, onKeepRunning }) {
  const dispatch = useDispatch();
  const now = useNow();
  const { getNow } = useServices();
  const { today, timeZone, formatter } = useCalendar();
  const showStopToast = useStopToast();
  const deleteEntry = useDeleteRecord("entries");
  const canDiscard = useSelector((state) => selectCanEditEntry(state, timer));
  const [errorMessage, setErrorMessage] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const { label } = ENTRY_TYPES[timer.type];

  function stopAtPickedTime(pickedAt) {
    const endError = getEndError({ startAt: timer.startAt, endAt: pickedAt, now: getNow() });
    setErrorMessage(endError);
    if (!endError)
      showStopToast(dispatch(stopTimer({ dogId: timer.dogId, type: timer.type, stoppedAt: pickedAt })));
  }

  return (
    <Sheet title={`${label} timer still running`} onClose={onKeepRunning}>
      <AppText color="textSecondary">
        It started {formatter.formatTimePhrase(timer.startAt)}, {formatTimeSince(timer.startAt, now)} ago. If
        it was left on by mistake, set when it really ended.
      </AppText>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label="Set the end time" icon="clock-edit-outline" onPress={() => setIsPicking(true)} />
      <Button label="Keep it running" variant="tonal" onPress={onKeepRunning} />
      {canDiscard && (
        <Button
          label="Discard it"
          variant="tonal"
          color="danger"
          onPress={() => deleteEntry(timer, `${label} timer discarded`)}
        />
      )}
      {isPicking && (
        <ValuePicker
          title="When did it end?"
          mode="datetime"
          value={timer.startAt + HOUR_MS}
          minDate={getLocalDate(timer.startAt, timeZone)}
          maxDate={today.date}
          onPick={stopAtPickedTime}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}

/** Asks for a correction when a timer has run for 12 hours. */
export function OverdueTimerPrompt({ dogId }) {
  const dispatch = useDispatch();
  const now = useNow();
  const isFocused = useIsFocused();
  const { keptAtByType } = useSelector((state) => selectLocalDogState(state, dogId));
  const timer = useSelector((state) =>
    findOverdueTimer({ runningTimers: selectRunningTimers(state, dogId), keptAtByType, now }),
  );
  if (!timer || !isFocused) return null;

  const keepRunning = () =>
    dispatch(
      localDogStateChanged({ dogId, changes: { keptAtByType: { ...keptAtByType, [timer.type]: now } } }),
    );
  return <CorrectionSheet key={timer.id} timer={timer} onKeepRunning={keepRunning} />;
}
