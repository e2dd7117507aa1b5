import { useEffect } from 'react';
import { overlayDelivery } from '@/services/outbox/overlay';
import { learnFrom } from '@/services/tracking/checkTrips';
import { isTracked, tripsStore } from '@/services/tracking/trail';
import type { Job } from '@/services/vendorWork';
import type { Delivery, DeliveryDetail } from '@/types/api';
import type { ApiQuery } from './useApiQuery';
import { useUnconfirmed } from './useOutbox';
import { useRecord } from './useRecord';
import { useStore } from './useStore';

export type JobDetail = Job & Partial<DeliveryDetail>;

/** A delivery as its vendor has left it, unsent changes included. */
export function useJob(id: string): ApiQuery<JobDetail> {
  // On the road, every change by others comes with a notification, which
  // reloads the screen. A second poll would only spend the driver's data.
  const isOnRoad = useStore(tripsStore).some(
    (trip) => trip.id === id && isTracked(trip),
  );
  const query = useRecord<Delivery, DeliveryDetail>('/deliveries', id, {
    poll: !isOnRoad,
  });
  const entries = useUnconfirmed(query.loadedAt);
  const { status, departedAt } = query.data ?? {};
  useEffect(() => {
    // If this cannot be stored, the tracker's own check learns the same later.
    if (status) learnFrom({ id, status, departedAt }).catch(() => undefined);
  }, [id, status, departedAt]);
  return { ...query, data: query.data && overlayDelivery(query.data, entries) };
}
