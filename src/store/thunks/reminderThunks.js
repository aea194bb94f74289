export function refreshReminders() {
  return (dispatch, getState, { reconcileReminders }) => reconcileReminders();
}

export function requestNotificationPermission() {
  return async (dispatch, getState, { notifier }) => {
    await notifier.requestPermission();
    await dispatch(refreshReminders());
  };
}

export function requestExactAlarms() {
  return async (dispatch, getState, { notifier }) => {
    await notifier.requestExactAlarms();
    await dispatch(refreshReminders());
  };
}
