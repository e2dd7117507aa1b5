import { actions } from './support/actions';
import { settle } from './support/launch';
import { sessionOf } from './support/network';
import { phone, takePicture, wipePhone } from './support/phone';
import { locate, resetSensors, sensors } from './support/sensors';
import { launchVendor, serveTrips, shed } from './support/trips';

let app;
let server;
let close: () => void;

async function open() {
  app = launchVendor();
  close = app.watchTrips();
  await settle();
}

async function setOut(...ids: string[]) {
  await app.setTrips(ids.map((id) => ({ id, shed })));
  await app.askForLocation('always');
  await settle();
}

/** The process dies, and the system starts another for the task alone. */
async function kill() {
  close();
  await settle();
  app = launchVendor();
}

/** A sample every 5 seconds. */
async function drive(seconds: number, metresPerSecond: number, from = 0) {
  for (let second = 5; second <= seconds; second += 5) {
    await jest.advanceTimersByTimeAsync(5000);
    await locate(from + second * metresPerSecond);
    await settle();
  }
}

const isGpsOn = () => sensors.runningTasks.size + sensors.watchers.size > 0;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T06:00:00Z') });
  wipePhone();
  resetSensors();
  server = serveTrips(['a', 'b']);
  await launchVendor().saveSession(sessionOf('vendor'));
  await open();
});

afterEach(() => {
  close();
  jest.useRealTimers();
});

test("the app's entry defines both background tasks before any screen", () => {
  jest.resetModules();
  sensors.definedTasks.clear();
  let definedFirst;
  jest.doMock(
    'expo-router/entry',
    () => void (definedFirst = [...sensors.definedTasks.keys()]),
  );
  require(`../${require('../package.json').main}`);
  expect(definedFirst).toEqual(['trip-location', expect.any(String)]);
});

test('with the app closed and the phone locked, a point goes every 60 s or 100 m', async () => {
  expect(isGpsOn()).toBe(false);
  await setOut('a');
  expect([...sensors.runningTasks.values()]).toMatchObject([
    {
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Delivery on the way' },
    },
  ]);
  await kill();
  phone.isLocked = true;

  await drive(185, 0);
  expect(server.pointsOf('a')).toHaveLength(4);
  await drive(60, 11);
  expect(server.pointsOf('a')).toHaveLength(4 + 6);
  expect(server.landed).toHaveLength(5);
});

test('points made with no signal outlast a restart, and go to every delivery that is out', async () => {
  await setOut('a', 'b');
  phone.isConnected = false;
  await drive(90, 11);
  await kill();
  await drive(95, 11, 990);
  expect(server.points.size).toBe(0);

  phone.isConnected = true;
  await drive(10, 0, 2035);
  expect(server.pointsOf('a')).toHaveLength(19);
  expect(server.pointsOf('b')).toHaveLength(19);
});

test('a mocked position is passed on as one', async () => {
  await setOut('a');
  await locate(0, { mocked: true });
  expect(server.landed[0].body.points).toEqual([
    {
      lat: 22.75,
      lng: 72.68,
      accuracy: 12,
      recordedAt: '2027-03-01T06:00:00.000Z',
      mocked: true,
    },
  ]);
});

describe('tracking stops', () => {
  beforeEach(() => setOut('a', 'b'));

  test('when the last delivery is delivered, whatever a stale list says', async () => {
    await app.updateTrip('a', { isOver: true });
    await settle();
    expect(isGpsOn()).toBe(true);
    await app.updateTrip('b', { isOver: true });
    await setOut('a', 'b');
    expect(isGpsOn()).toBe(false);
  });

  test('on a cancellation, with the app closed too', async () => {
    await kill();
    await drive(10, 0);
    server.statuses.set('a', 'cancelled').set('b', 'cancelled');
    await drive(305, 0);
    expect(isGpsOn()).toBe(false);
  });

  test('on sign-out', async () => {
    await app.signOut();
    close();
    await settle();
    expect(isGpsOn()).toBe(false);
  });

  test('after 12 hours, and reopening does not start it again', async () => {
    await kill();
    jest.setSystemTime(Date.now() + 12 * 3_600_000 - 10_000);
    await drive(5, 0);
    expect(isGpsOn()).toBe(true);
    await drive(5, 100);
    expect(isGpsOn()).toBe(false);
    expect(server.pointsOf('a')).toHaveLength(1);

    await open();
    await setOut('a', 'b');
    expect(isGpsOn()).toBe(false);
  });
});

test('tracking resumes on reopening after the system ended it, with no signal', async () => {
  await setOut('a');
  await kill();
  sensors.runningTasks.clear();
  phone.isConnected = false;
  await open();
  expect(app.trackingModeStore.get()).toBe('background');
  expect(isGpsOn()).toBe(true);
});

test.each([
  [
    'background permission is denied',
    () => (sensors.answers.background = 'denied'),
  ],
  ['the service cannot start', () => (sensors.canStartService = false)],
])('when %s, only the open app tracks', async (_, arrange) => {
  arrange();
  await setOut('a');
  expect(app.trackingModeStore.get()).toBe('foreground');
  await drive(65, 0);
  await app.flushOutbox();
  expect(server.pointsOf('a')).toHaveLength(2);
  await kill();
  expect(isGpsOn()).toBe(false);
});

test.each([
  ['denied', () => (sensors.answers.foreground = 'denied')],
  ['off', () => (sensors.isLocationOn = false)],
])(
  'with location %s nothing runs, until Settings puts that right',
  async (access, arrange) => {
    arrange();
    await setOut('a');
    expect(app.locationAccessStore.get()).toBe(access);
    expect(isGpsOn()).toBe(false);

    sensors.isLocationOn = true;
    sensors.permissions = { foreground: 'granted', background: 'granted' };
    await drive(20, 0);
    expect(server.pointsOf('a')).toHaveLength(1);
  },
);

test('the task and the open app use the outbox at once, on lost replies, and lose and repeat nothing', async () => {
  let count = 0;
  server = serveTrips(['a'], async () => {
    await settle();
    if (++count % 3 === 0) throw new Error('The reply was lost');
  });
  await setOut('a');
  const screen = app;
  const task = launchVendor();

  for (let minute = 1; minute <= 12; minute++) {
    jest.setSystemTime(Date.now() + 60_000);
    const file = await screen.keepFile(takePicture(`photo ${minute}`));
    await Promise.all([
      locate(minute * 500),
      screen.enqueue(actions.photo(`other ${minute}`, file)).then(() => {
        server.statuses.set(`other ${minute}`, 'out_for_delivery');
        return screen.flushOutbox();
      }),
    ]);
  }
  for (let round = 0; round < 6; round++)
    await Promise.all([screen.sendNow(), task.sendNow()]);

  expect(server.pointsOf('a')).toHaveLength(12);
  const photos = server.landed
    .filter(({ path }) => path === '/photos')
    .map(({ body }) => body.file);
  expect(photos.sort()).toEqual(
    Array.from({ length: 12 }, (_, index) => `photo ${index + 1}`).sort(),
  );
  expect(
    (await screen.readEntries('vendor')).filter(
      ({ state }) => state !== 'sent',
    ),
  ).toEqual([]);
  expect(phone.files.size).toBe(0);
});
