// A period's figures are costly, so none of these polls.
import { useState } from 'react';
import type { Dimension } from '#rules/figures';
import type {
  BreakdownRow,
  FigureDelivery,
  Selection,
  Summary,
} from '@/types/analytics';
import type { Page } from '@/types/api';
import { type ApiQuery, useApiQuery } from './useApiQuery';
import { useWholeList } from './useWholeList';

const ONCE = { poll: false };
const BREAKDOWN = '/analytics/breakdown';
const TOP_ROWS = 10;

export type Order = 'most' | 'worst' | 'name';

export function useSummary(selection: Selection | null): ApiQuery<Summary> {
  return useApiQuery(selection && '/analytics/summary', { ...selection }, ONCE);
}

export function useLatestWarned(
  selection: Selection,
): ApiQuery<Page<FigureDelivery>> {
  const params = { ...selection, figure: 'warned', limit: 5 };
  return useApiQuery('/analytics/deliveries', params, ONCE);
}

export function useTopRows(
  selection: Selection | null,
  by: Dimension,
  order?: Order,
): ApiQuery<Page<BreakdownRow>> {
  const params = { ...selection, by, order, limit: TOP_ROWS };
  return useApiQuery(selection && BREAKDOWN, params, ONCE);
}

/** Every row of a breakdown, however many pages it takes. */
export function useAllRows(
  selection: Selection | null,
  by: Dimension,
  order?: Order,
): ApiQuery<BreakdownRow[]> {
  return useWholeList(
    selection && BREAKDOWN,
    { ...selection, by, order },
    ONCE,
  );
}

export interface Ranking {
  top: ApiQuery<BreakdownRow[]>;
  /** Set once "show all" is on. */
  all?: ApiQuery<BreakdownRow[]>;
  isLong: boolean;
  toggle: () => void;
}

/** A breakdown's first rows, then all of them. A dashboard's answer gives the first page. */
export function useRanking(
  selection: Selection,
  by: Dimension,
  order: Order,
  { first, given }: { first: number; given?: Page<BreakdownRow> },
): Ranking {
  const [isAll, setIsAll] = useState(false);
  const top = useTopRows(given ? null : selection, by, order);
  const page = given ?? top.data;
  const all = useAllRows(
    isAll && page?.nextCursor ? selection : null,
    by,
    order,
  );
  const isLong = Boolean(
    page && (page.nextCursor || page.items.length > first),
  );
  return {
    top: { ...top, data: isAll ? page?.items : page?.items.slice(0, first) },
    all: isAll
      ? page?.nextCursor
        ? all
        : { ...top, data: page?.items }
      : undefined,
    isLong,
    toggle: () => setIsAll(!isAll),
  };
}
