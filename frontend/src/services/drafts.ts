import { readRecords, removeRecords, writeRecord } from './storage';
import { createStore, type Store } from './store';

const FORMAT = 1;

interface StoredDraft {
  format: number;
  value: unknown;
}

/** Undefined while it is being read; null when there is no draft. */
type DraftStore = Store<{ value: unknown } | null | undefined>;

const opened = new Map<string, DraftStore>();

const keyOf = (userId: string, name: string): string =>
  `draft:${userId}:${name}`;

export function draftStore(userId: string, name: string): DraftStore {
  const key = keyOf(userId, name);
  const known = opened.get(key);
  if (known) return known;

  const store: DraftStore =
    createStore<ReturnType<DraftStore['get']>>(undefined);
  opened.set(key, store);
  void readRecords<StoredDraft>([key])
    .catch(() => undefined)
    .then((records) => {
      const stored = records?.get(key);
      if (store.get() === undefined)
        store.set(stored?.format === FORMAT ? stored : null);
    });
  return store;
}

export function saveDraft(
  userId: string,
  name: string,
  value: unknown,
): Promise<void> {
  draftStore(userId, name).set({ value });
  return writeRecord(keyOf(userId, name), { format: FORMAT, value });
}

export function clearDraft(userId: string, name: string): Promise<void> {
  draftStore(userId, name).set(null);
  return removeRecords([keyOf(userId, name)]);
}
