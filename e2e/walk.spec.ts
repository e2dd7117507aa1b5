// Set WALK_PICTURES to a folder to keep a picture of every screen.
import { join } from 'node:path';
import { gu } from '../frontend/src/locales/gu';
import { busyTeam } from './support/busy-team';
import {
  test as base,
  DESKTOP,
  expect,
  goOffline,
  START,
} from './support/fixtures';
import { openInApp, watchRequests } from './support/navigation';
import { problemsOn } from './support/walk/inspect';
import { ROUTE_FILES, routeFileOf } from './support/walk/routes';
import { REDIRECTS, STOPS } from './support/walk/stops';

const SMALL_PHONE = { width: 320, height: 640 };
const { WALK_PICTURES } = process.env;

/** English that belongs on a screen, by the start of its address. */
const ENGLISH_ON: [string, RegExp][] = [
  ['/language', /Language/],
  ['/feedback/bug', /^(\/|GET |X11|Mac|Windows|.*Chrom).*/s],
  // These tables have a column of English names, and a sheet has English headings.
  ['/office/villages', /^(Gokulpur|Madhuvan|Nandgam|Rampur)$/],
  ['/office/fodder-types', /^(Makai|Gajar|Bajra|Jowar)$/],
  ['/office/sheds/import', /\(\w+\)/g],
];

const test = base.extend<any, any>({
  busy: async ({ server }, provide) => {
    await server.setTime(Date.parse(START) - 600_000);
    const busy = await busyTeam(server);
    await server.setTime(START);
    await provide(busy);
  },

  /** Opens the app in Gujarati, and fails the test on any screen that is looked at and found wanting. */
  walker: async ({ busy, server, openApp }, provide) => {
    const problems = [];
    let looks = 0;

    await provide(async (who, firstPath) => {
      const isAdmin = who === 'admin';
      const page = await openApp(
        isAdmin ? await server.admin() : busy.team[who],
        '/../health',
        {
          language: who === 'newcomer' ? null : 'gu',
          locale: 'gu-IN',
          viewport: isAdmin ? DESKTOP : SMALL_PHONE,
        },
      );
      const isForeign = ({ origin }) => origin !== server.url;
      await page.context().route(isForeign, (route) => {
        problems.push(`asked another host: ${route.request().url()}`);
        return route.abort();
      });
      // The server's content policy stops such a request before it is made.
      page.on('console', (message) => {
        if (message.text().includes('Content Security Policy'))
          problems.push(message.text());
      });
      const answered = watchRequests(page);
      await page.goto(`/app${firstPath}`);

      async function look(name) {
        await expect(page.getByRole('heading').first()).toBeVisible();
        await answered();
        await expect(
          page.getByRole('progressbar', { name: gu.common.loading }),
        ).toHaveCount(0);
        expect(
          await page.getByText(gu.feedback.crash.title).count(),
          `${name} crashed`,
        ).toBe(0);
        const allowed = ENGLISH_ON.find(([path]) => name.startsWith(path));
        for (const problem of await problemsOn(page, allowed?.[1]))
          problems.push(`${name}: ${problem}`);
        if (WALK_PICTURES) {
          const file = `${who}-${100 + looks++}${name.replace(/\W+/g, '-')}.png`;
          await keepPicture(page, join(WALK_PICTURES, file));
        }
      }
      return { page, look };
    });
    expect(problems).toEqual([]);
  },
});

/** The app scrolls inside the page, so the window is stretched to hold it all. */
async function keepPicture(page, path) {
  const size = page.viewportSize();
  const hidden = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('*')]
        .filter((each) => getComputedStyle(each).overflowY === 'auto')
        .map((each) => each.scrollHeight - each.clientHeight),
      0,
    ),
  );
  await page.setViewportSize({ ...size, height: size.height + hidden });
  await page.screenshot({ path });
  await page.setViewportSize(size);
}

const press = (page, name) => page.getByRole('button', { name }).last().click();

test.describe.configure({ mode: 'parallel' });

test('the walk visits every route file', () => {
  const visited = [
    ...Object.values(STOPS).flatMap((stops) => stops.map(([path]) => path)),
    ...REDIRECTS.map(([, path]) => path),
  ].map(routeFileOf);
  expect(new Set(visited)).toEqual(new Set(ROUTE_FILES));
});

for (const [who, stops] of Object.entries(STOPS)) {
  test(`every screen of the ${who} is in Gujarati, fits and is accessible`, async ({
    busy,
    walker,
  }) => {
    test.slow();
    const redirect = REDIRECTS.find(([role]) => role === who);
    const { page, look } = await walker(who, redirect?.[1] ?? stops[0][0]);
    await expect(page).toHaveURL(`/app${redirect?.[2] ?? stops[0][0]}`);
    await expect(page.getByRole('heading').first()).toBeVisible();

    for (const [path, ...buttons] of stops) {
      await openInApp(page, busy.address(path));
      await look(path);
      // A screen that is closed to this role would have led elsewhere.
      await expect(page).toHaveURL(`/app${busy.address(path)}`);
      for (const name of buttons) {
        await press(page, name);
        await look(`${path} > ${name}`);
      }
      if (buttons.length > 0) await page.keyboard.press('Escape');
    }
  });
}

test('so are the screens of a failing server and of a lost signal', async ({
  busy,
  walker,
}) => {
  const { page, look } = await walker('vendor', '/vendor/deliveries');
  await look('/vendor/deliveries');
  await page.route('**/feedback?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal' } }),
  );
  await openInApp(page, '/feedback');
  await expect(page.getByText(gu.errors.api.internal)).toBeVisible();
  await look('/feedback failing');

  await openInApp(page, busy.address('/deliveries/:scheduled'));
  await look('/deliveries/:scheduled');
  await goOffline(page);
  await press(page, gu.proof.step.start);
  await look('/deliveries/:scheduled offline');
  for (const path of ['/outbox', '/vendor/deliveries', '/deliveries/none']) {
    await openInApp(page, path);
    await look(`${path} offline`);
  }
});
