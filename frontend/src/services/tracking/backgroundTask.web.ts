// A browser gives no position to a page that is closed.

export function startBackgroundTracking(): Promise<boolean> {
  return Promise.resolve(false);
}

export function stopBackgroundTracking(): Promise<void> {
  return Promise.resolve();
}
