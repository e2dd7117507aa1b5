import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';

export type Cell = string | number | null;
type Rows = AsyncIterable<Cell[]> | Iterable<Cell[]>;

const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_CHUNK = 500;

/** A spreadsheet runs text that starts like a formula, unless a quote comes first. */
const asText = (text: string): string =>
  /^(\s*[=+\-@＝＋－＠]|[\t\r])/.test(text) ? `'${text}` : text;

const lines = (rows: Cell[][]): string =>
  stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t;]/,
    cast: { string: asText },
  });

async function* chunks(header: string[], rows: Rows): AsyncIterable<string> {
  // The mark is what tells Excel that the file is UTF-8.
  yield BYTE_ORDER_MARK + lines([header]);
  const waiting: Cell[][] = [];
  for await (const row of rows) {
    if (waiting.push(row) === ROWS_PER_CHUNK) yield lines(waiting.splice(0));
  }
  yield lines(waiting);
}

/** Sends a file as fast as the client takes it, and stops reading if the client leaves. */
export async function sendDownload(
  response: Response,
  fileName: string,
  content: AsyncIterable<string | Uint8Array>,
): Promise<void> {
  await pipeline(
    Readable.from(content, { objectMode: false }),
    response.attachment(fileName),
  ).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

export function sendCsv(
  response: Response,
  fileName: string,
  header: string[],
  rows: Rows,
): Promise<void> {
  return sendDownload(response, fileName, chunks(header, rows));
}
