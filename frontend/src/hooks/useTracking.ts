import { useEffect } from 'react';
import { setTrips } from '@/services/tracking/trail';
import { watchTrips } from '@/services/tracking/tracker';
import type { Job } from '@/services/vendorWork';
import type { PagedQuery } from './usePagedQuery';

/** Tracks whichever of today's deliveries are out. */
export function useTracking({ items, loadedAt }: PagedQuery<Job>): void {
  useEffect(() => watchTrips(), []);
  useEffect(() => {
    // With no list at all, the stored trips go on.
    if (loadedAt === 0) return;
    const out = items.filter(({ status }) => status === 'out_for_delivery');
    // After a failure to store them, the next change to the list tries again.
    setTrips(out).catch(() => undefined);
  }, [items, loadedAt]);
}
