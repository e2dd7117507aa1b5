import { join } from 'node:path';
import type { Engine } from './engine';
import { MysqlEngine } from './mysql.engine';
import { SQLITE_FILE, SqliteEngine } from './sqlite.engine';

export function openEngine(
  databaseUrl: string | undefined,
  dataDir: string,
): Engine {
  return databaseUrl
    ? new MysqlEngine(databaseUrl)
    : new SqliteEngine(join(dataDir, SQLITE_FILE));
}
