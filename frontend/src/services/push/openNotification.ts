import { router } from 'expo-router';
import type { Role } from '#rules/enums';
import { api } from '../api/client';
import { refreshQueries } from '../cache/queries';
import { sessionStore } from '../session/sessionStore';
import { readInboxHead } from './inbox';
import type { NotificationRef } from './PushGateway';

function screenOf({ refKind, refId }: NotificationRef, role: Role): string {
  if (refKind === 'delivery') return `/deliveries/${refId}`;
  if (refKind === 'feedback') return `/feedback/${refId}`;
  // A vendor cannot read a request, only the deliveries that come of it.
  return role === 'vendor' ? '/vendor/deliveries' : `/requests/${refId}`;
}

async function markRead({ id, userId }: NotificationRef): Promise<void> {
  await api.post(`/notifications/${id}/read`);
  await Promise.all([readInboxHead(userId), refreshQueries()]);
}

/** Opens its record at once. With no signal it stays unread. */
export function openNotification(
  notification: NotificationRef & { read?: boolean },
): void {
  const user = sessionStore.get()?.user;
  if (user?.id !== notification.userId) return;
  router.navigate(screenOf(notification, user.role));
  if (!notification.read) markRead(notification).catch(() => undefined);
}
