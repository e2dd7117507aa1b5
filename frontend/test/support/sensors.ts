// The phone's GPS, camera and motor. Like `phone`, it outlasts a restart of the app.
type Answer = 'granted' | 'denied';
type Permission = 'foreground' | 'background' | 'camera';

const blank = () => ({
  permissions: {} as Partial<Record<Permission, Answer>>,
  /** What the user will say when the system asks. */
  answers: {
    foreground: 'granted',
    background: 'granted',
    camera: 'granted',
  } as Record<Permission, Answer>,
  isLocationOn: true,
  canStartService: true,
  watchers: new Set<(location: object) => void>(),
  definedTasks: new Map<string, (body: object) => Promise<unknown>>(),
  /** With their options. */
  runningTasks: new Map<string, any>(),
  buzzes: [] as string[],
});

export const sensors: ReturnType<typeof blank> = (globalThis.sensors ??=
  blank());

/** Keeps the tasks, which the app defines as it loads. */
export function resetSensors() {
  Object.assign(sensors, blank(), { definedTasks: sensors.definedTasks });
}

export async function permissionOf(name: Permission) {
  const status = sensors.permissions[name] ?? 'undetermined';
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
  };
}

export function askFor(name: Permission) {
  sensors.permissions[name] ??= sensors.answers[name];
  return permissionOf(name);
}

/** Reports a position so far north of the shed to whatever is listening. */
export async function locate(metresNorth: number, more = {}) {
  const location = {
    coords: {
      latitude: 22.75 + metresNorth / 111_195,
      longitude: 72.68,
      accuracy: 12.345678,
    },
    timestamp: Date.now(),
    ...more,
  };
  sensors.watchers.forEach((watcher) => watcher(location));
  for (const name of [...sensors.runningTasks.keys()])
    await sensors.definedTasks.get(name)!({
      data: { locations: [location] },
      error: null,
    });
}
