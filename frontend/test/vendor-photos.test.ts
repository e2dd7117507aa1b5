import {
  jpegOf,
  likeness,
  photographBill,
  photographFodder,
} from './support/codec';
import { settle } from './support/launch';
import { sessionOf } from './support/network';
import { phone, wipePhone } from './support/phone';
import { locate, resetSensors } from './support/sensors';
import { launchVendor, serveTrips, shed } from './support/trips';

jest.mock('expo-image-manipulator', () => require('./support/codec'));

const delivery = { id: 'a'.repeat(36), shed };
const fix = { lat: 22.7501, lng: 72.6802, mocked: true };

const pictures = new Map<string, string>();
let uris;
let app;
let server;

beforeAll(async () => {
  uris = { bill: await photographBill(), fodder: await photographFodder() };
  phone.files.forEach((content, uri) => pictures.set(uri, content));
});

beforeEach(async () => {
  wipePhone();
  resetSensors();
  phone.files = new Map(pictures);
  server = serveTrips([delivery.id]);
  app = launchVendor();
  await app.saveSession(sessionOf('vendor'));
});

afterEach(() => jest.useRealTimers());

const kept = () =>
  [...phone.files.keys()].filter((uri) => uri.startsWith('file:///documents'));

test("a bill's small print survives shrinking, and the photo leaves the cache and outlasts a restart", async () => {
  await app.queueProofPhoto(delivery, 'bill', uris.bill, fix);
  expect([...phone.files.keys()]).toEqual([uris.fodder, ...kept()]);

  await launchVendor().flushOutbox();
  const [{ body }] = server.landed;
  expect(body).toMatchObject({
    kind: 'bill',
    lat: '22.7501',
    lng: '72.6802',
    mocked: 'true',
  });
  expect(body.file.length).toBeLessThanOrEqual(250_000);
  const shrunk = await likeness(
    jpegOf(pictures.get(uris.bill)!),
    jpegOf(body.file),
  );
  expect(shrunk).toMatchObject({ width: 1200, height: 1600 });
  expect(shrunk.likeness).toBeGreaterThan(0.9);
  expect(kept()).toEqual([]);
});

test('a photo that cannot be stored says so, and leaves no file behind', async () => {
  phone.storage.set('other', 'x'.repeat(6 * 1024 * 1024));
  await expect(
    app.queueProofPhoto(delivery, 'bill', uris.bill, fix),
  ).rejects.toMatchObject({ code: 'storage' });
  expect(kept()).toEqual([]);
});

test("an hour's trip at 60 km/h, with the app open and two photos, sends at most 600 KB", async () => {
  jest.useFakeTimers();
  const stops = [
    app.watchTrips(),
    require('@/services/push/inbox').watchInbox(() => undefined),
  ];
  await app.setTrips([delivery]);
  await app.askForLocation('always');
  await settle();
  for (let second = 0; second < 3600; second += 3) {
    await jest.advanceTimersByTimeAsync(3000);
    await locate((second * 60_000) / 3600 + second / 100);
  }
  // One at the start, and one every 18 seconds.
  expect(
    server.calls.filter(({ path }) => path === '/notifications'),
  ).toHaveLength(201);
  stops.forEach((stop) => stop());
  jest.useRealTimers();
  for (const kind of ['fodder', 'bill'])
    await app.queueProofPhoto(delivery, kind, uris[kind], fix);
  await app.queueTrail();
  expect(await app.flushDelivery(delivery.id)).toEqual([]);

  // A call's first line and headers, with a real token, and a form's boundaries.
  const overhead = ({ path }) => (path === '/photos' ? 1500 : 520);
  const bytes = server.calls.reduce(
    (sum, call) =>
      sum + overhead(call) + JSON.stringify(call.body ?? '').length,
    0,
  );
  expect(server.pointsOf(delivery.id).length).toBeGreaterThan(400);
  expect(server.landed.filter(({ path }) => path === '/photos')).toHaveLength(
    2,
  );
  expect(bytes).toBeLessThanOrEqual(600_000);
});
