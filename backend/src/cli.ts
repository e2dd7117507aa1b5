#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { ConfigModule, ConfigService } from '@nestjs/config';
import { backUp, restore } from './commands/backup';
import { start } from './commands/start';
import { PACKAGE_ROOT } from './config/package-root';
import { dataDirOf } from './config/settings';
import { SetupError } from './config/setup-error';

const USAGE = `Usage:
  fodder start          Serve the API, the web app and the back office
  fodder backup DIR     Copy the data to the empty folder DIR, also while serving
  fodder restore DIR    Copy a backup into an empty DATA_DIR
  fodder --version

Settings come from the environment and from ./.env: see docs/production.md.`;

async function sqliteDataDir(): Promise<string> {
  await ConfigModule.forRoot();
  const config = new ConfigService();
  if (config.get('DATABASE_URL')) {
    throw new SetupError(
      'This command is for the embedded database. For MySQL, see "Backup and restore" in docs/production.md.',
    );
  }
  return dataDirOf(config);
}

function version(): string {
  return (
    JSON.parse(readFileSync(join(PACKAGE_ROOT, 'package.json'), 'utf8')) as {
      version: string;
    }
  ).version;
}

async function run([command, folder, ...extra]: string[]): Promise<void> {
  if (command === '--help') return console.log(USAGE);
  if (command === '--version') return console.log(version());
  if (command === 'start' && !folder) return start();
  if (folder && extra.length === 0) {
    if (command === 'backup')
      return backUp(await sqliteDataDir(), resolve(folder));
    if (command === 'restore')
      return restore(await sqliteDataDir(), resolve(folder));
  }
  throw new SetupError(USAGE);
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
