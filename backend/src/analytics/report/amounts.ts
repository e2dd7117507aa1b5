import type { Language } from '#rules/enums';
import type { QuantityFigure } from '#rules/figures';
import { formatQuantity } from '#rules/format';
import type { FiguresDto } from '../dto/figures.dto';

export type Quantities = Pick<FiguresDto, 'kg' | 'bundles'>;

/** Whole numbers, but for the smallest. */
export const rounded = (quantity: number): number =>
  Number(quantity.toFixed(quantity < 100 ? 1 : 0));

export const inKg = (kg: number, language: Language): string =>
  formatQuantity(rounded(kg), 'kg', language);

/** "+ 20 bundles", or nothing. */
export const plusBundles = (bundles: number, language: Language): string =>
  bundles ? `+ ${formatQuantity(rounded(bundles), 'bundle', language)}` : '';

export function amountOf(
  { kg, bundles }: Quantities,
  figure: QuantityFigure,
  language: Language,
  gap = ' ',
): string {
  return [inKg(kg[figure], language), plusBundles(bundles[figure], language)]
    .filter(Boolean)
    .join(gap);
}
