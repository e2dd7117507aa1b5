import type { DeliveryStatus } from '#rules/enums';
import type { DeliveryFigure, FILTER_OF, Measure } from '#rules/figures';
import type { Period } from '#rules/periods';
import type { Schema } from './api';

export type Dashboard = Schema<'DashboardDto'>;
export type Figures = Pick<Summary, 'counts' | 'kg' | 'bundles' | 'rates'>;
export type Summary = Schema<'SummaryDto'>;
export type BreakdownRow = Schema<'BreakdownRowDto'>;
export type FigureDelivery = Schema<'FigureDeliveryDto'>;

export type FilterDimension = keyof typeof FILTER_OF;
export type Filters = Partial<
  Record<(typeof FILTER_OF)[FilterDimension], string>
>;

/** What a set of figures is about. */
export type Selection = Pick<Period, 'from' | 'to'> & Filters;

/** Lists that are not a figure of the server's delivery lists. */
export const OTHER_LISTS = [
  'approved',
  'decided',
  'sheds',
  'villages',
  'unserved',
  'load',
  'lockedNow',
  'flaggedNow',
] as const;
export type OtherList = (typeof OTHER_LISTS)[number];
export type ListName = DeliveryFigure | OtherList;

/** The rows behind one number. It is the query of their address. */
export type Drill = Selection & {
  figure: ListName;
  measure?: Measure;
  status?: DeliveryStatus;
};
