import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatRate } from '#rules/figures';
import { useFormat } from '@/hooks/useFormat';
import { type AnyRow, isQuantity, type Rows } from '@/hooks/useRows';
import { useOpenRows } from '@/hooks/useSelection';
import { useListWords } from './useListWords';

/** One row in words, whether it is a delivery, a request or a place. */
export interface RowLine {
  name: string;
  when: string;
  about: string;
  /** What it adds to the total. */
  value: string;
  notes: string[];
  open: () => void;
}

export function useRowLines({
  drill: { figure },
  selection,
}: Pick<Rows, 'drill' | 'selection'>): (row: AnyRow) => RowLine {
  const { t } = useTranslation();
  const format = useFormat();
  const lists = useListWords();
  const openRows = useOpenRows();

  return (row) => {
    if ('scheduledDate' in row) {
      const { portion = 1, warnings = [], cancelReason } = row;
      const isShared = portion < 1 && isQuantity(figure);
      return {
        name: format.name(row.shed),
        when: format.day(row.scheduledDate, { year: true }),
        about: [
          format.name(row.fodder),
          row.vendorName,
          // A count's rows show their order, so what came goes beside it.
          !isQuantity(figure) &&
            row.receivedQuantity !== null &&
            t('deliveries.receivedAmount', {
              quantity: format.quantity(row.receivedQuantity, row.unit),
            }),
        ]
          .filter(Boolean)
          .join(' · '),
        value: lists.share(row, figure),
        notes: [
          ...(isShared
            ? [t('analytics.rows.portion', { share: formatRate(portion) })]
            : []),
          ...(cancelReason ? [t(`status.cancelReason.${cancelReason}`)] : []),
          ...warnings.map((warning) => t(`status.warning.${warning}`)),
        ],
        open: () => router.push(`/deliveries/${row.id}`),
      };
    }
    if ('decidedAt' in row)
      return {
        name: format.name(row.shed),
        when: format.instant(row.decidedAt),
        about: `${format.name(row.fodder)} · ${format.quantity(row.quantity, row.unit)}`,
        value: lists.hours(row.hours),
        notes: [],
        open: () => router.push(`/requests/${row.id}`),
      };
    const filter = figure === 'villages' ? 'villageId' : 'shedId';
    return {
      name: format.name(row),
      when: row.lastServed
        ? t('analytics.rows.lastServed', {
            day: format.day(row.lastServed, { year: true }),
          })
        : t('analytics.rows.neverServed'),
      about: '',
      value:
        row.cattleCount === null
          ? ''
          : t('analytics.cattle', { number: format.number(row.cattleCount) }),
      notes: [],
      open: () =>
        figure === 'unserved'
          ? router.push(`/sheds/${row.id}`)
          : openRows({ ...selection, [filter]: row.id, figure: 'received' }),
    };
  };
}
