import { ok } from '../backend/test/support/actor';
import { wrongCode } from '../backend/test/support/programme';
import { button, shown } from './support/controls';
import {
  enterCode,
  loseSignal,
  quantityField,
  reopenWithoutSignal,
  shedCard,
  takePhoto,
  takePhotos,
  travelTo,
} from './support/driver';
import { expect, test } from './support/fixtures';

const read = (team, { id }) => ok(team.supervisor.get(`/deliveries/${id}`));

test('check 8: five wrong codes lock the delivery and notify the supervisor', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('photographed');
  const page = await openApp(team.vendor, `/delivered/${delivery.id}`);
  await button(page, 'All of it: 50 kg').click();
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await enterCode(page, wrongCode(delivery));
    await expect(shown(page, `${left} left`)).toBeVisible();
    await expect(shown(page, /^Wrong code\./)).toBeVisible();
  }
  await enterCode(page, wrongCode(delivery));
  await expect(page.getByRole('alert')).toContainText(
    'Call the supervisor to unlock it',
  );
  await expect(button(page, 'Call Test supervisor')).toBeVisible();
  await expect(page.getByLabel('Delivery code')).toHaveCount(0);

  const desk = await openApp(team.supervisor, '/inbox');
  await desk.getByRole('button', { name: /locked/i }).click();
  await button(desk, 'Reset').click();
  await button(desk.getByRole('dialog'), 'Reset').click();
  await expect
    .poll(async () => (await read(team, delivery)).locked)
    .toBe(false);

  await page.clock.fastForward(20_000);
  await expect(quantityField(page)).toHaveValue('50');
  await enterCode(page, delivery.code);
  await expect(shown(page, 'Delivery complete')).toBeVisible();
});

test('check 9: the code, quantity and both photos put the delivery in the verification queue', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('out_for_delivery');
  const page = await openApp(team.vendor, `/deliveries/${delivery.id}`, {
    geolocation: { latitude: 22.7503, longitude: 72.68 },
  });
  await button(page, 'Mark Delivered').click();
  await expect(button(page, 'Finish delivery')).toHaveCount(0);
  await takePhotos(page);

  await enterCode(page, delivery.code);
  await expect(shown(page, 'This is required')).toBeVisible();
  await quantityField(page).fill('4,5');
  await expect(shown(page, /^Enter a number/)).toBeVisible();
  await quantityField(page).fill('૪૨.૫');
  await expect(shown(page, /The order is for 50 kg/)).toBeVisible();
  await button(page, 'Finish delivery').click();
  await expect(shown(page, 'Delivery complete')).toBeVisible();
  expect(await read(team, delivery)).toMatchObject({
    status: 'delivered',
    receivedQuantity: 42.5,
    attemptsLeft: 5,
  });
  await button(page, 'Back to deliveries').click();
  await expect(shedCard(page)).toContainText('Delivered');

  const desk = await openApp(team.supervisor, '/supervisor/verify');
  await shedCard(desk).click();
  await expect(desk.getByRole('img', { name: 'Map' })).toBeVisible();
  for (const photo of ['Fodder photo', 'Bill photo'])
    await expect(desk.getByRole('main')).toContainText(
      `${photo}33 m from the shed22.75030, 72.68000`,
    );
  await expect
    .poll(() =>
      desk
        .locator('img[src^="blob:"]')
        .filter({ visible: true })
        .evaluateAll(
          (images) =>
            images.filter((image) => image.naturalWidth >= 360).length,
        ),
    )
    .toBe(2);
});

test('with no signal the photos and quantity outlast a restart, and the code is entered the next day', async ({
  server,
  team,
  openApp,
}) => {
  const delivery = await team.delivery('out_for_delivery');
  const page = await openApp(team.vendor, `/deliveries/${delivery.id}`);
  await expect(button(page, 'Mark Delivered')).toBeVisible();
  await loseSignal(page);
  await button(page, 'Mark Delivered').click();
  await takePhotos(page);
  await page.getByRole('button', { name: /Bill photo.*Retake/ }).click();
  await button(page, 'Take photo').click();
  await quantityField(page).fill('0');
  await expect(shown(page, 'No signal: enter the code later')).toBeVisible();
  await enterCode(page, delivery.code);
  await expect(shown(page, /^Could not reach the server/)).toBeVisible();

  await travelTo(server, page, '2027-03-02T04:00:00Z');
  const regainSignal = await reopenWithoutSignal(page, '/vendor/deliveries');
  await shedCard(page).click();
  await expect(shown(page, /stopped after 12 hours/)).toBeVisible();
  await button(page, 'Mark Delivered').click();
  await expect(quantityField(page)).toHaveValue('0');
  await expect(shown(page, 'Waiting to send')).toHaveCount(2);

  await regainSignal();
  await enterCode(page, delivery.code);
  await expect(shown(page, 'Delivery complete')).toBeVisible();
  const after = await read(team, delivery);
  expect(after).toMatchObject({ status: 'delivered', receivedQuantity: 0 });
  expect(after.warnings).toContain('late_code');
  expect(
    after.events.filter(({ type }) => type === 'photo_taken'),
  ).toHaveLength(2);
});

test('with the camera denied the step cannot finish, and says how to allow it', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('out_for_delivery');
  const page = await openApp(team.vendor, `/delivered/${delivery.id}`, {
    permissions: ['geolocation'],
  });
  await button(page, 'Take the fodder photo').click();
  await expect(page.getByRole('alert')).toContainText(
    /The camera is not allowed.*site settings/,
  );
  await expect(button(page, 'Take photo')).toBeDisabled();

  await page.context().grantPermissions(['camera']);
  await button(page, 'Try again').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Take the bill photo')).toBeVisible();
});

test('a photo waits for a location, and takes the one that the phone has then', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('out_for_delivery');
  const page = await openApp(team.vendor, `/delivered/${delivery.id}`, {
    geolocation: undefined,
  });
  await button(page, 'Take the fodder photo').click();
  await expect(shown(page, 'Waiting for location')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeDisabled();

  await page.context().setGeolocation({ latitude: 22.751, longitude: 72.681 });
  await button(page, 'Take photo').click();
  await takePhoto(page, 'bill');
  await expect
    .poll(async () => (await read(team, delivery)).photos)
    .toMatchObject([
      { lat: 22.751, lng: 72.681 },
      { lat: 22.751, lng: 72.681 },
    ]);
});
