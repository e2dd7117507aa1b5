import { api, type Params } from '@/services/api/client';
import type { Schema } from '@/types/api';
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
