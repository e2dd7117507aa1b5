import { useTranslation } from 'react-i18next';
import {
  figureExplanation,
  figureName,
  type FigureName,
} from '#rules/figure-words';
import type { Measure, QuantityFigure } from '#rules/figures';
import { financialYearOf, monthOf, type Period } from '#rules/periods';
import type { Figures } from '@/types/analytics';
import { useFormat } from './useFormat';
import { useLanguage } from './useLanguage';

export interface Amounts {
  kg: number;
  bundles: number;
}

export interface FigureWords {
  name: (figure: FigureName) => string;
  explanation: (figure: FigureName) => string;
  /** For a glance: whole above 100. The rows behind it are exact. */
  rounded: (value: number) => string;
  unit: (measure: Measure) => string;
  amount: (value: number, measure: Measure, isExact?: boolean) => string;
  /** "1,200 kg + 40 bundles", without a part that is zero. */
  amounts: (amounts: Amounts, isExact?: boolean) => string;
  deliveries: (count: number) => string;
  /** "18 of 20" */
  outOf: (count: number, of: number) => string;
  period: (period: Period) => string;
}

export function amountsOf(figures: Figures, figure: QuantityFigure): Amounts {
  return { kg: figures.kg[figure], bundles: figures.bundles[figure] };
}

/** Kilograms, unless only bundles came. */
export function mainMeasure(...all: Amounts[]): Measure {
  return all.some(({ kg }) => kg) || !all.some(({ bundles }) => bundles)
    ? 'kg'
    : 'bundles';
}

const round = (value: number): number =>
  Number(value.toFixed(Math.abs(value) >= 100 ? 0 : 1));

export function useFigureWords(): FigureWords {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();

  const rounded = (value: number): string => format.number(round(value));
  const amount: FigureWords['amount'] = (value, measure, isExact) =>
    format.quantity(
      isExact ? value : round(value),
      measure === 'kg' ? 'kg' : 'bundle',
    );

  function period({ from, to }: Period): string {
    const spans = (other: Period): boolean =>
      other.from === from && other.to === to;
    if (from === to) return format.day(from, { weekday: true, year: true });
    if (spans(monthOf(from))) return format.month(from);
    if (spans(financialYearOf(from)))
      return t('analytics.period.year', {
        years: `${from.slice(0, 4)}–${to.slice(2, 4)}`,
      });
    const year = from.slice(0, 4) !== to.slice(0, 4);
    return `${format.day(from, { year })} – ${format.day(to, { year: true })}`;
  }

  return {
    name: (figure) => figureName(figure, language),
    explanation: (figure) => figureExplanation(figure, language),
    rounded,
    unit: (measure) => t(`analytics.measure.${measure}`),
    amount,
    amounts: (amounts, isExact) =>
      (amounts.kg && amounts.bundles
        ? (['kg', 'bundles'] as const)
        : [mainMeasure(amounts)]
      )
        .map((measure) =>
          amount(amounts[measure], measure, isExact).replace(' ', '\u00a0'),
        )
        .join(' + '),
    deliveries: (count) =>
      t('analytics.deliveries', { count, number: format.number(count) }),
    outOf: (count, of) =>
      t('analytics.outOf', { part: rounded(count), whole: rounded(of) }),
    period,
  };
}
