import { ok } from './support/actor';
import { newPhone, type Team } from './support/programme';
import { counts, errorsOf, lines, sendSheet } from './support/sheets';
import type { TestServer } from './support/test-server';
import { times, withTeam } from './support/with-team';

const readWorkbook = require('read-excel-file/node');

let team: Team, server: TestServer, admin, boss;
withTeam((...received) => ([team, server] = received));
beforeEach(async () => {
  admin = await server.admin();
  boss = team.supervisor.user.phone;
});

const send = (kind, ...rows) => sendSheet(admin, kind, lines(...rows));
const list = (kind, q) => admin.all(`/admin/${kind}`, { q });
const SHED = 'code,name,villages,district,cattle,capacity,lat,lng,supervisor';

test('a programme is set up from its templates, and the same files again change nothing', async () => {
  const rows = [
    [
      'users',
      'Meena,9811100001,Supervisor,,,',
      'Patel Traders,9811100002,vendor,,,',
    ],
    ['villages', 'Ambli,આંબલી,Botad,9811100001,', 'Bhadra,,Botad,,'],
    [
      'sheds',
      'BT-1,Nandi,નંદી,Ambli; Bhadra,Botad,80,100,22.17,71.66,9811100001,',
    ],
    ['users', 'Kanu,9811100003,Cow shed,bt-1,,'],
    ['vehicles', 'GJ 33 T 1,9811100002,Tempo,1500,Raju,9811100004,'],
    ['fodder-types', 'Rajko,રજકો,Green,bundles,'],
  ];
  for (const [kind, ...records] of rows) {
    const { body } = await admin
      .get(`/admin/imports/${kind}/template.xlsx`)
      .responseType('blob')
      .expect(200);
    const file = lines((await readWorkbook(body))[0].data[0], ...records);
    const created = counts(records.length, 0, 0);
    expect(await ok(sendSheet(admin, kind, file, { dryRun: true }))).toEqual(
      created,
    );
    expect(await ok(send(kind, file))).toEqual(created);
    expect(await ok(send(kind, file))).toEqual(counts(0, 0, records.length));
  }

  const keeper = await server.signIn('+919811100003');
  expect(await keeper.all('/sheds')).toMatchObject([
    {
      code: 'BT-1',
      nameGu: 'નંદી',
      cattleCount: 80,
      capacity: 100,
      lat: 22.17,
      lng: 71.66,
      villages: [{ name: 'Ambli' }, { name: 'Bhadra' }],
      supervisor: { name: 'Meena' },
    },
  ]);
  expect(await list('vehicles', 'GJ33T1')).toMatchObject([
    {
      vendorName: 'Patel Traders',
      capacityKg: 1500,
      driverPhone: '+919811100004',
    },
  ]);
  expect(await list('fodder-types', 'rajko')).toMatchObject([
    { category: 'green', defaultUnit: 'bundle' },
  ]);
});

test("the API's field names and ids work too", async () => {
  await ok(
    send(
      'sheds',
      'code,name,nameGu,villageIds,cattleCount,capacity,lat,lng,supervisorId,active',
      `ID-1,Ids,,${team.village.id},1,2,22,72,${team.supervisor.id},false`,
    ),
  );
  expect(await list('sheds', 'ID-1')).toMatchObject([
    {
      villageIds: [team.village.id],
      supervisorId: team.supervisor.id,
      active: false,
    },
  ]);
});

test('one bad row saves nothing, and each error has its own row and column', async () => {
  const call = send(
    'villages',
    'Our villages',
    '',
    'Village,District,Supervisor',
    'Good,Tapi,',
    '',
    ',Tapi,',
    `${'x'.repeat(121)},Tapi,`,
    'A,Tapi,12345',
    'B,Tapi,9000011111',
    `C,Tapi,${team.vendor.user.phone}`,
  );
  expect(await errorsOf(call)).toEqual([
    [6, 'Village', 'required'],
    [7, 'Village', 'too_long'],
    [8, 'Supervisor', 'invalid_phone'],
    [9, 'Supervisor', 'no_match'],
    [10, 'Supervisor', 'wrong_role'],
  ]);
  expect((await call).body.errors[3].message).toMatch(
    /"9000011111": No such record/,
  );
  expect(await list('villages', 'Tapi')).toEqual([]);
});

test('a bad row far down undoes the batches before it', async () => {
  const good = Array.from({ length: 900 }, (_, index) => `V${index},Dang`);
  expect(
    await errorsOf(send('villages', 'name,district', ...good, 'Last,')),
  ).toEqual([[902, 'district', 'required']]);
  expect(await list('villages', 'Dang')).toEqual([]);
});

test('a column left out, or an empty cell, leaves the field alone', async () => {
  await ok(
    send(
      'villages',
      'name,nameGu,district,supervisor',
      `Kot,કોટ,Patan,${boss}`,
      `Der,દેર,Patan,${boss}`,
      `Sami,,Patan,`,
    ),
  );
  expect(
    await ok(
      send(
        'villages',
        'name,nameGu,district,active',
        ' KOT. ,,patan,',
        'Der,ડેર,Patan,',
        'Sami,,Patan,no',
      ),
    ),
  ).toEqual(counts(0, 2, 1));
  const { id: supervisorId } = team.supervisor;
  expect(await list('villages', 'Patan')).toMatchObject([
    { name: 'Der', nameGu: 'ડેર', supervisorId, active: true },
    { name: 'Kot', nameGu: 'કોટ', supervisorId, active: true },
    { name: 'Sami', nameGu: null, supervisorId: null, active: false },
  ]);
});

test('changes to several sheds reach their deliveries and their supervisors', async () => {
  const [other, delivery] = [await server.newTeam(), await team.delivery()];
  expect(
    await ok(
      send(
        'sheds',
        'code,lat,cattle,villages,supervisor',
        `${team.shed.code},21.123456,,${other.village.id},${other.supervisor.user.phone}`,
        `${other.shed.code},23,77,,`,
      ),
    ),
  ).toEqual(counts(0, 2, 0));
  expect(await list('sheds', team.shed.code)).toMatchObject([
    { lat: 21.123456, cattleCount: 40, villageIds: [other.village.id] },
  ]);
  expect(await list('sheds', other.shed.code)).toMatchObject([
    { lat: 23, cattleCount: 77 },
  ]);
  await team.supervisor.get(`/deliveries/${delivery.id}`).expect(403);
  await other.supervisor.get(`/deliveries/${delivery.id}`).expect(200);
});

test('a missing column is said once, and an unknown one is reported', async () => {
  expect(await errorsOf(send('villages', 'name,taluka', 'A,B'))).toEqual([
    [1, 'District', 'missing_column'],
  ]);
  expect(
    await errorsOf(
      send('users', 'phone,name', `${newPhone()},A`, `${newPhone()},B`),
    ),
  ).toEqual([[1, 'Role', 'missing_column']]);
  expect(
    await errorsOf(send('villages', 'name,village,district', 'A,B,C')),
  ).toEqual([[1, 'village', 'repeated_column']]);
  expect(
    await ok(send('villages', 'name,district,supervisr', `A,Navsari,${boss}`)),
  ).toEqual({ ...counts(1, 0, 0), ignoredColumns: ['supervisr'] });
});

test('a repeated row counts once, and is an error if it disagrees', async () => {
  expect(
    await ok(
      send(
        'villages',
        'name,district',
        'Twin,Amreli',
        'twin,Amreli',
        'Twin,Rajkot',
      ),
    ),
  ).toEqual(counts(2, 0, 1));
  const { body } = await send(
    'users',
    'phone,name,role',
    '9822200001,A,vendor',
    '+91 98222 00001,B,vendor',
  ).expect(400);
  expect(body.errors).toMatchObject([
    { row: 3, problem: 'repeated_row', firstRow: 2 },
  ]);
});

test('a village that shares its name is never guessed', async () => {
  await ok(
    send(
      'villages',
      'name,district,nameGu',
      'Vasna,Anand,',
      'Vasna,Bharuch,',
      'Zalod,Dahod,ઝાલોદ',
    ),
  );
  const shed = (villages, district = '') =>
    send('sheds', SHED, `AMB,Shed,"${villages}",${district},1,1,22,72,${boss}`);
  expect(await errorsOf(shed('Vasna'))).toEqual([
    [2, 'villages', 'many_matches'],
  ]);
  expect(await errorsOf(shed('Zalod', 'Anand'))).toEqual([
    [2, 'villages', 'no_match'],
  ]);
  for (const [villages, district, expected] of [
    ['Vasna', 'Anand', ['Anand']],
    ['Vasna, Bharuch', '', ['Bharuch']],
    ['Vasna (Anand), ઝાલોદ', '', ['Anand', 'Dahod']],
    ['Vasna\nZalod (Dahod)', 'Bharuch', ['Bharuch', 'Dahod']],
  ]) {
    await ok(shed(villages, String(district)));
    expect(
      (await list('sheds', 'AMB'))[0].villages.map((each) => each.district),
    ).toEqual(expected);
  }

  const twin = await server.create('villages', {
    name: 'Vasna',
    district: 'Anand',
  });
  expect(await errorsOf(shed('Vasna', 'Anand'))).toEqual([
    [2, 'villages', 'many_matches'],
  ]);
  expect(
    await errorsOf(send('villages', 'name,district', 'Vasna,Anand')),
  ).toEqual([[2, 'name', 'many_matches']]);
  await ok(admin.patch(`/admin/villages/${twin.id}`, { active: false }));
  await shed('Vasna', 'Anand').expect(200);
});

test("the forms' rules hold for rows that only together would break them", async () => {
  await team.delivery();
  const second = await server.newUser('cowshed', { shedId: team.shed.id });
  const deactivate = (users) =>
    send('users', 'phone,active', ...users.map(({ phone }) => `${phone},no`));
  const inUse = [
    [2, 'phone', 'in_use'],
    [3, 'phone', 'in_use'],
  ];
  expect(await errorsOf(deactivate([team.keeper.user, second.user]))).toEqual(
    inUse,
  );
  const { body } = await deactivate(
    await admin.all('/admin/users', { role: 'admin' }),
  ).expect(400);
  expect(body.errors[0].usedBy).toEqual(['programme']);
  await deactivate([second.user]).expect(200);
  await second.get('/me').expect(401);
});

test('several users change role at once, and are signed out', async () => {
  const users = [await server.newUser('vendor'), team.keeper];
  await ok(
    send(
      'users',
      'phone,role,read only',
      ...users.map(({ user }) => `${user.phone},admin,yes`),
    ),
  );
  for (const user of users) {
    expect(await list('users', user.user.phone)).toMatchObject([
      { role: 'admin', readOnly: true, shedId: null },
    ]);
    await user.get('/me').expect(401);
  }
});

test('one file sent three times at once adds its villages once, and a replay gets the first answer', async () => {
  const answers = await times(3, () =>
    ok(send('villages', 'name,district', 'Race,Valsad')),
  );
  expect(answers.map(({ created }) => created).sort()).toEqual([0, 0, 1]);
  const keyed = () =>
    ok(
      send('villages', 'name,district', 'Key,Valsad').set(
        'Idempotency-Key',
        'import',
      ),
    );
  expect([await keyed(), await keyed()]).toEqual([
    counts(1, 0, 0),
    counts(1, 0, 0),
  ]);
});

test('an unknown kind is a 404, and a call with no file a 400', async () => {
  await send('constructor', 'name', 'A').expect(404);
  await admin.post('/admin/imports/villages').expect(400);
});
