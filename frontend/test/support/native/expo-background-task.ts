import { tray } from '../tray';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name: string, options) {
  tray.scheduledTasks.set(name, options);
}
