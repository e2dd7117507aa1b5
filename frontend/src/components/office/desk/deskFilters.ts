import { sessionStore } from '@/services/session/sessionStore';
import { createStore } from '@/services/store';

export type DeskFilters = Partial<
  Record<
    | 'q'
    | 'status'
    | 'kind'
    | 'topic'
    | 'severity'
    | 'role'
    | 'appVersion'
    | 'age'
    | 'assigneeId',
    string
  >
>;

/** Outlives the page, so that coming back from a report finds the same list. */
export const deskFilters = createStore<DeskFilters>({});
sessionStore.subscribe((session) => {
  if (!session) deskFilters.set({});
});
