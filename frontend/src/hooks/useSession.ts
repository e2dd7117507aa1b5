import { sessionStore } from '@/services/session/sessionStore';
import type { User } from '@/types/api';
import { useStore } from './useStore';

export function useSession(): { user: User | null } {
  return { user: useStore(sessionStore)?.user ?? null };
}
