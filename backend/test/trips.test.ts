import { ok, refusal } from './support/actor';
import { withTeam } from './support/with-team';

let team, server;
withTeam((newTeam, running) => ([team, server] = [newTeam, running]));

const BEFORE_MIDNIGHT = '2027-03-01T18:20:00.000Z';
const AFTER_MIDNIGHT = '2027-03-01T18:31:00.000Z';

const chooseVehicle = (body?, { id } = team.vehicle) =>
  ok(team.vendor.post(`/vehicles/${id}/activate`, body));
const cancel = ({ id }, body) =>
  team.supervisor.post(`/deliveries/${id}/status`, {
    status: 'cancelled',
    ...body,
  });
const view = async (name, actor = team.vendor) =>
  (await actor.all('/deliveries', { view: name })).map(({ id }) => id);

describe('starting', () => {
  test("needs the day's vehicle", async () => {
    const [first, second] = await team.schedule({ endDate: '2027-03-02' });
    expect(await refusal(team.setStatus(first, 'in_progress'))).toMatchObject({
      status: 409,
      code: 'vehicle_required',
    });
    await chooseVehicle();
    expect((await chooseVehicle()).activeDate).toBe('2027-03-01');
    expect(await ok(team.setStatus(first, 'in_progress'))).toMatchObject({
      status: 'in_progress',
      vehicleId: team.vehicle.id,
    });

    server.setTime(AFTER_MIDNIGHT);
    expect((await refusal(team.setStatus(second, 'in_progress'))).code).toBe(
      'vehicle_required',
    );
  });

  test("is for today only, whatever the phone's clock says of the future", async () => {
    const delivery = await team.delivery('scheduled', {
      startDate: '2027-03-02',
    });
    await chooseVehicle({ occurredAt: AFTER_MIDNIGHT });
    expect(
      (
        await refusal(
          team.setStatus(delivery, 'in_progress', {
            occurredAt: AFTER_MIDNIGHT,
          }),
        )
      ).code,
    ).toBe('not_today');
  });

  test("that syncs after midnight counts for its day, and leaves today's vehicle alone", async () => {
    const [late, next] = await team.schedule({ endDate: '2027-03-02' });
    const { vehicle: spare } = await server.newTeam({ vendor: team.vendor });
    server.setTime(AFTER_MIDNIGHT);
    await chooseVehicle(undefined, spare);
    expect((await refusal(team.setStatus(late, 'in_progress'))).code).toBe(
      'not_today',
    );

    await chooseVehicle({ occurredAt: BEFORE_MIDNIGHT });
    await ok(
      team.setStatus(late, 'in_progress', { occurredAt: BEFORE_MIDNIGHT }),
    );
    expect(
      await ok(team.supervisor.get(`/deliveries/${late.id}`)),
    ).toMatchObject({
      vehicleId: team.vehicle.id,
      warnings: ['synced_late'],
      events: [
        {
          type: 'started',
          actorId: team.vendor.id,
          occurredAt: BEFORE_MIDNIGHT,
          createdAt: AFTER_MIDNIGHT,
        },
      ],
    });
    expect((await ok(team.setStatus(next, 'in_progress'))).vehicleId).toBe(
      spare.id,
    );
  });

  test('that syncs 30 days late is refused', async () => {
    const delivery = await team.delivery();
    await chooseVehicle();
    server.setTime('2027-03-31T18:20:00Z');
    const vendor = await server.signIn(team.vendor.user.phone);
    const start = vendor.post(`/deliveries/${delivery.id}/status`, {
      status: 'in_progress',
      occurredAt: BEFORE_MIDNIGHT,
    });
    expect((await refusal(start)).code).toBe('not_today');
  });
});

test('a vendor moves one step at a time, and never to delivered without the code', async () => {
  for (const [step, allowed] of [
    ['scheduled', 'in_progress'],
    ['in_progress', 'out_for_delivery'],
    ['photographed'],
    ['delivered'],
  ]) {
    const delivery = await team.delivery(step);
    for (const status of [
      'scheduled',
      'in_progress',
      'out_for_delivery',
      'delivered',
      'verified',
      'flagged',
    ]) {
      if (status !== allowed)
        await team.setStatus(delivery, status).expect(409);
    }
    await team
      .setStatus(delivery, 'cancelled', { reason: 'other' })
      .expect(403);
    await team.supervisor
      .post(`/deliveries/${delivery.id}/status`, { status: 'in_progress' })
      .expect(403);
  }
});

test('Today keeps what was started earlier, and a passed day is missed', async () => {
  const [missed, today, coming] = await team.schedule({
    endDate: '2027-03-03',
  });
  const unfinished = await team.delivery('out_for_delivery');
  await team.delivery('delivered');
  server.setTime(AFTER_MIDNIGHT);
  expect(await view('today')).toEqual([unfinished.id, today.id]);
  expect(await view('upcoming')).toEqual([today.id, coming.id]);
  expect(await view('missed', team.supervisor)).toEqual([
    missed.id,
    unfinished.id,
  ]);
});

describe('cancelling', () => {
  test('needs a reason, withdraws the code, and wins over a queued start', async () => {
    const delivery = await team.delivery();
    expect((await refusal(cancel(delivery, {}))).fields).toEqual({
      reason: 'required',
    });
    expect(
      (await refusal(cancel(delivery, { reason: 'late_approval' }))).fields,
    ).toEqual({ reason: 'invalid' });
    await ok(cancel(delivery, { reason: 'shed_declined' }));

    await chooseVehicle();
    await team
      .setStatus(delivery, 'in_progress', {
        occurredAt: '2027-03-01T05:00:00Z',
      })
      .expect(409);
    expect(
      await ok(team.keeper.get(`/deliveries/${delivery.id}`)),
    ).not.toHaveProperty('code');
    expect(await team.keeper.all('/requests')).toMatchObject([
      { status: 'completed' },
    ]);
  });

  test('is not possible once delivered', async () => {
    for (const step of ['delivered', 'verified'])
      await cancel(await team.delivery(step), { reason: 'other' }).expect(409);
  });

  test('many is all or none, with one notification', async () => {
    const ids = (await team.schedule({ endDate: '2027-03-03' })).map(
      ({ id }) => id,
    );
    const cancelMany = (more) =>
      team.supervisor.post('/deliveries/cancellations', {
        ids: [...ids, ...more],
        reason: 'vendor_failed',
      });
    await cancelMany([(await team.delivery('delivered')).id]).expect(409);
    await cancelMany([(await (await server.newTeam()).delivery()).id]).expect(
      403,
    );
    await cancelMany(['nothing']).expect(404);
    expect(await view('upcoming')).toEqual(ids);

    expect(
      (await ok(cancelMany([]))).items.map(({ status }) => status),
    ).toEqual(['cancelled', 'cancelled', 'cancelled']);
    const titles = (await team.vendor.all('/notifications')).map(
      ({ title }) => title,
    );
    expect(titles.filter((title) => title.includes('cancelled'))).toEqual([
      'Deliveries cancelled: 3',
    ]);
  });
});

describe('positions', () => {
  const point = (time, lat = 22.7) => ({
    lat,
    lng: 72.6,
    accuracy: 8,
    recordedAt: `2027-03-01T${time}:00.000Z`,
  });
  const send = ({ id }, points) =>
    team.vendor.post(`/deliveries/${id}/locations`, { points });
  const trail = async ({ id }) =>
    (
      await team.supervisor.all(`/deliveries/${id}/locations`, { limit: 2 })
    ).map(({ recordedAt }) => recordedAt.slice(11, 16));

  test('are stored once, oldest first, for every delivery that is out', async () => {
    const [one, other, waiting] = [
      await team.delivery('out_for_delivery'),
      await team.delivery('out_for_delivery'),
      await team.delivery('in_progress'),
    ];
    server.setTime('2027-03-01T06:10:00Z');
    await ok(send(one, [point('06:03', 22.73), point('06:01')]));
    await ok(send(one, [point('06:01'), point('06:02'), point('06:02')]));

    for (const delivery of [one, other])
      expect(await trail(delivery)).toEqual(['06:01', '06:02', '06:03']);
    expect(await trail(waiting)).toEqual([]);
    expect(
      (await ok(team.supervisor.get(`/deliveries/${one.id}`))).lastPosition,
    ).toEqual(point('06:03', 22.73));
    await send(waiting, [point('06:04')]).expect(409);
  });

  test('that arrive late are kept if they were recorded during the trip', async () => {
    const delivery = await team.delivery('photographed');
    server.setTime('2027-03-01T07:00:00Z');
    await ok(team.enterCode(delivery));
    server.setTime('2027-03-01T09:00:00Z');
    expect(
      await ok(
        send(delivery, [
          point('04:00'),
          { ...point('06:30'), mocked: true },
          point('07:01'),
        ]),
      ),
    ).toEqual({ kept: 1 });
    expect(await trail(delivery)).toEqual(['06:30']);
    expect(
      (await ok(team.supervisor.get(`/deliveries/${delivery.id}`))).warnings,
    ).toEqual(['mocked_location']);
  });

  test('come up to 500 at a time, each checked', async () => {
    const delivery = await team.delivery('out_for_delivery');
    const many = Array.from({ length: 501 }, (_, second) => ({
      ...point('06:00'),
      recordedAt: new Date(+server.now() + second * 1000),
    }));
    expect((await refusal(send(delivery, many))).fields).toEqual({
      points: 'too_long',
    });
    expect(
      (await refusal(send(delivery, [point('06:00'), point('06:01', 91)])))
        .fields,
    ).toEqual({ 'points.1.lat': 'too_large' });
    expect(await ok(send(delivery, many.slice(1)))).toEqual({ kept: 500 });
  });
});
