import { Camera } from 'expo-camera';
import * as Device from 'expo-device';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import type { PermissionState } from '#rules/feedback';

export type Ability =
  'camera' | 'location' | 'backgroundLocation' | 'notifications';

export function describeDevice(): { device: string; os: string } {
  const words = (...parts: (string | null)[]): string =>
    parts.filter(Boolean).join(' ') || '?';
  return {
    device: words(Device.manufacturer, Device.modelName),
    os: words(Device.osName, Device.osVersion),
  };
}

/** Only looks: it never asks the user for anything. */
export async function permissionFor(
  ability: Ability,
): Promise<PermissionState> {
  const read = {
    camera: Camera.getCameraPermissionsAsync,
    location: Location.getForegroundPermissionsAsync,
    backgroundLocation: Location.getBackgroundPermissionsAsync,
    notifications: Notifications.getPermissionsAsync,
  }[ability];
  return (await read()).status;
}
