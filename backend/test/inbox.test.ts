import { ok } from './support/actor';
import { withTeam } from './support/with-team';

let team;
withTeam((newTeam) => (team = newTeam));

const titles = async (actor, query = {}) =>
  (await actor.all('/notifications', query)).map(({ title }) => title);
const unread = async (actor) =>
  (await ok(actor.get('/notifications', { limit: 1 }))).unread;

test('each role hears of the steps that concern it, newest first', async () => {
  await team.delivery('verified');
  expect(await titles(team.keeper)).toEqual([
    'Delivery verified',
    'Delivered',
    'Out for delivery',
    'Delivery in progress',
    'Request approved',
  ]);
  expect(await titles(team.supervisor)).toEqual([
    'Delivery to verify',
    'New request',
  ]);
  expect(await titles(team.vendor)).toEqual([
    'Delivery verified',
    'New deliveries: 1',
  ]);
});

test.each([
  ['Stock exhausted', 'gu', 'કારણ: સ્ટોક ખલાસ છે'],
  ['સ્ટોક ખલાસ છે', 'en', 'Reason: Stock exhausted'],
  ['Stock exhausted until May', 'gu', 'કારણ: Stock exhausted until May'],
])(
  'a rejection for "%s" reads in %s as "%s"',
  async (reason, language, ending) => {
    const { id, version } = await team.request();
    await ok(
      team.supervisor.post(`/requests/${id}/decision`, {
        decision: 'reject',
        reason,
        version,
      }),
    );
    const [{ body }] = await team.keeper.all('/notifications', { language });
    expect(body.split('. ').at(-1)).toBe(ending);
  },
);

test('in Gujarati, nothing is left in English', async () => {
  await team.delivery('verified');
  for (const actor of [team.keeper, team.supervisor, team.vendor]) {
    const inbox = await actor.all('/notifications', { language: 'gu' });
    expect(inbox.map(({ title, body }) => title + body).join()).toMatch(
      /^[^a-z]+$/i,
    );
  }
});

test("reading one or all lowers the reader's own count", async () => {
  await team.delivery('out_for_delivery');
  const [latest] = await team.keeper.all('/notifications');
  expect(await unread(team.keeper)).toBe(3);
  expect(
    (await ok(team.keeper.post(`/notifications/${latest.id}/read`))).read,
  ).toBe(true);
  expect(await unread(team.keeper)).toBe(2);
  expect(await ok(team.keeper.post('/notifications/read'))).toEqual({
    unread: 0,
  });
  expect(await unread(team.vendor)).toBe(1);
});

test('an unchanged poll has no body', async () => {
  const { headers } = await team.supervisor.get('/notifications');
  const poll = () =>
    team.supervisor.get('/notifications').set('If-None-Match', headers.etag);
  await poll().expect(304, '');
  await team.request();
  await poll().expect(200);
});
