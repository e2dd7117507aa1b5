import type { Database, Transaction } from '../database/database';
import type { User } from '../generated/mysql/client';
import { invalidInput, refuseProblems } from '../http/api-error';
import { idsFound, lockedRecords } from './batches';
import { UNSETTLED_DELIVERY } from './open-work';
import {
  changes,
  type Check,
  deactivates,
  type Draft,
  idsOf,
} from './record-keeper';
import { activeRecord, refuseIfUsed } from './references';

type Drafts = Draft<User>[];

const isManager = (user?: User): boolean =>
  !!user?.active && user.role === 'admin' && !user.readOnly;

const stepsDown = ({ before, after }: Draft<User>): boolean =>
  isManager(before) && !isManager(after);

const leavesPost = (draft: Draft<User>): boolean =>
  deactivates(draft) || changes(draft, 'role', 'shedId');

/** These stored users and the drafted ones, as they would be once saved. */
function onceSaved(stored: User[], drafts: Drafts): User[] {
  const drafted = new Set(idsOf(drafts));
  return [
    ...stored.filter(({ id }) => !drafted.has(id)),
    ...drafts.map(({ after }) => after),
  ];
}

async function keepsAManager(
  db: Database,
  tx: Transaction,
  drafts: Drafts,
): Promise<boolean> {
  if (!drafts.some(stepsDown)) return true;
  // Two admins must not remove each other at once.
  await db.lock(tx, 'Installation', '1');
  const admins = await tx.user.findMany({ where: { role: 'admin' } });
  return onceSaved(admins, drafts).some(isManager);
}

/** Sheds that would wait for a delivery with no user to read its code. */
async function strandedSheds(
  db: Database,
  tx: Transaction,
  drafts: Drafts,
): Promise<Set<string | null>> {
  const left = drafts
    .filter((draft) => draft.before?.active && leavesPost(draft))
    .flatMap(({ before }) => before?.shedId ?? []);
  if (left.length === 0) return new Set();
  await lockedRecords(db, tx, 'Shed', left);
  const keepers = await tx.user.findMany({ where: { shedId: { in: left } } });
  const kept = new Set(
    onceSaved(keepers, drafts).map((user) => user.active && user.shedId),
  );
  const empty = left.filter((id) => !kept.has(id));
  const awaited = { code: { isNot: null }, ...UNSETTLED_DELIVERY };
  return idsFound(empty, 'id', (id) =>
    tx.shed.findMany({ where: { id, deliveries: { some: awaited } } }),
  );
}

export async function userCheckFor(
  db: Database,
  tx: Transaction,
  drafts: Drafts,
): Promise<Check<User, unknown>> {
  const users = drafts.map(({ after }) => after);
  const holders = await tx.user.findMany({
    where: { phone: { in: users.map(({ phone }) => phone) } },
  });
  const holderOf = new Map(holders.map(({ phone, id }) => [phone, id]));
  const shedIds = users.map(({ shedId }) => shedId);
  const sheds = await lockedRecords(db, tx, 'Shed', shedIds);

  const leaving = idsOf(drafts.filter(leavesPost));
  const supervising = await idsFound(leaving, 'supervisorId', (supervisorId) =>
    tx.shed.findMany({ where: { supervisorId, active: true } }),
  );
  const delivering = await idsFound(leaving, 'id', (id) =>
    tx.user.findMany({
      where: { id, deliveries: { some: UNSETTLED_DELIVERY } },
    }),
  );
  const stranded = await strandedSheds(db, tx, drafts);
  const isManaged = await keepsAManager(db, tx, drafts);

  return (draft) => {
    const { id, phone, role, shedId, readOnly, active } = draft.after;
    const needsShed = role === 'cowshed';
    if (needsShed !== (shedId !== null))
      throw invalidInput({ shedId: needsShed ? 'required' : 'not_allowed' });
    refuseProblems({
      phone: (holderOf.get(phone) ?? id) === id ? undefined : 'taken',
      readOnly: readOnly && role !== 'admin' ? 'not_allowed' : undefined,
    });
    if (shedId && (active || !sheds.has(shedId)))
      activeRecord('shedId', sheds.get(shedId));
    refuseIfUsed({
      sheds: supervising.has(id),
      deliveries:
        delivering.has(id) ||
        (leavesPost(draft) && stranded.has(draft.before?.shedId ?? null)),
      programme: stepsDown(draft) && !isManaged,
    });
  };
}
