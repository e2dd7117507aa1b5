import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Umzug } from 'umzug';
import { PACKAGE_ROOT } from '../config/package-root';
import { SetupError } from '../config/setup-error';
import type { Engine } from './engine';

export function migrate(engine: Engine): Promise<void> {
  const folder = join(PACKAGE_ROOT, 'backend/prisma/migrations', engine.name);
  const names = readdirSync(folder).sort();

  return engine.migrating(async (session) => {
    const applied = await session.appliedNames();
    if (applied.some((name) => !names.includes(name))) {
      throw new SetupError(
        'This database was written by a newer release. Install that release, or restore a backup.',
      );
    }
    await new Umzug({
      migrations: names.map((name) => ({
        name,
        up: () => session.apply(name, readFileSync(join(folder, name), 'utf8')),
      })),
      // The session records a name together with its script.
      storage: {
        executed: () => Promise.resolve(applied),
        logMigration: () => Promise.resolve(),
        unlogMigration: () => Promise.resolve(),
      },
      logger: undefined,
    }).up();
  });
}
