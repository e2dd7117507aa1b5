import { askFor, permissionOf, sensors } from '../sensors';

export const Accuracy = { High: 4 };
export const ActivityType = { AutomotiveNavigation: 2 };

export const getForegroundPermissionsAsync = () => permissionOf('foreground');
export const getBackgroundPermissionsAsync = () => permissionOf('background');
export const requestForegroundPermissionsAsync = () => askFor('foreground');
export const requestBackgroundPermissionsAsync = () => askFor('background');
export const hasServicesEnabledAsync = async () => sensors.isLocationOn;

export async function enableNetworkProviderAsync() {
  throw new Error('Location request failed due to unsatisfied device settings');
}

function requirePermission() {
  if (sensors.permissions.foreground !== 'granted')
    throw new Error('Not authorized to use location services');
}

export async function watchPositionAsync(
  _options: object,
  watcher: (location: object) => void,
) {
  requirePermission();
  sensors.watchers.add(watcher);
  return { remove: () => sensors.watchers.delete(watcher) };
}

export async function startLocationUpdatesAsync(name: string, options: object) {
  requirePermission();
  if (!sensors.canStartService)
    throw new Error('Foreground service cannot be started in the background');
  sensors.runningTasks.set(name, options);
}

export async function stopLocationUpdatesAsync(name: string) {
  if (!sensors.runningTasks.delete(name)) throw new Error('Task not found');
}
