import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ok } from '../support/actor';
import { fodder } from '../support/server-process';
import { newInstallation, serve } from './installations';

test('a backup made while serving restores records, photos and working codes elsewhere', async () => {
  const [home, elsewhere, shelf] = [
    await newInstallation(),
    await newInstallation(),
    await newInstallation(),
  ];
  const backup = join(shelf.DATA_DIR, "monday's copy");
  const team = await (await serve(home)).newTeam();
  const delivery = await team.delivery('photographed');
  const photo = await ok(
    team.supervisor.get(`/photos/${delivery.billPhotoId}`),
  );

  let isCopying = true;
  const copying = fodder(['backup', backup], home).finally(
    () => (isCopying = false),
  );
  while (isCopying) await team.schedule();
  expect(await copying).toMatchObject({
    status: 0,
    text: expect.stringContaining('2 photos'),
  });
  expect(readdirSync(backup).sort()).toEqual([
    'fodder.sqlite',
    'photos',
    'trial-keys.json',
  ]);
  expect((await fodder(['restore', backup], elsewhere)).status).toBe(0);

  const restored = await serve(elsewhere);
  const [keeper, vendor] = [
    await restored.signIn(team.keeper.user.phone),
    await restored.signIn(team.vendor.user.phone),
  ];
  expect((await ok(keeper.get(`/deliveries/${delivery.id}`))).code).toBe(
    delivery.code,
  );
  expect(await ok(keeper.get(`/photos/${delivery.billPhotoId}`))).toEqual(
    photo,
  );
  await vendor
    .post(`/deliveries/${delivery.id}/verify-code`, {
      code: delivery.code,
      receivedQuantity: 50,
    })
    .expect(200);
  expect(await keeper.all('/deliveries')).toHaveLength(
    (await keeper.all('/requests', { status: 'approved' })).length,
  );

  const refusals = await Promise.all([
    fodder(['backup', backup], home),
    fodder(['restore', backup], home),
    fodder(['restore', shelf.DATA_DIR], await newInstallation()),
    fodder(['backup', join(shelf.DATA_DIR, 'other')], await newInstallation()),
    fodder(['backup', join(shelf.DATA_DIR, 'other')], {
      ...home,
      DATABASE_URL: 'mysql://127.0.0.1/unused',
    }),
  ]);
  const causes = [
    'not empty',
    'not empty',
    'not a finished backup',
    'no database',
    'For MySQL',
  ];
  expect(refusals).toEqual(
    causes.map((cause) => ({
      status: 1,
      text: expect.stringContaining(cause),
    })),
  );
});
