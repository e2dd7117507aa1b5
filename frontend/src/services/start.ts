import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onlineStore } from './api/exchange';
import { persistQueries, queryClient, restoreQueries } from './cache/queries';
import { watchConnection } from './connection';
import { loadEntries, watchOutbox } from './outbox/watch';
import { refreshUser } from './session/auth';
import { loadSession, sessionStore } from './session/sessionStore';
import { createStore } from './store';

/** True once the saved session, its cached lists and its outbox have been read. */
export const readyStore = createStore(false);

function checkAccount(): void {
  if (sessionStore.get()) refreshUser().catch(() => undefined);
}

async function openSavedSession(): Promise<void> {
  try {
    const session = await loadSession();
    if (session) await restoreQueries(session.user);
    await loadEntries();
  } catch {
    // A keystore that cannot be read must still lead to the sign-in screen.
    sessionStore.set(sessionStore.get() ?? null);
  }
  readyStore.set(true);
  checkAccount();
}

/** Starts what runs for as long as the app is open. Returns the way to stop. */
export function startServices(): () => void {
  // The connection is judged by our calls, not by the browser's own events.
  onlineManager.setEventListener((setOnline) =>
    onlineStore.subscribe(setOnline),
  );
  queryClient.mount();
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') checkAccount();
  });
  const stops = [
    () => queryClient.unmount(),
    () => appState.remove(),
    watchConnection(),
    persistQueries(),
    watchOutbox(),
    sessionStore.subscribe((session) => {
      if (!session) queryClient.clear();
    }),
  ];
  void openSavedSession();
  return () => stops.forEach((stop) => stop());
}
