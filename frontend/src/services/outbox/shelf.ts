// Where items are stored. Each has a key that is written once, and its fate is
// a second key beside it, so senders running at once never undo each other.
import { DAY_MS } from '#rules/days';
import type { ErrorDetails } from '../api/errors';
import { deleteFile } from '../files/fileStore';
import { keysUnder, readRecords, removeRecords, writeRecord } from '../storage';
import { createStore } from '../store';
import { type Entry, fileOf, FORMAT, type Item, type Progress } from './items';
import { withHolds } from './order';

export const OUTBOX_PREFIX = 'outbox:';
const RECEIPT_LIFE_MS = 2 * DAY_MS;

/** Goes up whenever this app or tab changes what is stored. */
export const changeCount = createStore(0);
const noteChange = (): void => changeCount.set(changeCount.get() + 1);

const keyOf = (userId: string, id: string): string =>
  `${OUTBOX_PREFIX}${userId}:${id}`;
const isFateKey = (key: string): boolean => /:(sent|refused)$/.test(key);

// Items never change, so a long trip's positions are parsed only once.
let known = new Map<string, Item>();

/** The user's items in order, with those sent lately. */
export async function readEntries(userId: string): Promise<Entry[]> {
  const keys = await keysUnder(keyOf(userId, ''));
  const before = known;
  const read = await readRecords<Item | Progress>(
    keys.filter((key) => !before.has(key)),
  );
  const items = new Map<string, Item>();
  for (const key of keys.filter((key) => !isFateKey(key))) {
    const item = before.get(key) ?? (read.get(key) as Item | undefined);
    if (item?.format === FORMAT) items.set(key, item);
  }
  known = items;

  const entries = [...items].map(([key, item]): Entry => {
    const fate = read.get(`${key}:sent`) ?? read.get(`${key}:refused`);
    return { ...item, ...((fate as Progress) ?? { state: 'waiting' }) };
  });
  return withHolds(
    entries.sort((one, other) => (one.place < other.place ? -1 : 1)),
  );
}

export async function addItem(userId: string, item: Item): Promise<void> {
  await writeRecord(keyOf(userId, item.id), item);
  noteChange();
}

/** Leaves their files, which a draft may take over. */
export async function removeItems(
  userId: string,
  items: Item[],
): Promise<void> {
  const keys = items.map(({ id }) => keyOf(userId, id));
  await removeRecords(
    keys.flatMap((key) => [key, `${key}:sent`, `${key}:refused`]),
  );
  noteChange();
}

export async function deleteFilesOf(items: Item[]): Promise<void> {
  for (const file of items.map(fileOf)) if (file) await deleteFile(file);
}

/** Leaves a receipt, by which screens in any tab know what the server has. */
export async function markSent(
  userId: string,
  item: Item,
  record: unknown,
): Promise<void> {
  const receipt: Progress = { state: 'sent', sentAt: Date.now(), record };
  await writeRecord(`${keyOf(userId, item.id)}:sent`, receipt);
  noteChange();
  await deleteFilesOf([item]);
}

export async function markRefused(
  userId: string,
  items: Item[],
  { code, status, fields, requestId }: ErrorDetails,
): Promise<void> {
  const error = { code, status, fields, requestId };
  const refusal: Progress = { state: 'refused', error };
  for (const { id } of items)
    await writeRecord(`${keyOf(userId, id)}:refused`, refusal);
  noteChange();
}

export async function clearRefusals(
  userId: string,
  items: Item[],
): Promise<void> {
  await removeRecords(items.map(({ id }) => `${keyOf(userId, id)}:refused`));
  noteChange();
}

/** Drops old receipts, and any fate written after its item was removed. */
export async function tidy(userId: string): Promise<void> {
  const old = (await readEntries(userId)).filter(
    (entry) =>
      entry.state === 'sent' && Date.now() - entry.sentAt > RECEIPT_LIFE_MS,
  );
  if (old.length > 0) await removeItems(userId, old);

  const keys = new Set(await keysUnder(keyOf(userId, '')));
  await removeRecords(
    [...keys].filter(
      (key) => isFateKey(key) && !keys.has(key.replace(/:\w+$/, '')),
    ),
  );
}
