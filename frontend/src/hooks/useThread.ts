import { useEffect } from 'react';
import { api } from '@/services/api/client';
import { refreshQueries } from '@/services/cache/queries';
import type { EntryOf, Records } from '@/services/outbox/items';
import type { ShownReport } from '@/types/reports';
import { useConnection } from './useConnection';
import { useUnconfirmed } from './useOutbox';

/** This phone's replies that the loaded thread does not hold yet. */
export function useUnconfirmedReplies(
  report: ShownReport,
  loadedAt: number,
): EntryOf<'reply'>[] {
  const loadedIds = new Set(report.replies?.map(({ id }) => id));
  return useUnconfirmed(loadedAt)
    .filter((entry) => entry.kind === 'reply')
    .filter(
      (entry) =>
        entry.feedbackId === report.id &&
        !(
          entry.state === 'sent' &&
          loadedIds.has((entry.record as Records['reply']).id)
        ),
    );
}

export function useMarkAsRead(report: ShownReport, isSender: boolean): void {
  const { isOnline } = useConnection();
  const { id } = report;
  const isDue = isSender && isOnline && report.unread && !!report.replies;
  useEffect(() => {
    if (isDue)
      api.post(`/feedback/${id}/read`).then(refreshQueries, () => undefined);
  }, [id, isDue]);
}
