import { parse } from 'csv-parse/sync';
import { answer, idsIn, send } from './feedback-support';
import { ok } from './support/actor';
import { START, TestServer } from './support/test-server';

const AWKWARD = `=1+1 <b>"ગાય"</b>, 'x' 100% 🐄\nsecond line`;

let server, admin, team, reports;

beforeAll(async () => {
  server = await TestServer.start();
  admin = await server.admin();
  team = await server.newTeam();
  const atHour = (hour) => server.setTime(Date.parse(START) + hour * 3_600_000);

  const old = await send(team.vendor, {
    topic: 'camera',
    severity: 'blocking',
  });
  atHour(100);
  const closed = await send(team.keeper, {
    topic: 'camera',
    appVersion: '0.2.0',
    message: 'ગાડી આવી નથી',
  });
  const answered = await send(team.keeper, { kind: 'enquiry', topic: 'late' });
  atHour(101);
  await answer(admin, closed, 'Not a reply', { internal: true });
  atHour(102);
  await answer(admin, closed);
  atHour(106);
  await answer(team.supervisor, answered);
  await answer(admin, closed, 'A second answer');
  atHour(110);
  await ok(admin.patch(`/feedback/${closed.id}`, { status: 'closed' }));
  atHour(200);
  const fresh = await send(team.supervisor, {
    subject: '=SUM(A1)',
    message: AWKWARD,
  });
  reports = { old, closed, answered, fresh };
});
afterAll(() => server.stop());

const namesIn = async (query) =>
  (await idsIn(admin, query)).map((id) =>
    Object.keys(reports).find((name) => reports[name].id === id),
  );

test.each([
  [{}, ['fresh', 'closed', 'answered', 'old']],
  [{ limit: 1 }, ['fresh', 'closed', 'answered', 'old']],
  [{ kind: 'enquiry' }, ['answered']],
  [{ status: 'open' }, ['fresh', 'old']],
  [{ topic: 'camera' }, ['closed', 'old']],
  [{ severity: 'blocking' }, ['old']],
  [{ role: 'supervisor' }, ['fresh']],
  [{ appVersion: '0.2.0' }, ['closed']],
  [{ age: 'day' }, ['fresh']],
  [{ age: 'week' }, ['closed', 'answered']],
  [{ age: 'older', status: 'open' }, ['old']],
  [{ q: 'ગાડી' }, ['closed']],
  [{ q: 'ગાંડી' }, []],
  [{ q: 'sum(' }, ['fresh']],
  [{ q: '%' }, ['fresh']],
  [{ q: 'test VENDOR' }, ['old']],
  [{ q: 'f ૧૦૦૩' }, ['answered']],
  [{ q: '1002' }, ['closed']],
])('the desk lists %j as %j', async (query, names) => {
  expect(await namesIn(query)).toEqual(names);
});

test("a search finds a sender's number, however it is typed", async () => {
  expect(await namesIn({ q: `0${team.vendor.user.phone.slice(3)}` })).toEqual([
    'old',
  ]);
});

test('the export holds the filtered reports, and their text stays text', async () => {
  const { text } = await admin.get('/feedback/export.csv', { status: 'open' });
  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    {
      Reference: reports.fresh.reference,
      Subject: "'=SUM(A1)",
      Message: `'${AWKWARD}`,
    },
    { Reference: reports.old.reference, 'Sent (IST)': '2027-03-01 11:30' },
  ]);
  expect((await ok(admin.get(`/feedback/${reports.fresh.id}`))).message).toBe(
    AWKWARD,
  );
});

test('the figures count what is open by age, and the last 30 days', async () => {
  expect(await ok(admin.get('/feedback/figures'))).toEqual({
    openByAge: [
      { age: 'day', count: 1 },
      { age: 'three_days', count: 0 },
      { age: 'week', count: 0 },
      { age: 'older', count: 1 },
    ],
    medianReplyMinutes: 4 * 60,
    medianCloseMinutes: 10 * 60,
    bugsByVersion: [
      { appVersion: '0.1.0', count: 2 },
      { appVersion: '0.2.0', count: 1 },
    ],
    bugsByTopic: [
      { topic: 'camera', count: 2 },
      { topic: 'other', count: 1 },
    ],
  });

  server.setTime('2027-06-01T00:00:00Z');
  server.forgetAdmin();
  expect(
    await ok((await server.admin()).get('/feedback/figures')),
  ).toMatchObject({
    openByAge: [{ count: 0 }, { count: 0 }, { count: 0 }, { count: 2 }],
    medianReplyMinutes: null,
    bugsByTopic: [],
  });
});
