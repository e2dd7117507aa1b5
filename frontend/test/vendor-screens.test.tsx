import {
  act,
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';
import { dayOf } from '#rules/days';
import { queryClient } from '@/services/cache/queries';
import { chooseLanguage } from '@/services/language';
import { saveSession } from '@/services/session/sessionStore';
import { type Call, refusal, serve, sessionOf } from './support/network';
import { wipePhone } from './support/phone';
import { locate, resetSensors, sensors } from './support/sensors';
import { shed } from './support/trips';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate(uri: string) {
      const image = {
        width: 300,
        height: 400,
        resize: () => image,
        renderAsync: async () => image,
        saveAsync: async () => ({ uri, base64: 'small' }),
        release() {},
      };
      return image;
    },
  },
}));

const mockExtra = { hasMapsKey: false };
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    get expoConfig() {
      return { scheme: 'fodder', extra: mockExtra };
    },
  },
}));

// The first test also compiles every route.
jest.setTimeout(180_000);

let posts: Call[];
let count = 0;
const appListeners = new Set<(state: any) => void>();

async function open(status: string, route: string) {
  const delivery: any = {
    id: `delivery-${++count}`,
    status,
    shed,
    villages: { name: 'Rampur' },
    fodder: { nameEn: 'Bajra', nameGu: 'બાજરી', category: 'dry' },
    scheduledDate: dayOf(new Date()),
    quantity: 50,
    unit: 'kg',
    receivedQuantity: null,
    acceptedQuantity: null,
  };
  const session = sessionOf(`vendor-${count}`);
  serve((call) => {
    const { method, path, body, query } = call;
    if (method === 'POST') posts.push(call);
    if (path === '/me') return { body: session.user };
    if (path === '/deliveries')
      return {
        body: {
          items: query.view === 'today' ? [delivery] : [],
          nextCursor: null,
        },
      };
    if (path === '/photos') {
      delivery[`${body.kind}PhotoId`] = body.kind;
      return { body: { id: body.kind } };
    }
    if (path.endsWith('/status')) delivery.status = body.status;
    if (path.endsWith('/verify-code')) {
      if (body.code !== '123456')
        return refusal('wrong_code', { attemptsLeft: 4 });
      delivery.status = 'delivered';
    }
    return path.startsWith('/deliveries/')
      ? { body: delivery }
      : refusal('unavailable');
  });
  await saveSession(session);
  renderRouter('./frontend/src/app', {
    initialUrl: `/${route}/${delivery.id}`,
  });
  await screen.findAllByText('Gopal shed');
}

async function press(name: string) {
  await waitFor(
    () => expect(screen.getByRole('button', { name })).toBeEnabled(),
    { timeout: 5000 },
  );
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

const comeBackFromSettings = () =>
  act(async () => appListeners.forEach((listener) => listener('active')));
const shutter = () => screen.getByRole('button', { name: 'Take photo' });

beforeEach(() => {
  wipePhone();
  resetSensors();
  chooseLanguage('en');
  posts = [];
  mockExtra.hasMapsKey = false;
  jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => void appListeners.delete(listener) };
  });
});

afterEach(() => queryClient.clear());

test('a driver sets out, takes both photos and closes the delivery, which stops the GPS', async () => {
  await open('in_progress', 'deliveries');
  await press('Out for Delivery');
  await screen.findByText(
    'Your location is shared until the delivery is done.',
  );
  expect(sensors.buzzes).toEqual(['success']);

  await press('Mark Delivered');
  await press('Take the fodder photo');
  await screen.findByText('Waiting for location');
  await act(() => locate(900, { timestamp: Date.now() - 600_000 }));
  expect(shutter()).toBeDisabled();
  await act(() => locate(20));
  await press('Take photo');
  await press('Take the bill photo');
  await act(() => jest.advanceTimersByTimeAsync(31_000));
  expect(shutter()).toBeDisabled();
  await act(() => locate(30, { mocked: true }));
  await press('Take photo');

  await press('All of it: 50 kg');
  fireEvent.changeText(screen.getByLabelText('Delivery code'), '654321');
  await press('Finish delivery');
  await screen.findByText('4 attempts left');
  expect(sensors.buzzes.at(-1)).toBe('error');
  fireEvent.changeText(screen.getByLabelText('Delivery code'), '123456');
  await press('Finish delivery');
  await screen.findByText('Delivery complete');

  expect(
    posts
      .filter(({ path }) => !path.endsWith('/locations'))
      .map(({ body }) => body),
  ).toMatchObject([
    { status: 'out_for_delivery' },
    { kind: 'fodder', lat: '22.75018', file: 'picture' },
    { kind: 'bill', lat: '22.75027', mocked: 'true' },
    { code: '654321' },
    { code: '123456', receivedQuantity: 50 },
  ]);
  await waitFor(() =>
    expect(sensors.runningTasks.size + sensors.watchers.size).toBe(0),
  );
});

test('with background location denied, a banner explains and links to Settings', async () => {
  sensors.answers.background = 'denied';
  await open('in_progress', 'deliveries');
  await press('Out for Delivery');
  await screen.findByText('Keep the app open');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  sensors.permissions.background = 'granted';
  await comeBackFromSettings();
  await waitFor(() =>
    expect(screen.queryByText('Keep the app open')).toBeNull(),
  );
  expect(sensors.runningTasks.size).toBe(1);
});

test.each([
  ['camera', 'The camera is not allowed'],
  ['foreground', 'Location is not allowed'],
] as const)(
  'a denied %s permission blocks the photo and links to Settings',
  async (name, words) => {
    sensors.answers[name] = 'denied';
    await open('out_for_delivery', 'delivered');
    await press('Take the fodder photo');
    await screen.findByText(words);
    await act(() => locate(0));
    expect(shutter()).toBeDisabled();
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    sensors.permissions[name] = 'granted';
    await comeBackFromSettings();
    await act(() => locate(0));
    await press('Take photo');
    await screen.findByText('Take the bill photo');
  },
);

describe('the map', () => {
  const google = () => screen.queryByTestId('google map');
  const drawing = () => screen.queryByLabelText('Map');

  test('is drawn, with coordinates and the distance, in a build with no key', async () => {
    sensors.permissions.foreground = 'granted';
    await open('in_progress', 'deliveries');
    await waitFor(() => expect(sensors.watchers.size).toBe(1));
    await act(() => locate(2400));
    expect(screen.getByText('2.4 km from the shed')).toBeVisible();
    expect(screen.getByText('22.77158, 72.68000')).toBeVisible();
    expect([google(), drawing()]).toEqual([null, expect.anything()]);
  });

  test.each([true, false])(
    "with a key, is Google's only if it loads in time: %s",
    async (loads) => {
      mockExtra.hasMapsKey = true;
      await open('in_progress', 'deliveries');
      expect(google()).toHaveProp('provider', 'google');
      if (loads) act(() => google()!.props.onMapLoaded());
      await act(() => jest.advanceTimersByTimeAsync(10_000));
      expect([google() !== null, drawing() !== null]).toEqual([loads, !loads]);
    },
  );
});
