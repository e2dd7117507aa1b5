/** Numbers of deliveries. */
export const COUNT_FIGURES = [
  'total',
  'due',
  'arrived',
  'missed',
  'excused',
  'served',
  'onTime',
  'onTimeInFull',
  'varied',
  'everFlagged',
  'reviewed',
  'warned',
] as const;
export type CountFigure = (typeof COUNT_FIGURES)[number];

/** Each comes twice: in kilograms and in bundles. */
export const QUANTITY_FIGURES = [
  'ordered',
  'received',
  'verified',
  'awaiting',
  'flagged',
  'cancelled',
  'open',
  'shortfall',
  'dueOrdered',
  'filled',
  'dry',
  'green',
] as const;
export type QuantityFigure = (typeof QUANTITY_FIGURES)[number];

/** What a list of deliveries can be asked for. `overdue` ignores the period. */
export const DELIVERY_FIGURES = [
  ...COUNT_FIGURES,
  ...QUANTITY_FIGURES,
  'turnaround',
  'overdue',
] as const;
export type DeliveryFigure = (typeof DELIVERY_FIGURES)[number];

/** A rate is one count out of another. */
export const RATES = {
  onTime: ['onTime', 'due'],
  onTimeInFull: ['onTimeInFull', 'due'],
  variance: ['varied', 'arrived'],
  flag: ['everFlagged', 'reviewed'],
} as const satisfies Record<string, [CountFigure, CountFigure]>;

export const MEASURES = ['kg', 'bundles'] as const;
export type Measure = (typeof MEASURES)[number];

export const DIMENSIONS = [
  'village',
  'district',
  'shed',
  'supervisor',
  'vendor',
  'fodder',
  'day',
  'month',
] as const;
export type Dimension = (typeof DIMENSIONS)[number];

/** The filter that narrows the figures to one row of a breakdown. */
export const FILTER_OF = {
  village: 'villageId',
  district: 'district',
  shed: 'shedId',
  supervisor: 'supervisorId',
  vendor: 'vendorId',
  fodder: 'fodderTypeId',
} as const;

/** An active shed is unserved with nothing served, or scheduled, within this many days. */
export const UNSERVED_DAYS = 7;
export const IN_FULL_PERCENT = 90;

/** A dash, never 0%, when there is nothing to divide by. */
export function formatRate(rate: number | null): string {
  if (rate === null) return '–';
  // 199 of 200 must not read as all, nor 1 of 300 as none.
  const percent = Math.round(rate * 100);
  return `${rate > 0 && rate < 1 ? Math.min(99, Math.max(1, percent)) : percent}%`;
}
