import AxeBuilder from '@axe-core/playwright';
import { ok } from '../backend/test/support/actor';
import { lines } from '../backend/test/support/sheets';
import { button, field } from './support/controls';
import { DESKTOP, expect, test } from './support/fixtures';
import { choose, fill, goTo, rowOf } from './support/office';

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
}

test("a sheet's errors are listed by row and column, in the admin's language", async ({
  server,
  openApp,
}) => {
  const admin = await server.newUser('admin');
  const page = await openApp(admin, '/office/villages/import', {
    viewport: DESKTOP,
    language: 'gu',
  });
  await choose(
    page,
    lines(
      'name,district,supervisor',
      'Good,Tapi,',
      'Bad,,',
      'Worse,Tapi,9.19E+11',
    ),
    'ફાઇલ પસંદ કરો',
  );
  await expect(page.getByRole('row')).toHaveText([
    /ભૂલ/,
    /^3district[^a-z]+$/,
    /^4supervisor9.19E\+11.*આંકડા ખોવાયા/,
  ]);
  await expectAccessible(page);
  expect(await admin.all('/admin/villages', { q: 'Tapi' })).toEqual([]);
});

test('a form shows problems beside fields, keeps typing, and edits a record', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp(await server.admin(), '/office/sheds', {
    viewport: DESKTOP,
  });
  await field(page, 'Search').fill(team.shed.code);
  await expect(page.getByRole('row')).toHaveCount(2);
  await button(page, team.shed.name).click();
  await fill(page, { Name: '', Cattle: 'many' });
  await expect(field(page, 'Name')).toHaveAccessibleDescription(
    'This is required',
  );
  await expect(field(page, 'Cattle')).toHaveAccessibleDescription(
    /Enter a number/,
  );
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await button(
    page.getByRole('dialog', { name: 'Discard your changes?' }),
    'Cancel',
  ).click();
  await fill(page, { Name: 'Renamed', Cattle: '૪૫' });
  await expect(rowOf(page, team.shed.code)).toContainText(/Renamed.*Rampur45/);
  await expectAccessible(page);
});

test('deactivation says what still needs the record', async ({
  server,
  team,
  openApp,
}) => {
  const request = await team.request();
  const page = await openApp(await server.admin(), '/office/sheds');
  await field(page, 'Search').fill(team.shed.code);
  await button(
    page,
    `Deactivate ${team.shed.name} (${team.shed.code})`,
  ).click();
  await button(page, 'Deactivate').click();
  await expect(page.getByRole('alert')).toContainText(
    'Open requests still need this',
  );

  await ok(team.keeper.post(`/requests/${request.id}/withdraw`));
  await button(page, 'Deactivate').click();
  await expect(rowOf(page, team.shed.code)).toContainText('Inactive');
  await button(page, 'Menu').click();
  await goTo(page, 'Villages');
  await expect(page.getByRole('heading', { name: 'Villages' })).toBeVisible();
});

test('a read-only admin sees no edit control, and other roles no back office', async ({
  server,
  team,
  openApp,
}) => {
  const auditor = await server.newUser('admin', { readOnly: true });
  const page = await openApp(auditor, '/office/villages', {
    viewport: DESKTOP,
  });
  await expect(rowOf(page, 'Rampur').first()).toBeVisible();
  await expect(
    page
      .getByRole('main')
      .getByRole('button')
      .filter({ hasNotText: 'Show more' }),
  ).toHaveCount(0);
  await expect(await openApp(team.supervisor, '/office/users')).toHaveURL(
    /\/app\/supervisor/,
  );
});

test('signing in at /office leads back to it', async ({ server, openApp }) => {
  const { phone } = (await server.newUser('admin')).user;
  const page = await openApp(null, '/', { viewport: DESKTOP });
  await page.goto('/office');
  await field(page, 'Mobile number').fill(phone);
  const code = await server.codeSentBy(phone, () =>
    button(page, 'Send code').click(),
  );
  await page.getByLabel('Code from the SMS').fill(code);
  await expect(page).toHaveURL(/\/app\/office$/);
  await expect(page.getByRole('link', { name: 'Programme' })).toHaveAttribute(
    'aria-current',
    'page',
  );
});
