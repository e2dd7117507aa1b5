import { button, tab, radio } from './support/controls';
import { expect, goOffline, test } from './support/fixtures';
import {
  chooseDay,
  dialog,
  fillFodder,
  quantityField,
  text,
} from './support/requests';

/** Opens the dashboard alone, and loses the signal once the app has fetched ahead. */
async function openThenGoOffline(openApp, keeper) {
  const page = await openApp(keeper, '/shed');
  await expect(tab(page, 'Requests')).toBeVisible();
  await page.waitForFunction(() =>
    ['view=open', 'pages /requests', '/fodder-types'].every((name) =>
      Object.keys(localStorage).some((key) => key.includes(name)),
    ),
  );
  await page.waitForLoadState('networkidle');
  await goOffline(page);
  return page;
}

test('any code reads offline, on screens that were never opened', async ({
  openApp,
  team,
}) => {
  // Over 200 open deliveries, so that the last is on a second page.
  const quarter = { endDate: '2027-05-30' };
  await team.schedule(quarter);
  await team.schedule(quarter);
  const schedule = await team.schedule({ ...quarter, quantity: 70 });
  const page = await openThenGoOffline(openApp, team.keeper);

  await tab(page, 'Requests').click();
  await radio(page, 'Approved').click();
  await button(page, /Bajra · 70 kg/).click();
  await button(page, 'Show all 91 deliveries').click();
  await button(page, 'Show code').last().click();
  await expect(text(page, schedule.at(-1).code)).toBeVisible();

  await button(page, /^Sat, 29 May/).click();
  await expect(page).toHaveURL(/\/deliveries\//);
  await button(page, 'Show code').click();
  await expect(text(page, schedule.at(-2).code)).toBeVisible();
});

test('a request made offline waits, and goes when the signal is back', async ({
  openApp,
  team,
}) => {
  await team.schedule();
  const pending = () => team.keeper.all('/requests', { status: 'pending' });
  const page = await openThenGoOffline(openApp, team.keeper);
  // A filter that was left on must not hide the waiting request.
  await tab(page, 'Requests').click();
  await radio(page, 'Rejected').click();
  await tab(page, 'New request').click();
  await fillFodder(page, 'Makai', '30');
  await button(page, 'Send request').click();
  await expect(text(page, 'Waiting to send')).toBeVisible();
  await expect(text(page, 'Makai · 30 kg')).toBeVisible();
  expect(await pending()).toEqual([]);

  await page.context().setOffline(false);
  await expect(button(page, /Makai · 30 kg.*Pending/)).toBeVisible();
  await expect(text(page, 'Waiting to send')).toBeHidden();
  expect(await pending()).toHaveLength(1);
});

test('a queued request whose start has passed comes back, and asks before it replaces a draft', async ({
  openApp,
  server,
  team,
}) => {
  const page = await openThenGoOffline(openApp, team.keeper);
  await tab(page, 'New request').click();
  await fillFodder(page, 'Makai', '30');
  await button(page, 'Send request').click();
  await expect(text(page, 'Waiting to send')).toBeVisible();
  await tab(page, 'New request').click();
  await fillFodder(page, 'Jowar', '99');
  await tab(page, 'Requests').click();

  await server.setTime('2027-03-04T06:00:00.000Z');
  await page.clock.fastForward(3 * 86_400_000);
  await page.context().setOffline(false);
  await expect(text(page, /start date passed/)).toBeVisible();
  await button(page, 'Correct and send again').click();
  await button(dialog(page), 'Cancel').click();
  await expect(quantityField(page)).toHaveValue('99');

  await tab(page, 'Requests').click();
  await button(page, 'Correct and send again').click();
  await button(dialog(page), 'Replace it').click();
  await expect(quantityField(page)).toHaveValue('30');
  await expect(text(page, 'Choose today or a later date')).toBeInViewport();
  await chooseDay(page, 'Start date', 'Fri, 5 Mar 2027');
  await button(page, 'Send request').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  expect(await team.keeper.all('/requests')).toMatchObject([
    { quantity: 30, startDate: '2027-03-05', endDate: '2027-03-05' },
  ]);
  await button(page, 'Back').click();
  await expect(button(page, /Makai · 30 kg/)).toBeVisible();
  await expect(button(page, 'Correct and send again')).toBeHidden();
});
