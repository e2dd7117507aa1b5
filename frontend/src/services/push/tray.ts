// The phone's own notifications.
import * as Notifications from 'expo-notifications';
import { i18n } from '../i18n';
import { sessionStore } from '../session/sessionStore';
import type { InboxItem, NotificationRef } from './PushGateway';

const CHANNEL = 'updates';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

// The phone may pass to another user.
sessionStore.subscribe((session) => {
  if (!session)
    Notifications.dismissAllNotificationsAsync().catch(() => undefined);
});

/** Asks for as long as the system lets it. */
export async function askToNotify(): Promise<boolean> {
  // Android shows the question only to an app that has a channel.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function showInTray(item: InboxItem): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  const { id, userId, refKind, refId, title, body } = item;
  if (sessionStore.get()?.user.id !== userId) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { id, userId, refKind, refId } },
    trigger: { channelId: CHANNEL },
  });
}

/** Includes the tap that launched the app. Returns the way to stop. */
export function watchTaps(
  onTap: (tapped: NotificationRef) => void,
): () => void {
  function take(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data as NotificationRef);
  }
  take(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(take);
  return () => taps.remove();
}
