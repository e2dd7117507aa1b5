import { describeApi } from '../src/http/openapi';
import { ok } from './support/actor';
import { newPhone, picture, wrongCode } from './support/programme';
import { TestServer } from './support/test-server';
import { times } from './support/with-team';

let server, team, other, actors, enquiry;

beforeAll(async () => {
  server = await TestServer.start();
  [team, other] = [await server.newTeam(), await server.newTeam()];
  actors = {
    keeper: team.keeper,
    supervisor: team.supervisor,
    vendor: team.vendor,
    otherKeeper: other.keeper,
    otherSupervisor: other.supervisor,
    otherVendor: other.vendor,
    admin: await server.admin(),
    auditor: await server.newUser('admin', { readOnly: true }),
    nobody: server.stranger,
  };
  const { storageKey } = await ok(
    team.keeper.upload('/photos', await picture(), { kind: 'screenshot' }),
  );
  enquiry = await ok(
    team.keeper.post('/feedback', { ...ENQUIRY, screenshotKey: storageKey }),
  );
});
afterAll(() => server.stop());

const KEEPERS = ['keeper', 'otherKeeper'];
const SUPERVISORS = ['supervisor', 'otherSupervisor'];
const VENDORS = ['vendor', 'otherVendor'];
const ADMINS = ['admin', 'auditor'];
const SIGNED_IN = [...KEEPERS, ...SUPERVISORS, ...VENDORS, ...ADMINS];
const ANYONE = [...SIGNED_IN, 'nobody'];
const SHED_SIDE = ['keeper', 'supervisor', ...ADMINS];
const PARTIES = [...SHED_SIDE, 'vendor'];

// Each gives the `id`, `body`, `query` or `file` of a call that succeeds for those who may make it.
const onRequest = (body?) => async () => ({
  id: (await team.request()).id,
  body: body?.(),
});
const onDelivery = (step, body?) => async () => {
  const delivery = await team.delivery(step);
  return { id: delivery.id, body: body?.(delivery) };
};
const ENQUIRY = {
  kind: 'enquiry',
  subject: 'Late',
  message: 'Where is it?',
  appVersion: '1',
};
const onEnquiry = (body?) => () => ({ id: enquiry.id, body });
const withBody = (body) => () => ({ body: body() });

const NEW_RECORDS = {
  users: () => ({ phone: newPhone(), name: 'New', role: 'vendor' }),
  villages: () => ({ name: 'New', district: 'Kheda' }),
  sheds: () => ({
    code: newPhone(),
    name: 'New',
    villageIds: [other.village.id],
    cattleCount: 1,
    capacity: 1,
    lat: 22,
    lng: 72,
    supervisorId: other.supervisor.id,
  }),
  'fodder-types': () => ({
    nameEn: newPhone(),
    nameGu: newPhone(),
    category: 'dry',
    defaultUnit: 'kg',
  }),
  vehicles: () => ({
    vendorId: other.vendor.id,
    regNumber: newPhone(),
    type: 'Truck',
    capacityKg: 1,
    driverName: 'New',
    driverPhone: newPhone(),
  }),
};

const ROUTES = [
  ['GET /health', ANYONE],
  [
    'POST /auth/otp/request',
    ANYONE,
    async () => ({
      body: { phone: (await server.newUser('vendor')).user.phone },
    }),
  ],
  [
    'POST /auth/otp/verify',
    ANYONE,
    async () => {
      const { phone } = team.keeper.user;
      return {
        body: {
          phone,
          code: await server.codeSentBy(phone, () =>
            server.stranger.post('/auth/otp/request', { phone }),
          ),
        },
      };
    },
  ],
  [
    'POST /auth/sign-out',
    SIGNED_IN,
    async (actor) => ({
      as: actor.user && (await server.signIn(actor.user.phone)),
    }),
  ],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, withBody(() => ({ language: 'en' }))],

  ...Object.entries(NEW_RECORDS).flatMap(([kind, record]) => [
    [`GET /admin/${kind}`, ADMINS],
    [`POST /admin/${kind}`, ['admin'], withBody(record)],
    [
      `PATCH /admin/${kind}/{id}`,
      ['admin'],
      async () => ({
        id: (await server.create(kind, record())).id,
        body: { active: false },
      }),
    ],
  ]),
  ['GET /admin/imports/{kind}/template.xlsx', ADMINS, () => ({ id: 'users' })],
  [
    'POST /admin/imports/{kind}',
    ['admin'],
    () => ({ id: 'villages', file: Buffer.from('name,district\nNew,Anand') }),
  ],
  ['GET /fodder-types', SIGNED_IN],
  ['GET /vendors', [...SUPERVISORS, ...ADMINS]],
  ['GET /villages', [...KEEPERS, ...SUPERVISORS, ...ADMINS]],
  ['GET /sheds', [...KEEPERS, ...SUPERVISORS, ...ADMINS]],
  ['GET /sheds/{id}', SHED_SIDE, () => ({ id: team.shed.id })],
  ['GET /vehicles', [...VENDORS, ...ADMINS]],
  [
    'PATCH /vehicles/{id}',
    ['vendor'],
    () => ({ id: team.vehicle.id, body: { driverName: 'New' } }),
  ],
  ['POST /vehicles/{id}/activate', ['vendor'], () => ({ id: team.vehicle.id })],

  ['GET /requests', [...KEEPERS, ...SUPERVISORS, ...ADMINS]],
  ['POST /requests', KEEPERS, withBody(() => team.requestBody())],
  ['GET /requests/{id}', SHED_SIDE, onRequest()],
  ['PATCH /requests/{id}', ['keeper'], onRequest(() => ({ quantity: 5 }))],
  ['POST /requests/{id}/withdraw', ['keeper'], onRequest()],
  [
    'POST /requests/{id}/decision',
    ['supervisor'],
    onRequest(() => ({
      decision: 'approve',
      vendorId: team.vendor.id,
      version: 1,
    })),
  ],
  [
    'POST /requests/{id}/vendor',
    ['supervisor'],
    async () => ({
      id: (await team.delivery()).requestId,
      body: { vendorId: (await server.newUser('vendor')).id },
    }),
  ],

  ['GET /deliveries', SIGNED_IN],
  ['GET /deliveries/{id}', PARTIES, onDelivery('scheduled')],
  [
    'POST /deliveries/{id}/status',
    ['vendor'],
    onDelivery('in_progress', () => ({ status: 'out_for_delivery' })),
  ],
  [
    'POST /deliveries/{id}/status',
    ['supervisor'],
    onDelivery('scheduled', () => ({ status: 'cancelled', reason: 'other' })),
  ],
  [
    'POST /deliveries/cancellations',
    ['supervisor'],
    onDelivery('scheduled', ({ id }) => ({ ids: [id], reason: 'other' })),
  ],
  [
    'POST /deliveries/{id}/verify-code',
    ['vendor'],
    onDelivery('photographed', ({ code }) => ({ code, receivedQuantity: 50 })),
  ],
  [
    'POST /deliveries/{id}/reset-code',
    ['supervisor'],
    async () => {
      const delivery = await team.delivery('photographed');
      await times(5, () =>
        team.enterCode(delivery, { code: wrongCode(delivery) }),
      );
      return delivery;
    },
  ],
  [
    'POST /deliveries/{id}/verification',
    ['supervisor'],
    onDelivery('delivered', () => ({ outcome: 'verified' })),
  ],
  [
    'POST /deliveries/{id}/locations',
    ['vendor'],
    onDelivery('out_for_delivery', () => ({
      points: [{ lat: 22, lng: 72, accuracy: 5, recordedAt: server.now() }],
    })),
  ],
  ['GET /deliveries/{id}/locations', PARTIES, onDelivery('out_for_delivery')],
  [
    'POST /photos',
    ['vendor'],
    async () => ({
      file: await picture(),
      body: {
        deliveryId: (await team.delivery('out_for_delivery')).id,
        kind: 'bill',
        lat: 22,
        lng: 72,
        takenAt: server.now().toISOString(),
      },
    }),
  ],
  [
    'POST /photos',
    SIGNED_IN,
    async () => ({ file: await picture(), body: { kind: 'screenshot' } }),
  ],
  [
    'GET /photos/{id}',
    PARTIES,
    async () => ({ id: (await team.delivery('photographed')).billPhotoId }),
  ],

  ['GET /notifications', SIGNED_IN],
  ['POST /notifications/read', SIGNED_IN],
  [
    'POST /notifications/{id}/read',
    ['keeper'],
    async () => (
      await team.delivery(),
      (await ok(team.keeper.get('/notifications'))).items[0]
    ),
  ],

  ['GET /analytics/dashboard', SIGNED_IN],
  ['GET /analytics/summary', SIGNED_IN],
  ['GET /analytics/breakdown', SIGNED_IN, () => ({ query: { by: 'day' } })],
  [
    'GET /analytics/deliveries',
    SIGNED_IN,
    () => ({ query: { figure: 'total' } }),
  ],
  ['GET /analytics/reach', SIGNED_IN, () => ({ query: { of: 'sheds' } })],
  [
    'GET /analytics/requests',
    SIGNED_IN,
    () => ({ query: { figure: 'decided' } }),
  ],
  ...['unserved', 'ledger.csv', 'ledger.xlsx', 'report.pdf'].map((name) => [
    `GET /analytics/${name}`,
    [...SUPERVISORS, ...ADMINS],
  ]),

  ['POST /feedback', SIGNED_IN, withBody(() => ENQUIRY)],
  [
    'POST /feedback/signed-out',
    ANYONE,
    withBody(() => ({ phone: newPhone(), message: 'No SMS' })),
  ],
  ['GET /feedback', SIGNED_IN],
  ['GET /feedback/waiting', SUPERVISORS],
  ['GET /feedback/figures', ADMINS],
  ['GET /feedback/export.csv', ADMINS],
  ['GET /feedback/{id}', SHED_SIDE, onEnquiry()],
  ['GET /feedback/{id}/screenshot', SHED_SIDE, onEnquiry()],
  [
    'PATCH /feedback/{id}',
    ['keeper', 'supervisor', 'admin'],
    onEnquiry({ status: 'closed' }),
  ],
  [
    'POST /feedback/{id}/replies',
    ['keeper', 'supervisor', 'admin'],
    onEnquiry({ message: 'Soon' }),
  ],
  ['POST /feedback/{id}/read', ['keeper'], onEnquiry()],
];

test('the table has every route', () => {
  const served = Object.entries(describeApi(server.app).paths).flatMap(
    ([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect([...new Set(ROUTES.map(([route]) => route))].sort()).toEqual(
    served.sort(),
  );
});

test.each(
  ROUTES.map(([route, allowed, prepare = () => ({})]) => [
    route,
    allowed,
    prepare,
  ]),
)('%s is for %j', async (route, allowed, prepare) => {
  const [method, template] = route.split(' ');
  const [outcomes, expected] = [{}, {}];
  for (const [name, actor] of Object.entries(actors)) {
    const { as = actor, id, query = {}, body, file } = await prepare(actor);
    const path = template.replace(/\{\w+\}/, id);
    const { status } = await (
      file
        ? as.upload(path, file, body)
        : as.call(method.toLowerCase(), path).send(body)
    ).query(query);
    outcomes[name] = status < 300 ? 'allowed' : status;
    expected[name] = allowed.includes(name)
      ? 'allowed'
      : name === 'nobody'
        ? 401
        : 403;
  }
  expect(outcomes).toEqual(expected);
});

test.each([
  ['/requests', 'shedId', ['otherKeeper', 'otherSupervisor']],
  ['/deliveries', 'shedId', ['otherKeeper', 'otherSupervisor', 'otherVendor']],
  ['/sheds', 'id', ['otherKeeper', 'otherSupervisor']],
])(
  "%s holds a shed's records for its own people and admins alone",
  async (path, field, outsiders) => {
    await Promise.all([team.delivery(), other.delivery()]);
    const sheds = async (name, query = {}) =>
      (await actors[name].all(path, query)).map((record) => record[field]);
    for (const name of outsiders) {
      expect(await sheds(name)).toContain(other.shed.id);
      expect(await sheds(name)).not.toContain(team.shed.id);
      expect(
        await sheds(
          name,
          field === 'id'
            ? { villageId: team.village.id }
            : { shedId: team.shed.id },
        ),
      ).toEqual([]);
    }
    expect(await sheds('auditor')).toEqual(
      expect.arrayContaining([team.shed.id, other.shed.id]),
    );
  },
);

test('an unknown record is a 404', async () => {
  for (const path of [
    '/requests/none',
    '/deliveries/none',
    '/deliveries/none/locations',
    '/photos/none',
    '/sheds/none',
    '/none',
  ]) {
    await team.supervisor
      .get(path)
      .expect(404, { code: 'not_found', message: 'No such record' });
  }
});
