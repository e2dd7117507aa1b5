import { test as base, expect } from '@playwright/test';
import { ServerProcess } from '../../backend/test/support/server-process';
import { SmsGateway } from '../../backend/test/support/sms-gateway';
import { emptyStorage } from '../../backend/test/support/storage';

export { expect };

/** 11:30 in India on Monday 1 March, which is still Sunday evening in the browser's zone. */
export const START = '2027-03-01T06:00:00.000Z';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

const filesOf = new WeakMap();

function watchFiles(page) {
  const files = { asked: new Set<string>(), pending: new Set() };
  filesOf.set(page, files);
  page.on('request', (call) => {
    if (!call.url().includes('/app/')) return;
    files.asked.add(call.url());
    files.pending.add(call);
  });
  for (const end of ['requestfinished', 'requestfailed'])
    page.on(end, (call) => files.pending.delete(call));
}

/** Cuts the signal, once the web build has fetched the screens that a phone's app has built in. */
export async function goOffline(page) {
  const { asked, pending } = filesOf.get(page);
  await expect
    .poll(
      () =>
        [...asked].some((url) => url.includes('not-found')) &&
        pending.size === 0,
    )
    .toBe(true);
  await page.context().setOffline(true);
}

/** The built server, in UTC, on an empty database, with its clock at START. */
async function withServer(work, settings = {}) {
  const storage = await emptyStorage();
  const server = await ServerProcess.start({
    ...storage.settings,
    ...settings,
  });
  await server.setTime(START);
  await work(server);
  await server.stop();
  await storage.remove();
}

export const test = base.extend<any, any>({
  /** Production has no samples: only the first admin and the four fodder types. */
  mode: ['trial', { option: true }],

  /** Each test has its own. Move its clock with `setTime` before opening the app. */
  server: async ({ mode }, provide) => {
    if (mode === 'trial') return withServer(provide);
    const gateway = await SmsGateway.start();
    const { codeSentBy, settings } = gateway;
    await withServer(
      (server) => provide(Object.assign(server, { codeSentBy })),
      settings,
    );
    gateway.close();
  },

  team: async ({ server }, provide) => provide(await server.newTeam()),

  /**
   * Opens the web build on a new phone in America/Los_Angeles, whose clock
   * agrees with the server's, signed in as the actor if there is one.
   * Pass another page's `context` for a second tab on the same phone.
   */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const crashes = [];

    async function newPhone({ language = 'en', ...options }) {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: PHONE,
        timezoneId: 'America/Los_Angeles',
        permissions: ['camera', 'geolocation'],
        geolocation: { latitude: 22.75, longitude: 72.68, accuracy: 10 },
        ...options,
      });
      contexts.push(context);
      await context.clock.install({ time: server.now() });
      if (language)
        await context.addInitScript(
          (chosen) => (localStorage.language ??= chosen),
          language,
        );
      return context;
    }

    await provide(
      async (actor, path = '/', { context = undefined, ...options } = {}) => {
        const page = await (context ?? (await newPhone(options))).newPage();
        watchFiles(page);
        page.on('pageerror', (error) => crashes.push(error.stack));
        if (actor) {
          await page.goto('/health');
          await page.evaluate(
            (session) => (sessionStorage.session = session),
            JSON.stringify({ token: actor.token, user: actor.user }),
          );
        }
        await page.goto(`/app${path}`);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
