import { button, tab, shown } from './support/controls';
import {
  enterCode,
  shedCard,
  startWithVehicle,
  takePhotos,
} from './support/driver';
import { expect, START, test } from './support/fixtures';
import { chooseDay, dialog, fillFodder } from './support/requests';

// The server is in UTC and the browsers in Los Angeles. Just after midnight in
// India, it is still 1 March in both.
for (const [when, instant, today, day] of [
  ['by day', START, 'Mon, 1 Mar 2027', '2027-03-01'],
  [
    'just after midnight in India',
    '2027-03-01T18:31:00Z',
    'Tue, 2 Mar 2027',
    '2027-03-02',
  ],
])
  test(`a request goes through all three roles' screens to completed, ${when}`, async ({
    server,
    team,
    openApp,
  }) => {
    await server.setTime(instant);

    const keeper = await openApp(team.keeper, '/shed/new');
    await fillFodder(keeper, 'Bajra', '50');
    await chooseDay(keeper, 'Start date', today);
    await chooseDay(keeper, 'End date', today);
    await button(keeper, 'Send request').click();
    await expect(button(keeper, 'Withdraw')).toBeVisible();

    const supervisor = await openApp(team.supervisor, '/supervisor/approvals');
    await button(supervisor, /Bajra/).click();
    await button(supervisor, 'Approve').click();
    await dialog(supervisor)
      .getByLabel('Vendor', { exact: true })
      .selectOption(team.vendor.id);
    await button(dialog(supervisor), 'Approve').click();
    await expect(shown(supervisor, 'Approved')).toBeVisible();

    const driver = await openApp(team.vendor, '/vendor/deliveries');
    await shedCard(driver).click();
    await startWithVehicle(driver, team.vehicle);
    await button(driver, 'Out for Delivery').click();
    await button(driver, 'Mark Delivered').click();
    await takePhotos(driver);
    await button(driver, 'All of it: 50 kg').click();

    await keeper.clock.fastForward(15_000);
    await button(keeper, 'Show code').click();
    const code = await shown(keeper, /^\d{3}\s?\d{3}$/).innerText();
    await enterCode(driver, code);
    await expect(shown(driver, 'Delivery complete')).toBeVisible();

    await button(supervisor, 'Back').click();
    await tab(supervisor, /^Verify/).click();
    await button(supervisor, /Received 50 kg/).click();
    await button(supervisor, 'Verify').click();
    await button(dialog(supervisor), 'Verify').click();
    await expect(shown(supervisor, 'Nothing to verify')).toBeVisible();

    await keeper.clock.fastForward(15_000);
    await expect(shown(keeper, 'Completed')).toBeVisible();
    const deliveries = await team.supervisor.all('/deliveries');
    expect(deliveries).toMatchObject([
      { scheduledDate: day, status: 'verified', receivedQuantity: 50 },
    ]);
    // Chromium's pretend camera repeats its frames.
    expect(
      deliveries[0].warnings.filter((warning) => warning !== 'reused_photo'),
    ).toEqual([]);
  });
