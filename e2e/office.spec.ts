import AxeBuilder from '@axe-core/playwright';
import { ok } from '../backend/test/support/actor';
import { Team } from '../backend/test/support/programme';
import { lines, workbook } from '../backend/test/support/sheets';
import { button } from './support/controls';
import { DESKTOP, expect, test } from './support/fixtures';

const rowOf = (page, text) => page.getByRole('row').filter({ hasText: text });
const goTo = (page, name) => page.getByRole('link', { name }).click();
const box = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Types text, presses `{ chip }`, and searches for each of `{ pick }`. */
async function fill(page, fields) {
  const form = page.getByRole('dialog');
  for (const [label, value] of Object.entries<any>(fields)) {
    if (typeof value === 'string') await box(form, label).fill(value);
    if (value.chip) await form.getByRole('radio', { name: value.chip }).click();
    for (const name of value.pick ?? []) {
      await box(form, label).fill(name);
      await form.getByRole('button', { name: new RegExp(`^${name}`) }).click();
    }
  }
  await button(form, 'Save').click();
}

async function add(page, section, fields) {
  await goTo(page, section);
  await page.getByRole('button', { name: /^Add a / }).click();
  await fill(page, fields);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function choose(page, content, label = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({
    name: 'sheet.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function importSheet(page, section, content) {
  await goTo(page, section);
  await button(page, 'Import a sheet').click();
  await choose(page, content);
  await button(page, 'Import').click();
  await expect(page.getByText('The file is imported.')).toBeVisible();
}

/** The users whose numbers end in 1, 2 and 3 take a request to a verified delivery. */
async function doCoreJob(server, prefix, fodder) {
  const supervisor = await server.signIn(`+91${prefix}1`);
  const vendor = await server.signIn(`+91${prefix}2`);
  const keeper = await server.signIn(`+91${prefix}3`);
  const [shed] = await keeper.all('/sheds');
  const [vehicle] = await vendor.all('/vehicles');
  const types = await keeper.all('/fodder-types');
  const Bajra = types.find(({ nameEn }) => nameEn === fodder);
  const team = new Team(
    server,
    supervisor,
    vendor,
    keeper,
    shed,
    null,
    vehicle,
    { Bajra },
  );
  return team.delivery('verified');
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
}

test('an admin sets a programme up by forms, and its users do the core job', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.admin(), '/', { viewport: DESKTOP });
  await add(page, 'Users', {
    Name: 'Hansa',
    'Mobile number': '97000 00001',
    Role: { chip: 'Supervisor' },
  });
  await add(page, 'Users', {
    Name: 'Desai Traders',
    'Mobile number': '૯૭૦૦૦૦૦૦૦૨',
    Role: { chip: 'Vendor' },
  });
  await add(page, 'Villages', {
    Name: 'Ambli',
    District: 'Botad',
    Supervisor: { pick: ['Hansa'] },
  });
  await add(page, 'Villages', { Name: 'Bhadra', District: 'Botad' });
  await add(page, 'Sheds', {
    Code: 'F-1',
    Name: 'Nandini',
    Villages: { pick: ['Ambli', 'Bhadra'] },
    Cattle: '1,200',
    Capacity: '1500',
    Latitude: '22.17',
    Longitude: '71.66',
    Supervisor: { pick: ['Hansa'] },
  });
  await expect(rowOf(page, 'F-1')).toContainText('Ambli, Bhadra1,200');
  await add(page, 'Users', {
    Name: 'Kanu',
    'Mobile number': '9700000003',
    Role: { chip: 'Cow shed' },
    Shed: { pick: ['Nandini'] },
  });
  await add(page, 'Fodder types', {
    'English name': 'Rajko',
    'Gujarati name': 'રજકો',
    Category: { chip: 'Green fodder' },
    'Usual unit': { chip: 'kg' },
  });
  await add(page, 'Vehicles', {
    'Vehicle number': 'GJ 33 T 1',
    Vendor: { pick: ['Desai'] },
    Type: 'Tempo',
    'Capacity (kg)': '1500',
    "Driver's name": 'Raju',
    "Driver's mobile": '9700000004',
  });

  const delivery = await doCoreJob(server, '970000000', 'Rajko');
  await page.goto(`/app/deliveries/${delivery.id}`);
  await expect(page.getByText('Verified').first()).toBeVisible();
  await expect(page.getByText('GJ 33 T 1').first()).toBeVisible();
  await page.goto(`/app/requests/${delivery.requestId}`);
  await expect(page.getByText('Completed').first()).toBeVisible();
});

test('an admin sets a programme up by import, and its users do the core job', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.admin(), '/office/users', {
    viewport: DESKTOP,
  });
  await importSheet(
    page,
    'Users',
    await workbook([
      ['Staff'],
      ['Name', 'Mobile', 'Role'],
      ['Meena', 9600000001, 'Supervisor'],
      ['Patel', 9600000002, 'Vendor'],
    ]),
  );
  await importSheet(
    page,
    'Villages',
    lines('Village;District', 'Kot;Patan', 'Der;Patan'),
  );
  await importSheet(
    page,
    'Sheds',
    lines(
      'code,name,villages,cattle,capacity,lat,lng,supervisor',
      'I-1,Surabhi,Kot; Der,40,60,23.8,72.1,9600000001',
    ),
  );
  await importSheet(
    page,
    'Users',
    lines('name,phone,role,shed', 'Jivan,9600000003,cowshed,I-1'),
  );
  await importSheet(
    page,
    'Fodder types',
    lines('name,nameGu,category,unit', 'Kadab,કડબ,dry,kg'),
  );
  const vehicles = lines(
    'vehicle no,vendor,type,capacity,driver,driver mobile',
    'GJ 24 V 7,9600000002,Truck,5000,Babu,9600000004',
  );
  await importSheet(page, 'Vehicles', vehicles);

  await choose(page, vehicles);
  await expect(
    page.getByText('Everything in this file is already saved.'),
  ).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Download the template').click();
  expect((await download).suggestedFilename()).toBe('vehicles.xlsx');
  await button(page, 'Show the list').click();
  await expect(rowOf(page, 'GJ 24 V 7')).toContainText('Patel');
  expect(await doCoreJob(server, '960000000', 'Kadab')).toMatchObject({
    status: 'verified',
    shed: { name: 'Surabhi' },
  });
});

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
  await box(page, 'Search').fill(team.shed.code);
  await expect(page.getByRole('row')).toHaveCount(2);
  await button(page, team.shed.name).click();
  await fill(page, { Name: '', Cattle: 'many' });
  await expect(box(page, 'Name')).toHaveAccessibleDescription(
    'This is required',
  );
  await expect(box(page, 'Cattle')).toHaveAccessibleDescription(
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
  await box(page, 'Search').fill(team.shed.code);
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
  await box(page, 'Mobile number').fill(phone);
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
