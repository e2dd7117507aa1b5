// What a user can do with the outbox. None of it needs React.

import { ApiError, type ErrorDetails } from '../api/errors';
import { onlineStore } from '../api/exchange';
import { saveDraft } from '../drafts';
import { newId } from '../ids';
import { loadSession } from '../session/sessionStore';
import { createTurns } from '../storage';
import {
  type Action,
  type Entry,
  FORMAT,
  type Item,
  type Kind,
  type Records,
} from './items';
import { dependantsOf, groupOf, isWaiting, neededBy, nextPlace } from './order';
import { flushOutbox, skipWaits } from './sender';
import {
  addItem,
  clearRefusals,
  deleteFilesOf,
  readEntries,
  removeItems,
} from './shelf';

/** How long a form waits for the server before it says "Waiting to send". */
const PATIENCE_MS = 4000;

const inTurn = createTurns();

async function signedInUserId(): Promise<string> {
  const session = await loadSession();
  if (!session) throw new ApiError({ code: 'unauthorized', status: 401 });
  return session.user.id;
}

/** Changes run one at a time, each on what is stored at that moment. */
async function change<Result>(
  task: (userId: string, entries: Entry[]) => Promise<Result>,
): Promise<Result> {
  const userId = await signedInUserId();
  try {
    return await inTurn(async () => task(userId, await readEntries(userId)));
  } catch (error) {
    throw new ApiError({ code: 'storage', status: 0 }, error);
  }
}

/** A retake of a photo, or a second tap on a status button. */
function repeats(action: Action, entry: Entry): boolean {
  if (entry.state === 'sent') return false;
  if (action.kind === 'status' && entry.kind === 'status')
    return (
      action.deliveryId === entry.deliveryId && action.status === entry.status
    );
  return (
    action.kind === 'photo' &&
    entry.kind === 'photo' &&
    action.deliveryId === entry.deliveryId &&
    action.body.kind === entry.body.kind
  );
}

/**
 * Stores the action and returns its id; only then may a screen say "Waiting to
 * send". Throws an ApiError if it could not be stored. While the app is open
 * it is sent at once; a background task calls flushOutbox afterwards.
 */
export function enqueue(action: Action): Promise<string> {
  const occurredAt = new Date().toISOString();
  return change(async (userId, entries) => {
    const repeated = entries.filter((entry) => repeats(action, entry));
    const earlier = action.kind === 'status' ? repeated[0] : undefined;
    if (earlier && isWaiting(earlier)) return earlier.id;

    const id = newId();
    const item: Item = {
      ...action,
      format: FORMAT,
      id,
      // Taking a refused status change's place frees what was held behind it.
      place: earlier?.place ?? nextPlace(entries, id),
      needs: neededBy(action, entries)?.place,
      occurredAt,
    };
    await addItem(userId, item);
    if (repeated.length > 0) await removeItems(userId, repeated);
    await deleteFilesOf(repeated);
    return id;
  });
}

export type Outcome<Record> =
  | { state: 'sent'; id: string; record: Record }
  | { state: 'waiting'; id: string }
  | { state: 'refused'; id: string; error: ErrorDetails };

/** Like enqueue, but gives the server a few seconds to answer. */
export async function submit<Of extends Kind>(
  action: Action & { kind: Of },
): Promise<Outcome<Records[Of]>> {
  const userId = await signedInUserId();
  const id = await enqueue(action);
  if (!onlineStore.get()) return { state: 'waiting', id };

  await new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    flushOutbox((entry) => entry.id === id)
      .finally(() => clearTimeout(timer))
      .then(resolve, resolve);
  });
  const entry = (await readEntries(userId)).find((each) => each.id === id);
  if (entry?.state === 'sent')
    return { state: 'sent', id, record: entry.record as Records[Of] };
  if (entry?.state === 'refused')
    return { state: 'refused', id, error: entry.error };
  return { state: 'waiting', id };
}

/** Acts only on a refusal: a waiting item may already be at the server. */
function changeRefused(
  id: string,
  task: (userId: string, refused: Entry[], entries: Entry[]) => Promise<void>,
): Promise<void> {
  return change(async (userId, entries) => {
    const entry = entries.find((each) => each.id === id);
    if (entry?.state === 'refused')
      await task(userId, groupOf(entry, entries), entries);
  });
}

export function retry(id: string): Promise<void> {
  return changeRefused(id, async (userId, refused) => {
    skipWaits();
    await clearRefusals(userId, refused);
  });
}

/** Removes a refused item with all that was held behind it, files too. */
export function discard(id: string): Promise<void> {
  return changeRefused(id, async (userId, refused, entries) => {
    const held = refused.flatMap((entry) => dependantsOf(entry, entries));
    const removed = [...held.reverse(), ...refused];
    await removeItems(userId, removed);
    await deleteFilesOf(removed);
  });
}

/**
 * Hands a refused request or report back to its form, screenshot included. A
 * form that still holds its draft gives none.
 */
export function takeBack(
  id: string,
  draft?: { name: string; value: object },
): Promise<void> {
  return changeRefused(id, async (userId, refused) => {
    if (draft) await saveDraft(userId, draft.name, draft.value);
    await removeItems(userId, refused);
  });
}

/** For a "Send now" button. */
export function sendNow(): Promise<void> {
  skipWaits();
  return flushOutbox();
}
