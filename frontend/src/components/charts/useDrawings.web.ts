import { useStore } from '@/hooks/useStore';
import { createStore } from '@/services/store';
import type * as Drawings from './drawings';

const loaded = createStore<typeof Drawings | undefined>(undefined);

// A file of its own, which no screen waits for. Without it, a chart still has
// its values as text.
import('./drawings').then(loaded.set, () => undefined);

export function useDrawings(): typeof Drawings | undefined {
  return useStore(loaded);
}
