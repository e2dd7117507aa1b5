import { join } from 'node:path';
import { Global, Module } from '@nestjs/common';
import { Settings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { Database } from './database';
import { isStorageFailure } from './errors';
import { migrate } from './migrations';
import { MysqlEngine } from './mysql.engine';
import { SQLITE_FILE, SqliteEngine } from './sqlite.engine';

async function openDatabase({
  databaseUrl,
  dataDir,
}: Settings): Promise<Database> {
  const engine = databaseUrl
    ? new MysqlEngine(databaseUrl)
    : new SqliteEngine(join(dataDir, SQLITE_FILE));
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    if (!isStorageFailure(error)) throw error;
    throw new SetupError(
      `The database cannot be opened (${(error as Error).message}). Check ${databaseUrl ? 'DATABASE_URL, and that the database exists' : 'DATA_DIR, and the space on its disk'}.`,
    );
  }
  return new Database(engine);
}

@Global()
@Module({
  providers: [
    { provide: Database, useFactory: openDatabase, inject: [Settings] },
  ],
  exports: [Database],
})
export class DatabaseModule {}
