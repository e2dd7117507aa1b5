import AxeBuilder from '@axe-core/playwright';
import { ok } from '../backend/test/support/actor';
import { errors as gu } from '../frontend/src/locales/gu/errors';
import { button, tab, radio } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  chooseDay,
  dialog,
  fillFodder,
  quantityField,
  text,
} from './support/requests';

const send = (page) => button(page, 'Send request').click();

test('check 1: a new shed user sees "No requests yet" and a New request button', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/shed');
  await tab(page, 'Requests').click();
  await expect(text(page, 'No requests yet')).toBeVisible();
  await button(page, 'New request').click();
  await expect(button(page, 'Start date: Tomorrow · Tue, 2 Mar')).toBeVisible();
});

test('check 2: 50 kg of Bajra on alternate days, 1 to 7, previews 1, 3, 5, 7 and is Pending', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/shed/new');
  await fillFodder(page, 'Bajra', '50');
  await radio(page, 'Alternate Days').click();
  await chooseDay(page, 'Start date', 'Mon, 1 Mar 2027');
  await chooseDay(page, 'End date', 'Sun, 7 Mar 2027');
  await expect(text(page, 'March 2027: 1, 3, 5, 7')).toBeVisible();
  await expect(page.getByRole('img', { name: /, delivery$/ })).toHaveText([
    '1',
    '3',
    '5',
    '7',
  ]);
  await expect(text(page, '50 kg x 4 deliveries = 200 kg')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await send(page);
  await expect(button(page, 'Withdraw')).toBeVisible();
  await expect(text(page, 'Pending')).toBeVisible();
  const requests = await team.keeper.all('/requests');
  expect(requests).toMatchObject([
    {
      quantity: 50,
      unit: 'kg',
      frequency: 'alternate',
      startDate: '2027-03-01',
      endDate: '2027-03-07',
    },
  ]);
  await expect(page).toHaveURL(new RegExp(`/requests/${requests[0].id}$`));

  await button(page, 'Back').click();
  await expect(button(page, /Bajra · 50 kg.*Pending/)).toBeVisible();
  await tab(page, 'New request').click();
  await expect(quantityField(page)).toHaveValue('');
  await expect(quantityField(page)).toBeInViewport();
});

test('check 3: Custom with no weekday shows an error and saves nothing', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/shed/new');
  await fillFodder(page, 'Bajra', '50');
  await radio(page, 'Custom').click();
  await send(page);
  await expect(text(page, 'Choose at least one weekday')).toBeInViewport();

  await page.getByRole('checkbox', { name: 'Fri' }).click();
  await send(page);
  await expect(text(page, 'No delivery dates in this range')).toBeInViewport();
  await expect(quantityField(page)).toHaveValue('50');
  expect(await team.keeper.all('/requests')).toEqual([]);
});

test('a bad quantity is brought into view, and the draft survives a restart', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/shed/new');
  await fillFodder(page, 'Jowar', '1,5');
  await page.getByLabel('Note').fill('Back gate');
  await send(page);
  await expect(
    text(page, 'Enter a number, such as 50 or 2.5'),
  ).toBeInViewport();

  await page.reload();
  await expect(quantityField(page)).toHaveValue('1,5');
  await expect(page.getByLabel('Note')).toHaveValue('Back gate');
  await button(page, 'Clear the form').click();
  await button(dialog(page), 'Clear the form').click();
  await expect(quantityField(page)).toHaveValue('');
});

test('an overlap and a large quantity warn without blocking', async ({
  openApp,
  team,
}) => {
  await team.schedule({ endDate: '2027-03-03' });
  const page = await openApp(team.keeper, '/shed/new');
  await fillFodder(page, 'Bajra', '2,001');
  await expect(text(page, /already asked.*1 Mar to 3 Mar/)).toBeVisible();
  await expect(text(page, /more than 50 kg per animal/)).toBeVisible();
  await send(page);
  await expect(text(page, '2,001 kg x 1 delivery = 2,001 kg')).toBeVisible();
  await expect(button(page, 'Withdraw')).toBeVisible();
});

test("in Gujarati, the server's problem shows beside its field, and Gujarati digits are read", async ({
  openApp,
  server,
  team,
}) => {
  const retired = await server.create('fodder-types', {
    nameEn: 'Rajko',
    nameGu: 'રજકો',
    category: 'green',
    defaultUnit: 'kg',
  });
  const page = await openApp(team.keeper, '/shed/new', { language: 'gu' });
  const fodder = page.getByRole('combobox', { name: 'ઘાસચારો' });
  const quantity = page.getByLabel('એક ડિલિવરીનો જથ્થો');
  await fodder.selectOption(retired.id);
  await quantity.fill('૧૨.૫');
  const admin = await server.admin();
  await ok(admin.patch(`/admin/fodder-types/${retired.id}`, { active: false }));

  await button(page, 'વિનંતી મોકલો').click();
  await expect(fodder).toHaveAccessibleDescription(gu.field.inactive);
  await expect(fodder).toBeInViewport();
  await expect(quantity).toHaveValue('૧૨.૫');

  await fodder.selectOption(team.fodder.Makai.id);
  await button(page, 'વિનંતી મોકલો').click();
  await expect(button(page, 'પાછી ખેંચો')).toBeVisible();
  expect(await team.keeper.all('/requests')).toMatchObject([
    { quantity: 12.5, unit: 'kg' },
  ]);
});

test('a pending request is edited, withdrawn and asked for again', async ({
  openApp,
  team,
}) => {
  const { id } = await team.request({ endDate: '2027-03-03', note: 'Early' });
  const page = await openApp(team.keeper, '/shed/requests?status=pending');
  await button(page, /Bajra · 50 kg/).click();
  await button(page, 'Edit').click();
  await quantityField(page).fill('75');
  await page.getByRole('textbox', { name: 'Note' }).fill('');
  await expect(text(page, /already asked/)).toBeHidden();
  await button(page, 'Save changes').click();
  await expect(text(page, 'Request edited')).toBeVisible();
  await expect(text(page, '75 kg x 3 deliveries = 225 kg')).toBeVisible();

  await button(page, 'Withdraw').click();
  await button(dialog(page), 'Withdraw').click();
  await expect(text(page, 'Withdrawn')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  expect(await ok(team.keeper.get(`/requests/${id}`))).toMatchObject({
    status: 'withdrawn',
    note: '',
  });

  await button(page, 'Request again').click();
  await expect(quantityField(page)).toHaveValue('75');
  await expect(text(page, 'March 2027: 2, 3, 4')).toBeVisible();
  await expect(page).toHaveURL(/\/shed\/new$/);

  await tab(page, 'Requests').click();
  await radio(page, 'Pending').click();
  await expect(text(page, 'No requests with this status')).toBeVisible();
  await radio(page, 'Withdrawn').click();
  await expect(button(page, /Bajra · 75 kg/)).toBeVisible();
});

test('asking again for a weekly request carries on from its end, on the same weekday', async ({
  openApp,
  team,
}) => {
  const weekly = { frequency: 'weekly', endDate: '2027-03-09' };
  const [{ requestId }] = await team.schedule(weekly);
  const page = await openApp(team.keeper, `/shed/new?again=${requestId}`);
  await expect(text(page, 'March 2027: 15, 22')).toBeVisible();
});
