import AxeBuilder from '@axe-core/playwright';
import { button, tab } from './support/controls';
import { expect, goOffline, test } from './support/fixtures';

const codeField = (page) => page.getByLabel('Code from the SMS');

async function askForCode(page, phone) {
  await page.getByLabel('Mobile number').fill(phone);
  await button(page, 'Send code').click();
}

async function signIn(page, server, phone) {
  await codeField(page).fill(
    await server.codeSentBy(phone, () => askForCode(page, phone)),
  );
}

test('the first launch asks for a language, once', async ({ openApp }) => {
  const page = await openApp(null, '/', { language: null });
  await button(page, 'ગુજરાતી').click();
  await expect(page.getByLabel('મોબાઇલ નંબર')).toBeVisible();
  await page.goto('/app/');
  await expect(page.getByLabel('મોબાઇલ નંબર')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test("signing in opens the role's own tabs, and signing out closes them", async ({
  openApp,
  server,
  team,
}) => {
  const page = await openApp(null);
  await signIn(page, server, team.vendor.user.phone);
  await expect(tab(page, 'Vehicles')).toBeVisible();
  await page.goto('/app/supervisor/approvals');
  await expect(page).toHaveURL(/\/app\/vendor$/);

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL(/\/sign-in$/);
});

test('a short number, an unknown one and no signal each say what to do', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await askForCode(page, '98765');
  await expect(page.getByLabel('Mobile number')).toHaveAccessibleDescription(
    'Enter a 10-digit mobile number',
  );

  await askForCode(page, '6000000001');
  await expect(
    page.getByText('Account not registered; contact your supervisor'),
  ).toBeVisible();

  await goOffline(page);
  await button(page, 'Send code').click();
  await expect(page.getByText('Check your signal and try again')).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toHaveValue('6000000001');
});

test('a wrong code is refused, and a new one works in Gujarati digits', async ({
  openApp,
  server,
  team,
}) => {
  const { phone } = team.keeper.user;
  const page = await openApp(null);
  const first = await server.codeSentBy(phone, () => askForCode(page, phone));
  await codeField(page).fill(first === '000000' ? '111111' : '000000');
  await expect(page.getByText('This code is wrong or too old')).toBeVisible();

  const second = await server.codeSentBy(phone, () =>
    button(page, 'Send a new code').click(),
  );
  await codeField(page).fill(
    second.replace(/\d/g, (digit) => '૦૧૨૩૪૫૬૭૮૯'[digit]),
  );
  await expect(tab(page, 'New request')).toBeVisible();
});

test('an expired token returns to sign-in, with the number kept', async ({
  openApp,
  server,
  team,
}) => {
  const { phone } = team.supervisor.user;
  const page = await openApp(null);
  await signIn(page, server, phone);
  await expect(tab(page, 'Approvals')).toBeVisible();

  await page.clock.setSystemTime(server.now().getTime() + 31 * 86_400_000);
  await page.reload();
  await expect(page.getByLabel('Mobile number')).toHaveValue(phone);
});

test('a language chosen offline shows at once and reaches the profile later', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.supervisor, '/', {
    viewport: { width: 320, height: 640 },
  });
  await button(page, 'Menu').click();
  await page.waitForLoadState('networkidle');
  await goOffline(page);

  await button(page.getByRole('dialog'), 'Settings').click();
  await page.getByRole('radio', { name: 'ગુજરાતી' }).click();
  await button(page, 'પાછા જાઓ').click();
  await expect(tab(page, 'ગૌશાળા')).toBeInViewport({ ratio: 1 });
  const saved = async () => (await team.supervisor.get('/me')).body.language;
  expect(await saved()).toBe('en');

  await page.context().setOffline(false);
  await expect.poll(saved).toBe('gu');
});

test('a screen whose file never came says so, and opens once it can', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/../health');
  await page.route('**/settings-*.js', (route) => route.abort());
  await page.goto('/app/settings');
  const notice = page.getByText('This screen has not loaded');
  await expect(notice).toBeVisible();
  await page.getByRole('button', { name: 'Go to the start' }).click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();

  const openSettings = async () => {
    await page.getByRole('button', { name: 'Menu' }).click();
    await page.getByRole('button', { name: 'Settings' }).click();
  };
  await openSettings();
  await expect(notice).toBeVisible();
  await page.unroute('**/settings-*.js');
  await page.getByRole('button', { name: 'Try again' }).click();
  await openSettings();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
