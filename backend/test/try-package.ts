// Usage: npm run test:package [-- SPEC]. Installs the packed product, or an npm
// SPEC such as git+file:///..., outside the checkout, and does the core job on it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ok } from './support/actor';
import { ServerProcess } from './support/server-process';

const npm = (words, cwd?) =>
  execFileSync('npm', words, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();

async function doCoreJob(server) {
  const team = await server.newTeam();
  await team.delivery('verified');
  assert.equal((await team.keeper.all('/requests'))[0].status, 'completed');

  for (const path of ['/app/', '/office']) {
    const { text } = await server.stranger.get(path).redirects(1).expect(200);
    for (const [, script] of text.matchAll(/<script src="([^"]+)"/g))
      await server.stranger.get(script).expect(200);
  }
  assert.equal(
    (await ok(team.supervisor.get('/analytics/summary'))).kg.verified,
    50,
  );
  await team.supervisor
    .get('/analytics/report.pdf')
    .expect(200)
    .expect('Content-Type', /pdf/);
}

async function tryPackage(folder) {
  const spec =
    process.argv[2] ??
    join(folder, npm(['pack', '--silent', '--pack-destination', folder]));
  npm(['install', '--prefix', folder, spec], folder);
  const server = await ServerProcess.start(
    { PORT: '0', DATABASE_URL: '' },
    { command: join(folder, 'node_modules/.bin/fodder'), cwd: folder },
  );
  await doCoreJob(server).finally(() => server.stop());
  console.log('The installed package did the core job.');
}

const folder = mkdtempSync(join(tmpdir(), 'fodder-package-'));
tryPackage(folder).finally(() => rmSync(folder, { recursive: true }));
