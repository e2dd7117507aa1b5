import type { Unit } from './enums';
import type { FieldProblem } from './errors';
import { LIMITS } from './limits';

/** A bundle has no known weight, so it is counted beside kilograms. */
export const KG_PER_UNIT: Record<Unit, number | null> = {
  kg: 1,
  quintal: 100,
  tonne: 1000,
  bundle: null,
};

/** Quantities are stored as whole thousandths of their unit. */
export function toMilli(quantity: number): number {
  return Math.round(quantity * 1000);
}

export function fromMilli(milli: number): number {
  return milli / 1000;
}

export function toKg(quantity: number, unit: Unit): number | null {
  const factor = KG_PER_UNIT[unit];
  return factor === null ? null : fromMilli(toMilli(quantity) * factor);
}

export function multiplyQuantity(quantity: number, times: number): number {
  return fromMilli(toMilli(quantity) * times);
}

/** For a received or accepted quantity, which may be zero. */
export function measuredQuantityProblem(
  quantity: number,
  unit: Unit,
): FieldProblem | undefined {
  if (!Number.isFinite(quantity)) return 'not_a_number';
  if (quantity < 0) return 'too_small';
  if (quantity > LIMITS.quantity) return 'too_large';
  if (unit === 'bundle' && !Number.isInteger(quantity)) return 'not_whole';
  if (fromMilli(toMilli(quantity)) !== quantity) return 'too_many_decimals';
  return undefined;
}

export function orderedQuantityProblem(
  quantity: number,
  unit: Unit,
): FieldProblem | undefined {
  return quantity <= 0
    ? 'not_positive'
    : measuredQuantityProblem(quantity, unit);
}

export function hasVariance(ordered: number, received: number): boolean {
  const difference = Math.abs(toMilli(received) - toMilli(ordered));
  return difference / toMilli(ordered) > LIMITS.variance;
}
