import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { PickerInput } from "@/components/forms/PickerField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { getEndError } from "@/features/entries/entryTimeRules";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { getLocalDate } from "@/features/time/calendar";
import { formatTimeSince } from "@/features/time/formatDuration";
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
  const [endAt, setEndAt] = useState(null);
  const { label } = ENTRY_TYPES[timer.type];

  function stopAtPickedTime(pickedAt) {
    const endError = getEndError({ startAt: timer.startAt, endAt: pickedAt, now: getNow() });
    setEndAt(pickedAt);
    setErrorMessage(endError);
    if (!endError)
      showStopToast(dispatch(stopTimer({ dogId: timer.dogId, type: timer.type, stoppedAt: pickedAt })));
  }

  return (
    <Sheet title={`${label} timer still running`} onClose={onKeepRunning}>
      <AppText color="textSecondary">
        It started {formatTimeSince(timer.startAt, now)} ago ({formatter.formatDateTime(timer.startAt)}). If
        it was left on by mistake, set when it really ended.
      </AppText>
      <FieldFrame errorMessage={errorMessage}>
        <PickerInput
          label="Ended"
          mode="datetime"
          placeholder="Set the end time"
          value={endAt}
          minDate={getLocalDate(timer.startAt, timeZone)}
          maxDate={today.date}
          isInvalid={Boolean(errorMessage)}
          onChange={stopAtPickedTime}
        />
      </FieldFrame>
      <Button label="Keep it running" variant="tonal" onPress={onKeepRunning} />
      {canDiscard && (
        <Button
          label="Discard it"
          variant="tonal"
          color="danger"
          onPress={() => deleteEntry(timer, `${label} timer discarded`)}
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
