import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { LIMITS } from '#rules/limits';
import { ok } from '../backend/test/support/actor';
import { button, radio, field, shown } from './support/controls';
import { expect, PHONE, test } from './support/fixtures';

const WHITE_PICTURE = {
  width: 600,
  height: 800,
  channels: 3,
  background: 'white',
} as const;

const preview = (page) => page.getByRole('img', { name: 'Screenshot' }).first();

async function pick(page, content, name = 'picture.jpg') {
  const path = test.info().outputPath(name);
  await writeFile(path, content);
  const choosing = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /^(Choose from gallery|Replace)$/ })
    .click();
  await (await choosing).setFiles(path);
}

async function storedScreenshot(actor) {
  const reports = await actor.all('/feedback');
  expect(reports).toHaveLength(1);
  return ok(actor.get(`/feedback/${reports[0].id}/screenshot`));
}

/** The darkest and the brightest green in a part of the picture, given in shares of its size. */
async function greenIn(picture, [left, top, right, bottom]) {
  const { width, height } = await sharp(picture).metadata();
  const values = await sharp(picture)
    .extract({
      left: Math.ceil(left * width),
      top: Math.ceil(top * height),
      width: Math.floor((right - left) * width) - 1,
      height: Math.floor((bottom - top) * height) - 1,
    })
    .extractChannel('green')
    .raw()
    .toBuffer();
  values.sort();
  return { least: values[0], most: values.at(-1) };
}

/** JPEG leaves a faint ripple along an edge. */
const NEARLY_BLACK = 48;

test('what is blacked out never leaves the phone, and neither does metadata', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/feedback/bug', { hasTouch: true });
  await radio(page, 'Wrong text').click();
  await pick(
    page,
    await sharp({ create: WHITE_PICTURE })
      .withExif({ IFD0: { Make: 'SecretPhone' } })
      .jpeg()
      .toBuffer(),
  );
  await button(page, 'Draw or black out').click();

  const board = await page
    .getByRole('img', { name: 'Picture to draw on' })
    .boundingBox();
  const touch = await page.context().newCDPSession(page);
  async function drag([left, top, right, bottom]) {
    const at = (x, y) => [
      { x: board.x + x * board.width, y: board.y + y * board.height },
    ];
    for (const [type, touchPoints] of [
      ['touchStart', at(left, top)],
      ['touchMove', at((left + right) / 2, (top + bottom) / 2)],
      ['touchMove', at(right, bottom)],
      ['touchEnd', []],
    ])
      await touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  const [hidden, undone] = [
    [0.2, 0.1, 0.8, 0.3],
    [0.2, 0.7, 0.8, 0.9],
  ] as const;
  await drag([0.2, 0.5, 0.8, 0.5]);
  await radio(page, 'Black out').click();
  await drag([...hidden]);
  await drag([...undone]);
  await button(page, 'Undo').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();

  const uploads = [];
  page.on(
    'request',
    (call) => call.url().endsWith('/photos') && uploads.push(call),
  );
  await button(page, 'Send').click();
  await expect(shown(page, 'Sent')).toBeVisible();
  expect(uploads).toHaveLength(1);

  const stored = await storedScreenshot(team.keeper);
  expect((await greenIn(stored, [...hidden])).most).toBeLessThan(NEARLY_BLACK);
  expect((await greenIn(stored, [...undone])).least).toBeGreaterThan(240);
  expect((await greenIn(stored, [0.4, 0.48, 0.6, 0.52])).least).toBeLessThan(
    100,
  );
  expect(await sharp(stored).metadata()).not.toHaveProperty('exif');
  expect(await filesOnPhone(page)).toBe(0);
});

function filesOnPhone(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('fodder');
        opening.onsuccess = () => {
          const counting = opening.result
            .transaction('outbox-files')
            .objectStore('outbox-files')
            .count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

test('a delivery code that is on the screen is black in its picture', async ({
  openApp,
  team,
}) => {
  const { id, code } = await team.delivery('out_for_delivery');
  const page = await openApp(team.keeper, `/deliveries/${id}`, {
    viewport: { ...PHONE, height: 1800 },
  });
  await page.getByRole('button', { name: /^Show/ }).click();
  const { x, y, width, height } = await shown(page, code).boundingBox();
  await button(page, 'Ask about this').click();
  await radio(page, 'Wrong quantity').click();
  await button(page, 'Add the screen I was on').click();
  await expect(preview(page)).toBeVisible();
  await button(page, 'Send').click();
  await expect(shown(page, 'Sent')).toBeVisible();

  const stored = await storedScreenshot(team.keeper);
  const [left, right] = [x / PHONE.width, (x + width) / PHONE.width];
  const rows = (from, to) =>
    greenIn(stored, [left + 0.01, from / 1800, right - 0.01, to / 1800]);
  expect((await rows(y + 2, y + height - 2)).most).toBeLessThan(NEARLY_BLACK);
  const wordsAbove = await rows(y - 40, y - 4);
  expect(wordsAbove.most - wordsAbove.least).toBeGreaterThan(100);
});

test('a report written offline with a screenshot survives a reload and arrives once, though the first reply is lost', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/shed');
  await expect(button(page, 'Menu')).toBeVisible();
  // The app itself stays reachable, as an installed one is.
  const api = ({ pathname }) => !pathname.startsWith('/app/');
  await page.route(api, (route) => route.abort());

  await button(page, 'Menu').click();
  await button(page, 'Report a bug').click();
  await radio(page, 'Camera problem').click();
  await field(page, 'Message').fill('કૅમેરા કાળો જ રહે છે');
  await button(page, 'Add the screen I was on').click();
  await expect(preview(page)).toBeVisible();
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('કૅમેરા કાળો જ રહે છે');
  await expect(preview(page)).toBeVisible();
  await button(page, 'Send').click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await page.goto('/app/feedback');
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  expect(await team.keeper.all('/feedback')).toEqual([]);

  let tries = 0;
  await page.route('**/feedback', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    const response = await route.fetch();
    await (++tries === 1 ? route.abort() : route.fulfill({ response }));
  });
  await page.unroute(api);
  await expect(shown(page, 'Waiting to send')).toBeHidden();
  await expect(shown(page, 'Camera problem')).toHaveCount(1);
  expect(tries).toBe(2);
  expect(
    await sharp(await storedScreenshot(team.keeper)).metadata(),
  ).toMatchObject(PHONE);
});

test('a file that is too large or no picture is named as such, and costs nothing', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/feedback/bug');
  await field(page, 'Subject').fill('Kept');
  await pick(page, await sharp({ create: WHITE_PICTURE }).jpeg().toBuffer());
  await expect(preview(page)).toBeVisible();

  const notOne = page.getByText('This file is not a picture');
  await pick(page, Buffer.from('%PDF'), 'bill.pdf');
  await expect(notOne).toBeVisible();
  await pick(page, Buffer.alloc(LIMITS.photoBytes + 1), 'huge.jpg');
  await expect(page.getByText('A photo can be up to 15 MB')).toBeVisible();
  await pick(page, Buffer.from('words in a file called a JPEG'), 'words.jpg');
  await expect(notOne).toBeVisible();

  await expect(field(page, 'Subject')).toHaveValue('Kept');
  await expect(preview(page)).toBeVisible();
  await button(page, 'Remove').click();
  await expect(preview(page)).toBeHidden();
  await expect.poll(() => filesOnPhone(page)).toBe(0);
});

test('a screenshot that the server refuses does not cost the text', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/feedback/bug');
  await radio(page, 'Wrong text').click();
  await pick(page, await sharp({ create: WHITE_PICTURE }).jpeg().toBuffer());
  await expect(preview(page)).toBeVisible();
  await page.route('**/photos', (route) => route.fulfill({ status: 413 }));
  await button(page, 'Send').click();
  await expect(page.getByText('the picture could not be sent')).toBeVisible();
  expect(await team.keeper.all('/feedback')).toMatchObject([
    { subject: 'Wrong text', screenshotKey: null },
  ]);
});
