/** A Notifier that records its calls and holds what is scheduled. */
export function createFakeNotifier({ permission = "granted", isExact = true } = {}) {
  const tapListeners = new Set();
  const notifier = {
    permission,
    isExact,
    calls: [],
    scheduled: new Map(),
    async schedule(id, at, title, body) {
      notifier.calls.push(["schedule", id]);
      notifier.scheduled.set(id, { id, at, title, body });
    },
    async cancel(id) {
      notifier.calls.push(["cancel", id]);
      notifier.scheduled.delete(id);
    },
    getPermission: async () => ({ permission: notifier.permission, isExact: notifier.isExact }),
    async requestPermission() {
      notifier.permission = "granted";
    },
    async requestExactAlarms() {
      notifier.isExact = true;
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
    tapNotification: (id) => tapListeners.forEach((onTap) => onTap(id)),
  };
  return notifier;
}
