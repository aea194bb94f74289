import { useDispatch, useSelector } from "react-redux";
import { EndTimeButton } from "@/components/entries/EndTimeButton";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { formatTimeSince } from "@/features/time/formatDuration";
import { findOverdueTimer } from "@/features/timers/findOverdueTimer";
import { useFormatter, useNow } from "@/hooks/useClock";
import { useDeleteRecord } from "@/hooks/useDeleteRecord";
import { selectCanEditEntry, selectRunningTimers } from "@/store/selectors/entrySelectors";
import { selectLocalDogState } from "@/store/selectors/sessionSelectors";
import { localDogStateChanged } from "@/store/slices/localDogStateSlice";

function CorrectionSheet({ timer, onKeepRunning }) {
  const now = useNow();
  const formatter = useFormatter();
  const deleteEntry = useDeleteRecord("entries");
  const canDiscard = useSelector((state) => selectCanEditEntry(state, timer));
  const { label } = ENTRY_TYPES[timer.type];

  return (
    <Sheet title={`${label} timer still running`} onClose={onKeepRunning}>
      <AppText color="textSecondary">
        It started {formatter.formatTimePhrase(timer.startAt)}, {formatTimeSince(timer.startAt, now)} ago. If
        it was left on by mistake, set when it really ended.
      </AppText>
      <EndTimeButton timer={timer} label="Set the end time" />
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
  const { keptAtByType } = useSelector((state) => selectLocalDogState(state, dogId));
  const timer = useSelector((state) =>
    findOverdueTimer({ runningTimers: selectRunningTimers(state, dogId), keptAtByType, now }),
  );
  if (!timer) return null;

  const keepRunning = () =>
    dispatch(
      localDogStateChanged({ dogId, changes: { keptAtByType: { ...keptAtByType, [timer.type]: now } } }),
    );
  return <CorrectionSheet key={timer.id} timer={timer} onKeepRunning={keepRunning} />;
}
