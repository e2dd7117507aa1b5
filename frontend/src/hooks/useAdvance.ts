import { buzz } from '@/services/haptics';
import { askForLocation } from '@/services/location/access';
import { enqueue } from '@/services/outbox/outbox';
import type { Delivery } from '@/types/api';
import { type ApiAction, useLocalAction } from './useApiAction';

type Step = 'in_progress' | 'out_for_delivery';

/** Start and Out for Delivery. Both are queued, so neither waits for a signal. */
export function useAdvance({ id, shed }: Delivery): ApiAction<Step, void> {
  return useLocalAction(async (status: Step) => {
    await enqueue({ kind: 'status', status, deliveryId: id, label: { shed } });
    buzz('Success');
    if (status === 'out_for_delivery') void askForLocation('always');
  });
}
