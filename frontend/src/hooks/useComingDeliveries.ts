import { OPEN_STATUSES } from '#rules/transitions';
import type { Delivery, Page } from '@/types/api';
import { useApiQuery } from './useApiQuery';
import { useToday } from './useToday';

const FETCHED_AHEAD = 30;

/** A shed's open deliveries from today on, cached with their codes for days without signal. */
export function useComingDeliveries(): Delivery[] {
  const today = useToday();
  const todays = useApiQuery<Page<Delivery>>('/deliveries', { view: 'today' });
  const upcoming = useApiQuery<Page<Delivery>>('/deliveries', {
    view: 'upcoming',
    limit: FETCHED_AHEAD,
  });
  const all = [...(todays.data?.items ?? []), ...(upcoming.data?.items ?? [])];
  return all.filter(
    ({ id, status, scheduledDate }, index) =>
      all.findIndex((other) => other.id === id) === index &&
      scheduledDate >= today &&
      OPEN_STATUSES.some((open) => open === status),
  );
}
