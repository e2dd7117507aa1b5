import { invalidInput } from '../http/api-error';
import type { Page, PageQuery } from '../http/page.dto';
import type { Database } from './database';
import { allOf, join, raw, sql, type Sql } from './sql';

const DEFAULT_PAGE_SIZE = 50;

type Key = string | number;

export interface Listing<Row> {
  /** SELECT and FROM. */
  select: Sql;
  where: Sql;
  /** The sort: each SQL expression with the selected column that holds it. Together they are unique. */
  keys: [expression: string, column: keyof Row][];
  descending?: boolean;
  /** The table in which to find the page's keys first, so that only its rows are joined and sorted whole. */
  keysFrom?: Sql;
  /** It may pass over a whole table before the page is full. */
  isLongScan?: boolean;
  /** The first key is an instant, which is read as a number. */
  isByInstant?: boolean;
}

/** Pages by key, not by offset, so a late page costs what the first does. */
export async function readPage<Row, Item>(
  db: Database,
  {
    select,
    where,
    keys,
    descending,
    keysFrom,
    isLongScan,
    isByInstant,
  }: Listing<Row>,
  { limit = DEFAULT_PAGE_SIZE, cursor }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const expressions = keys.map(([expression]) => expression);
  const start =
    cursor &&
    beyond(
      expressions,
      decodeCursor(cursor, keys.length).map((key, index) =>
        isByInstant && index === 0
          ? new Date(new Date(key).getTime() || 0)
          : key,
      ),
      descending ? '<' : '>',
    );
  const order = join(
    expressions.map((expression) =>
      raw(descending ? `${expression} DESC` : expression),
    ),
  );
  const page = sql`WHERE ${allOf(where, start)} ORDER BY ${order} LIMIT ${raw(String(limit + 1))}`;
  const key = raw(expressions.join(', '));
  const rows = await db[isLongScan ? 'longRows' : 'rows']<Row>(
    // MySQL takes a LIMIT inside IN only from a derived table.
    keysFrom
      ? sql`${select} WHERE (${key}) IN (SELECT * FROM (SELECT ${key} FROM ${keysFrom} ${page}) found) ORDER BY ${order}`
      : sql`${select} ${page}`,
  );

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last
      ? Buffer.from(
          JSON.stringify(keys.map(([, column]) => last[column])),
        ).toString('base64url')
      : null,
  };
}

// Spelled out, because MariaDB uses no index for (a, b) > (x, y).
function beyond(
  [first = '', ...rest]: string[],
  [value, ...values]: unknown[],
  operator: '<' | '>',
): Sql {
  const past = sql`${raw(first)} ${raw(operator)} ${value}`;
  if (rest.length === 0) return past;
  return sql`(${raw(first)} ${raw(operator)}= ${value} AND (${past} OR ${beyond(rest, values, operator)}))`;
}

function decodeCursor(cursor: string, length: number): Key[] {
  const isKey = (key: unknown): key is Key =>
    typeof key === 'string' ? key.isWellFormed() : Number.isSafeInteger(key);
  try {
    const keys: unknown = JSON.parse(
      Buffer.from(cursor, 'base64url').toString(),
    );
    if (Array.isArray(keys) && keys.length === length && keys.every(isKey))
      return keys;
  } catch {
    // Refused below, like any other cursor that is not ours.
  }
  throw invalidInput({ cursor: 'invalid' });
}
