import { Platform } from 'react-native';
import { onlineStore } from '../api/exchange';
import { refreshQueries } from '../cache/queries';
import { sessionStore } from '../session/sessionStore';
import { createTurns } from '../storage';
import { createStore } from '../store';
import type { Entry } from './items';
import { isWaiting } from './order';
import { flushOutbox, skipWaits } from './sender';
import { changeCount, OUTBOX_PREFIX, readEntries, tidy } from './shelf';

const TICK_MS = 2000;

/** The signed-in user's entries, for screens. */
export const entriesStore = createStore<Entry[]>([]);

const isAnswered = ({ state }: Entry): boolean =>
  state === 'sent' || state === 'refused';

const inTurn = createTurns();

export function loadEntries(): Promise<void> {
  return inTurn(showStoredEntries);
}

async function showStoredEntries(): Promise<void> {
  const userId = sessionStore.get()?.user.id;
  const entries = userId ? await readEntries(userId) : [];
  if (sessionStore.get()?.user.id !== userId) return;

  const shown = new Map(entriesStore.get().map(({ id, state }) => [id, state]));
  const answered = entries.filter(
    (entry) => isAnswered(entry) && shown.get(entry.id) !== entry.state,
  );
  entriesStore.set(entries);
  if (answered.length > 0) void refreshQueries();
  if (userId && answered.some(({ id }) => shown.has(id))) await tidy(userId);
}

// Whatever fails in here leaves the items stored, and the next tick tries again.
const ignore = (): void => undefined;

function sendWhatWaits(): void {
  if (onlineStore.get() && entriesStore.get().some(isWaiting))
    flushOutbox().catch(ignore);
}

function reload(): void {
  loadEntries().then(sendWhatWaits, ignore);
}

function watchOtherTabs(): () => void {
  if (Platform.OS !== 'web') return ignore;
  const onStorage = ({ key }: StorageEvent): void => {
    // The tab that queued an item sends it; this one only steps in on its tick.
    if (key?.startsWith(OUTBOX_PREFIX)) loadEntries().catch(ignore);
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

/** Keeps entriesStore true and the outbox moving. Returns the way to stop. */
export function watchOutbox(): () => void {
  const timer = setInterval(sendWhatWaits, TICK_MS);
  const stops = [
    () => clearInterval(timer),
    watchOtherTabs(),
    changeCount.subscribe(reload),
    sessionStore.subscribe((session) => {
      if (!session) entriesStore.set([]);
      skipWaits();
      reload();
    }),
    onlineStore.subscribe((isOnline) => {
      if (!isOnline) return;
      skipWaits();
      sendWhatWaits();
    }),
  ];
  reload();
  return () => stops.forEach((stop) => stop());
}
