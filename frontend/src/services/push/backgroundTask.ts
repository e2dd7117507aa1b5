// The app's entry imports this, so that the task exists with no screen open.
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { chosenLanguageStore, loadLanguage } from '../language';
import { flushOutbox } from '../outbox/sender';
import { takeNews } from './inbox';
import { showInTray } from './tray';

const TASK = 'check-inbox';
/** Android's shortest interval. Both systems may wait much longer. */
const EVERY_MINUTES = 15;

async function showNews(): Promise<void> {
  if (chosenLanguageStore.get() === undefined) await loadLanguage();
  for (const item of await takeNews()) await showInTray(item);
}

TaskManager.defineTask(TASK, async () => {
  const results = await Promise.allSettled([showNews(), flushOutbox()]);
  return results.every(({ status }) => status === 'fulfilled')
    ? BackgroundTask.BackgroundTaskResult.Success
    : BackgroundTask.BackgroundTaskResult.Failed;
});

export function scheduleBackgroundChecks(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK, {
    minimumInterval: EVERY_MINUTES,
  });
}
