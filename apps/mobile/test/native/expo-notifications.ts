// Mock of expo-notifications.
import { Platform } from 'react-native';

function createInitialState() {
  return { grantsOnRequest: true, isGranted: false, channels: new Map(), scheduledRequests: new Map() };
}

export const notificationDevice = createInitialState();
export const resetNotificationDevice = () => Object.assign(notificationDevice, createInitialState());
export const getScheduledRequests = () => [...notificationDevice.scheduledRequests.values()];

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };

export async function getPermissionsAsync() {
  return { granted: notificationDevice.isGranted };
}

export function requestPermissionsAsync() {
  // Android 13 shows the permission prompt only after a channel has been created.
  const showsPrompt = Platform.OS === 'ios' || notificationDevice.channels.size > 0;
  notificationDevice.isGranted = showsPrompt && notificationDevice.grantsOnRequest;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id, channel) {
  if (Platform.OS === 'android') notificationDevice.channels.set(id, channel);
}

export async function scheduleNotificationAsync({ identifier = Symbol('generated'), ...request }) {
  notificationDevice.scheduledRequests.set(identifier, request);
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationDevice.scheduledRequests.delete(identifier);
}
