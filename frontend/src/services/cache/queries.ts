import {
  type InfiniteData,
  type Query,
  QueryClient,
} from '@tanstack/react-query';
import type { Page, User } from '@/types/api';
import { sessionStore } from '../session/sessionStore';
import { readCache, writeCache } from './diskCache';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Always try, and fail at once: polling is the retry, and a screen with
      // nothing cached must say that it is offline, not load for ever.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      staleTime: 5000,
      gcTime: Infinity,
    },
  },
});

/** The user is part of every key, so a late answer cannot reach the next one. */
export function queryKeyOf(
  userId: string | undefined,
  name: string,
): [string | undefined, string] {
  return [userId, name];
}

/** Reloads what is on screen now, and everything else when it is next shown. */
export async function refreshQueries(): Promise<void> {
  // An answer already on its way was read before the change.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/** The record's newest row in the collection's lists that were loaded after `since`. */
export function findListed<Row extends { id: string }>(
  userId: string,
  collection: string,
  id: string,
  since: number,
): { row: Row; loadedAt: number } | undefined {
  let newest: { row: Row; loadedAt: number } | undefined;
  const queries = queryClient.getQueryCache().findAll({ queryKey: [userId] });
  for (const { queryKey, state } of queries) {
    const path = String(queryKey[1]).replace(/^pages |\?.*/g, '');
    const loadedAt = state.dataUpdatedAt;
    if (path !== collection || loadedAt <= (newest?.loadedAt ?? since))
      continue;
    const list = state.data as Page<Row> | InfiniteData<Page<Row>>;
    const row = ('pages' in list ? list.pages : [list])
      .flatMap((page) => page.items)
      .find((item) => item.id === id);
    if (row) newest = { row, loadedAt };
  }
  return newest;
}

const keepsCache = (user: User): boolean => user.role !== 'admin';

export async function restoreQueries(user: User): Promise<void> {
  if (!keepsCache(user)) return;
  for (const { name, data, loadedAt } of await readCache(user.id)) {
    const key = queryKeyOf(user.id, name);
    const shownAt = queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
    if (sessionStore.get()?.user.id === user.id && loadedAt > shownAt)
      queryClient.setQueryData(key, data, { updatedAt: loadedAt });
  }
}

/** An unchanged answer is saved again this often, to keep its age true. */
const RESAVE_MS = 300_000;

/** Saves each query's answers to the phone. Returns the way to stop. */
export function persistQueries(): () => void {
  const saved = new WeakMap<object, { data: unknown; loadedAt: number }>();
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const query = event.query as Query;
    const [userId, name] = query.queryKey as [string, string];
    const user = sessionStore.get()?.user;
    if (event.action.manual || user?.id !== userId || !keepsCache(user)) return;

    const { data, dataUpdatedAt: loadedAt } = query.state;
    const last = saved.get(query);
    if (last && last.data === data && loadedAt - last.loadedAt < RESAVE_MS)
      return;
    saved.set(query, { data, loadedAt });
    // A full disk costs only the offline copy.
    writeCache(userId, { name, data, loadedAt }).catch(() => undefined);
  });
}
