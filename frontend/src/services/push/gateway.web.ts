import { updateProfile } from '../session/auth';
import { watchInbox } from './inbox';
import type { PushGateway } from './PushGateway';

/** In a browser, news shows as the unread count and in the inbox. */
export const pushGateway: PushGateway = {
  register: (pushToken) => updateProfile({ pushToken }),
  onMessage: (handler) =>
    watchInbox((notification) => handler({ event: 'arrived', notification })),
};
