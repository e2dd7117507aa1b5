import { LIMITS } from '#rules/limits';
import { api } from '@/services/api/client';
import { enqueue } from '@/services/outbox/outbox';
import { overlayVehicles } from '@/services/outbox/overlay';
import type { Vehicle } from '@/types/api';
import { type ApiAction, useApiAction, useLocalAction } from './useApiAction';
import { useUnconfirmed } from './useOutbox';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useToday } from './useToday';

export type OwnVehicle = Vehicle & { isWaiting: boolean };
export type Driver = Pick<Vehicle, 'driverName' | 'driverPhone'>;

/** The vendor's vehicles, and the one that is chosen for today. */
export function useVehicles(): PagedQuery<OwnVehicle> & {
  chosen: OwnVehicle | undefined;
} {
  const today = useToday();
  const query = usePagedQuery<Vehicle>(
    '/vehicles',
    { limit: LIMITS.pageSize },
    { poll: false },
  );
  const items = overlayVehicles(
    query.items.filter(({ active }) => active),
    useUnconfirmed(query.loadedAt),
  );
  return {
    ...query,
    items,
    chosen: items.find(({ activeDate }) => activeDate === today),
  };
}

export function useChooseVehicle(): ApiAction<Vehicle, string> {
  return useLocalAction(({ id, regNumber }: Vehicle) =>
    enqueue({ kind: 'vehicle', vehicleId: id, label: { regNumber } }),
  );
}

export function useSaveDriver(): ApiAction<Driver & { id: string }, Vehicle> {
  return useApiAction(({ id, ...driver }: Driver & { id: string }) =>
    api.patch<Vehicle>(`/vehicles/${id}`, driver),
  );
}
