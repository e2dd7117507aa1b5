import type { RequestStatus } from '#rules/enums';
import type { Caller } from '../access/caller';
import { visible } from '../access/visibility';
import type { Database, Transaction } from '../database/database';
import type { FodderRequest } from '../generated/mysql/client';
import { ApiError } from '../http/api-error';

/** The caller's request, locked for a change that needs it to have this status. */
export async function lockedRequest(
  db: Database,
  tx: Transaction,
  caller: Caller,
  id: string,
  status: RequestStatus,
): Promise<FodderRequest> {
  await db.lock(tx, 'FodderRequest', id);
  const request = visible(
    caller,
    await tx.fodderRequest.findUnique({ where: { id } }),
  );
  if (request.status !== status) throw new ApiError('illegal_transition');
  return request;
}
