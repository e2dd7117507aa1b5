// Every figure, once. Sums and the lists behind them are both built from these.
import type { Day } from '#rules/days';
import { UNITS } from '#rules/enums';
import {
  type CountFigure,
  IN_FULL_PERCENT,
  type QuantityFigure,
} from '#rules/figures';
import { KG_PER_UNIT } from '#rules/quantities';
import { ARRIVED_STATUSES, OPEN_STATUSES } from '#rules/transitions';
import { warningBits } from '#rules/warnings';
import { literals, raw, sql, type Sql } from '../database/sql';

export const constant = (value: number): Sql => raw(String(value));

// On `d`: a delivery, or a group of them with one status, unit and fodder.
const ARRIVED = sql`d.status IN ${literals(ARRIVED_STATUSES)}`;
export const OPEN = sql`d.status IN ${literals(OPEN_STATUSES)}`;
export const IN_BUNDLES = sql`(d.unit = 'bundle')`;
/** To kilograms; bundles stay bundles. */
export const UNIT_FACTOR = raw(
  `(CASE d.unit ${UNITS.map((unit) => `WHEN '${unit}' THEN ${KG_PER_UNIT[unit] ?? 1}`).join(' ')} END)`,
);

// On `d`: one delivery.
const COUNTED = sql`COALESCE(d.acceptedMilli, d.receivedMilli, 0)`;

/** In thousandths of the delivery's unit. */
export const AMOUNTS = {
  ordered: sql`d.quantityMilli`,
  counted: COUNTED,
  capped: sql`(CASE WHEN ${COUNTED} < d.quantityMilli THEN ${COUNTED} ELSE d.quantityMilli END)`,
};
export type Amounts = typeof AMOUNTS;

const EXCUSED = sql`(d.status = 'cancelled' AND (d.cancelReason IN ('late_approval', 'shed_declined')
  OR (d.cancelReason = 'other' AND d.cancelledDay <= d.scheduledDate)))`;

export type Facts = Record<
  | 'excused'
  | 'due'
  | 'notEmpty'
  | 'onItsDay'
  | 'inFull'
  | 'varied'
  | 'everFlagged'
  | 'warned',
  Sql
>;

/** All that the figures ask of one delivery, besides its status, unit and fodder. */
export function factsOn(today: Day): Facts {
  return {
    excused: EXCUSED,
    due: sql`(${ARRIVED} OR (d.scheduledDate < ${today} AND NOT ${EXCUSED})
      OR (d.scheduledDate = ${today} AND d.status = 'cancelled' AND d.cancelReason IN ('vendor_failed', 'proof_rejected')))`,
    notEmpty: sql`${COUNTED} > 0`,
    onItsDay: sql`(d.deliveredDay = d.scheduledDate OR d.trustedPhotoDay = d.scheduledDate)`,
    inFull: sql`${COUNTED} * 100 >= d.quantityMilli * ${constant(IN_FULL_PERCENT)}`,
    varied: sql`(d.warningBits & ${constant(warningBits(['quantity_variance']))}) > 0`,
    everFlagged: sql`d.everFlagged = 1`,
    warned: sql`d.warningBits > 0`,
  };
}

/** The deliveries that each count counts. */
export function countConditions(is: Facts): Record<CountFigure, Sql> {
  const served = sql`${ARRIVED} AND ${is.notEmpty}`;
  const onTime = sql`${served} AND ${is.onItsDay}`;
  return {
    total: sql`1 = 1`,
    due: is.due,
    arrived: ARRIVED,
    missed: sql`${is.due} AND NOT (${ARRIVED})`,
    excused: is.excused,
    served,
    onTime,
    onTimeInFull: sql`${onTime} AND ${is.inFull}`,
    varied: sql`${ARRIVED} AND ${is.varied}`,
    everFlagged: is.everFlagged,
    reviewed: sql`(d.status = 'verified' OR ${is.everFlagged})`,
    warned: is.warned,
  };
}

export interface Quantity {
  where: Sql;
  amount: Sql;
}

/** The deliveries that each quantity sums, and what each of them adds. */
export function quantityTerms(
  is: Facts,
  { ordered, counted, capped }: Amounts,
): Record<QuantityFigure, Quantity> {
  const receivedOf = (category: Sql): Quantity => ({
    where: sql`${ARRIVED} AND d.fodderTypeId IN (SELECT id FROM FodderType WHERE category = ${category})`,
    amount: counted,
  });
  return {
    ordered: { where: sql`1 = 1`, amount: ordered },
    received: { where: ARRIVED, amount: counted },
    verified: { where: sql`d.status = 'verified'`, amount: counted },
    awaiting: { where: sql`d.status = 'delivered'`, amount: counted },
    flagged: { where: sql`d.status = 'flagged'`, amount: counted },
    cancelled: { where: sql`d.status = 'cancelled'`, amount: ordered },
    open: { where: OPEN, amount: ordered },
    shortfall: {
      where: sql`${ARRIVED} AND ${ordered} <> ${counted}`,
      amount: sql`(${ordered} - ${counted})`,
    },
    dueOrdered: { where: is.due, amount: ordered },
    filled: {
      where: is.due,
      amount: sql`(CASE WHEN ${ARRIVED} THEN ${capped} ELSE 0 END)`,
    },
    dry: receivedOf(sql`'dry'`),
    green: receivedOf(sql`'green'`),
  };
}

export function servedOn(today: Day): Sql {
  return countConditions(factsOn(today)).served;
}

/** Missed, and not yet cancelled. */
export function overdueOn(today: Day): Sql {
  return sql`${OPEN} AND d.scheduledDate < ${today}`;
}

export const HAS_TURNAROUND = sql`d.firstReviewedAt IS NOT NULL`;

// On `r`: a request.
export const APPROVED = sql`r.status IN ('approved', 'completed')`;
