import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { POLL_INTERVAL_MS } from '@/constants/api';
import { api, type Params, withQuery } from '@/services/api/client';
import { type ApiError, isTemporary } from '@/services/api/errors';
import { queryClient, queryKeyOf } from '@/services/cache/queries';
import { useSession } from './useSession';

export interface QueryOptions {
  /** False for data that others do not change while it is on screen. */
  poll?: boolean;
}

export const STEADY: QueryOptions = { poll: false };

export interface QueryState {
  /** Nothing to show yet, and no error. */
  isLoading: boolean;
  /** Set only when there is nothing to show. */
  error: ApiError | null;
  /** When the server last confirmed the data, in milliseconds; 0 if never. */
  loadedAt: number;
  refresh: () => Promise<void>;
}

export interface ApiQuery<Data> extends QueryState {
  data: Data | undefined;
}

/** Only the screen in front loads and polls. */
export function useLiveQueryOptions(
  name: string | null,
  { poll = true }: QueryOptions,
): {
  queryKey: ReturnType<typeof queryKeyOf>;
  enabled: boolean;
  refetchInterval: number | false;
} {
  const { user } = useSession();
  const isFocused = useIsFocused();
  return {
    queryKey: queryKeyOf(user?.id, name ?? ''),
    enabled: isFocused && name !== null && user !== null,
    refetchInterval: poll && POLL_INTERVAL_MS,
  };
}

/** Cached data outlasts a failed connection, but not the server's refusal. */
export function toApiQuery<Data>(
  query: Pick<
    UseQueryResult<Data, ApiError>,
    'data' | 'error' | 'dataUpdatedAt'
  > & { refetch: () => Promise<unknown> },
): ApiQuery<Data> {
  const isRefused = query.error !== null && !isTemporary(query.error);
  const data = isRefused ? undefined : query.data;
  return {
    data,
    isLoading: data === undefined && query.error === null,
    error: data === undefined ? query.error : null,
    loadedAt: query.dataUpdatedAt,
    refresh: async () => void (await query.refetch()),
  };
}

/** A signed-in GET, cached for offline use. A null path waits. */
export function useApiQuery<Data>(
  path: string | null,
  params?: Params,
  options: QueryOptions = {},
): ApiQuery<Data> {
  const url = path && withQuery(path, params);
  return toApiQuery(
    useQuery<Data, ApiError>(
      {
        ...useLiveQueryOptions(url, options),
        queryFn: () => api.get<Data>(url ?? ''),
      },
      queryClient,
    ),
  );
}
