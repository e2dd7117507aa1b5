import type { ProofKind } from '#rules/enums';
import type { Delivery } from '@/types/api';
import { ApiError } from '../api/errors';
import { deleteFile, keepFile } from '../files/fileStore';
import type { Fix } from '../location/fix';
import { enqueue } from '../outbox/outbox';
import { discardPicture } from './discard';
import { shrinkPhoto } from './shrink';

/** Shrinks the camera's picture, moves it out of the cache and queues it. */
export async function queueProofPhoto(
  { id, shed }: Pick<Delivery, 'id' | 'shed'>,
  kind: ProofKind,
  uri: string,
  { lat, lng, mocked }: Fix,
): Promise<void> {
  const takenAt = new Date().toISOString();
  const file = await shrinkPhoto(uri, kind)
    .then(keepFile)
    .finally(() => discardPicture(uri))
    .catch((error: unknown) => {
      throw new ApiError({ code: 'storage', status: 0 }, error);
    });
  try {
    await enqueue({
      kind: 'photo',
      deliveryId: id,
      label: { shed },
      file,
      body: { kind, lat, lng, takenAt, mocked },
    });
  } catch (error) {
    await deleteFile(file);
    throw error;
  }
}
