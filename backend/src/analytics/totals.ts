// Sums the figures in two steps. The first passes over the deliveries once and
// gathers those that are alike; the second works out each figure on the few groups.
import {
  COUNT_FIGURES,
  type Dimension,
  type Measure,
  MEASURES,
  QUANTITY_FIGURES,
  RATES,
} from '#rules/figures';
import { seesWarnings } from '../access/visibility';
import type { Engine } from '../database/engine';
import { empty, join, raw, sql, type Sql } from '../database/sql';
import {
  ALIKE,
  AMOUNTS,
  type Amounts,
  countConditions,
  IN_BUNDLES,
  quantityTerms,
  UNIT_FACTOR,
} from './definitions';
import type { FiguresDto, QuantitiesDto, RateDto } from './dto/figures.dto';
import {
  everyDeliveryIn,
  hasPlaceFilter,
  isWholeProgramme,
  portions,
  type Scope,
} from './scope';

export type TotalsRow = { id: string } & Record<string, unknown>;

const PLACES: Partial<Record<Dimension, Sql>> = {
  village: sql`v.id`,
  district: sql`v.district`,
};

const KEYS: Partial<Record<Dimension, Sql>> = {
  shed: sql`d.shedId`,
  supervisor: sql`d.supervisorId`,
  vendor: sql`d.vendorId`,
  fodder: sql`d.fodderTypeId`,
  day: sql`d.scheduledDate`,
  month: sql`SUBSTR(d.scheduledDate, 1, 7)`,
};

export function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  change: (value: From, key: Key) => To,
): Record<Key, To> {
  return Object.fromEntries(
    Object.entries<From>(record).map(([key, value]) => [
      key,
      change(value, key as Key),
    ]),
  ) as Record<Key, To>;
}

function recordOf<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<
    Key,
    Value
  >;
}

/** These follow from the columns that lead the figures' index. */
const INDEXED: (Dimension | undefined)[] = [
  undefined,
  'fodder',
  'day',
  'month',
];

const amountsAs = (column: (name: keyof Amounts) => Sql): Sql =>
  join(
    Object.values(
      mapValues(AMOUNTS, (_, name) => sql`${column(name)} AS ${raw(name)}`),
    ),
  );

const SUMMED = mapValues(AMOUNTS, (_, name) => raw(`d.${name}`));

/** Its amounts are in thousandths of a kilogram or a bundle. */
function groupsOfAlike(
  engine: Engine,
  scope: Scope,
  by: Dimension | undefined,
  isSplit: boolean,
): Sql {
  const { today } = scope;
  const key = by && KEYS[by];
  const columns = sql`${ALIKE} ${isSplit ? sql`, d.villageSetId` : empty}`;
  const deliveries = everyDeliveryIn(engine, scope);
  // Gathered day by day first, in the index's own order, a year needs no sort.
  const [from, count, amounts] =
    isWholeProgramme(scope) && !isSplit && INDEXED.includes(by)
      ? [
          sql`(
            SELECT d.scheduledDate, ${ALIKE}, COUNT(*) AS deliveries, ${amountsAs((name) => sql`SUM(${AMOUNTS[name]})`)}
            FROM ${deliveries} GROUP BY d.scheduledDate, ${ALIKE}) d`,
          sql`SUM(d.deliveries)`,
          SUMMED,
        ]
      : [deliveries, sql`COUNT(*)`, AMOUNTS];
  return sql`
    SELECT ${key ? sql`${key} AS id,` : empty} ${columns}, MAX(d.scheduledDate) AS scheduledDate,
      ${count} AS deliveries, ${amountsAs((name) => sql`SUM(${amounts[name]}) * 1e0 * ${UNIT_FACTOR}`)}
    FROM ${from}
    GROUP BY ${key ? sql`1,` : empty} ${columns}, (d.scheduledDate < ${today}) + (d.scheduledDate <= ${today})`;
}

/** One row, or one for each `id` of the dimension that has deliveries. */
export function totalsQuery(engine: Engine, scope: Scope, by?: Dimension): Sql {
  const place = by && PLACES[by];
  const isSplit = Boolean(place) || hasPlaceFilter(scope);
  const conditions = countConditions(scope.today);
  if (!seesWarnings(scope.caller)) conditions.warned = sql`1 = 0`;

  const counts = Object.entries(conditions).map(
    ([name, where]) =>
      sql`SUM(CASE WHEN ${where} THEN d.deliveries END) AS ${raw(`counts_${name}`)}`,
  );
  const quantities = MEASURES.flatMap((measure) =>
    Object.entries(quantityTerms(scope.today, SUMMED)).map(
      ([name, { where, amount }]) => sql`
        SUM(CASE WHEN ${measure === 'kg' ? sql`NOT` : empty} ${IN_BUNDLES} AND ${where}
          THEN ${amount} ${isSplit ? sql`* p.fraction` : empty} END) AS ${raw(`${measure}_${name}`)}`,
    ),
  );
  const id = place ? sql`p.place` : sql`d.id`;
  return sql`
    SELECT ${by ? sql`${id} AS id,` : empty} ${join([...counts, ...quantities])}
    FROM (${groupsOfAlike(engine, scope, by, isSplit)}) d
    ${isSplit ? sql`JOIN ${portions(scope, place)} p ON p.setId = d.villageSetId` : empty}
    ${by ? sql`GROUP BY ${id}` : empty}`;
}

/** To a millionth, so that thirds still add up to the gram. */
export function shareFromMilli(milli: number): number {
  return Math.round(milli * 1000) / 1e6 || 0;
}

export function rateOf(count: number, of: number): RateDto {
  return { count, of, rate: of > 0 ? count / of : null };
}

/** Without a row, every figure is zero. */
export function toFigures(row?: TotalsRow): FiguresDto {
  const read = (column: string): number => Number(row?.[column] ?? 0);
  const quantities = (measure: Measure): QuantitiesDto => {
    const sums = recordOf(QUANTITY_FIGURES, (name) =>
      shareFromMilli(read(`${measure}_${name}`)),
    );
    return { ...sums, fillRate: rateOf(sums.filled, sums.dueOrdered).rate };
  };
  const counts = recordOf(COUNT_FIGURES, (name) => read(`counts_${name}`));
  return {
    counts,
    kg: quantities('kg'),
    bundles: quantities('bundles'),
    rates: mapValues(RATES, ([count, of]) => rateOf(counts[count], counts[of])),
  };
}
