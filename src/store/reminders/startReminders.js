import { listReminders } from "@/features/reminders/listReminders";
import { selectReminderSources } from "@/store/selectors/reminderSelectors";
import { selectIsRehydrated, selectPreferences, selectUser } from "@/store/selectors/sessionSelectors";
import { selectIsHistoryLoaded } from "@/store/selectors/syncSelectors";
import { reminderStatusChanged } from "@/store/slices/remindersSlice";
import { subscribeToChanges } from "@/store/sync/subscribeToChanges";
import { logError } from "@/store/thunks/errorLogThunks";
import { coalesceRuns } from "@/utils/coalesceRuns";
import { createReconciler } from "./createReconciler";

// Before local data is loaded, every reminder would look stale.
const selectCanReconcile = (state) =>
  selectIsRehydrated(state) && (!selectUser(state) || selectIsHistoryLoaded(state));

function selectInputs(state) {
  if (!selectCanReconcile(state)) return [];
  return [selectPreferences(state), ...selectReminderSources(state).flatMap(Object.values)];
}

/** Reconciles reminders after a launch, a return to the foreground and each relevant change. Returns a function that does it now. */
export function startReminders(
  store,
  { notifier, storage, getNow, getLocaleSettings, subscribeToForeground },
) {
  const onError = (error) => store.dispatch(logError(error));
  const reconcile = createReconciler({ notifier, storage, onError });

  async function reconcileState() {
    const { permission, isExact } = await notifier.getPermission();
    const state = store.getState();
    if (!selectCanReconcile(state)) return;
    const { timeZone } = getLocaleSettings();
    const reminders = listReminders({
      sources: selectReminderSources(state),
      preferences: selectPreferences(state),
      now: getNow(),
      timeZone,
    });
    store.dispatch(reminderStatusChanged({ permission, isExact, hasReminders: reminders.length > 0 }));
    await reconcile(permission === "granted" ? reminders : [], isExact);
  }

  const reconcileReminders = coalesceRuns(() => reconcileState().catch(onError));
  subscribeToChanges(store, selectInputs, reconcileReminders);
  subscribeToForeground(reconcileReminders);
  return reconcileReminders;
}
