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

export function useResetCode(): ApiAction<string, unknown> {
  return useApiAction((id, options) =>
    api.post(`/deliveries/${id}/reset-code`, {}, options),
  );
}

/** `accept` and `reject` settle a flag. */
export type Verdict = 'verify' | 'flag' | 'accept' | 'reject';

interface VerdictInput {
  id: string;
  verdict: Verdict;
  comment?: string;
  acceptedQuantity?: number;
}

export function useGiveVerdict(): ApiAction<VerdictInput, unknown> {
  return useApiAction(({ id, verdict, ...details }, options) =>
    verdict === 'reject'
      ? api.post(
          `/deliveries/${id}/status`,
          { status: 'cancelled', reason: 'proof_rejected', ...details },
          options,
        )
      : api.post(
          `/deliveries/${id}/verification`,
          { outcome: verdict === 'flag' ? 'flagged' : 'verified', ...details },
          options,
        ),
  );
}
