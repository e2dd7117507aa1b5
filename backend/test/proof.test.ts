import { ok, refusal } from './support/actor';
import { picture, wrongCode } from './support/programme';
import { tally, times, withTeam } from './support/with-team';

let team, server;
withTeam((newTeam, running) => ([team, server] = [newTeam, running]));

const read = ({ id }, actor = team.supervisor) =>
  ok(actor.get(`/deliveries/${id}`));
const enterWrong = (delivery) =>
  team.enterCode(delivery, { code: wrongCode(delivery) });
const requestStatus = async ({ requestId }) =>
  (await ok(team.keeper.get(`/requests/${requestId}`))).status;

describe('the code check', () => {
  test('delivers, tells the shed the quantity, and fills the queue', async () => {
    const delivery = await team.delivery('photographed');
    expect(
      await ok(team.enterCode(delivery, { receivedQuantity: 47.5 })),
    ).toMatchObject({ status: 'delivered', receivedQuantity: 47.5 });

    expect(
      await team.supervisor.all('/deliveries', { view: 'verification' }),
    ).toMatchObject([{ id: delivery.id, warnings: [] }]);
    const place = { lat: team.shed.lat, lng: team.shed.lng };
    expect((await read(delivery)).photos).toMatchObject([
      { kind: 'fodder', ...place },
      { kind: 'bill', ...place },
    ]);
    expect((await team.keeper.all('/notifications'))[0].body).toContain(
      '47.5 kg',
    );
    expect(await read(delivery, team.keeper)).not.toHaveProperty('code');
    await team.enterCode(delivery).expect(409);
  });

  test('spends no attempt until the status, both photos and the quantity are right', async () => {
    const delivery = await team.delivery('in_progress', { unit: 'bundle' });
    expect((await refusal(enterWrong(delivery))).code).toBe(
      'illegal_transition',
    );
    await ok(team.setStatus(delivery, 'out_for_delivery'));
    await ok(team.sendPhoto(delivery, 'fodder'));
    expect(await refusal(enterWrong(delivery))).toMatchObject({
      status: 409,
      code: 'photos_required',
    });
    await ok(team.sendPhoto(delivery, 'bill'));
    for (const bad of [
      { receivedQuantity: 1.5 },
      { receivedQuantity: -1 },
      { receivedQuantity: undefined },
      { code: '123' },
    ]) {
      await team
        .enterCode(delivery, { code: wrongCode(delivery), ...bad })
        .expect(400);
    }
    expect(await refusal(enterWrong(delivery))).toMatchObject({
      status: 422,
      attemptsLeft: 4,
    });
    expect(
      (await ok(team.enterCode(delivery, { receivedQuantity: 0 })))
        .receivedQuantity,
    ).toBe(0);
  });

  test('locks at the fifth wrong code, until a reset that keeps the code', async () => {
    const delivery = await team.delivery('photographed');
    const reset = () =>
      team.supervisor.post(`/deliveries/${delivery.id}/reset-code`);
    await reset().expect(409);
    for (const attemptsLeft of [4, 3, 2, 1])
      expect(await refusal(enterWrong(delivery))).toMatchObject({
        status: 422,
        attemptsLeft,
      });
    await enterWrong(delivery).expect(423);
    await team.enterCode(delivery).expect(423);
    expect(
      await team.supervisor.all('/deliveries', { view: 'locked' }),
    ).toMatchObject([{ id: delivery.id, locked: true }]);

    expect((await ok(reset())).events.at(-1)).toMatchObject({
      type: 'code_reset',
      actorId: team.supervisor.id,
    });
    await ok(team.enterCode(delivery));
  });

  test('stops at five when 50 wrong codes come at once', async () => {
    const delivery = await team.delivery('photographed');
    expect(tally(await times(50, () => enterWrong(delivery)))).toEqual({
      422: 4,
      423: 46,
    });
    expect(
      (await read(delivery)).events.filter(({ type }) =>
        ['wrong_code', 'locked'].includes(type),
      ),
    ).toHaveLength(5);
    expect(
      (await team.supervisor.all('/notifications')).filter(
        ({ title }) => title === 'Delivery locked',
      ),
    ).toHaveLength(1);
  });

  test('keeps the driver and the villages as they were at delivery', async () => {
    const [delivery, next] = await team.schedule({ endDate: '2027-03-02' });
    await team.advance(delivery, 'delivered');
    const village = await server.create('villages', {
      name: 'Navagam',
      district: 'Kheda',
    });
    await ok(
      (await server.admin()).patch(`/admin/sheds/${team.shed.id}`, {
        villageIds: [village.id],
      }),
    );
    await ok(
      team.vendor.patch(`/vehicles/${team.vehicle.id}`, {
        driverName: 'Another',
      }),
    );
    expect(await read(delivery)).toMatchObject({
      villages: { name: 'Rampur' },
      vehicle: { driverName: 'Test driver' },
    });
    expect((await read(next)).villages.name).toBe('Navagam');
  });
});

test('a code reaches only its shed, and is not stored in the clear', async () => {
  const delivery = await team.delivery('photographed');
  await enterWrong(delivery).set('Idempotency-Key', 'try').expect(422);
  expect((await read(delivery, team.keeper)).code).toBe(delivery.code);

  const { client } = server.db;
  const { otpHash } = await client.delivery.findUnique({
    where: { id: delivery.id },
  });
  const secrets = new RegExp(
    `(?<![0-9A-Za-z])${delivery.code}(?![0-9A-Za-z])|${otpHash}`,
  );
  for (const actor of [team.vendor, team.supervisor, await server.admin()]) {
    const seen = [
      await read(delivery, actor),
      await actor.all('/deliveries'),
      await actor.all('/notifications'),
    ];
    expect(JSON.stringify(seen)).not.toMatch(secrets);
  }
  const stored = await Promise.all(
    [
      client.deliveryCode,
      client.event,
      client.notification,
      client.idempotencyKey,
    ].map((table) => table.findMany()),
  );
  expect(JSON.stringify(stored)).not.toMatch(secrets);
});

describe('the queue', () => {
  test.each([
    [{ receivedQuantity: 45 }, []],
    [{ receivedQuantity: 44.999 }, ['quantity_variance']],
    [{ receivedQuantity: 55.001 }, ['quantity_variance']],
    [{ photo: { lat: 22.7544 } }, []],
    [{ photo: { lat: 22.7546 } }, ['far_from_shed']],
    [{ photo: { mocked: true } }, ['mocked_location']],
  ])('warns of %j with %j', async (proof, warnings) => {
    const delivery = await team.delivery('delivered', proof);
    expect(delivery.warnings).toEqual(warnings);
    expect(await read(delivery, team.vendor)).not.toHaveProperty('warnings');
  });

  test('warns of a reused photo and a late code, and puts the warned first', async () => {
    const photo = { file: await picture() };
    const [clean, reused, late] = [
      await team.delivery('delivered', { photo }),
      await team.delivery('delivered', { photo }),
      await team.delivery('photographed'),
    ];
    server.setTime('2027-03-01T18:30:00Z');
    await ok(team.enterCode(late));
    expect(
      await team.supervisor.all('/deliveries', {
        view: 'verification',
        limit: 1,
      }),
    ).toMatchObject([
      { id: reused.id, warnings: ['reused_photo'] },
      { id: late.id, warnings: ['late_code'] },
      { id: clean.id, warnings: [] },
    ]);
  });
});

describe('verification', () => {
  test('is final, and only for a delivered delivery', async () => {
    await team
      .review(await team.delivery('photographed'), 'verified')
      .expect(409);
    const delivery = await team.delivery('verified');
    expect(delivery).toMatchObject({
      status: 'verified',
      verifiedBy: team.supervisor.id,
      verifiedAt: server.now().toISOString(),
    });
    await team
      .review(delivery, 'flagged', { comment: 'Second thoughts' })
      .expect(409);
  });

  test("settles a flag as verified, keeping the driver's figure", async () => {
    const delivery = await team.delivery('delivered');
    expect(
      (await refusal(team.review(delivery, 'flagged', { comment: ' ' })))
        .fields,
    ).toEqual({ comment: 'required' });
    await ok(team.review(delivery, 'flagged', { comment: 'Wet' }));
    expect(await requestStatus(delivery)).toBe('approved');

    expect((await refusal(team.review(delivery, 'verified'))).fields).toEqual({
      comment: 'required',
    });
    expect(
      await ok(
        team.review(delivery, 'verified', {
          comment: 'Weighed',
          acceptedQuantity: 40,
        }),
      ),
    ).toMatchObject({
      status: 'verified',
      receivedQuantity: 50,
      acceptedQuantity: 40,
      flagComment: 'Wet',
    });
    expect(await requestStatus(delivery)).toBe('completed');
  });

  test('settles a flag as cancelled', async () => {
    const delivery = await team.delivery('delivered');
    await ok(team.review(delivery, 'flagged', { comment: 'Empty truck' }));
    const cancel = (body) =>
      team.supervisor.post(`/deliveries/${delivery.id}/status`, {
        status: 'cancelled',
        reason: 'proof_rejected',
        ...body,
      });
    expect((await refusal(cancel({}))).fields).toEqual({ comment: 'required' });
    expect(await ok(cancel({ comment: 'Nothing came' }))).toMatchObject({
      status: 'cancelled',
      cancelReason: 'proof_rejected',
    });
    expect(await requestStatus(delivery)).toBe('completed');
  });

  test('of the last two at once completes the request, once', async () => {
    const schedules = await times(5, () =>
      team.schedule({ endDate: '2027-03-02' }),
    );
    for (const day of [0, 1]) {
      server.setTime(`2027-03-0${day + 1}T06:00:00Z`);
      for (const deliveries of schedules)
        await team.advance(deliveries[day], 'delivered');
    }
    await Promise.all(
      schedules.flat().map((delivery) => ok(team.review(delivery, 'verified'))),
    );
    for (const [{ requestId }] of schedules) {
      const { status, events } = await ok(
        team.keeper.get(`/requests/${requestId}`),
      );
      expect([
        status,
        events.filter(({ type }) => type === 'request_completed').length,
      ]).toEqual(['completed', 1]);
    }
  });
});
