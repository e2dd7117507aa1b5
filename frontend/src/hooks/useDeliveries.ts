import { LIMITS } from '#rules/limits';
import type { Delivery, DeliveryDetail } from '@/types/api';
import type { ApiQuery } from './useApiQuery';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useRecord } from './useRecord';

/** A list's row stands in until the detail has loaded. */
export type OpenedDelivery = Delivery & Partial<DeliveryDetail>;

export const FOLLOW_VIEWS = ['today', 'locked', 'missed', 'upcoming'] as const;
export type FollowView = (typeof FOLLOW_VIEWS)[number];
export type ProofView = 'verification' | 'flagged';

export function useDelivery(id: string): ApiQuery<OpenedDelivery> {
  return useRecord<Delivery, DeliveryDetail>('/deliveries', id);
}

export function useDeliveries(
  view: FollowView | ProofView,
): PagedQuery<Delivery> {
  // Today is grouped by status, which needs the whole day at once.
  const limit = view === 'today' ? LIMITS.pageSize : undefined;
  return usePagedQuery('/deliveries', { view, limit });
}

/** The delivery that follows this one in the verification queue. */
export function useNextToVerify(
  delivery: Delivery | undefined,
): Delivery | undefined {
  const { items } = usePagedQuery<Delivery>(
    delivery?.status === 'delivered' ? '/deliveries' : null,
    { view: 'verification' },
    { poll: false },
  );
  const place = items.findIndex(({ id }) => id === delivery?.id);
  return items[place + 1] ?? items.find(({ id }) => id !== delivery?.id);
}
