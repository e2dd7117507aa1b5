import { api, type Params } from '@/services/api/client';
import type { Schema } from '@/types/api';
import { type ApiAction, useApiAction } from './useApiAction';
import { type ApiQuery, useApiQuery } from './useApiQuery';
import { type Download, useDownload } from './useDownload';
import { usePagedQuery } from './usePagedQuery';

export function useDeskFigures(): ApiQuery<Schema<'DeskFiguresDto'>> {
  return useApiQuery('/feedback/figures');
}

/** The admins to whom a report can be assigned. */
export function useDeskStaff(): Schema<'UserDto'>[] {
  const { items } = usePagedQuery<Schema<'UserDto'>>(
    '/admin/users',
    { role: 'admin', limit: 200 },
    { poll: false },
  );
  return items.filter(({ active, readOnly }) => active && !readOnly);
}

export function useDeskReply(): ApiAction<
  Schema<'FeedbackReplyBody'> & { id: string },
  Schema<'FeedbackReplyDto'>
> {
  return useApiAction(({ id, ...body }, options) =>
    api.post(`/feedback/${id}/replies`, body, options),
  );
}

export function useDeskExport(
  filters: Params,
): Omit<Download, 'start'> & { start: () => void } {
  const download = useDownload();
  return {
    ...download,
    start: () =>
      download.start({
        path: '/feedback/export.csv',
        params: filters,
        fileName: 'reports.csv',
      }),
  };
}
