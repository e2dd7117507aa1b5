import { api } from '@/services/api/client';
import type { Schema } from '@/types/api';
import { type ApiAction, useApiAction } from './useApiAction';

export function useCancelDeliveries(): ApiAction<
  Schema<'CancellationsBody'>,
  unknown
> {
  return useApiAction((body, options) =>
    api.post('/deliveries/cancellations', body, options),
  );
}
