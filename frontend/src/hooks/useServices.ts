import { useEffect } from 'react';
import { readyStore, startServices } from '@/services/start';
import { useStore } from './useStore';

/** For the root layout alone. True once the first screen can be drawn. */
export function useServices(): boolean {
  useEffect(() => startServices(), []);
  return useStore(readyStore);
}
