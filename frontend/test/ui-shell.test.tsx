import {
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import { act } from 'react';
import { router } from 'expo-router';
import { queryClient } from '@/services/cache/queries';
import { chooseLanguage } from '@/services/language';
import { enqueue } from '@/services/outbox/outbox';
import { saveSession } from '@/services/session/sessionStore';
import { refusal, serve, sessionOf } from './support/network';
import { setConnected, wipePhone } from './support/phone';

async function openAs(role: string, initialUrl = '/') {
  wipePhone();
  chooseLanguage('en');
  const session = sessionOf(`a ${role}`, role);
  session.user.phone = '+919876543210';
  serve(({ path, method }) => {
    if (path === '/me') return { body: session.user };
    if (path === '/health') return { body: { mode: 'trial' } };
    return refusal(method === 'POST' ? 'not_today' : 'unavailable');
  });
  await saveSession(session);
  renderRouter('./frontend/src/app', { initialUrl });
  await screen.findByLabelText('Online');
}

const start = (status: 'in_progress' | 'out_for_delivery') =>
  enqueue({
    kind: 'status',
    status,
    deliveryId: 'd1',
    label: { shed: { name: 'Kamdhenu' } },
  });

afterEach(() => queryClient.clear());

test.each([
  ['cowshed', '/shed'],
  ['supervisor', '/supervisor'],
  ['vendor', '/vendor'],
])('a %s opens at %s', async (role, home) => {
  await openAs(role);
  expect(screen).toHavePathname(home);
});

test('an admin on a phone is sent to the web page', async () => {
  await openAs('admin', '/office');
  expect(
    screen.getByText('Open https://fodder.test/office in a browser', {
      exact: false,
    }),
  ).toBeTruthy();
});

test('unsent work is shown, warned of, and can be discarded once refused', async () => {
  await openAs('vendor', '/settings');
  await act(async () => {
    setConnected(false);
    await start('in_progress');
    await start('out_for_delivery');
  });
  await screen.findByLabelText('Offline, 2 to send');
  fireEvent.press(screen.getByLabelText('Sign out'));
  expect(screen.getByText(/2 items have not been sent/)).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Cancel'));

  await act(async () => {
    router.navigate('/outbox');
    setConnected(true);
  });
  await screen.findByText('A delivery can only be started on its own day.');
  expect(screen.getByText(/Held back/)).toBeTruthy();
  expect(screen.getByText('Out for Delivery')).toBeTruthy();

  fireEvent.press(screen.getByLabelText('Discard'));
  fireEvent.press(screen.getAllByLabelText('Discard').at(-1)!);
  await waitFor(() =>
    expect(screen.getByText('Everything is sent')).toBeTruthy(),
  );
});
