import { jwtDecode } from 'jwt-decode';

import { launch, settle } from './support/launch';
import { refusal, serve, sessionOf } from './support/network';
import { phone, setConnected, wipePhone } from './support/phone';
import { tap, tray, wipeTray } from './support/tray';

const mockTasks = new Map<string, () => Promise<number>>();
jest.mock('expo-task-manager', () => ({
  defineTask: (name, run) => mockTasks.set(name, run),
}));

let inbox: any[];
let calls: any[];
let beforeInboxAnswer: () => Promise<unknown>;
let stop: () => void;

function notify(userId: string) {
  const id = `n${inbox.length + 1}`;
  inbox.unshift({
    id,
    userId,
    refKind: 'delivery',
    refId: `d-${id}`,
    read: false,
  });
}

/** A new process on the same phone. */
function start() {
  mockTasks.clear();
  return {
    ...launch(),
    ...require('@/services/push/gateway'),
    ...require('@/services/push/inbox'),
  };
}

async function open(userId?: string) {
  stop?.();
  const app = start();
  if (userId) await app.saveSession(sessionOf(userId));
  else await app.loadSession();
  const messages: any[] = [];
  stop = app.pushGateway.onMessage((message) => messages.push(message));
  await wait(0);
  return { ...app, messages };
}

async function wait(ms: number) {
  await jest.advanceTimersByTimeAsync(ms);
  await settle();
}

/** The system starts the closed app for the task that it was asked to schedule. */
function wake() {
  stop();
  start();
  const [name] = tray.scheduledTasks.keys();
  return mockTasks.get(name!)!();
}

const titles = () => tray.shown.map(({ content }) => content.title);

beforeEach(() => {
  jest.useFakeTimers();
  wipePhone();
  wipeTray();
  inbox = [];
  calls = [];
  beforeInboxAnswer = async () => undefined;
  serve(async (call) => {
    calls.push(call);
    const id = jwtDecode(call.headers.Authorization!.slice(7)).sub;
    if (call.path === '/me')
      return { body: { id, role: 'vendor', ...call.body } };
    if (call.method === 'POST') return { body: {} };
    if (call.path !== '/notifications') return refusal('not_found');
    const own = inbox.filter(({ userId }) => userId === id);
    const items = own
      .slice(0, Number(call.query.limit))
      .map((item) => ({ ...item, title: `${item.id} ${call.query.language}` }));
    await beforeInboxAnswer();
    return { body: { items, unread: own.filter(({ read }) => !read).length } };
  });
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('news is shown once, in order, across polls, restarts and the background task', async () => {
  notify('asha');
  const app = await open('asha');
  expect([titles(), app.unreadStore.get()]).toEqual([[], 1]);

  notify('asha');
  notify('asha');
  await wait(45_000);
  expect(titles()).toEqual(['n2 en', 'n3 en']);
  expect([app.messages.length, app.unreadStore.get()]).toEqual([2, 3]);

  notify('asha');
  await wake();
  await wake();
  await open();
  expect(titles()).toEqual(['n2 en', 'n3 en', 'n4 en']);
});

test('the task and the open app, checking at once, show it once', async () => {
  await open('asha');
  notify('asha');
  const task = mockTasks.get([...tray.scheduledTasks.keys()][0]!)!;
  await Promise.all([task(), task(), wait(20_000)]);
  expect(titles()).toEqual(['n1 en']);
});

test('a poll is one call', async () => {
  await open('asha');
  calls = [];
  await wait(20_000);
  expect(calls.map(({ path }) => path)).toEqual(['/notifications']);
});

test('what was read on another phone is not shown', async () => {
  await open('asha');
  notify('asha');
  inbox[0].read = true;
  await wake();
  expect(titles()).toEqual([]);
});

test('the device token is registered once permission is given', async () => {
  Object.assign(tray, { permission: 'undetermined', deviceToken: 'device-1' });
  const app = await open('asha');
  expect(app.sessionStore.get().user.pushToken).toBe('device-1');
});

test('with notifications refused, the count and the messages still come', async () => {
  Object.assign(tray, {
    permission: 'undetermined',
    answer: 'denied',
    deviceToken: 'device-1',
  });
  const app = await open('asha');
  notify('asha');
  await wait(20_000);
  expect([titles(), app.messages.length, app.unreadStore.get()]).toEqual([
    [],
    1,
    1,
  ]);
  expect(app.sessionStore.get().user.pushToken).toBeUndefined();
});

test('signing out clears the tray, and a late answer never reaches the next user', async () => {
  const app = await open('asha');
  notify('asha');
  await wait(20_000);
  expect(tray.showing).toHaveLength(1);

  notify('asha');
  beforeInboxAnswer = async () => {
    beforeInboxAnswer = async () => undefined;
    await app.signOut();
    await app.saveSession(sessionOf('bina'));
  };
  await wait(20_000);
  expect(app.sessionStore.get().user.id).toBe('bina');
  expect([tray.showing, app.messages.length, app.unreadStore.get()]).toEqual([
    [],
    1,
    0,
  ]);
});

test('the task works on a locked phone, in the chosen language, and sends the outbox', async () => {
  const app = await open('asha');
  setConnected(false);
  await app.enqueue({
    kind: 'status',
    status: 'in_progress',
    deliveryId: 'd1',
    label: { shed: { name: 'Kamdhenu' } },
  });
  phone.storage.set('language', 'gu');
  phone.isLocked = true;
  notify('asha');
  expect(await wake()).toBe(2);

  setConnected(true);
  expect(await wake()).toBe(1);
  expect(titles()).toEqual(['n1 gu']);
  expect(
    calls.filter(({ path }) => path === '/deliveries/d1/status'),
  ).toHaveLength(1);
});

test('the task calls nobody once signed out', async () => {
  await (await open('asha')).signOut();
  await wait(0);
  calls = [];
  expect(await wake()).toBe(1);
  expect(calls).toEqual([]);
});

test('the tap that launches the app is passed on once', async () => {
  await open('asha');
  notify('asha');
  await wake();
  tap(tray.shown[0]);
  expect((await open()).messages).toEqual([
    {
      event: 'tapped',
      notification: {
        id: 'n1',
        userId: 'asha',
        refKind: 'delivery',
        refId: 'd-n1',
      },
    },
  ]);
  expect((await open()).messages).toEqual([]);
});
