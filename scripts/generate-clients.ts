// Generates one Prisma client per engine from the one schema.
import { execSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const mysqlSchema = readFileSync('backend/prisma/schema.prisma', 'utf8');
const sqliteSchema = mysqlSchema
  .replace('provider = "mysql"', 'provider = "sqlite"')
  .replace('../src/generated/mysql', '../../backend/src/generated/sqlite')
  .replace(/ @db\.\w+(\(\d+\))?/g, '');

rmSync('backend/src/generated', { recursive: true, force: true });
mkdirSync('.cache/prisma', { recursive: true });
writeFileSync('.cache/prisma/sqlite.prisma', sqliteSchema);

for (const schema of [
  'backend/prisma/schema.prisma',
  '.cache/prisma/sqlite.prisma',
]) {
  execSync(`prisma generate --no-hints --schema ${schema}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CHECKPOINT_DISABLE: '1',
      // Never run: naming any executable stops Prisma downloading its own.
      PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
    },
  });
}
