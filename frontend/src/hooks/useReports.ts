import { api, type Params } from '@/services/api/client';
import type { LinkedRecord } from '@/services/feedback/draft';
import type { Delivery, FodderRequest, Schema } from '@/types/api';
import type { Report, ReportDetail, ShownReport } from '@/types/reports';
import { type ApiAction, useApiAction } from './useApiAction';
import { type ApiQuery, useApiQuery } from './useApiQuery';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useRecord } from './useRecord';

/** Null filters wait. */
export function useReports(filters: Params | null): PagedQuery<Report> {
  return usePagedQuery(filters && '/feedback', filters ?? undefined);
}

export function useReport(id: string): ApiQuery<ShownReport> {
  return useRecord<Report, ReportDetail>('/feedback', id);
}

export function useWaitingEnquiries(): ApiQuery<Schema<'WaitingEnquiriesDto'>> {
  return useApiQuery('/feedback/waiting');
}

export function useChangeReport(): ApiAction<
  Schema<'FeedbackChanges'> & { id: string },
  ReportDetail
> {
  return useApiAction(({ id, ...changes }) =>
    api.patch(`/feedback/${id}`, changes),
  );
}

export function useSignedOutReport(): ApiAction<
  Schema<'SignedOutFeedbackBody'>,
  Schema<'FeedbackReceiptDto'>
> {
  return useApiAction((body) =>
    api.post('/feedback/signed-out', body, { session: null }),
  );
}

/** The request or delivery that a draft is about. */
export function useLinkedRecord({
  requestId,
  deliveryId,
}: LinkedRecord): Schema<'FeedbackLinkDto'> | undefined {
  const { data } = useRecord<Delivery | FodderRequest>(
    deliveryId ? '/deliveries' : '/requests',
    deliveryId ?? requestId,
    { poll: false },
  );
  if (!data) return undefined;
  const day = 'scheduledDate' in data ? data.scheduledDate : data.startDate;
  return { ...data, day };
}
