import { useMemo } from 'react';
import { LIMITS } from '#rules/limits';
import { arrangeWork, type Job } from '@/services/vendorWork';
import type { Delivery } from '@/types/api';
import { useUnconfirmed } from './useOutbox';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useToday } from './useToday';

export type WorkView = 'today' | 'upcoming';

/** Both lists are always loaded, for a day with no signal. Only the one in view is polled. */
export function useVendorWork(
  inView?: WorkView,
): Record<WorkView, PagedQuery<Job>> {
  const day = useToday();
  const today = useView('today', inView);
  const upcoming = useView('upcoming', inView);
  const entries = useUnconfirmed(today.loadedAt);
  const jobs = useMemo(
    () =>
      arrangeWork(
        {
          today: { items: today.items, loadedAt: today.loadedAt },
          upcoming: { items: upcoming.items, loadedAt: upcoming.loadedAt },
        },
        entries,
        day,
      ),
    [
      today.items,
      today.loadedAt,
      upcoming.items,
      upcoming.loadedAt,
      entries,
      day,
    ],
  );
  const refresh = async (): Promise<void> =>
    void (await Promise.all([today.refresh(), upcoming.refresh()]));
  return {
    today: { ...today, items: jobs.today, refresh },
    upcoming: { ...upcoming, items: jobs.upcoming, refresh },
  };
}

function useView(view: WorkView, inView?: WorkView): PagedQuery<Delivery> {
  return usePagedQuery(
    '/deliveries',
    { view, limit: LIMITS.pageSize },
    { poll: view === inView },
  );
}
