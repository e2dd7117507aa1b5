import { ok, refusal } from './support/actor';
import { tally, times, withTeam } from './support/with-team';

let team, server;
withTeam((newTeam, running) => ([team, server] = [newTeam, running]));

const decide = ({ id, version }, body) =>
  team.supervisor.post(`/requests/${id}/decision`, { version, ...body });
const days = (deliveries) =>
  deliveries.map((delivery) => Number(delivery.scheduledDate.slice(8)));

describe('a new request', () => {
  test('is pending, keeps what was typed, and reaches the supervisor', async () => {
    const fields = {
      quantity: 1.005,
      unit: 'tonne',
      note: '=ગાય "<b>" 🐄',
      frequency: 'custom',
      customDays: [5, 1, 5],
      endDate: '2027-03-10',
    };
    const request = await team.request(fields);
    expect(request).toMatchObject({
      ...fields,
      customDays: [1, 5],
      status: 'pending',
      version: 1,
      shedId: team.shed.id,
    });
    expect(
      await team.supervisor.all('/requests', { status: 'pending' }),
    ).toMatchObject([{ id: request.id, quantity: 1.005, note: fields.note }]);
    expect(await team.supervisor.all('/notifications')).toMatchObject([
      { type: 'request_submitted', refId: request.id },
    ]);
  });

  test('names the field that is wrong, and saves nothing', async () => {
    const retired = await server.create('fodder-types', {
      nameEn: 'Old',
      nameGu: 'જૂનું',
      category: 'dry',
      defaultUnit: 'kg',
    });
    await ok(
      (await server.admin()).patch(`/admin/fodder-types/${retired.id}`, {
        active: false,
      }),
    );
    const cases = [
      [{ quantity: 0 }, { quantity: 'not_positive' }],
      [{ quantity: 100_000.001 }, { quantity: 'too_large' }],
      [{ quantity: 1.0005 }, { quantity: 'too_many_decimals' }],
      [{ quantity: 2.5, unit: 'bundle' }, { quantity: 'not_whole' }],
      [{ quantity: '50' }, { quantity: 'not_a_number' }],
      [{ unit: 'sack' }, { unit: 'invalid' }],
      [{ startDate: '2027-02-28' }, { startDate: 'in_the_past' }],
      [{ endDate: '2027-02-28' }, { endDate: 'before_start' }],
      [{ endDate: '2027-04-31' }, { endDate: 'invalid_date' }],
      [{ endDate: '2027-05-31' }, { endDate: 'range_too_long' }],
      [
        { frequency: 'custom', customDays: [] },
        { customDays: 'weekday_required' },
      ],
      [{ frequency: 'custom', customDays: [7] }, { customDays: 'invalid' }],
      [{ frequency: 'custom', customDays: [0] }, { endDate: 'no_dates' }],
      [{ fodderTypeId: 'nothing' }, { fodderTypeId: 'not_found' }],
      [{ fodderTypeId: retired.id }, { fodderTypeId: 'inactive' }],
      [{ note: 'ગ'.repeat(1001) }, { note: 'too_long' }],
      [{ status: 'approved' }, { status: 'not_allowed' }],
    ];
    for (const [fields, problems] of cases) {
      const { status, fields: named } = await refusal(
        team.keeper.post('/requests', team.requestBody(fields)),
      );
      expect([status, named]).toEqual([400, problems]);
    }
    expect(await team.keeper.all('/requests')).toEqual([]);
  });

  test("takes today from India's midnight", async () => {
    server.setTime('2027-03-01T18:29:59Z');
    await team.request({ startDate: '2027-03-01' });
    server.setTime('2027-03-01T18:30:00Z');
    await team.keeper
      .post('/requests', team.requestBody({ startDate: '2027-03-01' }))
      .expect(400);
  });
});

describe('a pending request', () => {
  test('can be edited, which makes a decision on the old version fail', async () => {
    const request = await team.request({ note: 'Kept' });
    const edited = await ok(
      team.keeper.patch(`/requests/${request.id}`, { quantity: 75 }),
    );
    expect(edited).toMatchObject({ quantity: 75, note: 'Kept', version: 2 });
    expect(await refusal(team.approve(request))).toMatchObject({
      status: 409,
      code: 'stale_version',
    });
    await ok(team.approve(edited));
    expect(await team.vendor.all('/deliveries')).toMatchObject([
      { quantity: 75 },
    ]);
  });

  test('is checked as a whole when edited', async () => {
    const { id } = await team.request({ quantity: 2.5 });
    expect(
      (await refusal(team.keeper.patch(`/requests/${id}`, { unit: 'bundle' })))
        .fields,
    ).toEqual({ quantity: 'not_whole' });
    expect(
      (await refusal(team.keeper.patch(`/requests/${id}`, { quantity: null })))
        .fields,
    ).toEqual({ quantity: 'required' });
  });

  test('is the only kind that can be decided, edited or withdrawn', async () => {
    const [withdrawn, approved] = [await team.request(), await team.request()];
    expect(
      (await ok(team.keeper.post(`/requests/${withdrawn.id}/withdraw`))).status,
    ).toBe('withdrawn');
    await ok(team.approve(approved));
    for (const request of [withdrawn, approved]) {
      await team.approve(request).expect(409);
      await team.keeper
        .patch(`/requests/${request.id}`, { quantity: 1 })
        .expect(409);
      await team.keeper.post(`/requests/${request.id}/withdraw`).expect(409);
    }
  });

  test('is rejected only with a reason, which the shed reads in its own language', async () => {
    const request = await team.request();
    expect(
      (await refusal(decide(request, { decision: 'reject' }))).fields,
    ).toEqual({ reason: 'required' });
    expect(
      (
        await refusal(
          decide(request, { decision: 'reject', reason: '  no    ' }),
        )
      ).fields,
    ).toEqual({ reason: 'too_short' });
    expect(
      await ok(
        decide(request, { decision: 'reject', reason: 'Stock exhausted' }),
      ),
    ).toMatchObject({
      status: 'rejected',
      rejectReason: 'Stock exhausted',
      decidedBy: team.supervisor.id,
    });
    await ok(team.keeper.patch('/me', { language: 'gu' }));
    expect(await team.keeper.all('/notifications')).toMatchObject([
      { type: 'request_decided', body: '50 કિલો બાજરી. કારણ: સ્ટોક ખલાસ છે' },
    ]);
  });
});

describe('approval', () => {
  test.each([
    [{ frequency: 'daily', endDate: '2027-03-03' }, [1, 2, 3]],
    [{ frequency: 'alternate', endDate: '2027-03-07' }, [1, 3, 5, 7]],
    [{ frequency: 'weekly', endDate: '2027-03-21' }, [1, 8, 15]],
    [
      { frequency: 'custom', customDays: [0, 3], endDate: '2027-03-10' },
      [3, 7, 10],
    ],
  ])('of %j schedules %j', async (fields, expected) => {
    const deliveries = await team.schedule(fields);
    expect(days(deliveries)).toEqual(expected);
    for (const { code } of deliveries) expect(code).toMatch(/^\d{6}$/);
    expect(
      days(await team.vendor.all('/deliveries', { view: 'upcoming' })),
    ).toEqual(expected);
  });

  test('needs a vendor', async () => {
    const request = await team.request();
    expect(
      (await refusal(decide(request, { decision: 'approve' }))).fields,
    ).toEqual({ vendorId: 'required' });
    expect(
      (
        await refusal(
          decide(request, { decision: 'approve', vendorId: team.keeper.id }),
        )
      ).fields,
    ).toEqual({ vendorId: 'wrong_role' });
  });

  test('after the start date cancels the days that have passed', async () => {
    const request = await team.request({ endDate: '2027-03-03' });
    server.setTime('2027-03-01T18:30:00Z');
    await ok(team.approve(request));
    expect(
      await team.keeper.all('/deliveries', { requestId: request.id }),
    ).toMatchObject([
      { status: 'cancelled', cancelReason: 'late_approval' },
      { status: 'scheduled' },
      { status: 'scheduled' },
    ]);
  });

  test('is refused when every date has passed', async () => {
    const request = await team.request();
    server.setTime('2027-03-02T06:00:00Z');
    expect(await refusal(team.approve(request))).toMatchObject({
      status: 409,
      code: 'all_dates_passed',
    });
    await ok(decide(request, { decision: 'reject', reason: 'Too late' }));
  });

  test('50 times at once makes one schedule', async () => {
    const request = await team.request({ endDate: '2027-05-30' });
    expect(tally(await times(50, () => team.approve(request)))).toEqual({
      200: 1,
      409: 49,
    });
    expect(await team.vendor.all('/deliveries')).toHaveLength(91);
    expect(await team.keeper.all('/notifications')).toHaveLength(1);
  });

  test('and withdrawal at once leave one winner', async () => {
    const request = await team.request();
    const [approval, withdrawal] = await Promise.all([
      team.approve(request),
      team.keeper.post(`/requests/${request.id}/withdraw`),
    ]);
    expect(tally([approval, withdrawal])).toEqual({ 200: 1, 409: 1 });
    expect(await team.vendor.all('/deliveries')).toHaveLength(
      approval.ok ? 1 : 0,
    );
  });
});

test('a change of vendor moves the scheduled deliveries from today on', async () => {
  const [missed, started, moved] = await team.schedule({
    endDate: '2027-03-03',
  });
  server.setTime('2027-03-02T06:00:00Z');
  await team.advance(started, 'in_progress');
  const other = await server.newUser('vendor');
  const request = await ok(
    team.supervisor.post(`/requests/${moved.requestId}/vendor`, {
      vendorId: other.id,
    }),
  );

  expect(request.events.map((event) => event.type)).toEqual([
    'request_created',
    'request_approved',
    'vendor_changed',
  ]);
  expect(await other.all('/deliveries')).toMatchObject([{ id: moved.id }]);
  expect(await team.vendor.all('/deliveries')).toMatchObject([
    { id: started.id },
    { id: missed.id },
  ]);
  expect(await other.all('/notifications')).toMatchObject([
    { refId: moved.id },
  ]);
});

test('a list pages through every record once', async () => {
  await team.schedule({ endDate: '2027-03-04' });
  await team.schedule({ endDate: '2027-03-03' });
  for (const query of [{}, { view: 'upcoming' }]) {
    const whole = await team.vendor.all('/deliveries', query);
    expect(whole).toHaveLength(7);
    expect(
      await team.vendor.all('/deliveries', { ...query, limit: 2 }),
    ).toEqual(whole);
  }
  expect(
    (await refusal(team.vendor.get('/deliveries', { cursor: 'junk' }))).fields,
  ).toEqual({ cursor: 'invalid' });
  expect(
    (await refusal(team.vendor.get('/deliveries', { limit: 201 }))).fields,
  ).toEqual({ limit: 'too_large' });
});
