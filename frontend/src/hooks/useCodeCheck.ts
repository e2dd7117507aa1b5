import { api } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { queryClient, queryKeyOf } from '@/services/cache/queries';
import { flushDelivery } from '@/services/outbox/sender';
import { queueTrail } from '@/services/tracking/trail';
import type { DeliveryDetail, Schema } from '@/types/api';
import { type ApiAction, useApiAction } from './useApiAction';
import { useSession } from './useSession';

type CodeCheck = Schema<'CodeCheckBody'> & { id: string };

/** Sends what waits for the delivery, its photos above all, and then the code. */
export function useCodeCheck(): ApiAction<CodeCheck, void> {
  const { user } = useSession();
  return useApiAction(async ({ id, ...body }: CodeCheck, options) => {
    // The end of the trail is worth having, but never worth holding a driver up.
    await queueTrail().catch(() => undefined);
    const unsent = (await flushDelivery(id)).filter(
      ({ kind }) => kind !== 'positions',
    );
    const refused = unsent.find((entry) => entry.state === 'refused');
    if (unsent.length > 0)
      throw new ApiError(refused?.error ?? { code: 'network', status: 0 });

    const path = `/deliveries/${id}`;
    const delivered = await api.post<DeliveryDetail>(
      `${path}/verify-code`,
      body,
      options,
    );
    // The signal may not last for a reload.
    await queryClient.cancelQueries();
    queryClient.setQueryData(queryKeyOf(user?.id, path), delivered);
  });
}
