// With no push service, the app finds its news by asking for the inbox's head.
import { AppState } from 'react-native';
import { POLL_INTERVAL_MS } from '@/constants/api';
import type { Schema } from '@/types/api';
import { api } from '../api/client';
import { onlineStore } from '../api/exchange';
import { i18n } from '../i18n';
import { loadSession, sessionStore } from '../session/sessionStore';
import { createTurns, readRecords, writeRecord } from '../storage';
import { createStore } from '../store';
import type { InboxItem } from './PushGateway';

/** A longer burst shows its newest few; the count covers the rest. */
const HEAD_SIZE = 5;

export const unreadStore = createStore(0);
sessionStore.subscribe((session) => {
  if (!session) unreadStore.set(0);
});

const isSignedIn = (userId: string): boolean =>
  sessionStore.get()?.user.id === userId;

const inTurn = createTurns();

/** The newest notifications. Reading them also renews the unread count. */
export async function readInboxHead(userId: string): Promise<InboxItem[]> {
  const { items, unread } = await api.get<Schema<'InboxPage'>>(
    '/notifications',
    { limit: HEAD_SIZE, language: i18n.language },
  );
  if (isSignedIn(userId)) unreadStore.set(unread);
  return items;
}

/**
 * The signed-in user's unread notifications that no earlier call returned,
 * oldest first. What was there at the first sign-in on this phone is not news.
 */
export function takeNews(): Promise<InboxItem[]> {
  return inTurn(async () => {
    const userId = (await loadSession())?.user.id;
    if (!userId) return [];
    const head = await readInboxHead(userId);
    const key = `push:${userId}`;
    const seen = (await readRecords<string[]>([key])).get(key);
    const unseen = head.filter(({ id }) => !seen?.includes(id));
    if (!seen || unseen.length > 0)
      await writeRecord(
        key,
        head.map(({ id }) => id),
      );
    return seen && isSignedIn(userId)
      ? unseen.filter(({ read }) => !read).reverse()
      : [];
  });
}

/** Checks while the app is in front. Returns the way to stop. */
export function watchInbox(onNews: (item: InboxItem) => void): () => void {
  let isChecking = false;
  function check(): void {
    const isInFront = AppState.currentState !== 'background';
    if (isChecking || !isInFront || !onlineStore.get()) return;
    isChecking = true;
    takeNews()
      .then((news) => news.forEach((item) => onNews(item)))
      // The next check is the retry.
      .catch(() => undefined)
      .finally(() => (isChecking = false));
  }

  check();
  const timer = setInterval(check, POLL_INTERVAL_MS);
  const appState = AppState.addEventListener('change', check);
  const stopWatchingSignal = onlineStore.subscribe(check);
  return () => {
    clearInterval(timer);
    appState.remove();
    stopWatchingSignal();
  };
}
