import type { Session } from '@/types/api';
import { api, type CallOptions, type Params } from '../api/client';
import { ApiError, isTemporary, toApiError } from '../api/errors';
import { openFile } from '../files/fileStore';
import type { EntryOf, Records } from './items';
import type { Batch } from './order';

async function uploadPicture(
  name: string,
  fields: Params,
  options: CallOptions,
): Promise<Records['photo']> {
  const file = await openFile(name);
  if (!file) throw new ApiError({ code: 'storage', status: 0 });
  return api.upload('/photos', file, fields, options);
}

/** The text goes alone if its screenshot is refused, or keeps failing. */
async function sendFeedback(
  { id, body, file, occurredAt }: EntryOf<'feedback'>,
  session: Session,
  isStuck: boolean,
): Promise<unknown> {
  const post = (screenshotKey?: string): Promise<unknown> =>
    api.post(
      '/feedback',
      { ...body, occurredAt, screenshotKey },
      { session, idempotencyKey: id },
    );
  if (!file) return post();

  // An earlier try whose reply was lost may have gone the other way, with or
  // without the picture. The server then reports a conflict of keys.
  const isConflict = (error: unknown): boolean =>
    toApiError(error).code === 'idempotency_conflict';

  let screenshot: Records['photo'];
  try {
    screenshot = await uploadPicture(
      file,
      { kind: 'screenshot' },
      { session, idempotencyKey: `${id}-screenshot` },
    );
  } catch (thrown) {
    const failure = toApiError(thrown);
    const mayPass = isTemporary(failure) && failure.code !== 'too_often';
    if (failure.code === 'unauthorized' || (mayPass && !isStuck)) throw failure;
    return post().catch((error: unknown) => {
      throw isConflict(error) ? failure : error;
    });
  }
  return post(screenshot.storageKey).catch((error: unknown) => {
    if (isConflict(error) || toApiError(error).fields?.screenshotKey)
      return post();
    throw error;
  });
}

/** Makes the batch's call, as the user who queued it. */
export function deliver(
  batch: Batch,
  session: Session,
  isStuck: boolean,
): Promise<unknown> {
  const [item] = batch;
  const { occurredAt } = item;
  const options = { session, idempotencyKey: item.id };
  switch (item.kind) {
    case 'request':
      return api.post('/requests', { ...item.body, occurredAt }, options);
    case 'vehicle':
      return api.post(
        `/vehicles/${item.vehicleId}/activate`,
        { occurredAt },
        options,
      );
    case 'status':
      return api.post(
        `/deliveries/${item.deliveryId}/status`,
        { status: item.status, occurredAt },
        options,
      );
    case 'positions': {
      // No key: a retry may join more batches, and the server stores a point
      // with the same delivery and time once.
      const points = batch.flatMap((each) =>
        each.kind === 'positions' ? each.points : [],
      );
      return api.post(
        `/deliveries/${item.deliveryId}/locations`,
        { points },
        { session },
      );
    }
    case 'photo':
      return uploadPicture(
        item.file,
        { ...item.body, deliveryId: item.deliveryId },
        options,
      );
    case 'feedback':
      return sendFeedback(item, session, isStuck);
    case 'reply':
      return api.post(
        `/feedback/${item.feedbackId}/replies`,
        item.body,
        options,
      );
  }
}
