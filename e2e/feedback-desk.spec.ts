import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { DIAGNOSTICS, send } from '../backend/test/feedback-support';
import { ok } from '../backend/test/support/actor';
import { picture } from '../backend/test/support/programme';
import { button, radio, field, shown } from './support/controls';
import { DESKTOP, expect, test } from './support/fixtures';

const AWKWARD = `=1+1 <img src=x onerror=alert(1)> "ગાય" 'x' {{a}} $t(common.back) 🐄`;

test('a reply from the desk reaches the sender, who reopens the report; a note does not', async ({
  openApp,
  server,
  team,
}) => {
  const { storageKey } = await ok(
    team.vendor.upload('/photos', await picture(), { kind: 'screenshot' }),
  );
  const report = await send(team.vendor, {
    language: 'gu',
    diagnostics: DIAGNOSTICS,
    screenshotKey: storageKey,
  });
  const desk = await openApp(await server.admin(), '/office/desk', {
    viewport: DESKTOP,
  });
  await field(desk, 'Search').fill(report.reference);
  await expect(desk.getByRole('row')).toHaveCount(2);
  await desk.getByRole('button', { name: report.reference }).click();
  await expect(shown(desk, 'Redmi 9A')).toBeVisible();
  await expect(
    desk.getByRole('img', { name: 'Screenshot' }).first(),
  ).toBeVisible();

  await radio(desk, 'Internal note').click();
  await field(desk, 'Note for admins only').fill('Third time from this driver');
  await button(desk, 'Add note').click();
  await expect(desk.getByText('Internal note · You')).toBeVisible();
  await radio(desk, 'Reply').click();
  await button(desk, 'Fixed').click();
  await button(desk, 'Send reply').click();
  await expect(shown(desk, 'Answered')).toBeVisible();

  const phone = await openApp(team.vendor, '/feedback');
  await shown(phone, 'New reply').click();
  await expect(phone.getByText('આ હવે સુધારી દીધું છે')).toBeVisible();
  await expect(phone.getByText('Third time')).toHaveCount(0);
  await field(phone, 'Write back').fill('Still black');
  await button(phone, 'Send').click();
  await expect(shown(phone, 'Open')).toBeVisible();
  await expect(shown(phone, 'Still black')).toHaveCount(1);
  await button(phone, 'Back').click();
  await expect(shown(phone, 'New reply')).toBeHidden();

  await desk.reload();
  await expect(shown(desk, 'Still black')).toBeVisible();
  await expect(shown(desk, 'Open')).toBeVisible();
});

test('markup, quotes, emoji and a leading = stay text in the app, the desk and the export', async ({
  openApp,
  server,
  team,
}) => {
  const phone = await openApp(team.keeper, '/feedback');
  await button(phone, 'Enquiry').click();
  await field(phone, 'Subject').fill('Odd text');
  await field(phone, 'Message').fill(AWKWARD);
  await button(phone, 'Send').click();
  await expect(shown(phone, 'Sent')).toBeVisible();
  await button(phone, 'Done').click();
  await shown(phone, 'Odd text').click();
  await expect(field(phone, 'Write back')).toBeVisible();
  await expect(shown(phone, AWKWARD)).toBeVisible();

  const desk = await openApp(await server.admin(), '/office/desk', {
    viewport: DESKTOP,
  });
  await field(desk, 'Search').fill('"ગાય"');
  await desk.waitForResponse(/feedback\?q=/);
  const downloading = desk.waitForEvent('download');
  await button(desk, 'Export CSV').click();
  const file = await readFile(await (await downloading).path());
  expect(parse(file, { bom: true, columns: true })).toMatchObject([
    { Message: `'${AWKWARD}` },
  ]);
  await shown(desk, 'Odd text').click();
  await expect(shown(desk, AWKWARD)).toBeVisible();
});

test('the desk assigns, marks a duplicate and closes', async ({
  openApp,
  server,
  team,
}) => {
  const original = await send(team.keeper);
  const duplicate = await send(team.vendor);
  const admin = await server.admin();
  const desk = await openApp(admin, `/office/desk/${duplicate.id}`, {
    viewport: DESKTOP,
  });
  await desk.getByLabel('Assigned to').selectOption(admin.id);
  await button(desk, 'Mark as a duplicate').click();
  await desk.getByRole('button', { name: original.reference }).click();
  await shown(desk, `Duplicate of ${original.reference}`).click();
  await expect(
    desk.getByText('also goes to the sender of 1 duplicate'),
  ).toBeVisible();
  await button(desk, 'Close this report').click();
  await expect(shown(desk, 'Closed')).toBeVisible();
  expect(await ok(admin.get(`/feedback/${duplicate.id}`))).toMatchObject({
    status: 'closed',
    assigneeId: admin.id,
  });
});
