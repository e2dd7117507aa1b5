import { ApiError } from '@/services/api/errors';
import type { Action, EntryOf } from '@/services/outbox/items';
import { submit, takeBack } from '@/services/outbox/outbox';
import type { FodderRequest } from '@/types/api';
import { type ApiAction, useApiAction } from './useApiAction';
import { useOutbox, useUnconfirmed } from './useOutbox';

export type QueuedRequest = EntryOf<'request'>;

/** Those that wait to be sent, and those that the server refused. */
export function useQueuedRequests(): QueuedRequest[] {
  return useOutbox().entries.filter((entry) => entry.kind === 'request');
}

/** Requests that the server has taken since a list was loaded, newest first. */
export function useRequestsSentSince(loadedAt: number): FodderRequest[] {
  return useUnconfirmed(loadedAt)
    .flatMap((entry) =>
      entry.kind === 'request' && entry.state === 'sent'
        ? [entry.record as FodderRequest]
        : [],
    )
    .reverse();
}

/** Gives the new request, or null if it waits in the outbox. */
export function useSendRequest(): ApiAction<
  Extract<Action, { kind: 'request' }>,
  FodderRequest | null
> {
  return useApiAction(async (action) => {
    const outcome = await submit<'request'>(action);
    if (outcome.state === 'sent') return outcome.record;
    if (outcome.state === 'waiting') return null;
    // The form still holds it, so the outbox need not.
    await takeBack(outcome.id);
    throw new ApiError(outcome.error);
  });
}
