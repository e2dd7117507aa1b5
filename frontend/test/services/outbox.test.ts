import stored from '../fixtures/storage-format-1.json';
import { actions } from '../support/actions';
import { launch } from '../support/launch';
import { refusal, serve, sessionOf } from '../support/network';
import { phone, setConnected, takePicture, wipePhone } from '../support/phone';
import { standInServer } from '../support/standInServer';

const { vehicle, start, depart, positions, photo, feedback, request } = actions;

let app, server;
beforeEach(async () => {
  jest.useFakeTimers();
  wipePhone();
  server = standInServer();
  serve(server.handle);
  app = launch();
  await app.saveSession(sessionOf('asha'));
});

const queue = async (...list) => {
  const ids = [];
  for (const action of list) ids.push(await app.enqueue(action));
  return ids;
};
const entries = () => app.readEntries('asha');
const states = async () => (await entries()).map(({ state }) => state);
const paths = () => server.landed.map(({ path }) => path);
const picture = (content?) => app.keepFile(takePicture(content));
const failing = (matches, answer) =>
  serve((call) => (matches(call) ? answer : server.handle(call)));

it('opens and sends what format 1 stored', async () => {
  for (const [key, value] of Object.entries(stored.storage))
    phone.storage.set(key, JSON.stringify(value));
  for (const uri of stored.files) phone.files.set(uri, 'picture');
  phone.storage.set('outbox:asha:damaged', '{"format":1,');
  const draft = app.draftStore('asha', 'request');
  await app.flushOutbox();

  expect(paths().sort()).toEqual([
    '/deliveries/d1/locations',
    '/deliveries/d1/status',
    '/deliveries/d1/status',
    '/feedback',
    '/feedback/report/replies',
    '/photos',
    '/photos',
    '/requests',
    '/vehicles/truck/activate',
  ]);
  expect((await entries()).filter(({ state }) => state !== 'sent')).toEqual([
    expect.objectContaining({
      state: 'refused',
      error: expect.objectContaining({ fields: { startDate: 'in_the_past' } }),
    }),
  ]);
  expect(draft.get().value).toEqual({ quantity: '૫૦', note: 'half typed' });
});

it('uploads the retaken photo after the cache is cleared, then deletes it', async () => {
  await queue(vehicle(), start('d1'), depart('d1'));
  await queue(photo('d1', await picture('blurred')));
  await queue(photo('d1', await picture('sharp')));
  expect([...phone.files.keys()]).toEqual([
    expect.stringMatching(/^file:\/\/\/documents\/outbox\/\w+\.jpg$/),
  ]);

  expect(await launch().flushDelivery('d1')).toEqual([]);
  expect(server.landed.slice(3).map(({ body }) => body)).toEqual([
    {
      deliveryId: 'd1',
      kind: 'fodder',
      lat: '23',
      lng: '72',
      takenAt: '2027-01-06T05:30:00.000Z',
      file: 'sharp',
    },
  ]);
  expect(phone.files.size).toBe(0);
});

it('joins positions into calls of at most 500', async () => {
  await queue(vehicle(), start('d1'), depart('d1'));
  for (let batch = 0; batch < 12; batch++)
    await queue(
      positions('d1', ...Array.from({ length: 50 }, (_, n) => batch * 50 + n)),
    );
  await app.flushOutbox();
  expect(server.landed.slice(3).map(({ body }) => body.points.length)).toEqual([
    500, 100,
  ]);
});

it('lets neither refused positions nor a refused photo block the delivery', async () => {
  failing(
    ({ body }) => body.points || body.file === 'bad',
    refusal('invalid_input'),
  );
  await queue(vehicle(), start('d1'), depart('d1'), positions('d1', 1));
  await queue(photo('d1', await picture('bad')));
  expect(await app.flushDelivery('d1')).toMatchObject([
    { kind: 'photo', state: 'refused' },
  ]);
  await queue(photo('d1', await picture('good')));
  expect(await app.flushDelivery('d1')).toEqual([]);
  expect(server.landed.at(-1).body.file).toBe('good');
});

it('backs off from a stuck delivery and sends the others', async () => {
  let tries = 0;
  failing(({ path }) => path.includes('d1') && ++tries, refusal('internal'));
  await queue(vehicle(), start('d1'), depart('d1'), start('d2'), request());
  for (let second = 0; second < 60; second++) {
    await app.flushOutbox();
    jest.advanceTimersByTime(1000);
  }
  expect(tries).toBe(5);
  await queue(vehicle('van'));
  await app.flushOutbox();
  expect(await states()).toEqual([
    ...['sent', 'waiting', 'waiting'],
    ...['sent', 'sent', 'sent'],
  ]);
});

it('starts each delivery with the vehicle chosen before it, whatever the clock', async () => {
  await queue(vehicle('truck'), start('d1'));
  jest.setSystemTime(Date.now() - 3_600_000);
  await queue(vehicle('van'), start('d2'), start('d2'));
  failing(({ path }) => path.includes('d1'), refusal('internal'));
  await app.flushOutbox();
  serve(server.handle);
  await app.sendNow();
  expect(paths()).toEqual([
    '/vehicles/truck/activate',
    '/deliveries/d1/status',
    '/vehicles/van/activate',
    '/deliveries/d2/status',
  ]);
});

describe('a refused Start', () => {
  let id;
  beforeEach(async () => {
    [id] = await queue(start('d1'), depart('d1'), photo('d1', await picture()));
    await app.flushOutbox();
  });

  it('is set aside with its reason and what depends on it', async () => {
    expect(await states()).toEqual(['refused', 'held', 'held']);
    expect(
      app.overlayDelivery({ id: 'd1', status: 'scheduled' }, await entries()),
    ).toMatchObject({
      status: 'scheduled',
      isWaiting: false,
      refusals: [{ error: { code: 'vehicle_required' } }],
    });
  });

  it('can be discarded, files too', async () => {
    await app.discard(id);
    expect([phone.storage.size, phone.files.size]).toEqual([0, 0]);
  });

  it('can be retried', async () => {
    await app.submit(vehicle());
    await app.retry(id);
    expect(await app.flushDelivery('d1')).toEqual([]);
  });

  it('is replaced by a new Start, which frees the rest', async () => {
    await queue(vehicle(), start('d1'));
    expect(await app.flushDelivery('d1')).toEqual([]);
    expect(server.landed).toHaveLength(4);
  });
});

it('hands a refused request back as a draft', async () => {
  const fields = { startDate: 'in_the_past' };
  serve(() => refusal('invalid_input', { fields }));
  const outcome = await app.submit(request());
  expect(outcome).toMatchObject({ state: 'refused', error: { fields } });
  await app.takeBack(outcome.id, { name: 'request', value: { note: 'back' } });
  expect([...phone.storage.keys()]).toEqual(['draft:asha:request']);
});

it('says so when the action cannot be stored', async () => {
  phone.storage.set('filler', 'x'.repeat(6 * 1024 * 1024 - 10));
  await expect(app.enqueue(request())).rejects.toMatchObject({
    code: 'storage',
  });
});

describe('feedback', () => {
  const reports = () =>
    server.landed.filter(({ path }) => path === '/feedback');

  it('is sent with its screenshot, and gives its reference', async () => {
    expect(await app.submit(feedback(await picture()))).toMatchObject({
      state: 'sent',
      record: { reference: 'F-2' },
    });
    expect(reports()[0].body.screenshotKey).toBe('key-1');
  });

  it.each(['too_large', 'internal'] as const)(
    'keeps its text when the screenshot fails as %s',
    async (code) => {
      failing(({ path }) => path === '/photos', refusal(code));
      await queue(feedback(await picture()));
      for (let round = 0; round < 4; round++) await app.sendNow();
      expect(reports()).toHaveLength(1);
      expect(await states()).toEqual(['sent']);
    },
  );

  it('is one record when the screenshot recovers after a lost reply', async () => {
    serve((call) => {
      if (call.path === '/photos') return refusal('too_often');
      server.handle(call);
      throw new Error('lost');
    });
    await app.submit(feedback(await picture()));
    serve(server.handle);
    await app.sendNow();
    expect(reports()).toHaveLength(1);
    expect(await states()).toEqual(['sent']);
  });

  it('shows the hourly limit, which other kinds wait out', async () => {
    serve(() => refusal('too_often'));
    expect((await app.submit(feedback())).state).toBe('refused');
    expect((await app.submit(request())).state).toBe('waiting');
  });
});

it('shows an action while it waits, and after it is sent until lists catch up', async () => {
  const loadedAt = Date.now();
  const trucks = [{ id: 'van', activeDate: '2020-01-01' }, { id: 'truck' }];
  const shown = async (status, since) => {
    const own = app.unconfirmed(await entries(), since);
    const delivery = app.overlayDelivery({ id: 'd1', status }, own);
    const active = app.overlayVehicles(trucks, own).find((v) => v.activeDate);
    return [delivery.status, delivery.isWaiting, active.id];
  };
  setConnected(false);
  await queue(vehicle(), start('d1'), depart('d1'));
  await app.flushOutbox();
  const out = 'out_for_delivery';
  expect(await shown('scheduled', loadedAt)).toEqual([out, true, 'truck']);

  setConnected(true);
  await app.sendNow();
  expect(await shown('scheduled', loadedAt)).toEqual([out, false, 'truck']);
  expect(await shown('cancelled', loadedAt + 1)).toEqual([
    'cancelled',
    false,
    'van',
  ]);

  jest.setSystemTime(Date.now() + 3 * 86_400_000);
  await app.tidy('asha');
  expect(phone.storage.size).toBe(0);
});
