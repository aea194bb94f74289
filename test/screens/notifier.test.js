import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotifier } from "@/services/device/createNotifier";

jest.mock("expo-notifications", () => require("../fakes/expoNotificationsMock"));

beforeEach(() => jest.clearAllMocks());

test("schedule passes the id as the identifier of a date trigger", async () => {
  const at = Date.now() + 60_000;
  await createNotifier().schedule("dose/dog/drops/1", at, "Title", "Body");
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "dose/dog/drops/1",
    content: { title: "Title", body: "Body", sound: true },
    trigger: { type: "date", date: at, channelId: "reminders" },
  });
});

test("schedule skips a time in the past", async () => {
  await createNotifier().schedule("id", Date.now() - 1, "Title");
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("cancel removes the notification with that id", async () => {
  await createNotifier().cancel("id");
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id");
});

test("only Android schedules its stored notifications again at launch", async () => {
  const at = Date.now() + 60_000;
  const content = { title: "Title", body: "Body" };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: "id", content, trigger: { type: "date", value: at } },
  ]);
  await createNotifier().requestPermission();
  const expectedRequest = { identifier: "id", content, trigger: { date: at } };
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject(
    Platform.OS === "android" ? [[expectedRequest]] : [],
  );
});

test("creating the notifier does not ask for permission", () => {
  createNotifier();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("only Android has a channel when permission is requested", async () => {
  let channelCount = null;
  Notifications.requestPermissionsAsync.mockImplementationOnce(() => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
  });
  await createNotifier().requestPermission();
  expect(channelCount).toBe(Platform.OS === "android" ? 1 : 0);
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("the system's answer %j is reported as %s", async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
  expect((await createNotifier().getPermission()).permission).toBe(expectedPermission);
});

test("the tap that launched the app is reported", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier: "id" } },
  });
  const onTap = jest.fn();
  createNotifier().subscribeToTaps(onTap);
  expect(onTap).toHaveBeenCalledWith("id");
});
