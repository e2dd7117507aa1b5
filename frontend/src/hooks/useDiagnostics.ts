import { useEffect, useState } from 'react';
import {
  gatherPhoneFacts,
  type PhoneFacts,
} from '@/services/feedback/diagnostics';
import type { Diagnostics } from '@/types/reports';
import { useConnection } from './useConnection';
import { useOutbox } from './useOutbox';

/** One value for the form to show and to send. Undefined for the moment that gathering takes. */
export function useDiagnostics(
  isWanted: boolean,
  error?: string,
): Diagnostics | undefined {
  const { isOnline } = useConnection();
  const { waitingCount, refusedCount } = useOutbox();
  const [facts, setFacts] = useState<PhoneFacts>();
  useEffect(() => {
    if (isWanted) gatherPhoneFacts().then(setFacts, () => undefined);
  }, [isWanted, isOnline]);

  if (!isWanted || !facts) return undefined;
  return {
    ...facts,
    online: isOnline,
    outboxWaiting: waitingCount,
    outboxRefused: refusedCount,
    error,
  };
}
