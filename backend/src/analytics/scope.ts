// Which deliveries and requests a figure is about: who asks, the period and the filters.
import { addDays, type Day, startOfDay } from '#rules/days';
import { lengthOf, type Period } from '#rules/periods';
import type { Caller } from '../access/caller';
import { visibleTo } from '../access/visibility';
import type { Database } from '../database/database';
import type { Engine } from '../database/engine';
import {
  allOf,
  anyOf,
  empty,
  literals,
  raw,
  sql,
  type Sql,
} from '../database/sql';
import { indexFor } from '../deliveries/indexes';
import type { FiguresQuery } from './dto/analytics-input.dto';

export interface Scope extends Omit<FiguresQuery, keyof Period>, Period {
  caller: Caller;
  today: Day;
  /** With a village or district filter: the sets that hold such a village. */
  villageSetIds?: string[];
}

const MAX_DAYS_OF_A_SHORT_SCAN = 62;

/** Only what may be long takes its turn among the long scans. */
export function scan<Row>(
  db: Database,
  scope: Scope,
  query: Sql,
): Promise<Row[]> {
  return scope.caller.role === 'admin' ||
    lengthOf(scope) > MAX_DAYS_OF_A_SHORT_SCAN
    ? db.longRows<Row>(query)
    : db.rows<Row>(query);
}

export function isWholeProgramme({
  caller,
  shedId,
  supervisorId,
  vendorId,
}: Scope): boolean {
  return caller.role === 'admin' && !shedId && !supervisorId && !vendorId;
}

export function hasPlaceFilter({ villageId, district }: Scope): boolean {
  return Boolean(villageId || district);
}

/** On `v`: a village. */
export function villagesIn({ villageId, district }: Scope): Sql {
  return allOf(
    villageId && sql`v.id = ${villageId}`,
    district && sql`v.district = ${district}`,
  );
}

export const MEMBERS = sql`VillageSetMember m JOIN Village v ON v.id = m.villageId`;

/** A table of each village set's `fraction` within the filters, and within each `place` if one is named. */
export function portions(scope: Scope, place?: Sql): Sql {
  return sql`(
    SELECT m.setId, ${place ? sql`${place} AS place,` : empty} COUNT(*) * 1e0 / MAX(vs.size) AS fraction
    FROM ${MEMBERS} JOIN VillageSet vs ON vs.id = m.setId
    WHERE ${villagesIn(scope)} GROUP BY m.setId ${place ? sql`, ${place}` : empty})`;
}

function filters(scope: Scope, alias: string): Sql {
  const columns = [
    'shedId',
    'supervisorId',
    'vendorId',
    'fodderTypeId',
  ] as const;
  return allOf(
    visibleTo(scope.caller, alias),
    ...columns.map(
      (column) =>
        scope[column] && sql`${raw(`${alias}.${column}`)} = ${scope[column]}`,
    ),
  );
}

function inPlace({ villageSetIds: ids }: Scope, column: Sql): Sql | undefined {
  return ids && (ids.length > 0 ? sql`${column} IN ${literals(ids)}` : anyOf());
}

/** On `d`, whatever their day. */
export function deliveriesOf(scope: Scope): Sql {
  return allOf(filters(scope, 'd'), inPlace(scope, sql`d.villageSetId`));
}

/** On `d`. A delivery belongs to the period of its scheduled day. */
export function deliveriesIn(scope: Scope): Sql {
  return sql`${deliveriesOf(scope)} AND d.scheduledDate BETWEEN ${scope.from} AND ${scope.to}`;
}

/** What follows FROM, to pass over them all. More conditions may follow it. */
export function everyDeliveryIn(engine: Engine, scope: Scope): Sql {
  const index =
    isWholeProgramme(scope) && !scope.villageId
      ? 'Delivery_figures_idx'
      : indexFor(scope.caller, scope, { byStatus: false });
  return sql`Delivery d ${engine.usingIndex(index)} WHERE ${deliveriesIn(scope)}`;
}

/** On `r`. A decision belongs to the period of the day that it was made. */
export function decisionsIn(scope: Scope): Sql {
  // A rejected request has no vendor, so a vendor's approval rate would always be 100%.
  if (scope.vendorId || scope.caller.role === 'vendor') return sql`1 = 0`;
  const place = inPlace(scope, sql`villageSetId`);
  return allOf(
    filters(scope, 'r'),
    place && sql`r.shedId IN (SELECT id FROM Shed WHERE ${place})`,
    sql`r.decidedAt >= ${startOfDay(scope.from)} AND r.decidedAt < ${startOfDay(addDays(scope.to, 1))}`,
  );
}
