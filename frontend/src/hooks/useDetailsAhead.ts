import { useEffect } from 'react';
import { addDays } from '#rules/days';
import { OPEN_STATUSES } from '#rules/transitions';
import { api } from '@/services/api/client';
import { queryClient, queryKeyOf } from '@/services/cache/queries';
import type { Delivery } from '@/types/api';
import { useConnection } from './useConnection';
import { useSession } from './useSession';
import { useToday } from './useToday';

const MOST_AHEAD = 40;

/** Loads today's and tomorrow's deliveries once, so the shed's number is there with no data signal. */
export function useDetailsAhead(deliveries: Delivery[]): void {
  const userId = useSession().user?.id;
  const { isOnline } = useConnection();
  const tomorrow = addDays(useToday(), 1);
  const ids = deliveries
    .filter(
      ({ status, scheduledDate }) =>
        OPEN_STATUSES.includes(status) && scheduledDate <= tomorrow,
    )
    .slice(0, MOST_AHEAD)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!isOnline || !ids) return;
    let isWanted = true;
    async function loadOneByOne(): Promise<void> {
      for (const id of ids.split(',')) {
        const path = `/deliveries/${id}`;
        const queryKey = queryKeyOf(userId, path);
        if (isWanted && !queryClient.getQueryData(queryKey))
          await queryClient.prefetchQuery({
            queryKey,
            queryFn: () => api.get(path),
          });
      }
    }
    void loadOneByOne();
    return () => {
      isWanted = false;
    };
  }, [ids, isOnline, userId]);
}
