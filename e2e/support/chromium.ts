import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** CHROMIUM_PATH, a browser on PATH, or Playwright's own. */
function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const found = [
    process.env.CHROMIUM_PATH,
    ...onPath,
    chromium.executablePath(),
  ].find((path) => path && existsSync(path));
  if (found) return found;
  throw new Error(
    'The browser tests need Chromium. Install it with "sudo apt-get install chromium" or "npx playwright install chromium", or set CHROMIUM_PATH to a Chrome or Chromium.',
  );
}

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--disable-quic'],
};
