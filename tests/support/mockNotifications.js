// Replaces expo-notifications, on a phone whose user declines the permission.
const createSubscription = () => ({ remove() {} });

export const AndroidImportance = {};

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const requestPermissionsAsync = jest.fn(async () => ({ granted: false }));
export const getPermissionsAsync = async () => ({ granted: false });
export const scheduleNotificationAsync = jest.fn(async () => {});
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const addNotificationReceivedListener = jest.fn(createSubscription);
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
export const getLastNotificationResponse = jest.fn();
export const clearLastNotificationResponse = jest.fn();
