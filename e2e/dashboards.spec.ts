import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { ok } from '../backend/test/support/actor';
import { wrongCode } from '../backend/test/support/programme';
import { DESKTOP, expect, goOffline, START, test } from './support/fixtures';

const panel = (page, name) => page.getByRole('region', { name, exact: true });
const button = (within, name) => within.getByRole('button', { name });
const total = (page) => panel(page, 'Total');

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
}

/**
 * 27 February: 100 kg of Bajra came, and 70 kg never did. Today, 1 March: 2
 * quintals of Makai are verified, 40 of 50 kg of Bajra await verification, and
 * 30 kg are on the road. Tomorrow: 20 bundles. One request is pending.
 */
async function fillHistory(server, team) {
  await server.setTime('2027-02-27T06:00:00.000Z');
  await team.delivery('verified', { quantity: 100 });
  await team.delivery('scheduled', { quantity: 70 });
  await server.setTime(START);
  const makai = { fodderTypeId: team.fodder.Makai.id };
  await team.delivery('verified', { ...makai, quantity: 2, unit: 'quintal' });
  await team.delivery('delivered', { receivedQuantity: 40 });
  const onTheRoad = await team.delivery('out_for_delivery', { quantity: 30 });
  await team.schedule({
    startDate: '2027-03-02',
    quantity: 20,
    unit: 'bundle',
  });
  await team.request({ startDate: '2027-03-10' });
  return onTheRoad;
}

test('an empty dashboard says what to do, with dashes for its rates', async ({
  team,
  server,
  openApp,
}) => {
  const shed = await openApp(team.keeper);
  await expect(shed.getByText('No delivery is coming')).toBeVisible();
  await expect(button(shed, 'Pending, 0')).toBeVisible();
  await expect(panel(shed, 'Received by month')).toContainText(
    'Nothing was received',
  );

  const vendor = await openApp(team.vendor);
  await expect(vendor.getByText('No deliveries on this day')).toBeVisible();
  await expect(button(vendor, 'On time –')).toContainText('0 of 0');

  const supervisor = await openApp(team.supervisor);
  await expect(button(supervisor, 'Unserved sheds')).toContainText('1');
  await expect(panel(supervisor, 'Performance')).not.toContainText('%');
  await button(supervisor, 'Unserved sheds').click();
  await expect(total(supervisor)).toContainText('1 shed');
  await expect(supervisor.getByTestId('row')).toContainText('Never served');

  const office = await openApp(
    await server.admin(),
    `/office?shedId=${team.shed.id}`,
    { viewport: DESKTOP },
  );
  await expect(
    office.getByText('No deliveries match this period'),
  ).toBeVisible();
  await expect(panel(office, 'Performance')).not.toContainText('%');
});

test('a shed sees its next delivery, its month and when its supply ends', async ({
  server,
  team,
  openApp,
}) => {
  const { code } = await fillHistory(server, team);
  const page = await openApp(team.keeper);

  const next = panel(page, 'Next delivery');
  await expect(next).toContainText('Out for Delivery');
  await expect(next).not.toContainText(code);
  await button(next, 'Show').click();
  await expect(next).toContainText(code);

  const month = panel(page, 'Received this month');
  await expect(button(month, /^Received/)).toContainText('240');
  await expect(button(month, 'Green fodder')).toContainText('200');
  await expect(
    page.getByRole('checkbox', { name: 'Tue, 2 Mar 2027, Coming 1' }),
  ).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('%');
  await expectAccessible(page);

  // The row above the chart follows the chosen column.
  const chart = panel(page, 'Received by month');
  await chart.getByTestId('column').nth(4).hover();
  await button(chart, 'February 2027, 100 kg').click();
  await expect(total(page)).toContainText('100 kg');
  await page.goBack();

  await expect(panel(page, 'Approved supply lasts until')).toContainText(
    '1 day left',
  );
  await button(page, 'Request again').click();
  await expect(page).toHaveURL(/shed\/new/);
  await expect(page.getByRole('textbox', { name: /Quantity/ })).toHaveValue(
    '20',
  );
});

test('a vendor sees progress, load, what is locked and its rates', async ({
  server,
  team,
  openApp,
}) => {
  const onTheRoad = await fillHistory(server, team);
  for (const kind of ['fodder', 'bill'])
    await ok(team.sendPhoto(onTheRoad, kind));
  for (let attempt = 0; attempt < 5; attempt++)
    await team.enterCode(onTheRoad, { code: wrongCode(onTheRoad) });
  await team.schedule({ startDate: '2027-03-02', quantity: 2, unit: 'tonne' });
  const page = await openApp(team.vendor);

  await expect(panel(page, 'Today’s deliveries')).toContainText('2 of 3');
  const load = panel(page, 'Load');
  await expect(load).toContainText('carries 1,500 kg');
  await expect(button(load, 'Today, 280 kg')).toBeVisible();
  await expect(load).toContainText('Fits in 1 trip');
  await expect(load).toContainText('2 trips, plus the bundles');
  await expect(button(page, /^On time 75%/)).toContainText('3 of 4');
  await expect(button(page, /^Fill rate 81%/)).toContainText('340 of 420 kg');
  await expectAccessible(page);

  await button(load, 'Tomorrow').click();
  await expect(total(page)).toContainText('2,000 kg + 20 bundles');
  await expect(page.getByTestId('row')).toHaveCount(2);
  await page.goBack();
  await button(panel(page, 'Needs attention'), 'Locked').click();
  await expect(total(page)).toContainText('1 delivery');
  await expect(page.getByTestId('row')).toContainText('30 kg');
});

test('a supervisor follows a bar to its rows, and a row to its photo', async ({
  server,
  team,
  openApp,
}) => {
  await fillHistory(server, team);
  const page = await openApp(team.supervisor);

  const work = panel(page, 'Needs action');
  await expect(button(work, 'Pending approvals')).toContainText('1');
  await expect(button(work, 'Missed')).toContainText(/Oldest: \d days? ago/);
  await button(work, 'What this means').click();
  await expect(work).toContainText('Requests that wait for your decision.');
  await expect(button(page, 'Out for Delivery, 1')).toBeVisible();
  await expectAccessible(page);

  // The bar is as long as its share: 81% of the track.
  const meter = button(page, /^Fill rate/).getByTestId('meter');
  const bar = meter.locator('rect[fill="#17603a"]');
  await expect(bar).toBeVisible();
  const [track, drawn] = [await meter.boundingBox(), await bar.boundingBox()];
  expect(drawn.x).toBeCloseTo(track.x, 0);
  expect(drawn.width / track.width).toBeCloseTo(340 / 420, 2);

  await button(page, 'Rampur, 340 kg').click();
  await expect(total(page)).toContainText('340 kg');
  await expect(total(page)).toContainText('Village: Rampur');
  const rows = page.getByTestId('row');
  await expect(rows).toHaveCount(3);
  for (const share of ['200 kg', '100 kg', '40 kg'])
    await expect(rows.filter({ hasText: share })).toHaveCount(1);

  await rows.filter({ hasText: '40 kg' }).click();
  const photo = page.locator('img[src^="blob:"]').first();
  await expect
    .poll(() => photo.evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('a dashboard opens from the cache with no server, and refreshes after an action', async ({
  team,
  openApp,
}) => {
  await team.request();
  const page = await openApp(team.supervisor);
  await expect(button(page, 'Pending approvals')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('/analytics/dashboard');

  const api = (url) => !url.pathname.startsWith('/app');
  await page.route(api, (route) => route.abort());
  await page.clock.fastForward('02:00:00');
  await page.reload();
  await expect(page.getByRole('main').getByText('Offline')).toBeVisible();
  await expect(page.getByText(/^As of 1 Mar, 11:3\d am/)).toBeVisible();
  await expect(button(page, 'Pending approvals')).toBeVisible();

  await page.unroute(api);
  await button(page, 'Pending approvals').click();
  await button(page, 'Gopal Gaushala').click();
  await button(page, /^Reject/).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill('Stock exhausted');
  await button(dialog, /^Reject/).click();
  await expect(dialog).toBeHidden();
  await page.goBack();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(button(page, /^Approval rate/)).toContainText('0 of 1');
  await expect(button(page, 'Pending approvals')).toBeHidden();
});

test('a vendor’s unsent work is counted with no connection', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('in_progress');
  const page = await openApp(team.vendor);
  await expect(panel(page, 'Needs attention')).toContainText(
    'Waiting to send: 0',
  );
  await button(page, 'Open deliveries').click();
  await button(page, 'Gopal Gaushala').click();
  await expect(page).toHaveURL(new RegExp(delivery.id));
  await expect(button(page, 'Out for Delivery')).toBeVisible();

  await goOffline(page);
  await button(page, 'Out for Delivery').click();
  await expect(page.getByText('Waiting to send').last()).toBeVisible();
  await page.goBack();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(
    button(panel(page, 'Needs attention'), 'Waiting to send'),
  ).toContainText(/Oldest: just now\s*[12]/);
});

test('Insights narrows by period and filter, and exports what is on screen', async ({
  server,
  team,
  openApp,
}) => {
  await fillHistory(server, team);
  const page = await openApp(team.supervisor, '/insights');
  const received = button(panel(page, 'Fodder delivered'), /^Received/);
  await expect(received).toContainText('340');

  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('Which month').selectOption({ label: 'March 2027' });
  await button(page.getByRole('dialog'), 'Show').click();
  await expect(received).toContainText('240');

  await button(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Fodder' }).click();
  await page.getByLabel('Search by name').fill('મકા');
  await expect(button(page.getByRole('dialog'), 'Bajra')).toBeHidden();
  await button(page.getByRole('dialog'), 'Makai').click();
  await expect(received).toContainText('200');

  const saving = page.waitForEvent('download');
  await button(page, 'Ledger (CSV)').click();
  const download = await saving;
  expect(download.suggestedFilename()).toBe(
    'fodder-ledger-2027-03-01-to-2027-03-31.csv',
  );
  const lines = (await readFile(await download.path(), 'utf8'))
    .trim()
    .split('\n');
  expect(lines).toHaveLength(2);
  expect(lines[1]).toContain('Makai');

  await page.getByRole('checkbox', { name: 'Fodder: Makai' }).click();
  await expect(received).toContainText('240');
});

test('the Programme reconciles, keeps its choices in the address, and opens its rows', async ({
  server,
  team,
  openApp,
}) => {
  await fillHistory(server, team);
  const auditor = await server.newUser('admin', { readOnly: true });
  const page = await openApp(
    auditor,
    `/office?supervisorId=${team.supervisor.id}`,
    { viewport: DESKTOP },
  );

  const sums = panel(page, 'Reconciliation');
  for (const line of [
    'Received, 340 kg',
    'Shortfall, 10 kg',
    'Not yet delivered, 100 kg',
    'Ordered, 450 kg',
  ])
    await expect(button(sums, line)).toBeVisible();
  await expect(button(panel(page, 'Reach'), 'Cattle')).toContainText('40');
  await expect(panel(page, 'Proof warnings')).toContainText(
    'Quantity differs by more than 10%',
  );
  await expectAccessible(page);

  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('radio', { name: 'Fodder' }).click();
  await button(panel(page, 'Compare'), /^Bajra$/).click();
  await expect(page).toHaveURL(/fodderTypeId=/);
  await page.reload();
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(
    page.getByRole('checkbox', { name: 'Fodder: Bajra' }),
  ).toBeVisible();

  await button(page, 'Kheda, On time and in full, 33%').click();
  await expect(total(page)).toContainText('1 delivery');
  await page.getByRole('radio', { name: 'Missed' }).click();
  await expect(page.getByRole('table')).toContainText('70 kg');
  await button(page, 'Gopal Gaushala').click();
  await expect(page).toHaveURL(/deliveries\//);
  await page.goBack();
  await button(page, 'Back').click();

  const saving = page.waitForEvent('download');
  await button(page, 'Report (PDF)').click();
  const report = await readFile(await (await saving).path());
  expect(report.subarray(0, 5).toString()).toBe('%PDF-');
});

test('a period in the address that makes no sense gives the last 30 days', async ({
  team,
  openApp,
}) => {
  const page = await openApp(
    team.supervisor,
    '/insights?from=2027-03-09&to=2027-02-31',
  );
  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
  await expect(panel(page, 'Fodder delivered')).toContainText(
    '31 Jan – 1 Mar 2027',
  );
});

test('check 11: in Gujarati, the dashboards, fodder names and dates are Gujarati', async ({
  server,
  team,
  openApp,
}) => {
  await fillHistory(server, team);
  const expected = [
    [team.keeper, 'હવે પછીની ડિલિવરી'],
    [team.vendor, 'ભરવાનો માલ'],
    [team.supervisor, 'કરવાનાં કામ'],
  ];
  for (const [actor, heading] of expected) {
    const page = await openApp(actor, '/', {
      viewport: { width: 320, height: 640 },
    });
    await button(page, 'Menu').click();
    await page.getByRole('radio', { name: 'ગુજરાતી' }).click();
    await page.keyboard.press('Escape');

    const main = page.getByRole('main');
    await expect(main).toContainText(heading);
    await expect(main).toContainText(team.fodder.Bajra.nameGu);
    await expect(main).toContainText('1 માર્ચ');
    // Only people's names and number plates stay in Latin letters.
    const text = (await main.innerText()).replace(/Test vendor|GJ 07 AB/g, '');
    expect(text.match(/[A-Za-z]+/g)).toBeNull();
    expect(
      await main.evaluate(({ firstChild }) => firstChild.scrollWidth),
    ).toBeLessThanOrEqual(320);
  }
});
