import { button, shown, tab } from './controls';
import { enterCode, startWithVehicle, takePhotos } from './driver';
import { expect } from './fixtures';
import { chooseDay, dialog, fillFodder } from './requests';

/** One delivery of 50 kg, from request to completed, through all three roles' screens. `today` is as the calendar reads it out. */
export async function doCoreJob(
  openApp,
  { keeper: shedUser, supervisor: approver, vendor, shed, vehicle },
  { fodder, today },
) {
  const keeper = await openApp(shedUser, '/shed/new');
  await fillFodder(keeper, fodder, '50');
  await chooseDay(keeper, 'Start date', today);
  await chooseDay(keeper, 'End date', today);
  await button(keeper, 'Send request').click();
  await expect(button(keeper, 'Withdraw')).toBeVisible();

  const supervisor = await openApp(approver, '/supervisor/approvals');
  await button(supervisor, new RegExp(fodder)).click();
  await button(supervisor, 'Approve').click();
  await dialog(supervisor)
    .getByLabel('Vendor', { exact: true })
    .selectOption(vendor.id);
  await button(dialog(supervisor), 'Approve').click();
  await expect(shown(supervisor, 'Approved')).toBeVisible();

  const driver = await openApp(vendor, '/vendor/deliveries');
  await button(driver, new RegExp(`^${shed.name}`)).click();
  await startWithVehicle(driver, vehicle);
  await button(driver, 'Out for Delivery').click();
  await button(driver, 'Mark Delivered').click();
  await takePhotos(driver);
  await button(driver, 'All of it: 50 kg').click();

  await keeper.clock.fastForward(20_000);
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

  await keeper.clock.fastForward(20_000);
  await expect(shown(keeper, 'Completed')).toBeVisible();
}
