import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const ANDROID_BUDGET_BYTES = 5_500_000;

// Hermes's compiler is published for Linux on x64 only.
const hasBytecode = process.platform !== 'linux' || process.arch === 'x64';
export const BUNDLE_FORMAT = hasBytecode ? 'bytecode' : 'JavaScript';

export interface PhoneBundle {
  platform: string;
  size: number;
  /** The files that went into it. */
  sources: string[];
}

function readBundle(folder: string, platform: string): PhoneBundle {
  const scripts = join(folder, '_expo/static/js', platform);
  const name = readdirSync(scripts).find((file) => !file.endsWith('.map'));
  if (!name) throw new Error(`${platform}: no bundle was made`);
  const { sources } = JSON.parse(
    readFileSync(join(scripts, `${name}.map`), 'utf8'),
  ) as { sources: string[] };
  return { platform, size: statSync(join(scripts, name)).size, sources };
}

/** Needs no Apple or Android SDK. */
export function exportPhoneBundles(platforms: string[]): PhoneBundle[] {
  const folder = mkdtempSync(join(tmpdir(), 'fodder-bundles-'));
  const flags = [
    ...platforms.flatMap((platform) => ['-p', platform]),
    ...(hasBytecode ? [] : ['--no-bytecode']),
  ];
  try {
    execFileSync(
      'npx',
      ['expo', 'export', ...flags, '--source-maps', '--output-dir', folder],
      {
        cwd: 'frontend',
        stdio: ['ignore', 'ignore', 'inherit'],
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    return platforms.map((platform) => readBundle(folder, platform));
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
