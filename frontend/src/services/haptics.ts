import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A buzz that can be felt where the screen cannot be read for the sun. */
export function buzz(outcome: 'Success' | 'Error'): void {
  // A phone without a motor loses nothing else.
  notificationAsync(NotificationFeedbackType[outcome]).catch(() => undefined);
}
