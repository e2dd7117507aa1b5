import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FILTER_OF } from '#rules/figures';
import { useTopRows } from '@/hooks/useFigures';
import { useFormat } from '@/hooks/useFormat';
import type {
  BreakdownRow,
  FilterDimension,
  Selection,
} from '@/types/analytics';

export const FILTER_DIMENSIONS = Object.keys(FILTER_OF) as FilterDimension[];

export function activeFilters(selection: Selection): FilterDimension[] {
  return FILTER_DIMENSIONS.filter((by) => selection[FILTER_OF[by]]);
}

/** "Village: Rampur". The address holds only the id. */
export function useFilterLabel(
  selection: Selection,
  by: FilterDimension,
): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to, [FILTER_OF[by]]: id } = selection;
  const { data } = useTopRows({ from, to, [FILTER_OF[by]]: id }, by);
  // A period with no deliveries has no row to name it, so the last one is kept.
  const [known, setKnown] = useState<BreakdownRow>();
  const row = data?.items.find((item) => item.id === id);
  if (row && row.id !== known?.id) setKnown(row);
  const kind = t(`analytics.dimension.${by}`);
  return known && known.id === id ? `${kind}: ${format.name(known)}` : kind;
}
