import { tray } from '../tray';

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;

export const getPermissionsAsync = async () => ({
  granted: tray.permission === 'granted',
  canAskAgain: tray.permission !== 'denied',
});

export function requestPermissionsAsync() {
  if (tray.permission === 'undetermined') tray.permission = tray.answer;
  return getPermissionsAsync();
}

export async function getDevicePushTokenAsync() {
  if (!tray.deviceToken) throw new Error('FirebaseApp is not initialized');
  return { data: tray.deviceToken };
}

export async function scheduleNotificationAsync(request) {
  tray.shown.push(request);
  tray.showing.push(request);
}

export async function dismissAllNotificationsAsync() {
  tray.showing = [];
}

export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => void (tray.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  tray.tapListeners.add(listener);
  return { remove: () => tray.tapListeners.delete(listener) };
}
