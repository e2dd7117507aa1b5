import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { FEEDBACK_LIMITS, type PermissionState } from '#rules/feedback';
import type { Diagnostics } from '@/types/reports';
import { recentFailedCalls } from '../api/failedCalls';
import { sessionStore } from '../session/sessionStore';
import { type Ability, describeDevice, permissionFor } from './device';

export const APP_VERSION = Constants.expoConfig?.version ?? '?';

let screens: string[] = [];
sessionStore.subscribe((session) => {
  if (!session) screens = [];
});

/** Takes the route's segments, such as `[id]`, which hold no values. */
export function noteScreen(segments: string[]): void {
  const screen = `/${segments.filter((part) => !part.startsWith('(')).join('/')}`;
  if (
    screen === screens.at(-1) ||
    /^\/(feedback\/(bug|enquiry))?$/.test(screen)
  )
    return;
  screens = [...screens, screen].slice(-FEEDBACK_LIMITS.diagnosticList);
}

/** Any part of a path that is not a plain word is some record's id. */
const withoutIds = (route: string): string =>
  route.replace(/\/(?![a-z.-]+(\/|$))[^/]*/g, '/:id');

export type PhoneFacts = Omit<
  Diagnostics,
  'online' | 'outboxWaiting' | 'outboxRefused' | 'error'
>;

export async function gatherPhoneFacts(): Promise<PhoneFacts> {
  const stateOf = (ability: Ability): Promise<PermissionState> =>
    permissionFor(ability).catch(() => 'unknown');
  return {
    ...describeDevice(),
    network: (await NetInfo.fetch()).type,
    camera: await stateOf('camera'),
    location: await stateOf('location'),
    backgroundLocation: await stateOf('backgroundLocation'),
    notifications: await stateOf('notifications'),
    screens,
    failedCalls: recentFailedCalls().map(({ route, status, requestId }) => ({
      route: withoutIds(route),
      status,
      // A proxy may put its own kind of id there, which the server would refuse.
      requestId: requestId?.match(/^[\w-]{1,64}$/)?.[0],
    })),
  };
}
