import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createConnection } from 'mariadb';

/** A MySQL or MariaDB server on which the tests may create databases. Unset, they use SQLite. */
export const MYSQL_URL = process.env.TEST_DATABASE_URL;

export async function onMysql(statement, database = 'information_schema') {
  const url = new URL(`/${database}?multipleStatements=true`, MYSQL_URL).href;
  const connection = await createConnection(url.replace(/^mysql:/, 'mariadb:'));
  return connection.query(statement).finally(() => connection.end());
}

/** An empty data folder and database, as settings. */
export async function emptyStorage() {
  const dataDir = mkdtempSync(join(tmpdir(), 'fodder-'));
  const database = `fodder_test_${randomBytes(6).toString('hex')}`;
  if (MYSQL_URL) await onMysql(`CREATE DATABASE ${database}`);
  return {
    database,
    // Set even when empty, so that a developer's .env cannot lead to real data.
    settings: {
      DATA_DIR: dataDir,
      DATABASE_URL: MYSQL_URL ? new URL(`/${database}`, MYSQL_URL).href : '',
      NODE_ENV: 'test',
      HOST: '127.0.0.1',
      PORT: '0',
    },
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (MYSQL_URL) await onMysql(`DROP DATABASE ${database}`);
    },
  };
}
