import { Global, Module } from '@nestjs/common';
import { Settings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { Database } from './database';
import { isStorageFailure } from './errors';
import { migrate } from './migrations';
import { openEngine } from './open-engine';

async function openDatabase({
  databaseUrl,
  dataDir,
}: Settings): Promise<Database> {
  const engine = openEngine(databaseUrl, dataDir);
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
