import { getDevicePushTokenAsync } from 'expo-notifications';
import { updateProfile } from '../session/auth';
import { scheduleBackgroundChecks } from './backgroundTask';
import { watchInbox } from './inbox';
import type { PushGateway } from './PushGateway';
import { askToNotify, showInTray, watchTaps } from './tray';

/** The inbox works without permission, a token or background time. */
const carryOn = (): undefined => undefined;

async function registerDevice(): Promise<void> {
  if (!(await askToNotify())) return;
  // Fails on Android in a build without Firebase.
  const token = await getDevicePushTokenAsync();
  await pushGateway.register(String(token.data));
}

export const pushGateway: PushGateway = {
  register: (pushToken) => updateProfile({ pushToken }),

  onMessage(handler) {
    registerDevice().catch(carryOn);
    scheduleBackgroundChecks().catch(carryOn);
    const stops = [
      watchInbox((notification) => {
        showInTray(notification).catch(carryOn);
        handler({ event: 'arrived', notification });
      }),
      watchTaps((notification) => handler({ event: 'tapped', notification })),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
