import { isTemporary } from '@/services/api/errors';
import { findListed } from '@/services/cache/queries';
import { type ApiQuery, type QueryOptions, useApiQuery } from './useApiQuery';
import { useSession } from './useSession';

/**
 * One record, such as useRecord('/deliveries', id). Its row in a cached list
 * stands in until the detail loads, so it opens at once, and offline even if
 * it was never opened before.
 */
export function useRecord<Row extends { id: string }, Detail extends Row = Row>(
  collection: string,
  id: string | undefined,
  options?: QueryOptions,
): ApiQuery<Row & Partial<Detail>> {
  const { user } = useSession();
  const path = id ? `${collection}/${encodeURIComponent(id)}` : null;
  const query = useApiQuery<Detail>(path, undefined, options);
  const isRefused = query.error !== null && !isTemporary(query.error);
  const listed =
    user && id && !isRefused
      ? findListed<Row>(user.id, collection, id, query.loadedAt)
      : undefined;
  if (!listed) return query;
  return {
    ...query,
    data: { ...query.data, ...listed.row } as Row & Partial<Detail>,
    isLoading: false,
    error: null,
    loadedAt: query.loadedAt || listed.loadedAt,
  };
}
