import { jwtDecode } from 'jwt-decode';
import type { Session } from '@/types/api';
import { clearCache } from '../cache/diskCache';
import { createStore } from '../store';
import { clearVault, readVault, writeVault } from './vault';

/** Undefined until it has been read from the phone; null when signed out. */
export const sessionStore = createStore<Session | null | undefined>(undefined);

export function hasExpired({ token }: Session): boolean {
  const { exp = 0 } = jwtDecode(token);
  return exp * 1000 <= Date.now();
}

/** Needs neither React nor a connection, so background tasks use it too. */
export async function loadSession(): Promise<Session | null> {
  if (sessionStore.get() === undefined) {
    const text = await readVault();
    if (sessionStore.get() === undefined)
      sessionStore.set(text ? (JSON.parse(text) as Session) : null);
  }
  const session = sessionStore.get();
  if (session && hasExpired(session)) await endSession(session);
  return sessionStore.get() ?? null;
}

export async function saveSession(session: Session): Promise<void> {
  await writeVault(JSON.stringify(session));
  sessionStore.set(session);
}

/**
 * Forgets the token and the cached lists, codes included. The outbox and
 * drafts stay. A late answer to an earlier session ends nothing.
 */
export async function endSession(session: Session): Promise<void> {
  if (sessionStore.get()?.token !== session.token) return;
  sessionStore.set(null);
  await Promise.all([clearVault(), clearCache(session.user.id)]);
}
