import { addDays } from '#rules/days';
import { ok } from '../backend/test/support/actor';
import { wrongCode } from '../backend/test/support/programme';
import { button, shown } from './support/controls';
import { expect, test } from './support/fixtures';

test('a locked delivery is reset, and the same code then works', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('photographed');
  for (let tries = 0; tries < 5; tries++)
    await team.enterCode(delivery, { code: wrongCode(delivery) });
  const page = await openApp(
    team.supervisor,
    '/supervisor/deliveries?view=locked',
  );

  await page.getByText('Gopal Gaushala').click();
  await button(page, 'Reset').click();
  await button(page.getByRole('dialog'), 'Reset').click();
  await expect(shown(page, 'Lock reset')).toBeVisible();
  await expect(button(page, 'Reset')).toBeHidden();
  expect((await ok(team.enterCode(delivery))).status).toBe('delivered');
});

test('several missed deliveries are cancelled together, with a reason', async ({
  server,
  team,
  openApp,
}) => {
  const [first] = await team.schedule({ endDate: addDays(server.today(), 3) });
  await server.setTime('2027-03-04T06:00:00.000Z');
  const page = await openApp(
    team.supervisor,
    '/supervisor/deliveries?view=missed',
  );

  await page.getByRole('checkbox', { name: 'Choose all 3' }).click();
  await page.getByRole('checkbox', { name: 'Choose to cancel' }).nth(1).click();
  await button(page, 'Cancel 2 deliveries').click();
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Cancel 2 deliveries').click();
  await expect(dialog.getByText('This is required')).toBeVisible();
  await dialog.getByRole('radio', { name: 'Vendor could not deliver' }).click();
  await button(dialog, 'Cancel 2 deliveries').click();

  await expect(page.getByText('Gopal Gaushala')).toHaveCount(1);
  const after = await team.supervisor.all('/deliveries', {
    requestId: first.requestId,
  });
  after.sort((one, other) =>
    one.scheduledDate.localeCompare(other.scheduledDate),
  );
  expect(after.map(({ cancelReason }) => cancelReason)).toEqual([
    'vendor_failed',
    null,
    'vendor_failed',
    null,
  ]);
});

test("a vendor's change shows within 20 seconds, and an unchanged poll has no body", async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('scheduled');
  const page = await openApp(team.supervisor, '/supervisor/deliveries');
  await expect(shown(page, 'Scheduled (1)')).toBeVisible();

  const polls = ['view=today', '/notifications'].map((part) =>
    page.waitForResponse(
      (answer) => answer.url().includes(part) && answer.status() === 304,
    ),
  );
  await page.clock.runFor(20_000);
  await Promise.all(polls);

  await team.advance(delivery, 'in_progress');
  await page.clock.runFor(20_000);
  await expect(shown(page, 'In Progress (1)')).toBeVisible();
});

test('the shed sees its code only on a tap, and none of the supervisor’s controls', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('out_for_delivery');
  const page = await openApp(team.keeper, `/deliveries/${delivery.id}`);
  await expect(button(page, 'Call Test driver')).toBeVisible();
  await expect(page.getByText(delivery.code)).toHaveCount(0);
  await expect(button(page, 'Cancel delivery')).toHaveCount(0);
  await button(page, 'Show code').click();
  await expect(shown(page, delivery.code)).toBeVisible();
});

test("another supervisor's delivery is a refusal", async ({
  server,
  team,
  openApp,
}) => {
  const delivery = await team.delivery('delivered');
  const page = await openApp(
    await server.newUser('supervisor'),
    `/deliveries/${delivery.id}`,
  );
  await expect(
    shown(page, 'Your account is not allowed to do this.'),
  ).toBeVisible();
  await expect(button(page, 'Verify')).toHaveCount(0);
});

test('an admin reads the proof and its warnings, and can decide nothing', async ({
  server,
  team,
  openApp,
}) => {
  const delivery = await team.delivery('delivered', { receivedQuantity: 60 });
  const page = await openApp(
    await server.admin(),
    `/deliveries/${delivery.id}`,
  );
  await expect(
    shown(page, '10 kg (20%) more than the 50 kg ordered'),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: 'Bill photo' })).toBeVisible();
  await expect(button(page, 'Verify')).toHaveCount(0);
});
