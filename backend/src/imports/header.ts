import type { ImportRowError } from '#rules/directory';
import { type Cell, tidy, wordKey } from './cells';
import type { Column } from './formats';
import { fileRefusal, refusalOf } from './problems';

export interface SheetRow {
  number: number;
  cells: Cell[];
}

/** Where a column is in the sheet, and what the sheet calls it. */
export interface Placed {
  column: Column;
  index: number;
  heading: string;
}

export interface Table {
  headerRow: number;
  placed: Placed[];
  ignoredColumns: string[];
  rows: SheetRow[];
}

/** How many rows of titles and notes may stand above the headings. */
export const HEAD_ROWS = 30;

export const isBlank = (cell: Cell): boolean => tidy(cell) === '';

function placedIn({ cells }: SheetRow, columns: Column[]): Placed[] {
  const byKey = new Map(
    columns.flatMap((column) =>
      [column.field, ...column.headings].map((name) => [wordKey(name), column]),
    ),
  );
  return cells.flatMap((cell, index) => {
    const column = byKey.get(wordKey(cell));
    return column ? [{ column, index, heading: tidy(cell) }] : [];
  });
}

/** The items with the highest score above zero. */
export function bestOf<Item>(
  items: Item[],
  scoreOf: (item: Item) => number,
): Item[] {
  const scores = items.map(scoreOf);
  const best = scores.reduce((one, other) => Math.max(one, other), 1);
  return items.filter((_, index) => scores[index] === best);
}

function headerOf(rows: SheetRow[], columns: Column[]): SheetRow | undefined {
  return bestOf(
    rows.slice(0, HEAD_ROWS),
    (row) => new Set(placedIn(row, columns).map(({ column }) => column)).size,
  )[0];
}

/** How many of the columns have a heading in these rows. */
export function headingCount(rows: SheetRow[], columns: Column[]): number {
  const header = headerOf(rows, columns);
  return header ? placedIn(header, columns).length : 0;
}

export function missingColumn(row: number, column: Column): ImportRowError {
  return { row, column: column.headings[0] ?? null, problem: 'missing_column' };
}

/** Finds the headings among a sheet's filled rows. */
export function tableIn(rows: SheetRow[], columns: Column[]): Table {
  const header = headerOf(rows, columns);
  if (!header) throw fileRefusal('no_header');
  const { number: headerRow } = header;
  const placed = placedIn(header, columns);
  const firstOf = (column: Column): Placed | undefined =>
    placed.find((each) => each.column === column);

  const errors = [
    ...columns
      .filter((column) => column.keyOf && !firstOf(column))
      .map((column) => missingColumn(headerRow, column)),
    ...placed
      .filter((each) => each !== firstOf(each.column))
      .map(({ heading }): ImportRowError => ({
        row: headerRow,
        column: heading,
        problem: 'repeated_column',
      })),
  ];
  if (errors.length > 0) throw refusalOf(errors);

  // A sheet made for printing repeats its headings on each page.
  const isHeader = ({ cells }: SheetRow): boolean =>
    placed.every(({ index, heading }) => tidy(cells[index]) === heading);
  return {
    headerRow,
    placed,
    ignoredColumns: header.cells
      .filter((_, index) => !placed.some((each) => each.index === index))
      .map(tidy)
      .filter(Boolean),
    rows: rows.filter((row) => row.number > headerRow && !isHeader(row)),
  };
}
