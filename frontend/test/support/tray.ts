// The phone's notifications and scheduled tasks. Like `phone`, it outlasts a restart of the app.
const blank = () => ({
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  /** What the user says when asked. */
  answer: 'granted' as 'granted' | 'denied',
  deviceToken: undefined as string | undefined,
  /** Everything ever shown, and what has not been dismissed. */
  shown: [],
  showing: [],
  lastTap: null,
  tapListeners: new Set<(response: any) => void>(),
  scheduledTasks: new Map<string, { minimumInterval: number }>(),
});

export const tray: ReturnType<typeof blank> = (globalThis.tray ??= blank());

export function wipeTray() {
  Object.assign(tray, blank());
}

export function tap(request) {
  tray.lastTap = { notification: { request } };
  tray.tapListeners.forEach((listener) => listener(tray.lastTap));
}
