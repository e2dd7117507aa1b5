import { Slot } from 'expo-router';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { act } from 'react';
import { usePush } from '@/hooks/usePush';
import { queryClient } from '@/services/cache/queries';
import { LocalPushGateway } from '@/services/push/localGateway';
import { saveSession } from '@/services/session/sessionStore';
import { refusal, serve, sessionOf } from './support/network';
import { wipePhone } from './support/phone';
import { tray, wipeTray } from './support/tray';

let posted: string[];

async function signIn(role: string) {
  wipePhone();
  wipeTray();
  posted = [];
  const session = sessionOf('asha', role);
  serve(({ method, path }) => {
    if (method === 'POST') posted.push(path);
    return path === '/me' ? { body: session.user } : refusal('unavailable');
  });
  await saveSession(session);
}

async function tapAs(role: string, fields: object) {
  await signIn(role);
  const gateway = new LocalPushGateway();
  function Layout() {
    usePush(gateway);
    return <Slot />;
  }
  renderRouter({ _layout: Layout, index: () => null, '[...rest]': () => null });
  const notification = {
    id: 'n1',
    userId: 'asha',
    refId: 'x1',
    ...fields,
  };
  await act(async () => gateway.emit({ event: 'tapped', notification }));
}

afterEach(() => queryClient.clear());

test.each([
  ['cowshed', 'request', '/requests/x1'],
  ['supervisor', 'delivery', '/deliveries/x1'],
  ['vendor', 'feedback', '/feedback/x1'],
  ['vendor', 'request', '/vendor/deliveries'],
])(
  "a %s's tap on news of a %s opens %s and marks it read",
  async (role, refKind, path) => {
    await tapAs(role, { refKind });
    expect(screen).toHavePathname(path);
    expect(posted).toEqual(['/notifications/n1/read']);
  },
);

test("a tap on another user's notification opens nothing", async () => {
  await tapAs('cowshed', { refKind: 'request', userId: 'bina' });
  expect(screen).toHavePathname('/');
  expect(posted).toEqual([]);
});

test('a tap that launches the real app lands on its record', async () => {
  await signIn('supervisor');
  const data = { id: 'n1', userId: 'asha', refKind: 'delivery', refId: 'x1' };
  tray.lastTap = { notification: { request: { content: { data } } } };
  renderRouter('./frontend/src/app', { initialUrl: '/' });
  await screen.findByLabelText('Back');
  await waitFor(() => expect(screen).toHavePathname('/deliveries/x1'));
});
