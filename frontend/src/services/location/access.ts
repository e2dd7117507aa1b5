import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { type Refusal, refusalIn } from '../permission';
import { createStore } from '../store';

/** `off`: allowed, but the phone's location is switched off. */
export type LocationAccess = Refusal | 'off' | 'foreground' | 'always';

/** Undefined until it has been checked. */
export const locationAccessStore = createStore<LocationAccess | undefined>(
  undefined,
);

export const canLocate = (access: LocationAccess | undefined): boolean =>
  access === 'foreground' || access === 'always';

async function readAccess(): Promise<LocationAccess> {
  const refusal = refusalIn(await Location.getForegroundPermissionsAsync());
  if (refusal) return refusal;
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (Platform.OS === 'web') return 'foreground';
  return (await Location.getBackgroundPermissionsAsync()).granted
    ? 'always'
    : 'foreground';
}

/** Asks the user nothing. */
export async function checkLocationAccess(): Promise<void> {
  locationAccessStore.set(await readAccess().catch(() => 'denied' as const));
}

/** Shows whichever of the system's questions are still open. */
export async function askForLocation(
  wanted: 'foreground' | 'always',
): Promise<void> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return;
    if (
      Platform.OS === 'android' &&
      !(await Location.hasServicesEnabledAsync())
    )
      await Location.enableNetworkProviderAsync();
    // Android leaves the app to ask this, so a driver who said no is not asked on every trip.
    const background = await Location.getBackgroundPermissionsAsync();
    if (wanted === 'always' && refusalIn(background) === 'askable')
      await Location.requestBackgroundPermissionsAsync();
  } catch {
    // Declining to switch location on is thrown. The check reports it.
  } finally {
    await checkLocationAccess();
  }
}
