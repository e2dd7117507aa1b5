// Usage: build.ts [step...]. Runs each step whose inputs have changed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

interface Step {
  title: string;
  needs?: string;
  inputs: string[];
  output: string;
  command: string;
}

const STAMPS = '.cache/build';

const STEPS: Record<string, Step> = {
  client: {
    title: 'the database client',
    inputs: ['backend/prisma'],
    output: 'backend/src/generated',
    command: 'tsx scripts/generate-clients.ts',
  },
  server: {
    title: 'the server',
    needs: 'client',
    inputs: ['backend/src', 'rules', 'tsconfig.json', 'nest-cli.json'],
    output: 'dist',
    command: 'nest build',
  },
  types: {
    title: "the app's API types",
    needs: 'server',
    inputs: ['dist'],
    output: 'frontend/src/types/generated',
    command:
      'node dist/backend/src/write-openapi.js .cache/openapi.json && openapi-typescript .cache/openapi.json --default-non-nullable=false -o frontend/src/types/generated/api.ts',
  },
  web: {
    title: 'the web app',
    inputs: [
      'frontend/src',
      'frontend/assets',
      'frontend/index.ts',
      'frontend/metro.config.js',
      'frontend/metro.icons.js',
      'frontend/app.config.ts',
      'frontend/package.json',
      'rules',
    ],
    output: 'frontend/dist',
    command: 'cd frontend && expo export --platform web',
  },
};

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => name !== 'generated')
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...inputs].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function build(name: string): void {
  const step = STEPS[name];
  if (!step)
    throw new Error(
      `No step "${name}": choose from ${Object.keys(STEPS).join(', ')}`,
    );
  if (step.needs) build(step.needs);

  const stamp = join(STAMPS, name);
  const current = fingerprint(step.inputs);
  if (
    existsSync(step.output) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === current
  )
    return;

  console.error(`Building ${step.title}...`);
  rmSync(stamp, { force: true });
  const { status } = spawnSync(step.command, {
    shell: true,
    // Not to standard output, where `npm pack` prints its result.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, current);
}

mkdirSync(STAMPS, { recursive: true });
const chosen = process.argv.slice(2);
(chosen.length > 0 ? chosen : ['types', 'web']).forEach(build);
