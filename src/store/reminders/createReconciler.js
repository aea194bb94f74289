const STORAGE_KEY = "wagday/v1/reminders";

/**
 * Returns a function that makes the phone's scheduled notifications match a list of reminders. It stores
 * { [id]: signature } for what it scheduled, and calls the notifier only for differences.
 */
export function createReconciler({ notifier, storage, onError }) {
  // Read once, so that a failed write does not lose track of what is scheduled.
  let signatures = null;

  async function readSignatures() {
    try {
      return JSON.parse(await storage.getItem(STORAGE_KEY)) ?? {};
    } catch (error) {
      onError(error);
      return {};
    }
  }

  const saveSignatures = () => storage.setItem(STORAGE_KEY, JSON.stringify(signatures)).catch(onError);

  return async function reconcile(reminders, isExact) {
    signatures ??= await readSignatures();
    // Android fixes an alarm's exactness when it is scheduled, so a change of that permission reschedules all.
    const getSignature = ({ at, title, body }) => JSON.stringify([at, title, body, isExact]);
    const staleIds = Object.keys(signatures).filter(
      (id) => !reminders.some((reminder) => reminder.id === id),
    );
    const changedReminders = reminders.filter(
      (reminder) => signatures[reminder.id] !== getSignature(reminder),
    );
    if (staleIds.length === 0 && changedReminders.length === 0) return;

    async function cancelReminder(id) {
      await notifier.cancel(id);
      delete signatures[id];
    }

    async function scheduleReminder(reminder) {
      await notifier.schedule(reminder.id, reminder.at, reminder.title, reminder.body);
      signatures[reminder.id] = getSignature(reminder);
    }

    // A null signature means "unknown": after an interruption, the id is scheduled or cancelled again.
    for (const id of [...staleIds, ...changedReminders.map((reminder) => reminder.id)]) signatures[id] = null;
    await saveSignatures();
    await Promise.all(staleIds.map((id) => cancelReminder(id).catch(onError)));
    await Promise.all(changedReminders.map((reminder) => scheduleReminder(reminder).catch(onError)));
    await saveSignatures();
  };
}
