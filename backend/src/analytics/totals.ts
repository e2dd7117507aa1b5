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
import { empty, join, raw, sql, type Sql } from '../database/sql';
import {
  AMOUNTS,
  constant,
  countConditions,
  factsOn,
  IN_BUNDLES,
  quantityTerms,
  UNIT_FACTOR,
} from './definitions';
import type { FiguresDto, QuantitiesDto, RateDto } from './dto/figures.dto';
import { deliveriesIn, hasPlaceFilter, portions, type Scope } from './scope';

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
  change: (value: From, key: Key, index: number) => To,
): Record<Key, To> {
  return Object.fromEntries(
    Object.entries<From>(record).map(([key, value], index) => [
      key,
      change(value, key as Key, index),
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

function groupsOfAlike(
  scope: Scope,
  key: Sql | undefined,
  isSplit: boolean,
): Sql {
  const facts = Object.values(factsOn(scope.today)).map(
    (fact, bit) => sql`CASE WHEN ${fact} THEN ${constant(1 << bit)} ELSE 0 END`,
  );
  const sums = Object.entries(AMOUNTS).map(
    ([name, amount]) => sql`SUM(${amount}) AS ${raw(name)}`,
  );
  const columns = sql`d.status, d.unit, d.fodderTypeId ${isSplit ? sql`, d.villageSetId` : empty}`;
  return sql`
    SELECT ${join(facts, ' + ')} AS facts, ${key ? sql`${key} AS id,` : empty} ${columns}, COUNT(*) AS deliveries, ${join(sums)}
    FROM Delivery d WHERE ${deliveriesIn(scope)}
    GROUP BY ${key ? sql`2,` : empty} 1, ${columns}`;
}

/** One row, or one for each `id` of the dimension that has deliveries. */
export function totalsQuery(scope: Scope, by?: Dimension): Sql {
  const place = by && PLACES[by];
  const isSplit = Boolean(place) || hasPlaceFilter(scope);
  const facts = mapValues(
    factsOn(scope.today),
    (_, __, bit) => sql`(d.facts & ${constant(1 << bit)}) > 0`,
  );
  if (!seesWarnings(scope.caller)) facts.warned = sql`1 = 0`;
  const amounts = mapValues(AMOUNTS, (_, name) => raw(`d.${name}`));

  const counts = Object.entries(countConditions(facts)).map(
    ([name, where]) =>
      sql`SUM(CASE WHEN ${where} THEN d.deliveries END) AS ${raw(`counts_${name}`)}`,
  );
  const quantities = MEASURES.flatMap((measure) =>
    Object.entries(quantityTerms(facts, amounts)).map(
      ([name, { where, amount }]) => sql`
        SUM(CASE WHEN ${measure === 'kg' ? sql`NOT` : empty} ${IN_BUNDLES} AND ${where}
          THEN ${amount} * ${UNIT_FACTOR} * ${isSplit ? sql`p.fraction` : sql`1e0`} END) AS ${raw(`${measure}_${name}`)}`,
    ),
  );
  const id = place ? sql`p.place` : sql`d.id`;
  return sql`
    SELECT ${by ? sql`${id} AS id,` : empty} ${join([...counts, ...quantities])}
    FROM (${groupsOfAlike(scope, by && KEYS[by], isSplit)}) d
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
