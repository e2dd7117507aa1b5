import { ok } from '../backend/test/support/actor';
import { button, shown } from './support/controls';
import {
  loseSignal,
  reopenWithoutSignal,
  shedCard,
  startWithVehicle,
  travelTo,
} from './support/driver';
import { expect, test } from './support/fixtures';

const read = (team, { id }) => ok(team.supervisor.get(`/deliveries/${id}`));
const statusOf = (team, delivery) =>
  expect.poll(async () => (await read(team, delivery)).status);

test('check 5: a Weekly request over 3 weeks shows as 3 upcoming deliveries', async ({
  team,
  openApp,
}) => {
  await team.schedule({
    frequency: 'weekly',
    startDate: '2027-03-02',
    endDate: '2027-03-22',
  });
  const page = await openApp(team.vendor, '/vendor/deliveries');
  await expect(shown(page, 'No deliveries today')).toBeVisible();

  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await expect(shedCard(page)).toHaveCount(3);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Tomorrow',
    'Tue, 9 Mar',
    'Tue, 16 Mar',
  ]);
  await expect(shedCard(page).first()).toHaveText(
    /Rampur.*50 kg.*Bajra.*Scheduled/,
  );

  await shedCard(page).first().click();
  await expect(shown(page, 'You can start this on Tue, 2 Mar.')).toBeVisible();
  await expect(button(page, 'Start')).toHaveCount(0);
});

test('check 6: Start with no active vehicle asks for one, then goes on', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery();
  const page = await openApp(team.vendor, '/vendor/deliveries');
  await shedCard(page).click();
  await button(page, 'Start').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Choose a vehicle first',
  );
  await button(page, 'Cancel').click();
  expect((await read(team, delivery)).status).toBe('scheduled');

  await startWithVehicle(page, team.vehicle);
  await expect(button(page, 'Out for Delivery')).toBeVisible();
  await statusOf(team, delivery).toBe('in_progress');
  expect((await read(team, delivery)).vehicleId).toBe(team.vehicle.id);
});

test('check 10: a Start in airplane mode waits, and reaches the supervisor afterwards', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery();
  const page = await openApp(team.vendor, '/vendor/deliveries');
  await expect(shedCard(page)).toBeVisible();
  await loseSignal(page);

  await shedCard(page).click();
  await expect(button(page, 'Call Test cowshed')).toBeVisible();
  await startWithVehicle(page, team.vehicle);
  await button(page, 'Back').click();
  await expect(shedCard(page)).toHaveText(/In Progress.*Waiting to send/);
  expect((await read(team, delivery)).status).toBe('scheduled');

  await page.context().setOffline(false);
  await expect(shedCard(page)).not.toContainText('Waiting to send');
  const desk = await openApp(team.supervisor, '/supervisor/deliveries');
  await expect(shedCard(desk)).toContainText('In Progress');
});

test('a Start made offline before midnight in India is still there, and accepted, after it', async ({
  server,
  team,
  openApp,
}) => {
  const [monday, tuesday] = await team
    .schedule({ endDate: '2027-03-02' })
    .then((all) =>
      all.sort((one, other) =>
        one.scheduledDate.localeCompare(other.scheduledDate),
      ),
    );
  await server.setTime('2027-03-01T18:20:00Z');
  const page = await openApp(team.vendor, '/vendor/deliveries');
  await expect(shedCard(page)).toHaveCount(1);
  await loseSignal(page);
  await shedCard(page).click();
  await startWithVehicle(page, team.vehicle);
  await expect(button(page, 'Out for Delivery')).toBeVisible();

  await travelTo(server, page, '2027-03-01T18:40:00Z');
  const regainSignal = await reopenWithoutSignal(page, '/vendor/deliveries');
  await expect(shedCard(page)).toHaveText([
    /Yesterday.*In Progress.*Waiting to send/,
    /Today.*Scheduled/,
  ]);

  // Yesterday's vehicle does not count for today.
  await shedCard(page).last().click();
  await startWithVehicle(page, team.vehicle);
  await expect(button(page, 'Out for Delivery')).toBeVisible();

  await regainSignal();
  await page.clock.fastForward(5000);
  await statusOf(team, tuesday).toBe('in_progress');
  expect(await read(team, monday)).toMatchObject({
    status: 'in_progress',
    warnings: ['synced_late'],
  });
});

test('a Start that meets a cancellation shows why it was refused, and what to do', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery();
  const page = await openApp(team.vendor, `/deliveries/${delivery.id}`);
  await expect(button(page, 'Start')).toBeVisible();
  await loseSignal(page);
  await startWithVehicle(page, team.vehicle);
  await ok(
    team.supervisor.post(`/deliveries/${delivery.id}/status`, {
      status: 'cancelled',
      reason: 'shed_declined',
    }),
  );

  await page.context().setOffline(false);
  await expect(shown(page, /Its status has changed/)).toBeVisible();
  await expect(shown(page, 'This delivery is cancelled')).toBeVisible();
  await expect(shown(page, 'Shed declined').first()).toBeVisible();
  await expect(button(page, 'Out for Delivery')).toHaveCount(0);
});

test("a flagged delivery shows the supervisor's words", async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('delivered');
  await ok(team.review(delivery, 'flagged', { comment: 'The bill is torn' }));
  const page = await openApp(team.vendor, `/deliveries/${delivery.id}`);
  await expect(page.getByRole('alert')).toContainText(
    /The bill is torn.*Call the supervisor/s,
  );
  await expect(button(page, 'Call Test supervisor')).toBeVisible();
});

test('two tabs of one vendor send the outbox at once, and lose and repeat nothing', async ({
  team,
  openApp,
}) => {
  await ok(team.vendor.post(`/vehicles/${team.vehicle.id}/activate`));
  const deliveries = [await team.delivery(), await team.delivery()];
  const first = await openApp(team.vendor, `/deliveries/${deliveries[0].id}`);
  const context = first.context();
  const tabs = [
    first,
    await openApp(team.vendor, `/deliveries/${deliveries[1].id}`, { context }),
  ];
  for (const tab of tabs) {
    await expect(button(tab, 'Start')).toBeVisible();
    await tab.waitForLoadState('networkidle');
  }
  await loseSignal(first);
  for (const step of ['Start', 'Out for Delivery'])
    await Promise.all(tabs.map((tab) => button(tab, step).click()));
  for (const tab of tabs)
    await expect(button(tab, 'Mark Delivered')).toBeVisible();

  await context.setOffline(false);
  for (const tab of tabs)
    await expect(shown(tab, 'Waiting to send')).toHaveCount(0);
  for (const delivery of deliveries) {
    await statusOf(team, delivery).toBe('out_for_delivery');
    const steps = (await read(team, delivery)).events.map(({ type }) => type);
    expect(steps.filter((type) => !type.startsWith('request'))).toEqual([
      'started',
      'departed',
    ]);
  }
  for (const tab of tabs)
    await expect(shown(tab, /not accepted/i)).toHaveCount(0);
});

test("a vendor chooses the day's vehicle with no signal, and changes its driver", async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp(team.vendor, '/vendor/vehicles');
  const card = page.getByRole('group', { name: team.vehicle.regNumber });
  await expect(card).toBeVisible();
  await loseSignal(page);
  await button(page, 'Use today').click();
  await expect(card).toHaveText(/Active today.*Waiting to send/);
  await page.context().setOffline(false);
  await expect(card).not.toContainText('Waiting to send');

  await button(page, 'Change driver').click();
  await page.getByLabel('Driver’s name').fill('રમેશભાઈ');
  await page.getByLabel('Driver’s phone').fill('98765');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a 10-digit mobile number')).toBeVisible();
  await page.getByLabel('Driver’s phone').fill('૯૮૭૬૫ ૪૩૨૧૦');
  await button(page, 'Save').click();
  await expect(card).toContainText('+91 98765 43210');
  expect(await team.vendor.all('/vehicles')).toMatchObject([
    {
      activeDate: server.today(),
      driverName: 'રમેશભાઈ',
      driverPhone: '+919876543210',
    },
  ]);
});
