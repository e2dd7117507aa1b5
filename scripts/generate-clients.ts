// Generates one Prisma client per engine from the one schema.
import { execSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const SCHEMA_FOLDER = 'backend/prisma';

const mysql = readdirSync(SCHEMA_FOLDER)
  .filter((name) => name.endsWith('.prisma'))
  .map((name) => readFileSync(join(SCHEMA_FOLDER, name), 'utf8'))
  .join('\n');
const sqlite = mysql
  .replace('provider = "mysql"', 'provider = "sqlite"')
  .replace(/ @db\.\w+(\(\d+\))?/g, '');

rmSync('backend/src/generated', { recursive: true, force: true });
mkdirSync('.cache/prisma', { recursive: true });

for (const [engine, schema] of Object.entries({ mysql, sqlite })) {
  const file = `.cache/prisma/${engine}.prisma`;
  writeFileSync(
    file,
    schema.replace(
      '../src/generated/mysql',
      `../../backend/src/generated/${engine}`,
    ),
  );
  execSync(`prisma generate --no-hints --schema ${file}`, {
    stdio: 'pipe',
    env: {
      ...process.env,
      CHECKPOINT_DISABLE: '1',
      // Never run: naming any executable stops Prisma downloading its own.
      PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
    },
  });
}
