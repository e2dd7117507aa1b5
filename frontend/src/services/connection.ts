import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { API_URL } from '@/constants/api';
import { api } from './api/client';
import { onlineStore } from './api/exchange';

const PROBE_INTERVAL_MS = 5000;

/**
 * Every call reports to onlineStore. Netinfo adds the moment that the link
 * drops or returns, and while offline /health is asked until it answers.
 * Returns the way to stop.
 */
export function watchConnection(): () => void {
  let isProbing = false;
  async function probeIfOffline(): Promise<void> {
    if (onlineStore.get() || isProbing) return;
    isProbing = true;
    await api.get('/health').catch(() => undefined);
    isProbing = false;
  }

  // Netinfo's own check would call a Google host, and spend data while online.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityShouldRun: () => false,
  });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineStore.set(false);
    else void probeIfOffline();
  });
  const timer = setInterval(() => {
    if (focusManager.isFocused()) void probeIfOffline();
  }, PROBE_INTERVAL_MS);

  return () => {
    stopListening();
    clearInterval(timer);
  };
}
