import { useTranslation } from 'react-i18next';
import { useFigureWords } from '@/hooks/useFigureWords';
import { type DeliveryRow, isQuantity } from '@/hooks/useRows';
import { useFormat } from '@/hooks/useFormat';
import {
  type Drill,
  type ListName,
  OTHER_LISTS,
  type OtherList,
} from '@/types/analytics';

interface ListWords {
  name: (figure: ListName) => string;
  title: (drill: Drill) => string;
  explanation: (figure: ListName) => string;
  /** What one delivery adds to the total; for a count, its order. */
  share: (row: DeliveryRow, figure: ListName) => string;
  hours: (hours: number | null) => string;
}

const isOther = (figure: ListName): figure is OtherList =>
  OTHER_LISTS.some((name) => name === figure);

export function useListWords(): ListWords {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const name = (figure: ListName): string =>
    isOther(figure) ? t(`analytics.list.${figure}`) : words.name(figure);
  const hours = (value: number | null): string =>
    value === null
      ? '–'
      : t('analytics.hours', { number: format.number(value) });

  return {
    name,
    hours,
    title: ({ figure, status }) =>
      status ? t(`status.name.${status}`) : name(figure),
    explanation: (figure) => {
      if (!isOther(figure) || figure === 'unserved')
        return words.explanation(figure);
      if (figure === 'sheds' || figure === 'villages')
        return words.explanation('reach');
      return t(`analytics.explanation.${figure}`);
    },
    share: ({ share, measure, reviewHours = null, quantity, unit }, figure) => {
      if (figure === 'turnaround') return hours(reviewHours);
      return (isQuantity(figure) || figure === 'load') &&
        share !== undefined &&
        measure
        ? words.amount(share, measure, true)
        : format.quantity(quantity, unit);
    },
  };
}
