// Who may read a report, and in what part they act on it.
import type { Caller } from '../access/caller';
import type { Transaction } from '../database/database';
import { allOf, anyOf, sql, type Sql } from '../database/sql';
import type { Feedback } from '../generated/mysql/client';
import { ApiError, found } from '../http/api-error';

export type Part = 'sender' | 'supervisor' | 'desk';

/** The shed's supervisor of today, not of the day on which the report was sent. */
export function routedTo(supervisor: Caller): Sql {
  return sql`f.routedShedId IN (SELECT id FROM Shed WHERE supervisorId = ${supervisor.id})`;
}

/** A condition on the reports, called `f`. */
export function readableBy(caller: Caller): Sql {
  if (caller.role === 'admin') return allOf();
  return anyOf(
    sql`f.userId = ${caller.id}`,
    caller.role === 'supervisor' && routedTo(caller),
  );
}

/** 404 if there is no such report, and 403 if the caller has no part in it. */
export async function reportFor(
  tx: Transaction,
  caller: Caller,
  id: string,
): Promise<{ report: Feedback; part: Part }> {
  const report = found(await tx.feedback.findUnique({ where: { id } }));
  if (report.userId === caller.id) return { report, part: 'sender' };
  if (caller.role === 'admin') return { report, part: 'desk' };
  const isRouted =
    caller.role === 'supervisor' &&
    report.routedShedId !== null &&
    (await tx.shed.count({
      where: { id: report.routedShedId, supervisorId: caller.id },
    })) > 0;
  if (isRouted) return { report, part: 'supervisor' };
  throw new ApiError('forbidden');
}
