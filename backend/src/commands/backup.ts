import { existsSync, readdirSync } from 'node:fs';
import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Libsql from 'libsql';
import { SetupError } from '../config/setup-error';
import { TRIAL_KEYS_FILE } from '../config/trial-keys';
import { SQLITE_FILE } from '../database/sqlite.engine';
import { PHOTOS_FOLDER, syncFolder } from '../photos/photo-store';

async function copyDurably(from: string, to: string): Promise<void> {
  await mkdir(dirname(to), { recursive: true });
  const source = await open(from);
  await writeFile(to, source.createReadStream(), { flush: true, mode: 0o600 });
}

function withDatabase<Result>(
  file: string,
  work: (database: Libsql.Database) => Result,
): Result {
  const database = new Libsql(file, { timeout: 10_000 });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

/**
 * A backup is a data folder. The database is one moment's snapshot, and photos
 * never change, so those that it names can be copied after it. It gets its
 * name last: a folder without it is a copy that did not finish.
 */
async function copyDataFolder(from: string, to: string): Promise<void> {
  if (existsSync(to) && readdirSync(to).length > 0) {
    throw new SetupError(
      `${to} is not empty, and nothing is ever overwritten. Move it away, or choose another folder.`,
    );
  }
  await mkdir(to, { recursive: true, mode: 0o700 });
  const snapshot = join(to, `${SQLITE_FILE}.unfinished`);
  withDatabase(join(from, SQLITE_FILE), (database) =>
    database.prepare('VACUUM INTO ?').run(snapshot),
  );

  const photos = withDatabase(
    snapshot,
    (database) =>
      database
        .prepare('SELECT storageKey FROM Photo')
        .pluck()
        .all() as string[],
  );
  const hasKeys = existsSync(join(from, TRIAL_KEYS_FILE));
  const missing: string[] = [];
  for (const file of [
    ...photos.map((key) => join(PHOTOS_FOLDER, key)),
    ...(hasKeys ? [TRIAL_KEYS_FILE] : []),
  ]) {
    if (existsSync(join(from, file)))
      await copyDurably(join(from, file), join(to, file));
    else missing.push(file);
  }

  const unsynced = await open(snapshot, 'r+');
  await unsynced.sync().finally(() => unsynced.close());
  await rename(snapshot, join(to, SQLITE_FILE));
  await syncFolder(to);

  console.log(
    `Copied the database and ${photos.length - missing.length} photos to ${to}.`,
  );
  if (!hasKeys)
    console.log(
      'The keys are not in it: the server needs the same CODE_KEY to open it.',
    );
  // One lost photo must not cost the copy of everything else.
  if (missing.length > 0)
    throw new SetupError(
      `${missing.length} photos were missing from ${from}, such as ${missing[0]}.`,
    );
}

export async function backUp(
  dataDir: string,
  backupDir: string,
): Promise<void> {
  if (!existsSync(join(dataDir, SQLITE_FILE)))
    throw new SetupError(
      `There is no database in ${dataDir}. Set DATA_DIR as the server has it.`,
    );
  await copyDataFolder(dataDir, backupDir);
}

export async function restore(
  dataDir: string,
  backupDir: string,
): Promise<void> {
  if (!existsSync(join(backupDir, SQLITE_FILE)))
    throw new SetupError(
      `${backupDir} is not a finished backup: it has no ${SQLITE_FILE}.`,
    );
  await copyDataFolder(backupDir, dataDir);
}
