import { lines, workbook } from '../backend/test/support/sheets';
import { button } from './support/controls';
import { doCoreJob } from './support/core-job';
import { DESKTOP, expect, test } from './support/fixtures';
import { choose, fill, goTo, rowOf } from './support/office';

test.use({ mode: 'production' });

async function add(page, section, fields) {
  await goTo(page, section);
  await page.getByRole('button', { name: /^Add a / }).click();
  await fill(page, fields);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function importSheet(page, section, content) {
  await goTo(page, section);
  await button(page, 'Import a sheet').click();
  await choose(page, content);
  await button(page, 'Import').click();
  await expect(page.getByText('The file is imported.')).toBeVisible();
}

/** The users whose numbers end in 1, 2 and 3 do the core job. */
async function firstDelivery(server, openApp, prefix, fodder) {
  const supervisor = await server.signIn(`+91${prefix}1`);
  const vendor = await server.signIn(`+91${prefix}2`);
  const keeper = await server.signIn(`+91${prefix}3`);
  const [shed] = await keeper.all('/sheds');
  const [vehicle] = await vendor.all('/vehicles');
  await doCoreJob(
    openApp,
    { keeper, supervisor, vendor, shed, vehicle },
    { fodder, today: 'Mon, 1 Mar 2027' },
  );
  return (await supervisor.all('/deliveries'))[0];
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

  const delivery = await firstDelivery(server, openApp, '970000000', 'Rajko');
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
  expect(
    await firstDelivery(server, openApp, '960000000', 'Kadab'),
  ).toMatchObject({
    status: 'verified',
    shed: { name: 'Surabhi' },
  });
});
