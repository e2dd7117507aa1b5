// Which deliveries and requests a figure is about: who asks, the period and the filters.
import { addDays, type Day, startOfDay } from '#rules/days';
import {
  DEFAULT_PERIOD_DAYS,
  lastDays,
  lengthOf,
  MAX_PERIOD_YEARS,
  type Period,
  periodProblems,
} from '#rules/periods';
import type { Caller } from '../access/caller';
import { visibleTo } from '../access/visibility';
import type { Database } from '../database/database';
import { allOf, empty, raw, sql, type Sql } from '../database/sql';
import { ApiError } from '../http/api-error';
import type { FiguresQuery } from './dto/analytics-input.dto';

export interface Scope extends Omit<FiguresQuery, keyof Period>, Period {
  caller: Caller;
  today: Day;
}

const MAX_DAYS_OF_A_SHORT_SCAN = 62;

export function scopeOf(
  caller: Caller,
  today: Day,
  query: FiguresQuery = {},
): Scope {
  const { to = today, from = lastDays(DEFAULT_PERIOD_DAYS, to).from } = query;
  const fields = periodProblems({ from, to });
  if (fields.to) {
    throw new ApiError(
      'invalid_input',
      { fields },
      fields.to === 'before_start'
        ? `The range is reversed: "to" (${to}) is before "from" (${from})`
        : `The range is longer than ${MAX_PERIOD_YEARS} years`,
    );
  }
  return { ...query, from, to, caller, today };
}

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

const MEMBERS = sql`VillageSetMember m JOIN Village v ON v.id = m.villageId`;

/** A table of each village set's `fraction` within the filters, and within each `place` if one is named. */
export function portions(scope: Scope, place?: Sql): Sql {
  return sql`(
    SELECT m.setId, ${place ? sql`${place} AS place,` : empty} COUNT(*) * 1e0 / MAX(vs.size) AS fraction
    FROM ${MEMBERS} JOIN VillageSet vs ON vs.id = m.setId
    WHERE ${villagesIn(scope)} GROUP BY m.setId ${place ? sql`, ${place}` : empty})`;
}

function filters(scope: Scope, alias: string, villageSet: Sql): Sql {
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
    hasPlaceFilter(scope) &&
      sql`${villageSet} IN (SELECT m.setId FROM ${MEMBERS} WHERE ${villagesIn(scope)})`,
  );
}

/** On `d`, whatever their day. */
export function deliveriesOf(scope: Scope): Sql {
  return filters(scope, 'd', sql`d.villageSetId`);
}

/** On `d`. A delivery belongs to the period of its scheduled day. */
export function deliveriesIn(scope: Scope): Sql {
  return sql`${deliveriesOf(scope)} AND d.scheduledDate BETWEEN ${scope.from} AND ${scope.to}`;
}

/** On `r`. A decision belongs to the period of the day that it was made. */
export function decisionsIn(scope: Scope): Sql {
  // A rejected request has no vendor, so a vendor's approval rate would always be 100%.
  if (scope.vendorId || scope.caller.role === 'vendor') return sql`1 = 0`;
  return allOf(
    filters(
      scope,
      'r',
      sql`(SELECT villageSetId FROM Shed WHERE id = r.shedId)`,
    ),
    sql`r.decidedAt >= ${startOfDay(scope.from)} AND r.decidedAt < ${startOfDay(addDays(scope.to, 1))}`,
  );
}
