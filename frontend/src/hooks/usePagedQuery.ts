import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { PAGE_SIZE } from '@/constants/api';
import { api, type Params, withQuery } from '@/services/api/client';
import type { ApiError } from '@/services/api/errors';
import { queryClient } from '@/services/cache/queries';
import type { Page } from '@/types/api';
import {
  type QueryOptions,
  type QueryState,
  toApiQuery,
  useLiveQueryOptions,
} from './useApiQuery';

export interface PagedQuery<Item> extends QueryState {
  items: Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Like useApiQuery, for a list that comes in pages. */
export function usePagedQuery<Item>(
  path: string | null,
  params?: Params,
  options: QueryOptions = {},
): PagedQuery<Item> {
  const name = path && `pages ${withQuery(path, params)}`;
  const query = useInfiniteQuery<
    Page<Item>,
    ApiError,
    InfiniteData<Page<Item>>,
    readonly unknown[],
    string | null
  >(
    {
      ...useLiveQueryOptions(name, options),
      queryFn: ({ pageParam: cursor }) =>
        api.get<Page<Item>>(path ?? '', {
          ...params,
          limit: params?.limit ?? PAGE_SIZE,
          cursor,
        }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
    },
    queryClient,
  );
  const { data, ...state } = toApiQuery<InfiniteData<Page<Item>>>(query);
  const items = useMemo(
    () => data?.pages.flatMap((page) => page.items) ?? [],
    [data],
  );
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  return {
    ...state,
    items,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
  };
}
