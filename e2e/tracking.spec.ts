import { ok } from '../backend/test/support/actor';
import { button, shown } from './support/controls';
import { loseSignal } from './support/driver';
import { expect, test } from './support/fixtures';

/** So many metres north of the shed. */
const north = (metres) => ({
  latitude: 22.75 + metres / 111_195,
  longitude: 72.68,
});

const trailOf = async (team, { id }) =>
  (await team.supervisor.all(`/deliveries/${id}/locations`)).map(
    ({ lat }) => Math.round((lat - 22.75) * 11_119.5) * 10,
  );

async function driveTo(page, metres, text) {
  await page.context().setGeolocation(north(metres));
  await expect(shown(page, `${text} from the shed`)).toBeVisible();
}

test("check 7: the vendor moves 200 m and the supervisor's map follows within 2 minutes", async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('in_progress');
  const path = `/deliveries/${delivery.id}`;
  const page = await openApp(team.vendor, path, { geolocation: north(2000) });
  await button(page, 'Out for Delivery').click();
  await expect(
    shown(page, 'Your location is shared only while this page is open.'),
  ).toBeVisible();
  await expect.poll(() => trailOf(team, delivery)).toEqual([2000]);
  const desk = await openApp(team.supervisor, path);
  await expect(shown(desk, '2 km from the shed')).toBeVisible();

  await driveTo(page, 1800, '1.8 km');
  await page.clock.fastForward(60_000);
  await expect.poll(() => trailOf(team, delivery)).toContain(1800);
  await desk.clock.fastForward(20_000);
  await expect(shown(desk, '1.8 km from the shed')).toBeVisible();
  await expect(shown(desk, 'Vehicle · just now')).toBeVisible();
});

test('points go to every delivery that is out, wait for a signal, and resume on reopening', async ({
  team,
  openApp,
}) => {
  const deliveries = [
    await team.delivery('out_for_delivery'),
    await team.delivery('out_for_delivery'),
  ];
  const page = await openApp(team.vendor, `/deliveries/${deliveries[0].id}`, {
    geolocation: north(3000),
  });
  await expect.poll(() => trailOf(team, deliveries[1])).toEqual([3000]);

  await loseSignal(page);
  await driveTo(page, 2500, '2.5 km');
  await driveTo(page, 2000, '2 km');
  await page.context().setOffline(false);
  await page.reload();
  await driveTo(page, 1500, '1.5 km');
  await page.clock.fastForward(60_000);
  for (const delivery of deliveries)
    await expect
      .poll(async () => [...new Set(await trailOf(team, delivery))])
      .toEqual([3000, 2500, 2000, 1500]);
});

test('a cancellation stops the tracking', async ({ team, openApp }) => {
  const delivery = await team.delivery('out_for_delivery');
  const page = await openApp(team.vendor, '/vendor/deliveries');
  await expect(shown(page, 'Keep the app open')).toBeVisible();
  await ok(
    team.supervisor.post(`/deliveries/${delivery.id}/status`, {
      status: 'cancelled',
      reason: 'other',
    }),
  );
  await page.clock.fastForward(20_000);
  await expect(shown(page, 'Cancelled')).toBeVisible();
  await expect(shown(page, 'Keep the app open')).toHaveCount(0);
});
