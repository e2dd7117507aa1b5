import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { ok } from '../support/actor';
import { ADMIN_PHONE, wrongCode } from '../support/programme';
import { fodder, printed } from '../support/server-process';
import { listen, newInstallation, serve, smsGateway } from './installations';

async function expectRefusal(settings, remedy) {
  const { status, text } = await fodder(['start'], settings);
  expect([status, text.trim().split('\n')]).toEqual([
    1,
    [expect.stringContaining(remedy)],
  ]);
}

test('a trial prints sample numbers that sign in, has no requests, and keeps its data', async () => {
  const settings = await newInstallation({ ADMIN_PHONE: '' });
  const first = await serve(settings);
  const admin = await first.signIn(
    await printed(first.child, first.output, /admin +(\+91\d{10})/),
  );
  expect(
    (await admin.all('/admin/users')).map(({ role }) => role).sort(),
  ).toEqual(['admin', 'cowshed', 'supervisor', 'vendor']);
  expect(
    (await admin.all('/fodder-types')).map(({ nameEn }) => nameEn),
  ).toEqual(['Makai', 'Gajar', 'Bajra', 'Jowar']);
  expect([
    await admin.all('/requests'),
    await admin.all('/deliveries'),
  ]).toEqual([[], []]);
  await first.stop();

  expect(
    await admin.at(await serve(settings)).all('/admin/users'),
  ).toHaveLength(4);
});

test('the app, the back office and Swagger are served, with security headers', async () => {
  const { stranger } = await serve(await newInstallation());
  const page = await stranger
    .get('/office')
    .redirects(1)
    .expect(200)
    .expect('Content-Security-Policy', /default-src 'self'/);
  await stranger
    .get(/src="([^"]*\.js)"/.exec(page.text)[1])
    .expect('Content-Encoding', 'gzip')
    .expect('Cache-Control', /immutable/);
  await stranger.get('/app/_expo/missing.js').expect(404);
  await stranger.get('/docs').expect(200, /swagger/i);
  await stranger
    .get('/health')
    .expect(200, { status: 'ok', mode: 'trial' })
    .expect('Cache-Control', 'no-store');
});

test('production sends codes through the gateway, makes no samples, and logs no secret', async () => {
  const gateway = await smsGateway();
  const server = await serve(await newInstallation(gateway.settings));
  server.codeSentBy = gateway.codeSentBy;

  expect(await (await server.admin()).all('/admin/users')).toMatchObject([
    { phone: ADMIN_PHONE },
  ]);
  expect(gateway.received).toEqual([
    {
      authorization: 'Bearer letmein',
      to: ADMIN_PHONE,
      language: 'en',
      code: expect.any(String),
      message: expect.stringContaining(gateway.received[0].code),
    },
  ]);

  const team = await server.newTeam();
  const delivery = await team.delivery('photographed');
  const { headers } = await team.enterCode(delivery, {
    code: wrongCode(delivery),
  });
  await ok(team.enterCode(delivery));
  gateway.status = 500;
  await server.stranger
    .post('/auth/otp/request', { phone: ADMIN_PHONE })
    .expect(503);
  await server.stop();

  const lines = server.output.text
    .split('\n')
    .filter((line) => line.startsWith('{'))
    .map((line) => JSON.parse(line));
  expect(
    lines.find(({ requestId }) => requestId === headers['x-request-id']),
  ).toMatchObject({ status: 422, userId: team.vendor.id });
  const secrets = [
    team.vendor.token,
    delivery.code,
    ...gateway.received.map(({ code }) => code),
  ];
  expect(server.output.text).not.toMatch(
    new RegExp(`\\b(${secrets.join('|')})\\b`),
  );
});

test('production names what it lacks', async () => {
  const settings = await newInstallation((await smsGateway()).settings);
  await Promise.all([
    expectRefusal({ ...settings, CODE_KEY: '' }, 'CODE_KEY'),
    expectRefusal(
      { ...settings, TOKEN_SECRET: settings.CODE_KEY },
      'two different values',
    ),
    expectRefusal({ ...settings, SMS_GATEWAY_URL: '' }, 'SMS_GATEWAY_URL'),
    expectRefusal({ ...settings, ADMIN_PHONE: '' }, 'ADMIN_PHONE'),
  ]);
});

test('a database opens only in its own mode, with its own code key', async () => {
  const trial = await newInstallation();
  await (await serve(trial)).stop();
  await expectRefusal(
    { ...trial, ...(await smsGateway()).settings },
    'made in trial mode',
  );
  rmSync(join(trial.DATA_DIR, 'trial-keys.json'));
  await expectRefusal(trial, 'trial-keys.json');
});

test('a port in use is one clear line', async () => {
  await expectRefusal(
    await newInstallation({ PORT: String(await listen(createServer())) }),
    'Choose another PORT',
  );
});

test.each([
  ['', 429],
  ['1', 404],
])(
  'with TRUST_PROXY=%j, a forwarded address past the limit of another gets %i',
  async (TRUST_PROXY, status) => {
    const { stranger } = await serve(await newInstallation({ TRUST_PROXY }));
    const guess = (address) =>
      stranger
        .post('/auth/otp/request', { phone: '7000000000' })
        .set('X-Forwarded-For', address);
    for (let count = 0; count < 300; count++)
      await guess('192.0.2.1').expect(404);
    await guess('192.0.2.1').expect(429);
    await guess('192.0.2.2').expect(status);
  },
);
