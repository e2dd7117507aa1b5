// One sheet, zipped as its rows arrive. Spreadsheet libraries hold the whole file in memory.
import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { Cell } from '../../http/csv';

/** Excel's own limit, less the header. */
export const MAX_XLSX_ROWS = 1_048_575;

const ROWS_PER_CHUNK = 200;
const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats';

const relations = (...links: [type: string, target: string][]): string =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const override = (part: string, type: string): string =>
  `<Override PartName="/xl/${part}.xml" ContentType="${TYPE}-officedocument.spreadsheetml.${type}+xml"/>`;

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="${TYPE}-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${override('workbook', 'sheet.main')}${override('worksheets/sheet1', 'worksheet')}${override('styles', 'styles')}</Types>`,
  '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
  'xl/_rels/workbook.xml.rels': relations(
    ['worksheet', 'worksheets/sheet1.xml'],
    ['styles', 'styles.xml'],
  ),
  'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets><sheet name="Ledger" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  // Style 1 is bold.
  'xl/styles.xml': `<styleSheet xmlns="${MAIN}"><fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts><fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills><borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs><cellXfs count="2"><xf/><xf fontId="1" applyFont="1"/></cellXfs></styleSheet>`,
};

const SHEET_START = `${XML}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><sheetFormatPr defaultColWidth="20" defaultRowHeight="15"/><sheetData>`;

/** XML cannot hold most control characters, even escaped. */
const escaped = (text: string): string =>
  text
    .replace(/[^\t\n\r -\ufffd]/g, '')
    .replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const columnName = (index: number): string =>
  (index >= 26 ? columnName(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** Text goes in as an inline string, which is never run as a formula. */
function rowXml(cells: Cell[], line: number): string {
  const xml = cells.map((cell, index) => {
    if (cell === null || cell === '') return '';
    const start = `<c r="${columnName(index)}${line}"${line === 1 ? ' s="1"' : ''}`;
    return typeof cell === 'number'
      ? `${start}><v>${cell}</v></c>`
      : `${start} t="inlineStr"><is><t>${escaped(cell)}</t></is></c>`;
  });
  return `<row r="${line}">${xml.join('')}</row>`;
}

export async function* xlsxChunks(
  header: string[],
  rows: AsyncIterable<Cell[]>,
): AsyncIterable<Uint8Array> {
  const zipped: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    zipped.push(chunk);
  });
  const part = (name: string): ZipDeflate => {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    return file;
  };
  for (const [name, xml] of Object.entries(FIXED_PARTS))
    part(name).push(strToU8(XML + xml), true);

  const sheet = part('xl/worksheets/sheet1.xml');
  let line = 1;
  let xml = SHEET_START + rowXml(header, line);
  for await (const row of rows) {
    xml += rowXml(row, ++line);
    if (line % ROWS_PER_CHUNK > 0) continue;
    sheet.push(strToU8(xml));
    xml = '';
    yield* zipped.splice(0);
  }
  sheet.push(strToU8(`${xml}</sheetData></worksheet>`), true);
  zip.end();
  yield* zipped;
}
