import { router, useLocalSearchParams } from 'expo-router';
import { isDay } from '#rules/days';
import { DELIVERY_STATUSES } from '#rules/enums';
import { DELIVERY_FIGURES, FILTER_OF, MEASURES } from '#rules/figures';
import { DEFAULT_PERIOD_DAYS, lastDays, periodProblems } from '#rules/periods';
import { type Drill, OTHER_LISTS, type Selection } from '@/types/analytics';
import { useSession } from './useSession';
import { useToday } from './useToday';

type Change<Value> = (change: Partial<Value>) => void;

/** The period and filters in the address. A period that makes no sense is the default one. */
export function useSelection(): [Selection, Change<Selection>] {
  const params = useLocalSearchParams();
  const today = useToday();
  const { from, to } = params;
  const selection: Selection =
    isDay(from) && isDay(to) && !periodProblems({ from, to }).to
      ? { from, to }
      : lastDays(DEFAULT_PERIOD_DAYS, today);
  for (const filter of Object.values(FILTER_OF)) {
    const value = params[filter];
    if (value && typeof value === 'string') selection[filter] = value;
  }
  return [selection, (change) => router.setParams(change)];
}

export function useDrill(): Omit<Drill, keyof Selection> {
  const params = useLocalSearchParams();
  const lists = [...DELIVERY_FIGURES, ...OTHER_LISTS];
  return {
    figure: lists.find((name) => name === params.figure) ?? 'total',
    measure: MEASURES.find((name) => name === params.measure),
    status: DELIVERY_STATUSES.find((name) => name === params.status),
  };
}

export function useOpenRows(): (drill: Drill) => void {
  const isAdmin = useSession().user?.role === 'admin';
  return (params) =>
    router.push({ pathname: isAdmin ? '/office/rows' : '/rows', params });
}
