import NetInfo from '@react-native-community/netinfo';
import {
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import fc from 'fast-check';
import { Image, Text } from 'react-native';
import { withoutSecrets } from '#rules/feedback';
import { AskAboutThis } from '@/components/feedback/AskAboutThis';
import { HiddenFromScreenshots } from '@/components/feedback/HiddenFromScreenshots';
import { ReportForm } from '@/components/feedback/ReportForm';
import { queryClient } from '@/services/cache/queries';
import { boxOf } from '@/services/feedback/marks';
import { chooseLanguage } from '@/services/language';
import { saveSession } from '@/services/session/sessionStore';
import { startServices } from '@/services/start';
import { refusal, serve, sessionOf } from './support/network';
import { phone, takePicture, wipePhone } from './support/phone';

// In these stand-ins a picture's content is words that say what it shows.
const mockCaptureScreen = jest.fn();
const mockCaptureView = jest.fn();
jest.mock('react-native-view-shot', () => ({
  captureScreen: () => mockCaptureScreen(),
  captureRef: () => mockCaptureView(),
}));
jest.mock('expo-image-manipulator', () => {
  const { phone, takePicture } = require('./support/phone');
  const manipulate = (uri) => ({
    renderAsync: async () => ({
      width: 400,
      height: 800,
      saveAsync: async () => ({ uri: takePicture(phone.files.get(uri)) }),
    }),
  });
  return { SaveFormat: {}, ImageManipulator: { manipulate } };
});
jest.mock('expo-device', () => ({
  manufacturer: 'Xiaomi',
  modelName: 'Redmi 9A',
  osName: 'Android',
  osVersion: '10',
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'denied' }) },
}));

const press = async (label) =>
  fireEvent.press(await screen.findByLabelText(label));

let calls, stop;

async function open(initialUrl) {
  wipePhone();
  chooseLanguage('en');
  calls = [];
  const session = sessionOf(`vendor ${Math.random()}`);
  serve((call) => {
    if (call.path === '/me') return { body: session.user };
    if (call.method === 'GET') return refusal('not_found');
    calls.push(call);
    return {
      body: { id: 'r1', reference: 'F-1001', storageKey: 'key', ...call.body },
    };
  });
  Object.assign(NetInfo, { fetch: async () => ({ type: 'cellular' }) });
  await saveSession(session);
  stop = startServices();
  renderRouter(
    {
      index: () => (
        <>
          <HiddenFromScreenshots>
            <Text>482913</Text>
          </HiddenFromScreenshots>
          <AskAboutThis deliveryId="d1" />
        </>
      ),
      'feedback/enquiry': () => <ReportForm kind="enquiry" />,
      'feedback/bug': () => <ReportForm kind="bug" />,
    },
    { initialUrl },
  );
}

afterEach(() => {
  stop?.();
  queryClient.clear();
});

const drawn = (style) => JSON.stringify(screen.toJSON()).includes(style);

test('the phone captures with the code covered, and sends only the blacked-out picture', async () => {
  mockCaptureScreen.mockImplementation(async () =>
    takePicture(
      drawn('"opacity":0}') ? 'screen, code covered' : 'screen, code showing',
    ),
  );
  mockCaptureView.mockImplementation(async () =>
    takePicture(drawn('"backgroundColor":"black"') ? 'blacked out' : 'bare'),
  );
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, give: any) => give(400, 800));
  const kept = () =>
    [...phone.files]
      .filter(([uri]) => uri.includes('outbox'))
      .map(([, content]) => content);

  await open('/');
  expect(drawn('"opacity":0}')).toBe(false);
  await press('Ask about this');
  await press('Add the screen I was on');
  await press('Draw or black out');
  expect(kept()).toEqual(['screen, code covered']);

  const easel = screen.UNSAFE_root.findAll(
    ({ props }) => props.onLayout && props.style?.overflow === 'hidden',
  ).at(-1);
  fireEvent(easel, 'layout', {
    nativeEvent: { layout: { width: 200, height: 400 } },
  });
  await press('Black out');
  fireEvent(screen.getByLabelText('Picture to draw on'), 'responderGrant', {
    nativeEvent: { pageX: 60, pageY: 160, locationX: 50, locationY: 50 },
  });
  await press('Save');
  await waitFor(() => expect(kept()).toEqual(['blacked out']));

  fireEvent.press(screen.getByText('Wrong quantity'));
  await press('Send');
  await screen.findByText('F-1001');
  expect(calls).toMatchObject([
    { path: '/photos', body: { file: 'blacked out' } },
    { path: '/feedback', body: { deliveryId: 'd1', screenshotKey: 'key' } },
  ]);
});

test("a bug carries the phone's model and permissions", async () => {
  await open('/feedback/bug');
  fireEvent.press(await screen.findByText('Camera problem'));
  await press('See what is sent');
  expect(screen.getByText('Xiaomi Redmi 9A')).toBeTruthy();
  await press('Send');
  await screen.findByText('Sent');
  expect(calls[0].body.diagnostics).toMatchObject({
    device: 'Xiaomi Redmi 9A',
    os: 'Android 10',
    camera: 'denied',
    network: 'cellular',
  });
});

const SEEDED = { seed: 7, numRuns: 200 };

test('a black-out covers all that the thumb crossed, in any direction', () => {
  const at = fc.double({ min: -50, max: 900, noNaN: true });
  const point = fc.record({ x: at, y: at });
  fc.assert(
    fc.property(point, point, (from, to) => {
      const box = boxOf(
        { tool: 'box', points: [from, to] },
        { width: 400, height: 800 },
      );
      return [from, to].every(
        ({ x, y }) =>
          x >= box.x - 1e-9 &&
          x <= box.x + box.width &&
          y >= box.y - 1e-9 &&
          y <= box.y + box.height,
      );
    }),
    SEEDED,
  );
});

test('no code or position survives in the text of an error', () => {
  const secret = fc.oneof(
    fc.stringMatching(/^\d{6}$/),
    fc
      .double({ min: 8, max: 97, noNaN: true })
      .map((degrees) => degrees.toFixed(4)),
  );
  fc.assert(
    fc.property(
      fc.string(),
      secret,
      fc.string(),
      (before, hidden, after) =>
        !withoutSecrets(before + hidden + after).includes(hidden),
    ),
    SEEDED,
  );
});
