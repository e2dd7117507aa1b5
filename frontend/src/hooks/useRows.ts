import { useTranslation } from 'react-i18next';
import {
  COUNT_FIGURES,
  QUANTITY_FIGURES,
  type QuantityFigure,
} from '#rules/figures';
import type { Params } from '@/services/api/client';
import type {
  Dashboard,
  Drill,
  FigureDelivery,
  ListName,
  Selection,
  Summary,
} from '@/types/analytics';
import type { Delivery, Schema } from '@/types/api';
import { useDashboard } from './useDashboard';
import { useSummary } from './useFigures';
import { type Amounts, amountsOf, useFigureWords } from './useFigureWords';
import { useFormat } from './useFormat';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useDrill, useSelection } from './useSelection';

export type DeliveryRow = Delivery & Partial<FigureDelivery>;
export type RequestRow = Schema<'FigureRequestDto'>;
export type PlaceRow = Schema<'PlaceDto'>;
export type AnyRow = DeliveryRow | RequestRow | PlaceRow;

export interface Rows {
  drill: Drill;
  selection: Selection;
  query: PagedQuery<AnyRow>;
  /** What the rows add up to, as the server counts it. */
  total: string | undefined;
  /** The list is of this moment, whatever the period. */
  isCurrent: boolean;
}

const CURRENT: ListName[] = ['unserved', 'lockedNow', 'flaggedNow', 'overdue'];

export function isQuantity(figure: ListName): figure is QuantityFigure {
  return QUANTITY_FIGURES.some((name) => name === figure);
}

function sourceOf(drill: Drill, selection: Selection): [string, Params] {
  const { figure } = drill;
  switch (figure) {
    case 'approved':
    case 'decided':
      return ['/analytics/requests', { ...selection, figure }];
    case 'sheds':
    case 'villages':
      return ['/analytics/reach', { ...selection, of: figure }];
    case 'unserved':
      return ['/analytics/unserved', {}];
    case 'lockedNow':
      return ['/deliveries', { view: 'locked' }];
    case 'flaggedNow':
      return ['/deliveries', { view: 'flagged' }];
    case 'load':
      return ['/analytics/deliveries', { ...drill, figure: 'ordered' }];
    default:
      return ['/analytics/deliveries', drill];
  }
}

function totalInSummary(
  summary: Summary,
  { figure, measure }: Drill,
): number | Amounts | undefined {
  if (isQuantity(figure)) {
    const amounts = amountsOf(summary, figure);
    return measure
      ? { kg: 0, bundles: 0, [measure]: amounts[measure] }
      : amounts;
  }
  if (figure === 'approved') return summary.approval.count;
  if (figure === 'decided') return summary.approval.of;
  if (figure === 'turnaround') return summary.turnaround.review.count;
  if (figure === 'sheds' || figure === 'villages') return summary.reach[figure];
  const count = COUNT_FIGURES.find((name) => name === figure);
  return count && summary.counts[count];
}

function totalInDashboard(
  { vendor, supervisor, today }: Dashboard,
  { figure, status, from, fodderTypeId }: Drill,
): number | Amounts | undefined {
  if (status)
    return from === today ? (vendor ?? supervisor)?.today[status] : undefined;
  if (figure === 'unserved') return supervisor?.needsAction.unserved.count;
  if (figure === 'lockedNow') return vendor?.locked.count;
  if (figure === 'flaggedNow') return vendor?.flagged.count;
  if (figure !== 'load' || !vendor) return undefined;
  return fodderTypeId
    ? [vendor.todayLoad, vendor.tomorrowLoad]
        .find(({ day }) => day === from)
        ?.fodder.find(({ id }) => id === fodderTypeId)
    : vendor.week.find(({ day }) => day === from);
}

/** The rows that the address names. */
export function useRows(): Rows {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const [selection] = useSelection();
  const drill = { ...selection, ...useDrill() };
  const { figure } = drill;
  const isCurrent = CURRENT.includes(figure);
  const isOfDashboard = isCurrent || figure === 'load' || Boolean(drill.status);

  const query = usePagedQuery<AnyRow>(...sourceOf(drill, selection), {
    poll: false,
  });
  const summary = useSummary(isOfDashboard ? null : selection);
  const dashboard = useDashboard(isOfDashboard);
  const total = isOfDashboard
    ? dashboard.data && totalInDashboard(dashboard.data, drill)
    : summary.data && totalInSummary(summary.data, drill);

  function counted(count: number): string {
    const number = format.number(count);
    if (figure === 'approved' || figure === 'decided')
      return t('analytics.requests', { count, number });
    if (figure === 'villages')
      return t('analytics.villages', { count, number });
    if (figure === 'unserved') return t('analytics.sheds', { count, number });
    if (figure !== 'sheds') return words.deliveries(count);
    const cattle = format.number(summary.data?.reach.cattle ?? 0);
    return `${t('analytics.sheds', { count, number })} · ${t('analytics.cattle', { number: cattle })}`;
  }

  return {
    drill,
    selection,
    isCurrent,
    total:
      typeof total === 'number'
        ? counted(total)
        : total && words.amounts(total, true),
    query: {
      ...query,
      // A load is what was ordered and not cancelled.
      items: query.items.filter(
        (row) =>
          !(figure === 'load' && 'status' in row && row.status === 'cancelled'),
      ),
      refresh: async () => {
        const source = isOfDashboard ? dashboard : summary;
        await Promise.all([query.refresh(), source.refresh()]);
      },
    },
  };
}
