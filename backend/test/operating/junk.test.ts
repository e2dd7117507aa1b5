import fc from 'fast-check';
import sharp from 'sharp';
import { ok, refusal } from '../support/actor';
import { picture } from '../support/programme';
import { newInstallation, serve } from './installations';

const JUNK = [
  ...[
    null,
    true,
    -1,
    0,
    0.1234,
    2 ** 31,
    1e308,
    '',
    ' ',
    '\0',
    '\ud800',
    '🐄',
    '%',
    "'; --",
    'x'.repeat(5000),
    '__proto__',
  ],
  ...[
    '0000-00-00',
    '9999-12-31',
    '2027-02-30',
    '9999-12-31T23:59:59-23:59',
    '1000-01-01T00:00:00+23:59',
    '2027-03-01T25:00:00Z',
  ],
  ...[
    [],
    [[]],
    [null],
    [{}],
    ['a', 'a'],
    {},
    { constructor: 1 },
    { toString: 1 },
    { set: 'x' },
    { not: '' },
  ],
];
const CURSORS = [
  '[1]',
  '["a","b"]',
  '[1e300]',
  '[9007199254740991]',
  '[{},1,2]',
  '[1,"\\u0000","x"]',
].map((keys) => Buffer.from(keys).toString('base64url'));
const JUNK_BODIES = [
  '{',
  'null',
  '"text"',
  '[]',
  '{"__proto__":{"a":1}}',
  `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  `{"a":"${'x'.repeat(300_000)}"}`,
];

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

/** Values that get past validation, so that junk in one field reaches the service. */
function plausible(schema, name, context) {
  const { $ref, allOf, properties, items, type } = schema;
  if ($ref)
    return plausible(context.schemas[$ref.split('/').at(-1)], name, context);
  if (allOf)
    return Object.assign(
      {},
      ...allOf.map((part) => plausible(part, name, context)),
    );
  if (properties)
    return Object.fromEntries(
      Object.entries(properties).map(([field, part]) => [
        field,
        plausible(part, field, context),
      ]),
    );
  if (items) return [plausible(items, name.replace(/s$/, ''), context)];
  if (schema.format === 'date-time') return new Date().toISOString();
  return (
    schema.enum?.[0] ??
    context.known[name] ??
    { number: 1, boolean: true, object: {} }[type] ??
    'some text'
  );
}

test('junk on every route never causes a 500, within a 256 MB heap', async () => {
  const server = await serve(
    await newInstallation({ NODE_OPTIONS: '--max-old-space-size=256' }),
  );
  const team = await server.newTeam();
  const spare = await server.newTeam();
  const [delivery, request] = [
    await team.delivery('photographed'),
    await team.request(),
  ];
  const report = await ok(
    team.keeper.post('/feedback', {
      kind: 'enquiry',
      subject: 'Late',
      message: 'Where is it?',
      appVersion: '1',
    }),
  );
  const actors = {
    cowshed: team.keeper,
    supervisor: team.supervisor,
    vendor: team.vendor,
    admin: await server.admin(),
  };
  const ids = {
    ...{
      deliveries: delivery.id,
      requests: request.id,
      vehicles: team.vehicle.id,
      photos: delivery.billPhotoId,
      feedback: report.id,
    },
    ...{
      users: spare.keeper.id,
      villages: spare.village.id,
      sheds: spare.shed.id,
      'fodder-types': team.fodder.Gajar.id,
    },
  };
  const today = server.today();
  const known = {
    ...{
      id: delivery.id,
      deliveryId: delivery.id,
      requestId: request.id,
      shedId: team.shed.id,
      villageId: team.village.id,
      fodderTypeId: team.fodder.Bajra.id,
    },
    ...{
      vendorId: team.vendor.id,
      supervisorId: team.supervisor.id,
      phone: '7000000001',
      driverPhone: '7000000002',
      code: '123456',
    },
    ...{ startDate: today, endDate: today, from: today, to: today },
  };
  const { paths, components } = await ok(server.stranger.get('/docs-json'));
  const context = { schemas: components.schemas, known };
  const file = await picture();
  const failures = [];
  let calls = 0;

  for (const [template, operations] of Object.entries(paths)) {
    for (const [
      method,
      { description = '', parameters, requestBody },
    ] of Object.entries(operations)) {
      if (template === '/auth/sign-out') continue;
      const roles = Object.keys(actors).filter((role) =>
        description.includes(role),
      );
      const path = template
        .replace(/([\w-]+)\/\{id\}/, (_, kind) => `${kind}/${ids[kind] ?? 'x'}`)
        .replace('{kind}', 'villages');
      const send = async (label, shape, to = path) => {
        const actor = actors[roles[calls++ % roles.length]] ?? server.stranger;
        const { status } = await shape(
          actor.call(method, to).set('Idempotency-Key', String(calls)),
        );
        if (status >= 500)
          failures.push(`${method} ${template}: ${label.slice(0, 80)}`);
      };

      const queries = parameters.filter(
        (parameter) => parameter.in === 'query',
      );
      const required = Object.fromEntries(
        queries
          .filter((each) => each.required)
          .map(({ name, schema }) => [name, plausible(schema, name, context)]),
      );
      for (const { name } of queries) {
        for (const value of [
          ...JUNK.map(asText),
          ['a', 'b'],
          ...(name === 'cursor' ? CURSORS : []),
        ]) {
          await send(`?${name}=${value}`, (call) =>
            call.query({ ...required, [name]: value }),
          );
        }
      }
      for (const id of template.includes('{')
        ? ['%00', '%E0%A4', '%F0%9F%90%84', 'constructor', 'x'.repeat(3000)]
        : []) {
        await send(id, (call) => call, template.replace(/\{\w+\}/, id));
      }
      if (method === 'get') continue;

      await send('no body', (call) => call);
      for (const body of JUNK_BODIES)
        await send(body, (call) => call.type('json').send(body));
      for (const type of [
        'multipart/form-data',
        'multipart/form-data; boundary=b',
        'application/json; charset=x',
      ]) {
        await send(type, (call) =>
          call
            .set('Content-Type', type)
            .send(
              '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
            ),
        );
      }
      const [[type, { schema }] = ['', { schema: { properties: {} } }]] =
        Object.entries(requestBody?.content ?? {});
      const { file: isUpload, ...fields } = plausible(schema, '', context);
      for (const name of Object.keys(fields)) {
        for (const value of JUNK) {
          await send(`${name}: ${JSON.stringify(value)}`, (call) =>
            isUpload
              ? call
                  .field({ ...fields, [name]: asText(value) })
                  .attach('file', file, 'a.jpg')
              : call.type(type).send({ ...fields, [name]: value }),
          );
        }
      }
      if (isUpload)
        await send('a huge index', (call) =>
          call.field('kind[4000000000]', 'x'),
        );
      for (const bytes of isUpload
        ? fc.sample(fc.uint8Array({ maxLength: 400, size: 'max' }), {
            seed: 7,
            numRuns: 10,
          })
        : []) {
        for (const start of ['', 'PK\x03\x04', file.subarray(0, 200)]) {
          await send('junk file', (call) =>
            call
              .field(fields)
              .attach(
                'file',
                Buffer.concat([Buffer.from(start), bytes]),
                'a.xlsx',
              ),
          );
        }
      }
    }
  }

  expect(failures).toEqual([]);
  expect(calls).toBeGreaterThan(2000);
}, 300_000);

test('a 100-megapixel picture is refused before it is decoded', async () => {
  const team = await (await serve(await newInstallation())).newTeam();
  const huge = await sharp({
    create: { width: 10_000, height: 10_000, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();
  // Its header alone: decoding it would be a 400.
  expect(
    await refusal(
      team.keeper.upload('/photos', huge.subarray(0, 20_000), {
        kind: 'screenshot',
      }),
    ),
  ).toMatchObject({ status: 413, fields: { file: 'too_large' } });
});
