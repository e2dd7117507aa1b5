import { ok, refusal } from './support/actor';
import { newPhone, type Team } from './support/programme';
import type { TestServer } from './support/test-server';
import { tally, times, withTeam } from './support/with-team';

let team: Team, server: TestServer, admin;
withTeam((...received) => ([team, server] = received));
beforeEach(async () => (admin = await server.admin()));

const change = (kind, { id }, body) =>
  admin.patch(`/admin/${kind}/${id}`, body);
const add = (kind, body) => admin.post(`/admin/${kind}`, body);
const deactivate = (kind, record) => change(kind, record, { active: false });
const problems = async (call) => (await refusal(call)).fields;
const usedBy = async (call) => (await call.expect(409)).body.usedBy;

function shedBody(fields = {}) {
  const { name, villageIds, cattleCount, capacity, lat, lng, supervisorId } =
    team.shed;
  return {
    code: newPhone(),
    name,
    villageIds,
    cattleCount,
    capacity,
    lat,
    lng,
    supervisorId,
    ...fields,
  };
}

function vehicleBody(fields = {}) {
  const { vendorId, regNumber, type, capacityKg, driverName, driverPhone } =
    team.vehicle;
  return {
    vendorId,
    regNumber,
    type,
    capacityKg,
    driverName,
    driverPhone,
    ...fields,
  };
}

describe('what must be unique', () => {
  test('a phone number, however it is spelled', async () => {
    const user = { name: 'Asha', role: 'vendor' };
    expect(
      await server.create('users', { ...user, phone: '91234 56780' }),
    ).toMatchObject({ phone: '+919123456780' });
    for (const phone of [
      '+91 91234-56780',
      '09123456780',
      '919123456780',
      '૯૧૨૩૪૫૬૭૮૦',
    ]) {
      expect(await problems(add('users', { ...user, phone }))).toEqual({
        phone: 'taken',
      });
      expect(await problems(change('users', team.vendor, { phone }))).toEqual({
        phone: 'taken',
      });
    }
  });

  test('a phone number that several admins claim at once', async () => {
    const phone = newPhone();
    const created = await times(4, () =>
      add('users', { phone, name: 'Asha', role: 'vendor' }),
    );
    expect(tally(created)).toEqual({ 201: 1, 400: 3 });
    const body = { phone: newPhone() };
    const changed = await Promise.all(
      [team.vendor, team.keeper, team.supervisor].map((user) =>
        change('users', user, body),
      ),
    );
    expect(tally(changed)).toEqual({ 200: 1, 400: 2 });
  });

  test("a shed's code, in any case", async () => {
    const code = team.shed.code.toLowerCase();
    expect(await problems(add('sheds', shedBody({ code })))).toEqual({
      code: 'taken',
    });
    expect(await ok(change('sheds', team.shed, { code }))).toMatchObject({
      code,
    });
  });

  test("a vehicle's number among its vendor's, without spaces or case", async () => {
    const regNumber = team.vehicle.regNumber.toLowerCase().replaceAll(' ', '-');
    expect(await problems(add('vehicles', vehicleBody({ regNumber })))).toEqual(
      { regNumber: 'taken' },
    );
    const { id: vendorId } = await server.newUser('vendor');
    await add('vehicles', vehicleBody({ vendorId })).expect(201);
    expect(
      await problems(change('vehicles', team.vehicle, { vendorId })),
    ).toEqual({ regNumber: 'taken' });
  });
});

describe('references', () => {
  test.each([
    [
      'villages',
      'supervisorId',
      'supervisor',
      () => ({ name: 'New', district: 'Kheda' }),
    ],
    ['sheds', 'supervisorId', 'supervisor', shedBody],
    ['vehicles', 'vendorId', 'vendor', vehicleBody],
  ])('%s.%s is an active %s', async (kind, field, role, body) => {
    const gone = await server.newUser(role);
    await ok(deactivate('users', gone));
    for (const [id, problem] of [
      ['none', 'not_found'],
      [team.keeper.id, 'wrong_role'],
      [gone.id, 'inactive'],
    ])
      expect(await problems(add(kind, { ...body(), [field]: id }))).toEqual({
        [field]: problem,
      });
  });

  test('a shed serves active villages, also when it comes back', async () => {
    const village = await server.create('villages', {
      name: 'Old',
      district: 'Kheda',
    });
    const shed = await server.create(
      'sheds',
      shedBody({ villageIds: [village.id, village.id] }),
    );
    expect(shed.villageIds).toEqual([village.id]);
    await ok(deactivate('sheds', shed));
    await ok(deactivate('villages', village));
    for (const [body, problem] of [
      [{ active: true }, 'inactive'],
      [{ villageIds: ['none'] }, 'not_found'],
      [{ villageIds: [] }, 'required'],
    ])
      expect(await problems(change('sheds', shed, body))).toEqual({
        villageIds: problem,
      });
  });

  test('only a shed user has a shed, and only an admin is read-only', async () => {
    for (const [body, expected] of [
      [{ role: 'cowshed' }, { shedId: 'required' }],
      [{ role: 'cowshed', shedId: 'none' }, { shedId: 'not_found' }],
      [{ role: 'vendor', shedId: team.shed.id }, { shedId: 'not_allowed' }],
      [{ role: 'vendor', readOnly: true }, { readOnly: 'not_allowed' }],
    ])
      expect(
        await problems(
          add('users', { phone: newPhone(), name: 'New', ...body }),
        ),
      ).toEqual(expected);
    expect(
      await ok(change('users', team.keeper, { role: 'vendor' })),
    ).toMatchObject({ shedId: null });
  });

  test('an unknown record is a 404, and an empty change changes nothing', async () => {
    await change('villages', { id: 'none' }, {}).expect(404);
    expect(await ok(change('villages', team.village, {}))).toEqual(
      team.village,
    );
  });
});

describe('deactivation', () => {
  test('waits for open work, and then goes in order', async () => {
    const fodder = await server.create('fodder-types', {
      nameEn: 'Rajko',
      nameGu: 'રજકો',
      category: 'green',
      defaultUnit: 'kg',
    });
    const delivery = await team.delivery('in_progress', {
      fodderTypeId: fodder.id,
    });
    const records = [
      ['fodder-types', fodder, 'requests'],
      ['vehicles', team.vehicle, 'deliveries'],
      ['users', team.vendor, 'deliveries'],
      ['users', team.keeper, 'deliveries'],
      ['sheds', team.shed, 'requests'],
      ['users', team.supervisor, 'sheds'],
      ['villages', team.village, 'sheds'],
    ];
    for (const [kind, record, dependant] of records)
      expect(await usedBy(deactivate(kind, record))).toEqual([dependant]);

    await ok(
      team.supervisor.post(`/deliveries/${delivery.id}/status`, {
        status: 'cancelled',
        reason: 'other',
      }),
    );
    for (const [kind, record] of records)
      expect(await ok(deactivate(kind, record))).toMatchObject({
        active: false,
      });
    await team.vendor.get('/me').expect(401);
    expect(
      (await admin.all('/fodder-types')).map(({ id }) => id),
    ).not.toContain(fodder.id);
  });

  test('a shed that awaits a delivery keeps one user to read the code', async () => {
    await team.delivery();
    const { id: shedId } = await server.create('sheds', shedBody());
    expect(await usedBy(change('users', team.keeper, { shedId }))).toEqual([
      'deliveries',
    ]);
    await server.newUser('cowshed', { shedId: team.shed.id });
    await ok(change('users', team.keeper, { shedId }));
    await team.keeper.get('/me').expect(401);
  });

  test('a vehicle that changes hands is no longer chosen for the day', async () => {
    await ok(team.vendor.post(`/vehicles/${team.vehicle.id}/activate`));
    const { id: vendorId } = await server.newUser('vendor');
    expect(
      await ok(change('vehicles', team.vehicle, { vendorId })),
    ).toMatchObject({ activeDate: null });
    expect(await team.vendor.all('/vehicles')).toEqual([]);
  });
});

describe('a change to a shed or village', () => {
  test('a new supervisor takes over all access', async () => {
    const delivery = await team.delivery('delivered');
    const next = await server.newUser('supervisor');
    await ok(change('sheds', team.shed, { supervisorId: next.id }));
    for (const path of [
      `/sheds/${team.shed.id}`,
      `/requests/${delivery.requestId}`,
      `/deliveries/${delivery.id}`,
      `/photos/${delivery.billPhotoId}`,
    ]) {
      await team.supervisor.get(path).expect(403);
      await next.get(path).expect(200);
    }
    expect(await team.supervisor.all('/deliveries')).toEqual([]);
    expect(await next.all('/deliveries')).toHaveLength(1);
  });

  test('open deliveries follow its villages, delivered ones do not, and a rename reaches both', async () => {
    const [done, open] = [
      await team.delivery('delivered'),
      await team.delivery(),
    ];
    const village = await server.create('villages', {
      name: 'Vasna',
      district: 'Anand',
    });
    await ok(
      change('sheds', team.shed, { villageIds: [village.id, team.village.id] }),
    );
    await ok(change('villages', team.village, { name: 'Ramgadh' }));
    const villagesOf = async ({ id }) =>
      (await ok(admin.get(`/deliveries/${id}`))).villages;
    expect(await villagesOf(done)).toEqual({
      name: 'Ramgadh',
      nameGu: 'રામપુર',
    });
    expect(await villagesOf(open)).toEqual({
      name: 'Vasna, Ramgadh',
      nameGu: 'Vasna, રામપુર',
    });
  });
});

describe('lists', () => {
  const found = async (kind, query) =>
    (await admin.all(`/admin/${kind}`, query)).map(({ id }) => id);

  test('pages hold each of many namesakes once', async () => {
    const villages = await times(7, () =>
      server.create('villages', { name: 'Namesake', district: 'Surat' }),
    );
    expect(await found('villages', { q: 'namesake', limit: 2 })).toEqual(
      villages.map(({ id }) => id).sort(),
    );
  });

  test('a search takes words in any case and script, and % is not a wildcard', async () => {
    const { id } = await server.create('villages', {
      name: 'Moti Khavdi',
      nameGu: 'મોટી ખાવડી',
      district: 'Jamnagar',
    });
    for (const q of ['KHAVDI jamnagar', 'ખાવડી'])
      expect(await found('villages', { q })).toEqual([id]);
    for (const query of [
      { q: '%' },
      { q: 'khavdi kheda' },
      { q: 'khavdi', active: false },
    ])
      expect(await found('villages', query)).toEqual([]);
  });

  test('users, sheds and vehicles are found by their numbers', async () => {
    const q = team.vendor.user.phone.replace(/^\+91(\d{5})/, '0$1 ');
    expect(await found('users', { q })).toEqual([team.vendor.id]);
    expect(await found('users', { q, role: 'admin' })).toEqual([]);
    expect(await found('sheds', { q: team.shed.code })).toEqual([team.shed.id]);
    expect(
      await found('vehicles', {
        q: team.vehicle.regNumber.replaceAll(' ', ''),
      }),
    ).toEqual([team.vehicle.id]);
  });
});
