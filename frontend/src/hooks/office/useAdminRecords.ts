import type { DirectoryKind } from '#rules/directory';
import { api, type Params } from '@/services/api/client';
import type { Schema } from '@/types/api';
import { type ApiAction, useApiAction } from '../useApiAction';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

const DESKTOP_PAGE_SIZE = 50;

export interface AdminRecords {
  villages: Schema<'VillageDto'>;
  sheds: Schema<'ShedDto'>;
  'fodder-types': Schema<'FodderTypeDto'>;
  vehicles: Schema<'VehicleDto'>;
  users: Schema<'UserDto'>;
}

export function useAdminRecords<Kind extends DirectoryKind>(
  kind: Kind,
  filter: Params,
): PagedQuery<AdminRecords[Kind]> {
  return usePagedQuery(
    `/admin/${kind}`,
    { limit: DESKTOP_PAGE_SIZE, ...filter },
    { poll: false },
  );
}

/** With no id it creates the record. */
export function useSaveRecord<Kind extends DirectoryKind>(
  kind: Kind,
): ApiAction<{ id?: string; body: object }, AdminRecords[Kind]> {
  return useApiAction(({ id, body }, options) =>
    id
      ? api.patch(`/admin/${kind}/${id}`, body)
      : api.post(`/admin/${kind}`, body, options),
  );
}
