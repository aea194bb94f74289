const SCHEDULE_KEY = "browserNotifier/scheduled";
const PERMISSION_KEY = "browserNotifier/permission";
const BANNER_STYLE =
  "position: fixed; inset: 8px 8px auto; z-index: 9999; padding: 14px; border: 0; border-radius: 16px; background: #222; color: #fff; font: 14px Inter, sans-serif; text-align: left; white-space: pre-line";

const readSchedule = () => JSON.parse(localStorage.getItem(SCHEDULE_KEY)) ?? {};
const updateSchedule = (id, notification) =>
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify({ ...readSchedule(), [id]: notification }));

/** Shows each due notification as a banner in the page. A click on it counts as a tap. */
export function createBrowserNotifier() {
  const tapListeners = new Set();

  function showBanner(id, { title, body }) {
    const banner = Object.assign(document.createElement("button"), {
      textContent: `${title}\n${body}`,
      style: BANNER_STYLE,
    });
    banner.dataset.testid = "notification";
    banner.onclick = () => {
      banner.remove();
      tapListeners.forEach((onTap) => onTap(id));
    };
    document.body.append(banner);
  }

  setInterval(() => {
    for (const [id, notification] of Object.entries(readSchedule())) {
      if (notification.at > Date.now()) continue;
      updateSchedule(id, undefined);
      showBanner(id, notification);
    }
  }, 1000);

  return {
    schedule: async (id, at, title, body) => updateSchedule(id, { at, title, body }),
    cancel: async (id) => updateSchedule(id, undefined),
    getPermission: async () => ({
      permission: localStorage.getItem(PERMISSION_KEY) ?? "undetermined",
      isExact: true,
    }),
    requestPermission: async () => localStorage.setItem(PERMISSION_KEY, "granted"),
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  };
}
