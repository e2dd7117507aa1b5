import type { Session } from '@/types/api';
import { type ApiError, isTemporary, toApiError } from '../api/errors';
import { onlineStore } from '../api/exchange';
import { loadSession } from '../session/sessionStore';
import { deliver } from './calls';
import { deliveryOf, type Entry, fileOf } from './items';
import { type Batch, isWaiting, readyBatches } from './order';
import { markRefused, markSent, readEntries, removeItems } from './shelf';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 300_000;
const STUCK_AFTER_FAILURES = 3;
/** More would share a weak signal until every one of them timed out. */
const UPLOADS_AT_ONCE = 2;

const setbacks = new Map<string, { failures: number; retryAt: number }>();
const underway = new Map<string, { item: Entry; done: Promise<void> }>();
let finishedCount = 0;

const isStuck = ({ id }: Entry): boolean =>
  (setbacks.get(id)?.failures ?? 0) >= STUCK_AFTER_FAILURES;

const isDue = ({ id }: Entry): boolean =>
  (setbacks.get(id)?.retryAt ?? 0) <= Date.now();

/** Lets everything be tried at once: the connection is back, or the user asked. */
export function skipWaits(): void {
  setbacks.forEach((setback) => (setback.retryAt = 0));
}

/** A failure with no signal says nothing about the item, and is not counted. */
function backOff({ id }: Entry, wasOnline: boolean): void {
  const failures = setbacks.get(id)?.failures ?? 0;
  setbacks.set(id, {
    failures: failures + Number(wasOnline),
    retryAt:
      Date.now() + Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS),
  });
}

function isRefusal(error: ApiError, { kind }: Entry): boolean {
  // The hourly limit on reports lasts too long to wait out unexplained.
  if (error.code === 'too_often')
    return kind === 'feedback' || kind === 'reply';
  return error.code !== 'unauthorized' && !isTemporary(error);
}

async function attempt(batch: Batch, session: Session): Promise<void> {
  const [item] = batch;
  const userId = session.user.id;
  const wasOnline = onlineStore.get();
  try {
    const record = await deliver(batch, session, isStuck(item));
    if (item.kind === 'positions') await removeItems(userId, batch);
    else await markSent(userId, item, record);
    setbacks.delete(item.id);
  } catch (thrown) {
    const error = toApiError(thrown);
    backOff(item, wasOnline && error.code !== 'unauthorized');
    if (isRefusal(error, item))
      // If this cannot be stored the item stays waiting, and is refused again.
      await markRefused(userId, batch, error).catch(() => undefined);
  }
}

function begin(batch: Batch, session: Session): void {
  const [item] = batch;
  const uploads = [...underway.values()].filter((each) => fileOf(each.item));
  if (underway.has(item.id) || !isDue(item)) return;
  if (fileOf(item) && uploads.length >= UPLOADS_AT_ONCE) return;
  const done = attempt(batch, session).finally(() => {
    underway.delete(item.id);
    finishedCount += 1;
  });
  underway.set(item.id, { item, done });
}

/**
 * Sends what is due for the signed-in user, until each item that matters to
 * the caller is sent, set aside or backing off. Safe to call at any time, from
 * a background task too.
 */
export async function flushOutbox(
  matters: (entry: Entry) => boolean = () => true,
): Promise<void> {
  for (;;) {
    const session = await loadSession();
    if (!session) return;
    const finishedBefore = finishedCount;
    const entries = await readEntries(session.user.id);
    // A call that ended during the read may have made it out of date.
    if (finishedCount !== finishedBefore) continue;

    const batches = readyBatches(entries, isStuck);
    batches.forEach((batch) => begin(batch, session));
    const isBusy = batches.some(
      ([item]) => matters(item) && (underway.has(item.id) || isDue(item)),
    );
    if (!isBusy || underway.size === 0) return;
    await Promise.race([...underway.values()].map(({ done }) => done));
  }
}

/**
 * For the code check: tries the delivery's items now, and returns those that
 * the server still lacks. Positions that were refused do not count.
 */
export async function flushDelivery(deliveryId: string): Promise<Entry[]> {
  skipWaits();
  await flushOutbox(
    (entry) => deliveryOf(entry) === deliveryId || entry.kind === 'vehicle',
  );
  const session = await loadSession();
  const entries = session ? await readEntries(session.user.id) : [];
  return entries.filter(
    (entry) =>
      deliveryOf(entry) === deliveryId &&
      (entry.kind === 'positions' ? isWaiting(entry) : entry.state !== 'sent'),
  );
}
