import type { Language } from '#rules/enums';
import type { Session, User } from '@/types/api';
import { api } from '../api/client';
import { endSession, saveSession, sessionStore } from './sessionStore';
import { writeVault } from './vault';

const AS_NOBODY = { session: null };

export async function requestSignInCode(phone: string): Promise<void> {
  await api.post('/auth/otp/request', { phone }, AS_NOBODY);
}

export async function signIn(phone: string, code: string): Promise<User> {
  const session = await api.post<Session>(
    '/auth/otp/verify',
    { phone, code },
    AS_NOBODY,
  );
  await saveSession(session);
  return session.user;
}

/** Never waits for the server, so it works with no signal. */
export async function signOut(): Promise<void> {
  const session = sessionStore.get();
  if (!session) return;
  await endSession(session);
  api.post('/auth/sign-out', {}, { session }).catch(() => undefined);
}

async function keepUser(user: User): Promise<void> {
  const session = sessionStore.get();
  if (session?.user.id !== user.id) return;
  if (JSON.stringify(session.user) === JSON.stringify(user)) return;
  // Set before the write, so that a sign-out meanwhile is not undone.
  sessionStore.set({ ...session, user });
  await writeVault(JSON.stringify({ ...session, user }));
}

export async function refreshUser(): Promise<void> {
  await keepUser(await api.get<User>('/me'));
}

export async function updateProfile(changes: {
  language?: Language;
  pushToken?: string;
}): Promise<void> {
  await keepUser(await api.patch<User>('/me', changes));
}
