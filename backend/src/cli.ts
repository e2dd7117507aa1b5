#!/usr/bin/env node
import { start } from './commands/start';
import { SetupError } from './config/setup-error';

async function run([command]: string[]): Promise<void> {
  if (command === 'start') return start();
  throw new SetupError('Usage: fodder start');
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
