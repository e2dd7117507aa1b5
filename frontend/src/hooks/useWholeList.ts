import { useQuery } from '@tanstack/react-query';
import { LIMITS } from '#rules/limits';
import { api, type Params, withQuery } from '@/services/api/client';
import type { ApiError } from '@/services/api/errors';
import { queryClient } from '@/services/cache/queries';
import type { Page } from '@/types/api';
import {
  type ApiQuery,
  type QueryOptions,
  toApiQuery,
  useLiveQueryOptions,
} from './useApiQuery';

async function readAllPages<Item>(
  path: string,
  params?: Params,
): Promise<Page<Item>> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.get(path, {
      ...params,
      limit: LIMITS.pageSize,
      cursor,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { items, nextCursor: null };
}

/**
 * Every page of a list that does not grow with history. It is cached as one
 * page, so useRecord finds its rows.
 */
export function useWholeList<Item>(
  path: string | null,
  params?: Params,
  options: QueryOptions = {},
): ApiQuery<Item[]> {
  const name = path && withQuery(path, { ...params, pages: 'all' });
  return toApiQuery(
    useQuery<Page<Item>, ApiError, Item[]>(
      {
        ...useLiveQueryOptions(name, options),
        queryFn: () => readAllPages<Item>(path ?? '', params),
        select: (page) => page.items,
      },
      queryClient,
    ),
  );
}
