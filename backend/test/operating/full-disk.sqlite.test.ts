import files from 'node:fs/promises';
import { ok, refusal } from '../support/actor';
import { withTeam } from '../support/with-team';

let team, server;
withTeam((newTeam, running) => ([team, server] = [newTeam, running]));

// At this limit SQLite fails exactly as it does on a full disk.
const limitPages = (count) =>
  server.db.client.$queryRawUnsafe(`PRAGMA max_page_count = ${count}`);

test('with no room for the database, an approval is a 503 that leaves nothing behind', async () => {
  const request = await team.request({ endDate: '2027-05-30' });
  await limitPages(1);
  expect(await refusal(team.approve(request))).toMatchObject({
    status: 503,
    code: 'unavailable',
  });
  expect(await team.keeper.all('/requests')).toMatchObject([
    { status: 'pending' },
  ]);
  expect(await team.keeper.all('/deliveries')).toEqual([]);

  await limitPages(1e9);
  await ok(team.approve(request));
  expect(await team.keeper.all('/deliveries')).toHaveLength(91);
});

test('with no room for a photo, it is a 503 and is not recorded', async () => {
  const delivery = await team.delivery('out_for_delivery');
  jest
    .spyOn(files, 'writeFile')
    .mockRejectedValueOnce(
      Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }),
    );
  expect((await team.sendPhoto(delivery, 'bill')).status).toBe(503);
  expect(
    (await ok(team.vendor.get(`/deliveries/${delivery.id}`))).photos,
  ).toEqual([]);
  await ok(team.sendPhoto(delivery, 'bill'));
});
