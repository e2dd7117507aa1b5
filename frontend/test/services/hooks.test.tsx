import { act, renderHook } from '@testing-library/react-native';
import { useApiAction } from '@/hooks/useApiAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useConnection } from '@/hooks/useConnection';
import { useDraft } from '@/hooks/useDraft';
import { useOutbox, useUnconfirmed } from '@/hooks/useOutbox';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRecord } from '@/hooks/useRecord';
import { api } from '@/services/api/client';
import { onlineStore } from '@/services/api/exchange';
import { queryClient } from '@/services/cache/queries';
import { enqueue } from '@/services/outbox/outbox';
import { overlayDelivery } from '@/services/outbox/overlay';
import { signOut } from '@/services/session/auth';
import { saveSession, sessionStore } from '@/services/session/sessionStore';
import { startServices } from '@/services/start';
import { actions } from '../support/actions';
import { refusal, serve, sessionOf } from '../support/network';
import { setConnected, storedBytes, wipePhone } from '../support/phone';
import { standInServer } from '../support/standInServer';

let mockIsFocused = true;
jest.mock('expo-router', () => ({ useIsFocused: () => mockIsFocused }));

const pass = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));

let stop, count;
beforeEach(async () => {
  jest.useFakeTimers();
  wipePhone();
  mockIsFocused = true;
  count = 0;
  queryClient.clear();
  onlineStore.set(true);
  serve(({ path }) => (path === '/count' ? { body: ++count } : { body: {} }));
  await saveSession(sessionOf('asha'));
  stop = startServices();
  await pass();
});
afterEach(() => stop());

it('polls only the screen in front', async () => {
  const { result, rerender } = renderHook(() => useApiQuery('/count'));
  await pass(20_000);
  expect(result.current.data).toBe(2);
  mockIsFocused = false;
  rerender({});
  await pass(60_000);
  expect(result.current.data).toBe(2);
});

it('opens offline with a week-old list, which the next user never sees', async () => {
  const first = renderHook(() => useApiQuery('/count'));
  await pass();
  first.unmount();
  stop();
  queryClient.clear();
  sessionStore.set(undefined);
  setConnected(false);
  jest.setSystemTime(Date.now() + 7 * 86_400_000);
  stop = startServices();
  await pass();

  const { result } = renderHook(() => ({
    ...useApiQuery('/count'),
    ...useConnection(),
  }));
  expect(result.current.data).toBe(1);
  await pass();
  expect(result.current).toMatchObject({
    data: 1,
    error: null,
    isOnline: false,
  });

  await act(signOut);
  await act(() => saveSession(sessionOf('bina')));
  await pass();
  expect(result.current).toMatchObject({
    data: undefined,
    error: { code: 'network' },
  });
  expect(storedBytes('cache:')).toBe(0);
});

it('stores nothing for an admin', async () => {
  await saveSession(sessionOf('root', 'admin'));
  const { result } = renderHook(() => useApiQuery('/count'));
  await pass();
  expect([result.current.data, storedBytes('cache:')]).toEqual([1, 0]);
});

it('hides a cached record once the server refuses it', async () => {
  const { result } = renderHook(() => useApiQuery('/count'));
  await pass();
  serve(() => refusal('forbidden'));
  await pass(20_000);
  expect(result.current).toMatchObject({
    data: undefined,
    error: { code: 'forbidden' },
  });
});

it('loads a list page by page', async () => {
  serve(({ query }) => ({
    body: query.cursor
      ? { items: [query.status], nextCursor: null }
      : { items: ['first'], nextCursor: 'next' },
  }));
  const { result } = renderHook(() => usePagedQuery('/x', { status: 'open' }));
  await pass();
  act(() => result.current.loadMore());
  await pass();
  expect(result.current).toMatchObject({
    items: ['first', 'open'],
    hasMore: false,
  });
});

it('opens a record offline from its row in a list', async () => {
  const items = [{ id: 'd1', status: 'scheduled' }];
  serve(() => ({ body: { items, nextCursor: null } }));
  renderHook(() => usePagedQuery('/deliveries', { view: 'today' }));
  await pass();
  setConnected(false);
  const { result } = renderHook(() => useRecord('/deliveries', 'd1'));
  await pass();
  expect(result.current).toMatchObject({ data: items[0], error: null });

  serve(() => refusal('forbidden'));
  setConnected(true);
  await pass();
  expect(result.current.data).toBeUndefined();
});

it('makes one change of a double tap and a retry after a lost reply', async () => {
  const server = standInServer();
  serve((call) => {
    server.handle(call);
    throw new Error('lost');
  });
  const { result } = renderHook(() =>
    useApiAction((body: object, options) => api.post('/x', body, options)),
  );
  const run = () => result.current.run({ decision: 'approve' });
  await act(() => Promise.all([run(), run()]));
  expect(result.current.error?.code).toBe('network');
  serve(server.handle);
  await act(run);
  expect(server.landed).toHaveLength(1);
  await act(run);
  expect(server.landed).toHaveLength(2);
});

it('keeps a draft for its own user', async () => {
  const { result } = renderHook(() => useDraft('form', { a: '', b: '' }));
  await act(async () => {
    result.current.update({ a: 'one' });
    result.current.update({ b: 'two' });
  });
  await act(() => saveSession(sessionOf('bina')));
  expect(result.current.value).toEqual({ a: '', b: '' });
  await act(() => saveSession(sessionOf('asha')));
  expect(result.current.value).toEqual({ a: 'one', b: 'two' });
});

it('sends when the link returns, and never shows the old status meanwhile', async () => {
  const server = standInServer();
  serve(async (call) => {
    if (call.path !== '/deliveries/d1') return server.handle(call);
    const status = server.statuses.get('d1') ?? 'scheduled';
    await new Promise((resolve) => setTimeout(resolve, 3000));
    return { body: { id: 'd1', status } };
  });
  const seen = [];
  const { result } = renderHook(() => {
    const { data, loadedAt } = useApiQuery<any>('/deliveries/d1');
    const own = useUnconfirmed(loadedAt);
    const shown = data && overlayDelivery(data, own);
    const text = shown && `${shown.status} ${shown.isWaiting}`;
    if (text !== seen.at(-1)) seen.push(text);
    return { ...useOutbox(), data };
  });
  await pass(9000);
  await act(async () => {
    setConnected(false);
    await enqueue(actions.vehicle());
    await enqueue(actions.start('d1'));
  });
  await pass();
  expect(result.current.waitingCount).toBe(2);

  await act(async () => setConnected(true));
  await pass();
  expect(result.current.waitingCount).toBe(0);
  await pass(3500);
  expect(result.current.data.status).toBe('in_progress');
  expect(seen).toEqual([
    'scheduled false',
    'in_progress true',
    'in_progress false',
  ]);
});
