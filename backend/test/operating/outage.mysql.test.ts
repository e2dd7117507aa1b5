import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { refusal } from '../support/actor';
import { fodder } from '../support/server-process';
import { tally, times } from '../support/with-team';
import { listen, newInstallation, serve } from './installations';

/** Stands between the server and the test database, and can be cut. */
async function throughCable(settings) {
  const url = new URL(settings.DATABASE_URL);
  const { hostname, port } = url;
  const sockets = new Set();
  const cable = {
    isCut: false,
    settings,
    cut: () => (
      (cable.isCut = true),
      sockets.forEach((socket) => socket.destroy())
    ),
  };
  const proxy = createServer((client) => {
    if (cable.isCut) return client.destroy();
    const database = connect(Number(port || 3306), hostname);
    for (const socket of [client, database])
      sockets.add(socket.on('error', () => socket.destroy()));
    client.pipe(database).pipe(client);
  });
  url.host = `127.0.0.1:${await listen(proxy)}`;
  cable.settings = { ...settings, DATABASE_URL: url.href };
  return cable;
}

test('without its database the server answers 503, and it recovers by itself', async () => {
  const cable = await throughCable(await newInstallation());
  const server = await serve(cable.settings);
  const team = await server.newTeam();
  const ask = (key) =>
    team.keeper
      .post('/requests', team.requestBody())
      .set('Idempotency-Key', String(key));

  const inFlight = Array.from({ length: 20 }, (_, key) => ask(key).then());
  await Promise.race(inFlight);
  cable.cut();
  expect(Object.keys(tally(await Promise.all(inFlight)))).toEqual([
    '201',
    '503',
  ]);
  const signIn = server.stranger.post('/auth/otp/request', {
    phone: team.keeper.user.phone,
  });
  for (const answer of await Promise.all(
    [ask(0), server.stranger.get('/health'), signIn].map(refusal),
  )) {
    expect(answer).toMatchObject({ status: 503, code: 'unavailable' });
  }

  cable.isCut = false;
  while (!(await ask(0)).ok) await sleep(200);
  expect(tally(await times(20, ask))).toEqual({ 201: 20 });
  expect(await team.keeper.all('/requests')).toHaveLength(20);
});

test('a database that cannot be reached at start is one clear line', async () => {
  const cable = await throughCable(await newInstallation());
  cable.cut();
  const { status, text } = await fodder(['start'], cable.settings);
  expect([status, text]).toEqual([
    1,
    expect.stringMatching(
      /^The database cannot be opened.*Check DATABASE_URL.*\n$/s,
    ),
  ]);
});
