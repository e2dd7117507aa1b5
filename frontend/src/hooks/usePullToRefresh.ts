import { useState } from 'react';

/** Spins only for a pull, never for polling. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const stop = (): void => setRefreshing(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      Promise.resolve(refresh?.()).then(stop, stop);
    },
  };
}
