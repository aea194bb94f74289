import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "reminders";

/** Scheduling an id again replaces it. A past time is skipped, because iOS rejects it. */
async function scheduleNotification(id, at, title, body) {
  if (at <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
  });
}

/** A force stop cancels an Android app's alarms, and the library restores them only after a reboot or an update. */
async function restoreAlarms() {
  for (const { identifier, trigger, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    await scheduleNotification(identifier, trigger.value, content.title, content.body);
  }
}

async function prepareAndroid() {
  if (Platform.OS !== "android") return;
  // Android shows neither the permission prompt nor a notification without a channel.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
  await restoreAlarms();
}

function getPermissionName({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** Local notifications. No push token is requested, so no push service is contacted. */
export function createNotifier() {
  const preparation = prepareAndroid();
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, at, title, body) {
      await preparation;
      await scheduleNotification(id, at, title, body);
    },
    async cancel(id) {
      await preparation;
      await Notifications.cancelScheduledNotificationAsync(id);
    },
    async getPermission() {
      const permission = getPermissionName(await Notifications.getPermissionsAsync());
      return { permission, isExact: (await Notifications.getExactAlarmPermissionsAsync()).granted };
    },
    async requestPermission() {
      await preparation;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    requestExactAlarms: () => Notifications.requestExactAlarmPermissionsAsync(),
    /** Passes the id of each tapped notification to onTap, including the one that launched the app. */
    subscribeToTaps(onTap) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        onTap(response.notification.request.identifier);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
