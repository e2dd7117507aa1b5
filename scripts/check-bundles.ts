// Exports the Android and iOS bundles, and fails if one holds back-office code
// or Android's is over its budget. Needs no Apple or Android SDK.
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

const ANDROID_BUDGET_BYTES = 5_500_000;
const OFFICE_CODE = /src\/(components|hooks|services|locales\/\w+)\/office\//;
/** The stand-in that keeps the rest out. */
const OFFICE_STUB = /officeRoute\.native\.ts$/;
/** Without this in the list of sources, finding no office code would prove nothing. */
const PHONE_CODE = /src\/components\/ui\/Screen\.tsx$/;

// Hermes's compiler is published for Linux on x64 only.
const hasBytecode = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles(folder: string): void {
  const flags = [
    '-p',
    'android',
    '-p',
    'ios',
    '--source-maps',
    '--output-dir',
    folder,
  ];
  execFileSync(
    'npx',
    ['expo', 'export', ...flags, ...(hasBytecode ? [] : ['--no-bytecode'])],
    {
      cwd: 'frontend',
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function problemsOf(folder: string, platform: string): string[] {
  const scripts = join(folder, '_expo/static/js', platform);
  const name = readdirSync(scripts).find((file) => !file.endsWith('.map'));
  if (!name) return [`${platform}: no bundle was made`];
  const { size } = statSync(join(scripts, name));
  const { sources } = JSON.parse(
    readFileSync(join(scripts, `${name}.map`), 'utf8'),
  ) as { sources: string[] };
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of ${hasBytecode ? 'bytecode' : 'JavaScript'}, ${sources.length} modules`,
  );

  const problems = sources
    .filter((source) => OFFICE_CODE.test(source) && !OFFICE_STUB.test(source))
    .map((source) => `holds back-office code: ${source}`);
  if (!sources.some((source) => PHONE_CODE.test(source)))
    problems.push("its source map does not list the app's own files");
  if (platform === 'android' && size > ANDROID_BUDGET_BYTES)
    problems.push(`is over its budget of ${ANDROID_BUDGET_BYTES / 1e6} MB`);
  return problems.map((problem) => `${platform}: ${problem}`);
}

const folder = mkdtempSync(join(tmpdir(), 'fodder-bundles-'));
try {
  exportBundles(folder);
  const problems = ['android', 'ios'].flatMap((platform) =>
    problemsOf(folder, platform),
  );
  problems.forEach((problem) => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(folder, { recursive: true, force: true });
}
