// expo-notifications throws on import under the Android preset.
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const cancelScheduledNotificationAsync = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ status: "granted", granted: true }));
export const requestPermissionsAsync = jest.fn();
export const getExactAlarmPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getLastNotificationResponse = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
