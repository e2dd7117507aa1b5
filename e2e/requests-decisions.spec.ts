import { ok } from '../backend/test/support/actor';
import { button, radio } from './support/controls';
import { expect, goOffline, test } from './support/fixtures';
import { dialog, text } from './support/requests';

const chooseVendor = (page, vendor) =>
  dialog(page).getByLabel('Vendor', { exact: true }).selectOption(vendor.id);

async function approve(page, vendor) {
  await button(page, 'Approve').click();
  await chooseVendor(page, vendor);
  await button(dialog(page), 'Approve').click();
}

const statusesOf = async (team, requestId) =>
  (await team.supervisor.all('/deliveries', { requestId })).map(
    ({ status }) => status,
  );

test('check 4: a rejection needs a reason, and the shed is told it', async ({
  openApp,
  team,
}) => {
  await team.request();
  await team.request({ quantity: 60 });
  const page = await openApp(team.supervisor, '/supervisor/approvals');
  await expect(button(page, /Bajra/)).toHaveText([/50 kg/, /60 kg/]);
  await button(page, /50 kg/).click();
  await button(page, 'Reject').click();
  await button(dialog(page), 'Reject').click();
  const reason = page.getByRole('textbox', { name: 'Reason' });
  await expect(reason).toHaveAccessibleDescription('This is required');
  await reason.fill('No');
  await expect(reason).toHaveAccessibleDescription(/at least 5 characters/);
  expect(await team.keeper.all('/requests', { status: 'rejected' })).toEqual(
    [],
  );

  await radio(page, 'Stock exhausted').click();
  await button(dialog(page), 'Reject').click();
  await expect(text(page, 'Rejected')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Bajra/)).toHaveText([/60 kg/]);

  const shed = await openApp(team.keeper, '/inbox');
  await button(shed, /Stock exhausted/).click();
  await expect(text(shed, 'Rejected')).toBeVisible();
  await expect(shed.getByRole('alert')).toContainText('Stock exhausted');
});

test('an edit since the request was opened must be read before deciding', async ({
  openApp,
  team,
}) => {
  const { id } = await team.request();
  const edit = (changes) => ok(team.keeper.patch(`/requests/${id}`, changes));
  const page = await openApp(team.supervisor, `/requests/${id}`);
  await expect(button(page, 'Approve')).toBeVisible();

  // The first edit arrives by a poll.
  await edit({ quantity: 500 });
  await page.clock.fastForward(20_000);
  await expect(dialog(page)).toContainText(/Before: 50 kg.*Now: 500 kg/);
  await button(page, 'Read it again').click();

  // The second is made while the decision is on its way.
  await page.route(
    '**/decision',
    async (route) => {
      await edit({ endDate: '2027-03-02' });
      await route.continue();
    },
    { times: 1 },
  );
  await approve(page, team.vendor);
  await expect(dialog(page)).toContainText('Now: 1 Mar to 2 Mar');
  expect(await statusesOf(team, id)).toEqual([]);
  await button(page, 'Read it again').click();

  await approve(page, team.vendor);
  await expect(text(page, 'Approved')).toBeVisible();
  expect(await statusesOf(team, id)).toEqual(['scheduled', 'scheduled']);
});

test('a late approval warns, and one with no date left can only be rejected', async ({
  openApp,
  server,
  team,
}) => {
  await team.request({ quantity: 60 });
  const { id } = await team.request({ endDate: '2027-03-04' });
  await server.setTime('2027-03-02T18:35:00.000Z');
  const page = await openApp(team.supervisor, '/supervisor/approvals');
  await button(page, /60 kg/).click();
  await expect(text(page, /can only be rejected/)).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, /50 kg/).click();
  await button(page, 'Approve').click();
  await expect(dialog(page)).toContainText('2 delivery dates have passed');
  await button(dialog(page), 'Approve').click();
  await expect(dialog(page)).toContainText('This is required');
  await chooseVendor(page, team.vendor);
  await button(dialog(page), 'Approve').click();
  await expect(text(page, 'Cancelled')).toHaveCount(2);
  expect(await statusesOf(team, id)).toEqual([
    'cancelled',
    'cancelled',
    'scheduled',
    'scheduled',
  ]);
});

test('a decision made offline fails, and is not sent later', async ({
  openApp,
  team,
}) => {
  const { id } = await team.request();
  const page = await openApp(team.supervisor, `/requests/${id}`);
  await button(page, 'Reject').click();
  await radio(page, 'Stock exhausted').click();
  await goOffline(page);
  await button(dialog(page), 'Reject').click();
  await expect(dialog(page)).toContainText('Could not reach the server');

  const reloaded = page.waitForResponse(`**/requests/${id}`);
  await page.context().setOffline(false);
  await page.clock.fastForward(20_000);
  await reloaded;
  expect((await ok(team.keeper.get(`/requests/${id}`))).status).toBe('pending');
});

test('a supervisor changes the vendor and cancels several deliveries', async ({
  openApp,
  server,
  team,
}) => {
  const [first] = await team.schedule({ endDate: '2027-03-04' });
  await team.advance(first, 'in_progress');
  const other = await server.newUser('vendor', { name: 'Mahesh Transport' });
  const page = await openApp(team.supervisor, `/requests/${first.requestId}`);

  await button(page, 'Change vendor').click();
  await expect(dialog(page)).toContainText('3 scheduled deliveries');
  await chooseVendor(page, other);
  await button(dialog(page), 'Change vendor').click();
  await expect(text(page, 'Mahesh Transport')).toBeVisible();
  expect(await other.all('/deliveries')).toHaveLength(3);
  await expect(button(page, 'Show code')).toHaveCount(0);

  await button(page, 'Cancel deliveries').click();
  await page.getByRole('checkbox', { name: 'Tue, 2 Mar' }).click();
  await page.getByRole('checkbox', { name: 'Thu, 4 Mar' }).click();
  await button(page, 'Continue with 2').click();
  await radio(page, 'Shed declined').click();
  await button(page, 'Cancel 2 deliveries').click();
  await expect(text(page, 'Cancelled')).toHaveCount(2);
  await expect(dialog(page)).toBeHidden();
  expect(await statusesOf(team, first.requestId)).toEqual([
    'in_progress',
    'cancelled',
    'scheduled',
    'cancelled',
  ]);
});

test('a vendor must be chosen, unless there is only one', async ({
  openApp,
  server,
  team,
}) => {
  const { id } = await team.request();
  const tryToApprove = async () => {
    const page = await openApp(team.supervisor, `/requests/${id}`);
    await button(page, 'Approve').click();
    await expect(dialog(page).getByRole('combobox')).toBeVisible();
    await button(dialog(page), 'Approve').click();
    return page;
  };
  await expect(dialog(await tryToApprove())).toContainText('required');

  const admin = await server.admin();
  for (const vendor of await admin.all('/vendors'))
    if (vendor.id !== team.vendor.id)
      await ok(admin.patch(`/admin/users/${vendor.id}`, { active: false }));
  await expect(dialog(await tryToApprove())).toBeHidden();
  expect(await ok(team.keeper.get(`/requests/${id}`))).toMatchObject({
    status: 'approved',
    vendorId: team.vendor.id,
  });
});
