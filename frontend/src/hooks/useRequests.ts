import type { RequestStatus } from '#rules/enums';
import type { RequestFields } from '#rules/requests';
import { api } from '@/services/api/client';
import type { FodderRequest, RequestDetail, Schema } from '@/types/api';
import { type ApiAction, useApiAction } from './useApiAction';
import type { ApiQuery, QueryOptions } from './useApiQuery';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useRecord } from './useRecord';

/** Its timeline is missing while only a list's row is known. */
export type ShownRequest = FodderRequest & Partial<RequestDetail>;

export type Decision = Schema<'DecisionBody'> & { id: string };

type RequestFilters = {
  status?: RequestStatus;
  shedId?: string;
  order?: 'oldest';
};

/** Null filters wait. */
export function useRequests(
  filters: RequestFilters | null,
  options?: QueryOptions,
): PagedQuery<FodderRequest> {
  return usePagedQuery(filters && '/requests', filters ?? undefined, options);
}

export function useRequest(id: string | undefined): ApiQuery<ShownRequest> {
  return useRecord<FodderRequest, RequestDetail>('/requests', id);
}

export function useEditRequest(): ApiAction<
  RequestFields & { id: string },
  RequestDetail
> {
  return useApiAction(({ id, ...fields }) =>
    api.patch(`/requests/${id}`, fields),
  );
}

export function useWithdrawRequest(): ApiAction<string, RequestDetail> {
  return useApiAction((id, options) =>
    api.post(`/requests/${id}/withdraw`, {}, options),
  );
}

export function useDecideRequest(): ApiAction<Decision, RequestDetail> {
  return useApiAction(({ id, ...decision }, options) =>
    api.post(`/requests/${id}/decision`, decision, options),
  );
}

export function useChangeVendor(): ApiAction<
  { id: string; vendorId: string },
  RequestDetail
> {
  return useApiAction(({ id, vendorId }, options) =>
    api.post(`/requests/${id}/vendor`, { vendorId }, options),
  );
}
