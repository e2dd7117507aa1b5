import { OPEN_STATUSES } from '#rules/transitions';
import type { DeliveryDetail } from '@/types/api';
import { api } from '../api/client';
import { isTemporary, toApiError } from '../api/errors';
import { type Trip, updateTrip } from './trail';

const CHECK_EVERY_MS = 5 * 60_000;

const checkedAt = new Map<string, number>();

/** Ends a trip that the server has closed, and takes the server's time for its start. */
export function learnFrom({
  id,
  status,
  departedAt,
}: Pick<DeliveryDetail, 'id' | 'status'> & {
  departedAt?: string | null;
}): Promise<Trip[]> {
  if (!OPEN_STATUSES.includes(status)) return updateTrip(id, { isOver: true });
  return updateTrip(id, departedAt ? { departedAt } : {});
}

/** With no screen open, this is how the phone hears of a cancellation. */
export async function checkTrips(trips: Trip[]): Promise<void> {
  for (const { id } of trips) {
    if (Math.abs(Date.now() - (checkedAt.get(id) ?? 0)) < CHECK_EVERY_MS)
      continue;
    checkedAt.set(id, Date.now());
    try {
      await learnFrom(await api.get<DeliveryDetail>(`/deliveries/${id}`));
    } catch (error) {
      const failure = toApiError(error);
      if (!isTemporary(failure)) await updateTrip(id, { isOver: true });
    }
  }
}
