// The app's entry imports this, so the task exists when the system starts the
// app with no screen.
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '@/styles/theme';
import { i18n } from '../i18n';
import { toFix } from '../location/fix';
import { SAMPLING } from '../location/watch';
import { flushOutbox } from '../outbox/sender';
import { checkTrips } from './checkTrips';
import { recordFixes } from './trail';

const TASK = 'trip-location';

defineTask<{ locations?: Location.LocationObject[] } | null>(
  TASK,
  async ({ data }) => {
    const trips = await recordFixes((data?.locations ?? []).map(toFix));
    if (trips.length === 0) await stopBackgroundTracking();
    await flushOutbox();
    await checkTrips(trips);
  },
);

/** Resolves to whether it runs. Android refuses unless the app is in view. */
export async function startBackgroundTracking(): Promise<boolean> {
  try {
    await Location.startLocationUpdatesAsync(TASK, {
      ...SAMPLING,
      // iOS ignores timeInterval, and would wake the task every second.
      deferredUpdatesInterval: SAMPLING.timeInterval,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t('tracking.service.title'),
        notificationBody: i18n.t('tracking.service.body'),
        notificationColor: colors.action,
      },
    });
    return true;
  } catch {
    return false;
  }
}

export async function stopBackgroundTracking(): Promise<void> {
  // It throws if it was not running.
  await Location.stopLocationUpdatesAsync(TASK).catch(() => undefined);
}
