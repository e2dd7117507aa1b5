import { onlineStore } from '@/services/api/exchange';
import { useStore } from './useStore';

export function useConnection(): { isOnline: boolean } {
  return { isOnline: useStore(onlineStore) };
}
