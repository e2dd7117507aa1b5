// Usage: tsx backend/test/operating/make-fixture.ts, after a build, once with
// and once without TEST_DATABASE_URL. Keeps what this release stores, with the
// API's answers about it, for earlier-releases.test.ts.
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../../package.json';
import { ok } from '../support/actor';
import { picture, wrongCode } from '../support/programme';
import { fodder, ServerProcess } from '../support/server-process';
import { emptyStorage, MYSQL_URL } from '../support/storage';

const FOLDER = join(
  __dirname,
  'fixtures',
  version,
  MYSQL_URL ? 'mysql' : 'sqlite',
);
const TIME = '2027-03-01T06:00:00.000Z';

async function fill(server) {
  await server.setTime(TIME);
  const team = await server.newTeam();
  const { keeper, supervisor, vendor } = team;
  const pending = await team.request({
    note: 'સવારે મોકલજો 🐄',
    frequency: 'custom',
    customDays: [2, 5],
    endDate: '2027-03-20',
  });
  const settled = await team.delivery('delivered', {
    quantity: 1.25,
    unit: 'tonne',
    receivedQuantity: 1,
  });
  await ok(team.review(settled, 'flagged', { comment: 'Short' }));
  await ok(
    team.review(settled, 'verified', {
      comment: 'Weighed',
      acceptedQuantity: 0.9,
    }),
  );
  const open = await team.delivery('photographed', {
    unit: 'bundle',
    endDate: '2027-03-02',
  });
  await ok(
    vendor.post(`/deliveries/${open.id}/locations`, {
      points: [{ lat: 22.7, lng: 72.6, accuracy: 9, recordedAt: server.now() }],
    }),
  );
  await team.enterCode(open, { code: wrongCode(open) }).expect(422);
  const { storageKey } = await ok(
    keeper.upload('/photos', await picture(), { kind: 'screenshot' }),
  );
  const report = await ok(
    keeper.post('/feedback', {
      kind: 'enquiry',
      subject: 'મોડું',
      message: 'ક્યારે આવશે?',
      appVersion: version,
      screenshotKey: storageKey,
    }),
  );
  await ok(
    supervisor.post(`/feedback/${report.id}/replies`, { message: 'આજે સાંજે' }),
  );

  const paths = [
    '/me',
    '/sheds',
    '/requests',
    `/requests/${pending.id}`,
    '/deliveries',
    `/deliveries/${settled.id}`,
    `/deliveries/${open.id}`,
    '/notifications',
    `/feedback/${report.id}`,
  ];
  const answers = {};
  for (const path of paths) answers[path] = await ok(keeper.get(path));
  const pictures = [
    `/photos/${settled.billPhotoId}`,
    `/feedback/${report.id}/screenshot`,
  ];
  return {
    time: TIME,
    keeper: keeper.user.phone,
    vendor: vendor.user.phone,
    answers,
    pictures,
    open: { id: open.id, code: open.code },
  };
}

async function makeFixture() {
  const storage = await emptyStorage();
  const server = await ServerProcess.start(storage.settings);
  const expected = await fill(server).finally(() => server.stop());

  rmSync(FOLDER, { recursive: true, force: true });
  if (MYSQL_URL) {
    const { hostname, port, username, password } = new URL(MYSQL_URL);
    const options = [
      '--no-defaults',
      '--skip-comments',
      '--default-character-set=utf8mb4',
      `-h${hostname}`,
      `-P${port || 3306}`,
      `-u${username}`,
    ];
    const dump = execFileSync('mysqldump', [...options, storage.database], {
      encoding: 'utf8',
      env: { ...process.env, MYSQL_PWD: decodeURIComponent(password) },
    });
    cpSync(storage.settings.DATA_DIR, FOLDER, { recursive: true });
    writeFileSync(join(FOLDER, 'dump.sql'), dump);
  } else {
    await fodder(['backup', FOLDER], storage.settings);
  }
  writeFileSync(join(FOLDER, 'expected.json'), JSON.stringify(expected));
  await storage.remove();
}

void makeFixture();
