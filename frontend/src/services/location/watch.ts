import {
  Accuracy,
  type LocationOptions,
  watchPositionAsync,
} from 'expo-location';
import { type Fix, FIX_LIFE_MS, toFix } from './fix';

export const SAMPLING: LocationOptions = {
  accuracy: Accuracy.High,
  timeInterval: 5000,
  distanceInterval: 0,
};

/** Reports a fresh fix every few seconds while the app is open. Returns the way to stop. */
export function watchFixes(onFix: (fix: Fix) => void): () => void {
  let isFirst = true;
  const watch = watchPositionAsync(SAMPLING, (location) => {
    // The first answer may be one that the phone remembered from elsewhere.
    const isRemembered =
      isFirst && Date.now() - location.timestamp > FIX_LIFE_MS;
    isFirst = false;
    if (!isRemembered) onFix(toFix(location));
    // A watch that cannot start gives no fixes, which the screens show.
  }).catch(() => undefined);
  return () => void watch.then((subscription) => subscription?.remove());
}
