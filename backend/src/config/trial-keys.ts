import { randomBytes, randomUUID } from 'node:crypto';
import {
  existsSync,
  linkSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

export const TRIAL_KEYS_FILE = 'trial-keys.json';

export interface Keys {
  tokenSecret: string;
  codeKey: string;
}

/** The random keys of a trial or demo, made on its first start. */
export function trialKeys(dataDir: string): Keys {
  const file = join(dataDir, TRIAL_KEYS_FILE);
  if (!existsSync(file)) writeKeys(file);
  return JSON.parse(readFileSync(file, 'utf8')) as Keys;
}

function writeKeys(file: string): void {
  const keys: Keys = {
    tokenSecret: randomBytes(32).toString('hex'),
    codeKey: randomBytes(32).toString('hex'),
  };
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, JSON.stringify(keys), { mode: 0o600, flush: true });
  try {
    // Unlike a rename, a link fails if another process got there first.
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}
