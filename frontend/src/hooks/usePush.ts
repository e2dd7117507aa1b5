import { useEffect } from 'react';
import { refreshQueries } from '@/services/cache/queries';
import { openNotification } from '@/services/push/openNotification';
import type { PushGateway } from '@/services/push/PushGateway';
import { useSession } from './useSession';

/** Mount once. News reloads the screen in front, and a tap opens its record. */
export function usePush(gateway: PushGateway): void {
  const userId = useSession().user?.id;
  useEffect(() => {
    if (!userId) return;
    return gateway.onMessage(({ event, notification }) => {
      if (event === 'tapped') openNotification(notification);
      else void refreshQueries();
    });
  }, [gateway, userId]);
}
