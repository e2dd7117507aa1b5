import { clearDraft, draftStore, saveDraft } from '@/services/drafts';
import { useSession } from './useSession';
import { useStore } from './useStore';

export interface Draft<Value> {
  value: Value;
  /** False for the moment in which the saved draft is read. */
  isLoaded: boolean;
  /** True once anything has been typed and not cleared. */
  isStarted: boolean;
  update: (changes: Partial<Value>) => void;
  clear: () => void;
}

/** A form's values, saved as they are typed, for this user alone. */
export function useDraft<Value extends object>(
  name: string,
  blank: Value,
): Draft<Value> {
  const userId = useSession().user?.id ?? 'signed-out';
  const store = draftStore(userId, name);
  const draft = useStore(store);
  const filled = (saved: unknown): Value => ({
    ...blank,
    ...(saved as Partial<Value>),
  });
  // If the disk is full the draft still lives in memory, and sending says so.
  const ignore = (): void => undefined;

  return {
    value: filled(draft?.value),
    isLoaded: draft !== undefined,
    isStarted: Boolean(draft),
    update: (changes) => {
      const value = { ...filled(store.get()?.value), ...changes };
      saveDraft(userId, name, value).catch(ignore);
    },
    clear: () => void clearDraft(userId, name).catch(ignore),
  };
}
