import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureDemo } from '../../bench/demo/folder';

let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'fodder-demo-'))));
afterEach(() => rmSync(folder, { recursive: true }));

const writing = (name) => async () =>
  writeFileSync(join(folder, `${name}.txt`), '');
const written = () =>
  readdirSync(folder).filter((name) => name.endsWith('.txt'));

test('a demo is kept for its day, and made afresh on the next', async () => {
  await ensureDemo(folder, '2027-03-01', writing('first'));
  await ensureDemo(folder, '2027-03-01', writing('second'));
  expect(written()).toEqual(['first.txt']);
  await ensureDemo(folder, '2027-03-02', writing('third'));
  expect(written()).toEqual(['third.txt']);
});

test('a half-made demo is made again', async () => {
  await expect(
    ensureDemo(folder, '2027-03-01', () =>
      Promise.reject(new Error('Stopped')),
    ),
  ).rejects.toThrow('Stopped');
  await ensureDemo(folder, '2027-03-01', writing('whole'));
  expect(written()).toEqual(['whole.txt']);
});

test("a folder that is not a demo's is left alone", async () => {
  await writing('precious')();
  await expect(
    ensureDemo(folder, '2027-03-01', writing('demo')),
  ).rejects.toThrow(/not a demo/);
  expect(readdirSync(folder)).toEqual(['precious.txt']);
});
