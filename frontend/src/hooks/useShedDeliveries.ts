import type { Delivery } from '@/types/api';
import type { ApiQuery } from './useApiQuery';
import { useOpenDeliveries } from './useOwnShed';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useWholeList } from './useWholeList';

/** A shed's open deliveries, which are fetched ahead, stand in until it has loaded. */
export function useRequestSchedule(requestId: string): ApiQuery<Delivery[]> {
  const schedule = useWholeList<Delivery>('/deliveries', { requestId });
  const open = useOpenDeliveries();
  const known = open.data?.filter((each) => each.requestId === requestId);
  return schedule.data || !known?.length ? schedule : { ...open, data: known };
}

/** Up to today, latest first. */
export function useDeliveryHistory(
  shedId: string | undefined,
): PagedQuery<Delivery> {
  return usePagedQuery(shedId ? '/deliveries' : null, {
    view: 'history',
    shedId,
  });
}
