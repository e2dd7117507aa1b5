import { ok } from '../support/actor';
import { wrongCode } from '../support/programme';
import { onMysql } from '../support/storage';
import { tally, times } from '../support/with-team';
import { newInstallation, serve } from './installations';

test('two processes that start together on an empty database behave as one', async () => {
  const settings = await newInstallation();
  const servers = await Promise.all([serve(settings), serve(settings)]);
  const [one, other] = servers;
  const team = await one.newTeam();
  const onBoth = (count, actor, call) =>
    times(count, (index) => call(actor.at(servers[index % 2])));
  expect(await team.keeper.at(other).all('/fodder-types')).toHaveLength(4);

  const { phone } = team.keeper.user;
  const code = await one.codeSentBy(phone, () =>
    one.stranger.post('/auth/otp/request', { phone }),
  );
  await other.stranger.post('/auth/otp/verify', { phone, code }).expect(200);
  expect(
    tally(
      await onBoth(8, one.stranger, (actor) =>
        actor.post('/auth/otp/request', { phone }),
      ),
    ),
  ).toEqual({ 200: 5, 429: 3 });

  const asked = await onBoth(10, team.keeper, (actor) =>
    actor.post('/requests', team.requestBody()).set('Idempotency-Key', 'same'),
  );
  const [request, ...twins] = await team.keeper.all('/requests');
  expect([tally(asked), twins]).toEqual([{ 201: 10 }, []]);

  const approval = {
    decision: 'approve',
    vendorId: team.vendor.id,
    version: 1,
  };
  expect(
    tally(
      await onBoth(20, team.supervisor, (actor) =>
        actor.post(`/requests/${request.id}/decision`, approval),
      ),
    ),
  ).toEqual({ 200: 1, 409: 19 });

  const delivery = await team.advance(
    (await team.keeper.at(other).all('/deliveries'))[0],
    'photographed',
  );
  await team.supervisor
    .at(other)
    .get(`/photos/${delivery.billPhotoId}`)
    .expect(200);
  const guess = { code: wrongCode(delivery), receivedQuantity: 50 };
  expect(
    tally(
      await onBoth(20, team.vendor, (actor) =>
        actor.post(`/deliveries/${delivery.id}/verify-code`, guess),
      ),
    ),
  ).toEqual({ 422: 4, 423: 16 });

  await ok(team.vendor.post('/auth/sign-out'));
  await team.vendor.at(other).get('/me').expect(401);
});

test('a migration that was cut short before it was recorded runs again', async () => {
  const settings = await newInstallation();
  await (await serve(settings)).stop();
  await onMysql(
    'DELETE FROM Migration',
    new URL(settings.DATABASE_URL).pathname.slice(1),
  );
  await (await serve(settings)).stranger.get('/health').expect(200);
});
