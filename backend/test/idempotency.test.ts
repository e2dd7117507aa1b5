import { ok, refusal } from './support/actor';
import { wrongCode } from './support/programme';
import { tally, times, withTeam } from './support/with-team';

let team, server;
withTeam((newTeam, running) => ([team, server] = [newTeam, running]));

const keyed = (call, key = 'one') => call.set('Idempotency-Key', key);
const ask = (fields = {}, actor = team.keeper) =>
  actor.post('/requests', team.requestBody(fields));

test('overlapping calls with one key make one record, and all get it', async () => {
  const responses = await times(20, () => keyed(ask()));
  expect(tally(responses)).toEqual({ 201: 20 });
  const [request, ...others] = await team.keeper.all('/requests');
  expect(others).toEqual([]);
  expect(new Set(responses.map(({ body }) => body.id))).toEqual(
    new Set([request.id]),
  );
});

test('a replay reads the record afresh, whatever the order of its fields and the day', async () => {
  const body = team.requestBody();
  await ok(team.approve(await ok(keyed(team.keeper.post('/requests', body)))));
  server.setTime('2027-03-05T06:00:00Z');
  const reordered = Object.fromEntries(Object.entries(body).reverse());
  expect(
    (await ok(keyed(team.keeper.post('/requests', reordered)))).status,
  ).toBe('approved');
});

test('a replay checks access again', async () => {
  const request = await team.request();
  await ok(keyed(team.approve(request)));
  const successor = await server.newUser('supervisor');
  await ok(
    (await server.admin()).patch(`/admin/sheds/${team.shed.id}`, {
      supervisorId: successor.id,
    }),
  );
  await keyed(team.approve(request)).expect(403);
});

test('a key cannot be used for other fields or another path, but another user has their own', async () => {
  const { id } = await ok(keyed(ask()));
  expect(await refusal(keyed(ask({ quantity: 51 })))).toMatchObject({
    status: 409,
    code: 'idempotency_conflict',
  });
  await keyed(team.keeper.post(`/requests/${id}/withdraw`)).expect(409);
  const colleague = await server.newUser('cowshed', { shedId: team.shed.id });
  expect((await ok(keyed(ask({}, colleague)))).id).not.toBe(id);
});

test('a refused call leaves its key free, also when it overlaps itself', async () => {
  const delivery = await team.delivery();
  const start = () => keyed(team.setStatus(delivery, 'in_progress'));
  expect(tally(await times(10, start))).toEqual({ 409: 10 });
  await ok(team.vendor.post(`/vehicles/${team.vehicle.id}/activate`));
  await start().expect(200);
  expect((await ok(start())).events).toHaveLength(1);
});

test('a replayed wrong code spends no attempt', async () => {
  const delivery = await team.delivery('photographed');
  const responses = await times(8, () =>
    keyed(team.enterCode(delivery, { code: wrongCode(delivery) })),
  );
  expect(responses.map(({ body }) => body.attemptsLeft)).toEqual(
    Array(8).fill(4),
  );
});

test('a key lasts 30 days', async () => {
  const fields = { startDate: '2027-04-10' };
  const { id } = await ok(keyed(ask(fields)));
  server.setTime('2027-03-31T05:59:00Z');
  expect((await ok(keyed(ask(fields)))).id).toBe(id);
  server.setTime('2027-03-31T06:00:00Z');
  expect(
    (await ok(keyed(ask(fields, await server.signIn(team.keeper.user.phone)))))
      .id,
  ).not.toBe(id);
});

test('a key is up to 128 printable ASCII characters', async () => {
  await keyed(ask(), 'k'.repeat(128)).expect(201);
  for (const key of ['k'.repeat(129), 'é']) await keyed(ask(), key).expect(400);
});
