// Every figure, once. Sums and the lists behind them are both built from these.
import type { Day } from '#rules/days';
import { type DeliveryFact, factBit } from '#rules/delivery-facts';
import { UNITS } from '#rules/enums';
import { type CountFigure, type QuantityFigure } from '#rules/figures';
import { KG_PER_UNIT } from '#rules/quantities';
import { ARRIVED_STATUSES, OPEN_STATUSES } from '#rules/transitions';
import { warningBits } from '#rules/warnings';
import { literals, raw, sql, type Sql } from '../database/sql';

const constant = (value: number): Sql => raw(String(value));

// On `d`: a delivery, or a group of them that are alike in these columns and
// lie on the same side of today.
export const ALIKE = sql`d.status, d.unit, d.fodderTypeId, d.factBits, d.warningBits`;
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

const is = (fact: DeliveryFact): Sql =>
  sql`(d.factBits & ${constant(factBit(fact))}) > 0`;

export const SERVED = sql`${ARRIVED} AND ${is('notEmpty')}`;

function dueOn(today: Day): Sql {
  return sql`(${ARRIVED} OR (d.scheduledDate < ${today} AND NOT (${is('excused')}))
    OR (d.scheduledDate = ${today} AND ${is('blamed')}))`;
}

/** The deliveries that each count counts. */
export function countConditions(today: Day): Record<CountFigure, Sql> {
  const due = dueOn(today);
  const onTime = sql`${SERVED} AND ${is('onItsDay')}`;
  return {
    total: sql`1 = 1`,
    due,
    arrived: ARRIVED,
    missed: sql`${due} AND NOT (${ARRIVED})`,
    excused: is('excused'),
    served: SERVED,
    onTime,
    onTimeInFull: sql`${onTime} AND ${is('inFull')}`,
    varied: sql`${ARRIVED} AND (d.warningBits & ${constant(warningBits(['quantity_variance']))}) > 0`,
    everFlagged: is('everFlagged'),
    reviewed: sql`(d.status = 'verified' OR ${is('everFlagged')})`,
    warned: sql`d.warningBits > 0`,
  };
}

export interface Quantity {
  where: Sql;
  amount: Sql;
}

/** The deliveries that each quantity sums, and what each of them adds. */
export function quantityTerms(
  today: Day,
  { ordered, counted, capped }: Amounts = AMOUNTS,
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
    dueOrdered: { where: dueOn(today), amount: ordered },
    filled: {
      where: dueOn(today),
      amount: sql`(CASE WHEN ${ARRIVED} THEN ${capped} ELSE 0 END)`,
    },
    dry: receivedOf(sql`'dry'`),
    green: receivedOf(sql`'green'`),
  };
}

/** Missed, and not yet cancelled. */
export function overdueOn(today: Day): Sql {
  return sql`${OPEN} AND d.scheduledDate < ${today}`;
}

export const HAS_TURNAROUND = sql`d.firstReviewedAt IS NOT NULL`;

// On `r`: a request.
export const APPROVED = sql`r.status IN ('approved', 'completed')`;
