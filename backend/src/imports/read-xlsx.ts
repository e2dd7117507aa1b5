import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { ApiError } from '../http/api-error';
import type { Cell } from './cells';
import type { Column } from './formats';
import {
  bestOf,
  headingCount,
  isBlank,
  type SheetRow,
  type Table,
  tableIn,
} from './header';
import { fileRefusal } from './problems';

// Twice what the largest allowed sheet needs.
const MAX_INFLATED_BYTES = 80 * 2 ** 20;
const MAX_CELLS = 3_000_000;
/** Deflate grows a step this long to about 16 MB at most. */
const STEP_BYTES = 16 * 1024;

/** The workbook's XML parts. Bytes are counted as they come, since a zip may lie about its sizes. */
function inflated(file: Buffer): Record<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let bytes = 0;
  const archive = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      bytes += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < file.length; start += STEP_BYTES) {
    const end = start + STEP_BYTES;
    archive.push(file.subarray(start, end), end >= file.length);
    if (bytes > MAX_INFLATED_BYTES) throw fileRefusal('too_big');
  }
  return Object.fromEntries(parts);
}

const ROW_OR_CELL = /\sr=["']([A-Z]*)(\d+)["'][^<>]{0,500}>/g;

/** The reader fills the whole rectangle up to the farthest cell, however empty. */
function cellsSpanned(xml: Buffer): number {
  let [lastRow, height, width] = [0, 0, 0];
  for (const [tag, letters, row] of xml
    .toString('latin1')
    .matchAll(ROW_OR_CELL)) {
    lastRow = Math.max(lastRow, Number(row));
    if (!letters || tag.endsWith('/>')) continue;
    const column = [...letters].reduce(
      (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
      0,
    );
    height = Math.max(height, Number(row));
    width = Math.max(width, column);
  }
  return Math.max(lastRow, height * width);
}

async function sheetsOf(file: Buffer): Promise<SheetRow[][]> {
  const { default: readWorkbook } = await import('read-excel-file/node');
  try {
    const parts = inflated(file);
    const span = Object.values(parts).reduce(
      (sum, xml) => sum + cellsSpanned(xml),
      0,
    );
    if (span > MAX_CELLS) throw fileRefusal('too_big');
    // Packed again, so that the reader sees only what was measured.
    const sheets = await readWorkbook(
      Buffer.from(zipSync(parts, { level: 0 })),
    );
    return sheets.map(({ data }) =>
      (data as Cell[][]).flatMap((cells, index) =>
        cells.every(isBlank) ? [] : [{ number: index + 1, cells }],
      ),
    );
  } catch (error) {
    throw error instanceof ApiError ? error : fileRefusal('unreadable');
  }
}

/** Reads the sheet whose headings fit best, so one workbook can hold every kind. */
export async function readXlsx(
  file: Buffer,
  columns: Column[],
): Promise<Table> {
  const sheets = await sheetsOf(file);
  const keyColumns = columns.filter(({ keyOf }) => keyOf);
  const usable = sheets.filter(
    (rows) => headingCount(rows, keyColumns) >= keyColumns.length,
  );
  const [best = [], rival] = bestOf(
    usable.length > 0 ? usable : sheets,
    (rows) => headingCount(rows, columns),
  );
  if (rival && usable.length > 0) throw fileRefusal('many_sheets');
  return tableIn(best, columns);
}
