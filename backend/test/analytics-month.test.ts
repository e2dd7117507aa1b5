// March 2027, played through the API and worked out on paper. Today is the 20th.
//
// Shed A: 40 cattle, later 50, in Rampur (Kheda). Shed B: 90 cattle, shared by
// Rampur, Sitapur (Kheda) and Bodal (Anand). Bajra is dry and Makai is green.
//
//  day shed order           what happened                               counts
//   1   A   100 kg Bajra    100 came, verified after 2 h                100, on time, in full
//   2   A   2 quintal Makai 1.7 came, verified after 4 h                170, on time, varied
//   3   B   0.3 tonne Bajra 0.33 came, not reviewed                     330, on time, in full
//   4   B   30 bundles      24 came, flagged after 1 h, settled at 27   27, on time, in full, varied
//   5   A   50 kg Makai     photo that day, code after midnight         50, on time, in full
//   6   A   50 kg Makai     the same, photo far away, flagged after 10 h 50, late
//   7   A   60 kg Bajra     flagged after 3 h, proof rejected           missed
//   8   A   10 kg           vendor failed                               missed
//   9   A   20 kg           shed declined                               excused
//  10   A   30 kg           other reason, that day                      excused
//  11   A   40 kg           other reason, the day after                 missed
//  12   B   90 kg, 2 days   approved on the 13th                        excused; then missed and open
//  14   B   60 kg           nothing came but the code was given         0, varied
//  15   A   a request, rejected after 6 h
//  20   A   5 kg scheduled, and 7 kg on which the vendor has failed     open; missed
//  25   B   12 bundles      scheduled                                   open
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { ok, refusal } from './support/actor';
import { TestServer } from './support/test-server';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const FORMULA = '=HYPERLINK("x") & <b>, ગોપાલ';
const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;

let server, a, b, villages, admin;
const secrets = [];

beforeAll(async () => {
  server = await TestServer.start();
  admin = await server.admin();
  a = await server.newTeam({ shed: { name: FORMULA } });
  villages = [
    a.village,
    await server.create('villages', { name: 'Sitapur', district: 'Kheda' }),
    await server.create('villages', {
      name: 'Bodal',
      nameGu: 'બોદાલ',
      district: 'Anand',
    }),
  ];
  b = await server.newTeam({
    supervisor: a.supervisor,
    village: a.village,
    shed: {
      name: 'Shared',
      cattleCount: 90,
      villageIds: villages.map(({ id }) => id),
    },
  });

  const at = (day, time = '12:00') =>
    server.setTime(`${march(day)}T${time}:00+05:30`);
  const order = async (team, day, quantity, more = {}) => {
    at(Math.min(day, 20));
    const [delivery] = await team.schedule({
      quantity,
      startDate: march(day),
      ...more,
    });
    const { otpHash } = await server.db.client.delivery.findUnique({
      where: { id: delivery.id },
    });
    secrets.push(delivery.code, otpHash);
    return delivery;
  };
  const bring = async (team, day, quantity, receivedQuantity, more = {}) =>
    team.advance(await order(team, day, quantity, more), 'delivered', {
      receivedQuantity,
    });
  const cancel = (delivery, more) =>
    ok(
      a.supervisor.post(`/deliveries/${delivery.id}/status`, {
        status: 'cancelled',
        ...more,
      }),
    );
  const review = (delivery, day, time, outcome, more = {}) => {
    at(day, time);
    return ok(
      a.review(delivery, outcome, { comment: 'Looked at it', ...more }),
    );
  };
  const makai = { fodderTypeId: a.fodder.Makai.id };
  const codeAfterMidnight = async (day, photo) => {
    const delivery = await a.advance(
      await order(a, day, 50, makai),
      'photographed',
      { photo },
    );
    at(day + 1, '00:10');
    return ok(a.enterCode(delivery));
  };

  await review(await bring(a, 1, 100, 100), 1, '14:00', 'verified');
  await review(
    await bring(a, 2, 2, 1.7, { unit: 'quintal', ...makai }),
    2,
    '16:00',
    'verified',
  );
  await bring(b, 3, 0.3, 0.33, { unit: 'tonne' });
  const bundles = await bring(b, 4, 30, 24, { unit: 'bundle' });
  await review(bundles, 4, '13:00', 'flagged');
  await review(bundles, 4, '19:00', 'verified', { acceptedQuantity: 27 });
  await codeAfterMidnight(5, {});
  await ok(admin.patch(`/admin/sheds/${a.shed.id}`, { cattleCount: 50 }));
  await review(await codeAfterMidnight(6, { lat: 23 }), 7, '10:10', 'flagged');
  await ok(admin.patch(`/admin/sheds/${a.shed.id}`, { cattleCount: 55 }));
  const doubted = await bring(a, 7, 60, 60);
  await review(doubted, 7, '15:00', 'flagged');
  await cancel(doubted, { comment: 'It never came' });
  await cancel(await order(a, 8, 10), { reason: 'vendor_failed' });
  await cancel(await order(a, 9, 20), { reason: 'shed_declined' });
  await cancel(await order(a, 10, 30), { reason: 'other' });
  const forgotten = await order(a, 11, 40);
  at(12);
  await cancel(forgotten, { reason: 'other' });
  const late = await b.request({ quantity: 90, endDate: march(13) });
  at(13);
  await ok(b.approve(late));
  await bring(b, 14, 60, 0);
  at(15);
  const { id, version } = await a.request();
  at(15, '18:00');
  await ok(
    a.supervisor.post(`/requests/${id}/decision`, {
      decision: 'reject',
      reason: 'Stock exhausted',
      version,
    }),
  );
  await order(a, 20, 5);
  await cancel(await order(a, 20, 7), { reason: 'vendor_failed' });
  await order(b, 25, 12, { unit: 'bundle' });
}, 120_000);
afterAll(() => server.stop());

const summary = (query = {}, actor = a.supervisor) =>
  ok(actor.get('/analytics/summary', { ...MARCH, ...query }));
const dashboard = (actor) => ok(actor.get('/analytics/dashboard'));

async function download(file, query = {}) {
  const { body } = await a.supervisor
    .get(`/analytics/${file}`, { ...MARCH, ...query })
    .responseType('blob')
    .expect(200);
  return body as Buffer;
}
const reportText = async (query) =>
  (
    await extractText(new Uint8Array(await download('report.pdf', query)), {
      mergePages: true,
    })
  ).text.replace(/\s+/g, ' ');

test('the summary is what the paper says', async () => {
  expect(await summary()).toMatchObject({
    counts: {
      total: 17,
      due: 12,
      arrived: 7,
      missed: 5,
      excused: 3,
      served: 6,
      onTime: 5,
      onTimeInFull: 4,
      varied: 3,
      everFlagged: 3,
      reviewed: 5,
      warned: 5,
    },
    kg: {
      ordered: 1112,
      received: 700,
      verified: 270,
      awaiting: 380,
      flagged: 50,
      shortfall: 60,
      cancelled: 257,
      open: 95,
      dry: 430,
      green: 270,
      fillRate: 670 / 967,
    },
    bundles: {
      ordered: 42,
      received: 27,
      verified: 27,
      shortfall: 3,
      cancelled: 0,
      open: 12,
      fillRate: 0.9,
    },
    rates: {
      onTime: { count: 5, of: 12, rate: 5 / 12 },
      onTimeInFull: { count: 4, of: 12 },
      variance: { count: 3, of: 7 },
      flag: { count: 3, of: 5 },
    },
    reach: { sheds: 2, villages: 3, cattle: 140 },
    kgPerAnimal: {
      dry: 430 / (140 * 20),
      green: 270 / (140 * 20),
      partial: true,
    },
    approval: { count: 16, of: 17 },
    turnaround: {
      review: { count: 5, median: 3, p90: 10 },
      decision: { count: 17, median: 0, p90: 6 },
    },
    previous: {
      from: '2027-02-01',
      to: '2027-02-20',
      kg: { received: 0, fillRate: null },
      rates: { onTime: { rate: null } },
    },
  });
});

test("a shared shed's quantities are split among its villages, and its deliveries are not", async () => {
  const rows = async (by) =>
    (await a.supervisor.all('/analytics/breakdown', { ...MARCH, by })).map(
      ({ name, counts, kg, bundles }) => [
        name,
        counts.total,
        kg.received,
        bundles.received,
      ],
    );
  expect(await rows('village')).toEqual([
    ['Rampur', 17, 480, 9],
    ['Bodal', 6, 110, 9],
    ['Sitapur', 6, 110, 9],
  ]);
  expect(await rows('district')).toEqual([
    ['Kheda', 17, 590, 18],
    ['Anand', 6, 110, 9],
  ]);
  expect(await summary({ district: 'Anand' })).toMatchObject({
    kg: { received: 110 },
    reach: { sheds: 1, villages: 1, cattle: 90 },
    kgPerAnimal: { dry: 110 / (30 * 20) },
  });
});

test('the worst vendor comes first, and a vendor sees only their own figures', async () => {
  const vendors = await a.supervisor.all('/analytics/breakdown', {
    ...MARCH,
    by: 'vendor',
    order: 'worst',
  });
  expect(vendors.map(({ id, rates }) => [id, rates.onTimeInFull.rate])).toEqual(
    [
      [a.vendor.id, 2 / 8],
      [b.vendor.id, 2 / 4],
    ],
  );
  expect(await summary({}, b.vendor)).toMatchObject({
    counts: { total: 6, warned: 0 },
    kg: { received: 330 },
    approval: { rate: null },
  });
  await b.vendor.get('/analytics/deliveries', { figure: 'warned' }).expect(403);
});

test("the cow shed's dashboard", async () => {
  const { shed } = await dashboard(a.keeper);
  expect(shed).toMatchObject({
    nextDelivery: { quantity: 5, code: expect.stringMatching(/^\d{6}$/) },
    requests: { pending: 0, approved: 3, rejected: 1, completed: 8 },
    thisMonth: { to: march(20), kg: { dry: 100, green: 270 } },
    lastMonth: { from: '2027-02-01', to: '2027-02-20' },
    supply: { lastDay: march(20) },
  });
  expect(shed.months.map(({ kg }) => kg.received)).toEqual([
    0, 0, 0, 0, 0, 370,
  ]);
  expect(
    shed.calendar
      .map(
        ({ day, arrived, missed, coming }) =>
          `${day.slice(8)}:${arrived}${missed}${coming}`,
      )
      .join(' '),
  ).toBe('01:100 02:100 05:100 06:100 07:010 08:010 11:010 20:011');
});

test("the vendor's dashboard", async () => {
  expect((await dashboard(a.vendor)).vendor).toMatchObject({
    today: { scheduled: 1, cancelled: 1, delivered: 0 },
    todayLoad: { deliveries: 1, kg: 5, fodder: [{ name: 'Bajra', kg: 5 }] },
    tomorrowLoad: { deliveries: 0, fodder: [] },
    vehicle: { capacityKg: 1500, chosenToday: false },
    flagged: { count: 1 },
    recent: { rates: { onTime: { count: 3, of: 8 } } },
  });
  expect(
    (await dashboard(b.vendor)).vendor.week.map(({ bundles }) => bundles),
  ).toEqual([0, 0, 0, 0, 0, 12, 0]);
});

test("the supervisor's dashboard, with a shed that has never been served", async () => {
  const idle = await server.newTeam({ supervisor: a.supervisor });
  await idle.request();
  const india = (day, time) =>
    new Date(`${march(day)}T${time}:00+05:30`).toISOString();
  expect((await dashboard(a.supervisor)).supervisor.needsAction).toEqual({
    approvals: { count: 1, since: india(20, '12:00') },
    verification: { count: 3, since: india(3, '12:00') },
    flagged: { count: 1, since: india(7, '10:10') },
    locked: { count: 0, since: null },
    missed: { count: 1, since: india(13, '00:00') },
    unserved: { count: 1, since: null },
  });
  expect(await a.supervisor.all('/analytics/unserved')).toMatchObject([
    { id: idle.shed.id },
  ]);
  expect(
    await b.supervisor.all('/analytics/deliveries', {
      figure: 'overdue',
      from: march(20),
    }),
  ).toMatchObject([{ scheduledDate: march(13) }]);
});

test('a dashboard that has not changed is not sent again', async () => {
  const { headers } = await a.keeper.get('/analytics/dashboard');
  server.setTime(server.now().getTime() + 20_000);
  await a.keeper
    .get('/analytics/dashboard')
    .set('If-None-Match', headers.etag)
    .expect(304);
});

test('the CSV ledger has every delivery, and keeps a typed formula as text', async () => {
  const file = await download('ledger.csv');
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows: any[] = parse(file, { bom: true, columns: true });
  expect(rows).toHaveLength(17);
  expect(rows[1]).toMatchObject({
    day: march(2),
    shed: `'${FORMULA}`,
    fodder_gu: 'મકાઈ',
    unit: 'quintal',
    ordered: '2',
    received: '1.7',
    accepted: '',
    counted_kg: '170',
    status: 'verified',
    verified_at: '2027-03-02 16:00:00',
    verifier: 'Test supervisor',
    warnings: 'quantity_variance',
    vehicle: a.vehicle.regNumber,
  });
  await a.supervisor.get(`/photos/${rows[1].bill_photo_id}`).expect(200);
});

test("the xlsx ledger has numbers as numbers, and adds up to a village's share", async () => {
  const [header, ...rows] = await readSheet(
    await download('ledger.xlsx', { villageId: villages[0].id }),
  );
  const column = (name) => rows.map((row) => row[header.indexOf(name)]);
  expect(column('ordered').slice(0, 4)).toEqual([100, 2, 0.3, 30]);
  expect(column('shed')[0]).toBe(FORMULA);
  expect(
    column('counted_kg').reduce((sum: number, kg: any) => sum + kg, 0),
  ).toBe(480);
});

test('the report gives the figures, in either language, and says when there are none', async () => {
  const english = await reportText({});
  for (const part of [
    '700 kg',
    '5 of 12',
    'Rampur 480 kg + 9 bundles',
    'Ordered 1,112 42',
    'Supervisor: Test supervisor',
  ])
    expect(english).toContain(part);
  expect(await reportText({ language: 'gu' })).toMatch(/બોદાલ 110/);
  expect(await reportText({ from: '2026-01-01', to: '2026-01-31' })).toContain(
    'Nothing to show',
  );
});

test('no export holds a code or its hash', async () => {
  const texts = [
    String(await download('ledger.csv')),
    ...Object.values(unzipSync(await download('ledger.xlsx'))).map((part) =>
      strFromU8(part),
    ),
    await reportText({}),
  ];
  // A vehicle's number has six random digits too.
  const words = texts
    .join(' ')
    .replace(/GJ 07 AB \d+/g, '')
    .split(/\W+/);
  expect(secrets).toHaveLength(30);
  expect(secrets.filter((secret) => words.includes(secret))).toEqual([]);
});

test.each([
  [{ from: march(2), to: march(1) }, { to: 'before_start' }, /reversed/],
  [
    { from: '2027-02-30', to: 'today' },
    { from: 'invalid_date', to: 'invalid_date' },
    /invalid date/,
  ],
  [
    { from: '2022-03-01', to: march(1) },
    { to: 'range_too_long' },
    /longer than 5 years/,
  ],
])(
  'the range %j is refused, with the reason',
  async (range, fields, message) => {
    for (const path of [
      'summary',
      'breakdown?by=day',
      'deliveries?figure=due',
      'ledger.csv',
      'ledger.xlsx',
      'report.pdf',
    ]) {
      expect(await refusal(admin.get(`/analytics/${path}`, range))).toEqual({
        status: 400,
        code: 'invalid_input',
        fields,
        message: expect.stringMatching(message),
      });
    }
  },
);

test('five whole years are allowed, and the default is the last 30 days', async () => {
  expect((await summary({ from: '2022-04-01' }, admin)).counts.total).toBe(17);
  expect(await ok(admin.get('/analytics/summary'))).toMatchObject({
    from: '2027-02-19',
    to: march(20),
  });
});
