import { launch, settle } from '../support/launch';
import { refusal, serve, sessionOf } from '../support/network';
import { phone, setConnected, wipePhone } from '../support/phone';

let app;
beforeEach(async () => {
  jest.useFakeTimers();
  wipePhone();
  app = launch();
  serve(() => ({ body: sessionOf('asha') }));
  await app.signIn('+919876543210', '123456');
});

describe('the session', () => {
  it('is read by a new process, offline and with the phone locked', async () => {
    phone.isLocked = true;
    setConnected(false);
    expect((await launch().loadSession()).user.id).toBe('asha');
    expect([...phone.storage]).toEqual([]);
  });

  it.each([
    ['an offline sign-out', () => (setConnected(false), app.signOut())],
    [
      'a 401',
      () => {
        serve(() => refusal('unauthorized'));
        return app.api.get('/me').catch(() => undefined);
      },
    ],
    [
      'expiry',
      () => {
        jest.setSystemTime(Date.now() + 31 * 86_400_000);
        return app.loadSession();
      },
    ],
  ])('ends on %s, with its cache but not its drafts', async (_, end) => {
    await app.writeCache('asha', { name: '/a', data: '481516', loadedAt: 1 });
    await app.writeCache('bina', { name: '/a', data: 'hers', loadedAt: 1 });
    await app.saveDraft('asha', 'request', { note: 'kept' });
    await end();

    expect(await launch().loadSession()).toBeNull();
    expect(await app.readCache('asha')).toEqual([]);
    expect(await app.readCache('bina')).toHaveLength(1);
    expect(phone.storage.get('draft:asha:request')).toContain('kept');
  });

  it('outlasts a late 401 that answers the session before it', async () => {
    let answer;
    serve(() => new Promise((resolve) => (answer = resolve)));
    const call = app.api.get('/me').catch((error) => error.code);
    await settle();
    await app.saveSession(sessionOf('bina'));
    answer(refusal('unauthorized'));
    expect(await call).toBe('unauthorized');
    expect((await app.loadSession()).user.id).toBe('bina');
  });
});

describe('the client', () => {
  it('gives a refusal its details, and notes it without the query', async () => {
    serve(() => ({
      ...refusal('wrong_code', { attemptsLeft: 2 }),
      headers: { 'X-Request-Id': 'r1' },
    }));
    await expect(app.api.get('/x', { q: 'secret' })).rejects.toMatchObject({
      code: 'wrong_code',
      status: 422,
      attemptsLeft: 2,
      requestId: 'r1',
    });
    expect(app.recentFailedCalls()).toEqual([
      { route: 'GET /x', status: 422, requestId: 'r1' },
    ]);
  });

  it.each([
    [200, 'network'],
    [401, 'unavailable'],
    [404, 'unavailable'],
    [413, 'too_large'],
  ])("takes a proxy's %i page as %s", async (status, code) => {
    serve(() => ({ status, body: '<html>' }));
    await expect(app.api.post('/x')).rejects.toMatchObject({ code });
    expect(await app.loadSession()).not.toBeNull();
  });

  it('times out, and is offline until a call is answered', async () => {
    serve(() => new Promise(() => undefined));
    const call = app.api.get('/x').catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(20_000);
    expect([await call, app.onlineStore.get()]).toEqual(['timeout', false]);
    serve(() => ({ body: {} }));
    await app.api.get('/x');
    expect(app.onlineStore.get()).toBe(true);
  });

  it("reuses an unchanged answer, but never another user's", async () => {
    let version = 0;
    serve(({ headers }) =>
      headers['If-None-Match'] === '"same"'
        ? { status: 304 }
        : { body: { version: ++version }, headers: { ETag: '"same"' } },
    );
    expect(await app.api.get('/x')).toEqual({ version: 1 });
    expect(await app.api.get('/x')).toEqual({ version: 1 });
    await app.saveSession(sessionOf('bina'));
    expect(await app.api.get('/x')).toEqual({ version: 2 });
  });
});
