import { CsvError, parse } from 'csv-parse/sync';
import { IMPORT_LIMITS } from '#rules/directory';
import type { Column } from './formats';
import {
  bestOf,
  HEAD_ROWS,
  headingCount,
  isBlank,
  type SheetRow,
  type Table,
  tableIn,
} from './header';
import { fileRefusal, refusalOf } from './problems';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_LENGTH = 20_000;
/** Spreadsheets write out rows that are only formatted. */
const MAX_RECORDS = 4 * IMPORT_LIMITS.rows;

function textOf(file: Buffer): string {
  const isUnicodeText = file[0] === 0xff && file[1] === 0xfe;
  try {
    const encoding = isUnicodeText ? 'utf-16le' : 'utf-8';
    return new TextDecoder(encoding, { fatal: true }).decode(file);
  } catch {
    throw fileRefusal('not_utf8');
  }
}

/** Up to `wanted` filled rows, and what stopped the reading early if anything did. */
function rowsOf(
  text: string,
  delimiter: string,
  wanted: number,
): { rows: SheetRow[]; failure?: Error } {
  const rows: SheetRow[] = [];
  let number = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      max_record_size: MAX_ROW_LENGTH,
      on_record: (cells: string[]) => {
        if (++number > MAX_RECORDS || rows.length > wanted)
          throw fileRefusal('too_big', number);
        if (!cells.every(isBlank)) rows.push({ number, cells });
        return null;
      },
    });
    return { rows };
  } catch (error) {
    const failure =
      error instanceof CsvError
        ? fileRefusal('open_quote', number + 1)
        : (error as Error);
    return { rows, failure };
  }
}

export function readCsv(file: Buffer, columns: Column[]): Table {
  const text = textOf(file);
  if (text.includes('\0')) throw fileRefusal('unreadable');
  const [delimiter = ','] = bestOf(DELIMITERS, (each) =>
    headingCount(rowsOf(text, each, HEAD_ROWS).rows, columns),
  );
  const { rows, failure } = rowsOf(
    text,
    delimiter,
    IMPORT_LIMITS.rows + HEAD_ROWS,
  );
  if (failure) throw failure;
  const table = tableIn(rows, columns);

  // An unquoted comma moves every later value into the wrong column.
  const header = rows.find(({ number }) => number === table.headerRow);
  const width =
    (header?.cells.findLastIndex((cell) => !isBlank(cell)) ?? 0) + 1;
  const shifted = table.rows.filter(
    ({ cells }) => !cells.slice(width).every(isBlank),
  );
  if (shifted.length > 0)
    throw refusalOf(
      shifted.map(({ number }) => ({
        row: number,
        column: null,
        problem: 'extra_cells',
      })),
    );
  return table;
}
