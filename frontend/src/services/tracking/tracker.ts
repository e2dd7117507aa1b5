import { AppState } from 'react-native';
import {
  canLocate,
  checkLocationAccess,
  locationAccessStore,
} from '../location/access';
import { watchFixes } from '../location/watch';
import { sessionStore } from '../session/sessionStore';
import { createTurns } from '../storage';
import { createStore } from '../store';
import {
  startBackgroundTracking,
  stopBackgroundTracking,
} from './backgroundTask';
import { checkTrips } from './checkTrips';
import { isTracked, recordFixes, tripsStore } from './trail';

const TICK_MS = 15_000;

export const trackingModeStore = createStore<
  'none' | 'foreground' | 'background'
>('none');

// A fix that cannot be stored is followed by another in seconds.
const ignore = (): void => undefined;

const inTurn = createTurns();

/**
 * While the app is open, keeps the GPS on exactly when a delivery is out.
 * Returns the way to stop, which leaves the background task running unless
 * the vendor has signed out.
 */
export function watchTrips(): () => void {
  let isWatching = true;
  let stopFixes: (() => void) | undefined;

  async function chooseMode(): Promise<void> {
    if (!isWatching) return;
    const access = locationAccessStore.get();
    const isOut = tripsStore.get().some((trip) => isTracked(trip));
    let mode = trackingModeStore.get();
    if (!isOut || access !== 'always') {
      // With location only switched off, the task takes up again by itself.
      if (!isOut || access !== 'off') await stopBackgroundTracking();
      mode = isOut && canLocate(access) ? 'foreground' : 'none';
    } else if (mode !== 'background') {
      mode = (await startBackgroundTracking()) ? 'background' : 'foreground';
    }

    trackingModeStore.set(mode);
    if (mode === 'foreground' && isWatching) {
      stopFixes ??= watchFixes((fix) => void recordFixes([fix]).catch(ignore));
    } else {
      stopFixes?.();
      stopFixes = undefined;
    }
  }

  async function review(): Promise<void> {
    const [trips] = await Promise.all([recordFixes([]), checkLocationAccess()]);
    await inTurn(chooseMode);
    await checkTrips(trips);
  }

  const onChange = (): void => {
    if (locationAccessStore.get()) void inTurn(chooseMode);
  };
  const timer = setInterval(() => {
    if (tripsStore.get().length > 0) review().catch(ignore);
  }, TICK_MS);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') review().catch(ignore);
  });
  // Not before the stored trips are read: until then there seem to be none.
  const stops = recordFixes([])
    .catch(ignore)
    .then(() => {
      review().catch(ignore);
      return [
        tripsStore.subscribe(onChange),
        locationAccessStore.subscribe(onChange),
      ];
    });

  return () => {
    isWatching = false;
    clearInterval(timer);
    appState.remove();
    stopFixes?.();
    void stops.then((each) => each.forEach((stop) => stop()));
    void inTurn(async () => {
      trackingModeStore.set('none');
      if (!sessionStore.get()) await stopBackgroundTracking();
    });
  };
}
