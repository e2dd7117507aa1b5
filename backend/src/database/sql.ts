import { Prisma } from '../generated/mysql/client';

export type Sql = Prisma.Sql;
export const { sql, raw, join, empty } = Prisma;

type Condition = Sql | false | undefined | '';

function combine(
  conditions: Condition[],
  operator: string,
  whenNone: Sql,
): Sql {
  const present = conditions.filter(
    (condition): condition is Sql => !!condition,
  );
  return present.length > 0 ? join(present, operator, '(', ')') : whenNone;
}

/** Conditions that are absent are left out. */
export function allOf(...conditions: Condition[]): Sql {
  return combine(conditions, ' AND ', raw('1 = 1'));
}

export function anyOf(...conditions: Condition[]): Sql {
  return combine(conditions, ' OR ', raw('1 = 0'));
}

/** For constants and ids that the server made, never input: written out, so that the planner sees them. */
export function literals(values: readonly string[]): Sql {
  return raw(`(${values.map((value) => `'${value}'`).join(', ')})`);
}

/** A search in any letter case, in which % and _ are ordinary characters. */
export function containsText(columns: string[], text: string): Sql {
  return anyOf(
    ...columns.map(
      (column) => sql`INSTR(LOWER(${raw(column)}), LOWER(${text})) > 0`,
    ),
  );
}

/** An instant as `Database.rows` gives it. */
export type EpochMs = number;

export function isoOf(instant: EpochMs): string;
export function isoOf(instant: EpochMs | null): string | null;
export function isoOf(instant: EpochMs | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}
