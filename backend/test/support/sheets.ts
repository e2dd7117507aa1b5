const writeWorkbook = require('write-excel-file/node');

/** An xlsx with a sheet for each list of rows. */
export function workbook(...sheets): Promise<Buffer> {
  return writeWorkbook(
    sheets.map((data, index) => ({
      data,
      sheet: `Sheet${index + 1}`,
      dateFormat: 'd-mmm',
    })),
  ).toBuffer();
}

export const lines = (...rows) => rows.join('\n');

/** Posts text or bytes to an import. */
export function sendSheet(actor, kind, file, query = {}) {
  return actor
    .upload(`/admin/imports/${kind}`, Buffer.from(file), {}, 'sheet')
    .query(query);
}

/** A refused import's errors, each as [row, column, problem]. */
export async function errorsOf(call, status = 400) {
  const { body } = await call.expect(status);
  return body.errors.map(({ row, column, problem }) => [row, column, problem]);
}

export const counts = (created, updated, unchanged) => ({
  created,
  updated,
  unchanged,
});
