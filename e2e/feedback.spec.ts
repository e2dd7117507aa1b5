import { ok } from '../backend/test/support/actor';
import { newPhone } from '../backend/test/support/programme';
import { answer, body, send } from '../backend/test/feedback-support';
import { button, radio, field, shown } from './support/controls';
import { expect, goOffline, test } from './support/fixtures';

test('check 12: a bug report with a subject and message is Sent, and is on record', async ({
  openApp,
  server,
  team,
}) => {
  const page = await openApp(team.keeper, '/settings');
  await button(page, 'Report a bug').click();
  await field(page, 'Subject').fill('Dates look wrong');
  await field(page, 'Message').fill('The calendar starts on Sunday');
  await radio(page, 'It is minor').click();
  await button(page, 'Send').dblclick();
  await expect(shown(page, 'Sent')).toBeVisible();

  const stored = await (
    await server.admin()
  ).all('/feedback', { q: team.keeper.user.phone });
  expect(stored).toMatchObject([
    {
      kind: 'bug',
      subject: 'Dates look wrong',
      message: 'The calendar starts on Sunday',
      severity: 'minor',
    },
  ]);
  await expect(shown(page, stored[0].reference)).toBeVisible();
});

test('an enquiry goes in three taps, in Gujarati, and the supervisor answers it in the app', async ({
  openApp,
  team,
}) => {
  const delivery = await team.delivery();
  const page = await openApp(team.keeper, `/deliveries/${delivery.id}`, {
    language: 'gu',
  });
  await button(page, 'આ વિશે પૂછો').click();
  await radio(page, 'ડિલિવરી મોડી છે').click();
  await button(page, 'મોકલો').click();
  await expect(shown(page, 'મોકલાઈ ગયું')).toBeVisible();
  const [report] = await team.supervisor.all('/feedback');
  expect(report).toMatchObject({
    topic: 'late',
    subject: 'ડિલિવરી મોડી છે',
    deliveryId: delivery.id,
    language: 'gu',
  });

  const supervisor = await openApp(team.supervisor, '/supervisor');
  await supervisor
    .getByRole('button', { name: /^Enquiries to answer.* 1$/ })
    .click();
  await shown(supervisor, 'ડિલિવરી મોડી છે').click();
  await button(supervisor, 'On its way').click();
  await button(supervisor, 'Send').click();
  await expect(shown(supervisor, 'Answered')).toBeVisible();

  await page.goto(`/app/feedback/${report.id}`);
  await expect(page.getByText('ઘાસચારો રસ્તામાં છે')).toBeVisible();
  await button(page, 'હા').click();
  await expect(shown(page, 'બંધ')).toBeVisible();
  expect(await team.keeper.all('/feedback')).toMatchObject([
    { helpful: true, unread: false },
  ]);
});

test("a topic never overwrites the user's own words", async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.vendor, '/feedback/bug');
  await radio(page, 'Camera problem').click();
  await expect(page.getByText('Allow the camera for this app')).toBeVisible();
  await field(page, 'Message').fill('My own words');
  await radio(page, 'Location problem').click();
  await expect(field(page, 'Subject')).toHaveValue('Location problem');
  await expect(field(page, 'Message')).toHaveValue('My own words');
});

test('a blank, overlong or too frequent report is told why, and its draft is kept', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/feedback/enquiry');
  await button(page, 'Send').click();
  await expect(page.getByText('This is required')).toHaveCount(2);

  await field(page, 'Subject').fill('x'.repeat(121));
  await field(page, 'Message').fill('y'.repeat(4001));
  await button(page, 'Send').click();
  await expect(page.getByText('Use at most 120 characters')).toBeInViewport();
  await expect(page.getByText('Use at most 4,000 characters')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('y'.repeat(4001));

  while ((await team.keeper.post('/feedback', body())).ok);
  await field(page, 'Subject').fill('One more');
  await field(page, 'Message').fill('Please keep this');
  await button(page, 'Send').click();
  await expect(page.getByText('Too many reports in one hour')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('Please keep this');
});

test('a crash leads to a filled-in report, and then back to the app', async ({
  openApp,
  team,
}) => {
  const report = await send(team.keeper);
  await answer(await team.programme.admin(), report);
  const page = await openApp(team.keeper, '/feedback');
  const address = `**/feedback/${report.id}`;
  await page.route(address, async (route) =>
    route.fulfill({ json: { ...report, replies: [null] } }),
  );
  await shown(page, 'Camera').click();
  await expect(shown(page, 'The app stopped working')).toBeVisible();
  await page.unroute(address);

  await button(page, 'Report this').click();
  await expect(field(page, 'Subject')).toHaveValue('The app stopped working');
  await button(page, 'Send').click();
  await expect(shown(page, 'Sent')).toBeVisible();
  const [{ id }] = await team.keeper.all('/feedback');
  const { diagnostics, severity } = await ok(
    team.keeper.get(`/feedback/${id}`),
  );
  expect(severity).toBe('blocking');
  expect(diagnostics.error).toMatch(/^TypeError: /);
  expect(diagnostics.screens.at(-1)).toBe('/feedback/[id]');

  await button(page, 'Done').click();
  await expect(
    page.getByRole('heading', { name: 'Report a bug' }),
  ).toBeHidden();
  await expect(page.getByRole('banner').last()).toBeVisible();
});

test('"Report this" carries the failed call as the server logged it, and no secret', async ({
  openApp,
  server,
  team,
}) => {
  const { code } = await team.delivery('out_for_delivery');
  const page = await openApp(team.keeper, '/feedback/01NOSUCHREPORT');
  await button(page, 'Report this').click();
  await expect(field(page, 'Message')).toHaveValue(/This could not be found/);
  await button(page, 'See what is sent').click();
  await expect(page.getByText('GET /feedback/:id · 404')).toBeVisible();

  const sending = page.waitForRequest(
    (call) => call.method() === 'POST' && call.url().endsWith('/feedback'),
  );
  await button(page, 'Send').click();
  const { diagnostics } = (await sending).postDataJSON();
  await expect(shown(page, 'Sent')).toBeVisible();
  expect(diagnostics).toMatchObject({
    error: 'not_found (404)',
    location: 'granted',
    online: true,
  });
  const { requestId } = diagnostics.failedCalls.find(
    ({ status }) => status === 404,
  );
  expect(server.output.text).toMatch(
    new RegExp(`${requestId}.*/feedback/01NOSUCHREPORT`),
  );
  for (const secret of [team.keeper.token, code, '22.75', '72.68', 'NOSUCH'])
    expect(JSON.stringify(diagnostics)).not.toContain(secret);
});

test('diagnostics that are switched off are not sent', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/feedback/bug');
  await radio(page, 'Wrong text').click();
  await expect(button(page, 'See what is sent')).toBeVisible();
  await page
    .getByRole('checkbox', { name: 'Send details of this phone' })
    .click();
  await button(page, 'Send').click();
  await expect(shown(page, 'Sent')).toBeVisible();
  const [{ id }] = await team.keeper.all('/feedback');
  expect((await ok(team.keeper.get(`/feedback/${id}`))).diagnostics).toBeNull();
});

test('a report refused after waiting offline goes back to its form', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.keeper, '/feedback');
  await button(page, 'Enquiry').click();
  await radio(page, 'Poor fodder').click();
  await goOffline(page);
  await button(page, 'Send').click();
  await button(page, 'Done').click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();

  while ((await team.keeper.post('/feedback', body())).ok);
  await page.context().setOffline(false);
  await button(page, 'Change and send again').click();
  await expect(field(page, 'Subject')).toHaveValue('Poor fodder');
});

test('somebody who cannot sign in leaves a number to phone back', async ({
  openApp,
  server,
}) => {
  const phone = newPhone();
  const page = await openApp(null, '/sign-in');
  await button(page, "Can't sign in?").click();
  await button(page, 'Send').click();
  await expect(page.getByText('Enter a 10-digit mobile number')).toBeVisible();
  await field(page, 'Number to phone you on').fill(phone.slice(3));
  await button(page, 'Send').click();
  await expect(shown(page, 'Sent')).toBeVisible();
  expect(
    await (await server.admin()).all('/feedback', { q: phone }),
  ).toMatchObject([{ topic: 'sign_in', sender: { phone, verified: false } }]);
});
