import { useMemo } from 'react';
import type { Entry } from '@/services/outbox/items';
import { isWaiting } from '@/services/outbox/order';
import { unconfirmed } from '@/services/outbox/overlay';
import { entriesStore } from '@/services/outbox/watch';
import { useStore } from './useStore';

export interface Outbox {
  /** Waiting, held and refused, oldest first. A delivery's positions show as one. */
  entries: Entry[];
  waitingCount: number;
  refusedCount: number;
}

function summarize(stored: Entry[]): Outbox {
  const rows = new Map<string, Entry>();
  for (const entry of stored.filter(({ state }) => state !== 'sent')) {
    const row =
      entry.kind === 'positions'
        ? `${entry.deliveryId} ${entry.state}`
        : entry.id;
    if (!rows.has(row)) rows.set(row, entry);
  }
  const entries = [...rows.values()];
  return {
    entries,
    waitingCount: entries.filter(isWaiting).length,
    refusedCount: entries.filter(({ state }) => state === 'refused').length,
  };
}

export function useOutbox(): Outbox {
  const stored = useStore(entriesStore);
  return useMemo(() => summarize(stored), [stored]);
}

/** What to lay over a query's data, given its `loadedAt`. */
export function useUnconfirmed(loadedAt: number): Entry[] {
  const stored = useStore(entriesStore);
  return useMemo(() => unconfirmed(stored, loadedAt), [stored, loadedAt]);
}

/** Follows one item, to "sent" too. */
export function useOutboxEntry(id: string | undefined): Entry | undefined {
  return useStore(entriesStore).find((entry) => entry.id === id);
}
