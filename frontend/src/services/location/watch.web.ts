// expo-location's own watch never fires in a browser.
import { type Fix, toFix } from './fix';

/** A browser reports only changes, so the watch is begun afresh to hear from one standing still. */
const RENEW_MS = 10_000;

const listeners = new Set<(fix: Fix) => void>();
let stopWatch: (() => void) | undefined;

function renew(): void {
  stopWatch?.();
  stopWatch = undefined;
  if (listeners.size === 0) return;
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => {
      const fix = toFix({ coords, timestamp: Date.now() });
      listeners.forEach((listener) => listener(fix));
      // Only after an answer: a first fix may take longer than this.
      timer ??= setTimeout(renew, RENEW_MS);
    },
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  let timer: ReturnType<typeof setTimeout> | undefined;
  stopWatch = () => {
    navigator.geolocation.clearWatch(watch);
    clearTimeout(timer);
  };
}

export function watchFixes(onFix: (fix: Fix) => void): () => void {
  listeners.add(onFix);
  renew();
  return () => {
    listeners.delete(onFix);
    if (listeners.size === 0) renew();
  };
}
