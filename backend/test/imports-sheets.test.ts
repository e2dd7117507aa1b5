import { unzipSync, zipSync } from 'fflate';
import { ok } from './support/actor';
import { counts, errorsOf, lines, sendSheet, workbook } from './support/sheets';
import { TestServer } from './support/test-server';

const HEAD = [
  'code',
  'name',
  'nameGu',
  'villages',
  'cattleCount',
  'capacity',
  'lat',
  'lng',
  'supervisor',
];
const ROW = [
  'GS-12',
  'Shri Nandi',
  'શ્રી નંદી',
  'Ambli',
  1200,
  1500,
  22.175,
  71.5,
  919811100001,
];
const rowWith = (cells) =>
  HEAD.map((name, index) => (name in cells ? cells[name] : ROW[index]));
const joined = (mark, row = ROW) => lines(HEAD.join(mark), row.join(mark));
const CLEAN = joined(',');
const withCells = (cells) => joined(';', rowWith(cells));

let server, admin;
const send = async (file) => ({ call: sendSheet(admin, 'sheds', await file) });

beforeAll(async () => {
  server = await TestServer.start();
  admin = await server.admin();
  await server.create('users', {
    phone: '9811100001',
    name: 'Meena',
    role: 'supervisor',
  });
  await server.create('villages', { name: 'Ambli', district: 'Botad' });
  await ok(sendSheet(admin, 'sheds', CLEAN));
});
afterAll(() => server.stop());

/** The clean workbook with its sheet's XML changed. */
async function edited(change) {
  const parts = unzipSync(await workbook([HEAD, ROW]));
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync(
    {
      ...parts,
      [name]: Buffer.from(change(Buffer.from(parts[name]).toString())),
    },
    { level: 1 },
  );
}

// A value that was misread would count as an update.
test.each<[string, () => any]>([
  [
    'a byte-order mark and Windows line ends',
    () => `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n`,
  ],
  ['"Unicode text"', () => Buffer.from(`\ufeff${joined('\t')}`, 'utf16le')],
  ['a sep= line', () => lines('sep=;', joined(';'))],
  [
    'titles and empty rows',
    () =>
      lines(
        'Gaushala',
        'Sheds, Botad; 2027',
        ',,,',
        HEAD,
        '',
        ' , ',
        ROW,
        ',,,,,,,,,,',
      ),
  ],
  ['headings repeated for a new page', () => lines(CLEAN, HEAD)],
  [
    "a clerk's headings",
    () =>
      lines(
        ' Shed Code ,GAUSHALA NAME,Name (Gujarati),Village(s),No. of cattle,Capacity *,Latitude,Long,Supervisor Mobile No.',
        ROW,
      ),
  ],
  [
    'spaces and quotes',
    () =>
      lines(
        HEAD,
        ROW.map((cell) => ` "${cell}\u00a0"`),
      ),
  ],
  [
    'decimal commas and thousands marks',
    () =>
      withCells({
        lat: '22,175',
        lng: '71,5',
        cattleCount: '1,200',
        capacity: '1500,00',
      }),
  ],
  ['degree signs', () => withCells({ lat: '22.175° N', lng: '71.5°E' })],
  [
    'Gujarati digits',
    () =>
      withCells({
        code: 'GS-૧૨',
        cattleCount: '૧૨૦૦',
        lat: '૨૨.૧૭૫',
        supervisor: '૯૮૧૧૧ ૦૦૦૦૧',
      }),
  ],
  ...[
    '9811100001.0',
    '9.811100001E+09',
    "'+91 98111-00001",
    '="09811100001"',
  ].map((supervisor): any => [
    `the phone ${supervisor}`,
    () => withCells({ supervisor }),
  ]),
  [
    'an xlsx with numeric cells',
    () => workbook([['Sheds'], [null], HEAD, ROW]),
  ],
  [
    'an xlsx with other sheets first',
    () => workbook([['Notes']], [['name', 'nameGu', 'district']], [HEAD, ROW]),
  ],
])('%s reads like the clean file', async (_, file) => {
  expect(await ok((await send(file())).call)).toEqual(counts(0, 0, 1));
});

test.each<[string, () => any, number, string | null]>([
  [
    'lost_digits',
    () => withCells({ supervisor: '9.19811E+11' }),
    2,
    'supervisor',
  ],
  ['lost_letters', () => withCells({ nameGu: '???? ????' }), 2, 'nameGu'],
  [
    'unclear_number',
    () => withCells({ cattleCount: '1.200' }),
    2,
    'cattleCount',
  ],
  ['not_whole', () => withCells({ cattleCount: '12,5' }), 2, 'cattleCount'],
  ['not_a_number', () => withCells({ lat: '22°10′' }), 2, 'lat'],
  ['too_large', () => withCells({ lat: 221 }), 2, 'lat'],
  ['invalid', () => withCells({ name: '#N/A' }), 2, 'name'],
  [
    'no_match',
    () =>
      lines(
        HEAD,
        rowWith({ name: '"Two\nlines"' }),
        rowWith({ code: 'B', villages: 'Nowhere' }),
      ),
    3,
    'villages',
  ],
  [
    'became_date',
    () =>
      workbook([[null], HEAD, [null], rowWith({ code: new Date(2027, 0, 2) })]),
    4,
    'code',
  ],
  [
    'extra_cells',
    () => joined(',', rowWith({ name: 'Nandi, Botad' })),
    2,
    null,
  ],
  ['open_quote', () => lines(CLEAN, '"B,Other', 'C,Third'), 3, null],
  ['not_utf8', () => Buffer.from('code,name\nA,Café', 'latin1'), 1, null],
  ['no_header', () => ROW.join(), 1, null],
  ['no_header', () => '', 1, null],
  ['no_rows', () => lines('Title', HEAD), 2, null],
  ['many_sheets', () => workbook([HEAD, ROW], [HEAD, ROW]), 1, null],
  [
    'unreadable',
    async () => (await workbook([HEAD, ROW])).subarray(0, 700),
    1,
    null,
  ],
])('%s is named as the cause', async (problem, file, row, column) => {
  expect(await errorsOf((await send(file())).call)).toEqual([
    [row, column, problem],
  ]);
});

test.each<[string, () => any]>([
  ['50,001 rows', () => `code\n${'A\n'.repeat(50_001)}`],
  ['10 MB', () => Buffer.alloc(10 * 2 ** 20 + 1, 'a')],
  [
    'an xlsx that inflates hugely',
    () => edited((xml) => xml + ' '.repeat(81 * 2 ** 20)),
  ],
  [
    'an xlsx with one cell far away',
    () =>
      edited((xml) =>
        xml.replace(
          '</sheetData>',
          '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>',
        ),
      ),
  ],
])('%s is too large', async (_, file) => {
  const { body } = await (await send(file())).call.expect(413);
  expect(body.code).toBe('too_large');
});

test('50,000 rows are taken, and only the first 200 errors are listed', async () => {
  expect(
    await ok(sendSheet(admin, 'sheds', `code\n${'GS-12\n'.repeat(50_000)}`)),
  ).toEqual(counts(0, 0, 50_000));
  expect(
    await errorsOf(
      sendSheet(admin, 'sheds', `code,lat\n${'A,north\n'.repeat(999)}`),
    ),
  ).toHaveLength(200);
});
