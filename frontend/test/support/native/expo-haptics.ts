import { sensors } from '../sensors';

export const NotificationFeedbackType = { Success: 'success', Error: 'error' };

export async function notificationAsync(type: string) {
  sensors.buzzes.push(type);
}
