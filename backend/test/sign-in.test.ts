import { Agent } from 'node:http';
import { ok, refusal } from './support/actor';
import { wrongCode } from './support/programme';
import { tally, times, withTeam } from './support/with-team';

let team, server;
withTeam((newTeam, running) => ([team, server] = [newTeam, running]));

const ask = (phone) => server.stranger.post('/auth/otp/request', { phone });
const enter = (phone, code) =>
  server.stranger.post('/auth/otp/verify', { phone, code });
const sentCode = (phone) => server.codeSentBy(phone, () => ok(ask(phone)));
const later = (minutes) =>
  server.setTime(server.now().getTime() + minutes * 60_000);

test('a code gives a 30-day token with the role, and the user', async () => {
  const claims = JSON.parse(
    Buffer.from(team.keeper.token.split('.')[1], 'base64url').toString(),
  );
  expect(claims).toMatchObject({ sub: team.keeper.id, role: 'cowshed' });
  expect(claims.exp - claims.iat).toBe(30 * 86_400);
  expect(team.keeper.user).toMatchObject({
    role: 'cowshed',
    shedId: team.shed.id,
    villageIds: [team.village.id],
    active: true,
  });
});

test('an unknown or deactivated number is not registered', async () => {
  const gone = await server.newUser('vendor');
  await ok(
    (await server.admin()).patch(`/admin/users/${gone.id}`, { active: false }),
  );
  for (const phone of ['7000000000', gone.user.phone]) {
    expect(await refusal(ask(phone))).toMatchObject({
      status: 404,
      message: 'Account not registered; contact your supervisor',
    });
  }
  await gone.get('/me').expect(401);
});

test('a number and a code work however they are typed', async () => {
  await server.create('users', {
    phone: '9123456780',
    name: 'Begins with 91',
    role: 'vendor',
  });
  const code = await server.codeSentBy('+919123456780', () =>
    ok(ask('091234-56780')),
  );
  const gujarati = [...code].map((digit) => '૦૧૨૩૪૫૬૭૮૯'[digit]).join('');
  expect((await ok(enter('+૯૧ ૯૧૨૩૪ ૫૬૭૮૦', gujarati))).user.phone).toBe(
    '+919123456780',
  );
  expect((await refusal(ask('12345'))).fields).toEqual({
    phone: 'invalid_phone',
  });
});

test('a code works once, also when sent many times at once', async () => {
  const { phone } = team.vendor.user;
  const code = await sentCode(phone);
  expect(tally(await times(10, () => enter(phone, code)))).toEqual({
    200: 1,
    401: 9,
  });
});

test('a code dies after five minutes', async () => {
  const { phone } = team.vendor.user;
  const code = await sentCode(phone);
  later(5);
  await enter(phone, code).expect(401);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { phone } = team.vendor.user;
  const code = await sentCode(phone);
  expect(
    tally(await times(tries, () => enter(phone, wrongCode({ code })))),
  ).toEqual({ 401: tries });
  await enter(phone, code).expect(status);
});

test('sending is limited per number, for a while', async () => {
  const { phone } = team.vendor.user;
  expect(tally(await times(8, () => ask(phone)))).toEqual({ 200: 5, 429: 3 });
  await ask(phone).expect(429).expect('Retry-After', '900');
  await ask(team.keeper.user.phone).expect(200);
  later(15);
  await ask(phone).expect(200);
});

test('signing out ends that session alone', async () => {
  const second = await server.signIn(team.keeper.user.phone);
  await ok(team.keeper.post('/auth/sign-out'));
  await team.keeper.get('/me').expect(401);
  await second.get('/me').expect(200);
});

test('calls that arrive together are each answered as their own session', async () => {
  const other = await server.newTeam();
  const signedOut = await server.signIn(team.keeper.user.phone);
  await ok(signedOut.post('/auth/sign-out'));
  const expected = [
    [team.keeper, [(await team.request()).id]],
    [signedOut, 'unauthorized'],
    [other.keeper, [(await other.request()).id]],
    [team.vendor, 'forbidden'],
  ];
  // New connections are taken one at a time, so only kept ones arrive together.
  const agent = new Agent({ keepAlive: true, maxSockets: 20 });
  await times(200, async (index) => {
    const [actor, answer] = expected[index % expected.length];
    const { body } = await actor.get('/requests').agent(agent);
    expect(body.code ?? body.items.map(({ id }) => id)).toEqual(answer);
  });
});

test('a token ends after 30 days', async () => {
  later(30 * 24 * 60 - 1);
  await team.keeper.get('/me').expect(200);
  later(1);
  await team.keeper.get('/me').expect(401);
});

test('a token that we did not sign is refused', async () => {
  const [, claims] = team.keeper.token.split('.');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  for (const token of [unsigned, team.keeper.token.slice(0, -4) + 'AAAA']) {
    await server.stranger
      .get('/me')
      .auth(token, { type: 'bearer' })
      .expect(401);
  }
});

test('a user changes their language and push token, and nothing else', async () => {
  await ok(team.keeper.patch('/me', { language: 'gu', pushToken: 'device-1' }));
  expect(await ok(team.keeper.get('/me'))).toMatchObject({
    language: 'gu',
    pushToken: 'device-1',
  });
  expect(
    (await refusal(team.keeper.patch('/me', { role: 'admin' }))).fields,
  ).toEqual({ role: 'not_allowed' });
});
