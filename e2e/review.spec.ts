import { ok } from '../backend/test/support/actor';
import { button, shown } from './support/controls';
import { expect, goOffline, test } from './support/fixtures';

const read = (team, { id }) => ok(team.supervisor.get(`/deliveries/${id}`));

async function decide(page, action, fields = {}) {
  await button(page, action).click();
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields))
    await dialog.getByLabel(label).fill(value);
  await button(dialog, action).click();
  return dialog;
}

test('the queue puts warned deliveries first, and opens the next after a decision', async ({
  team,
  openApp,
}) => {
  const plain = await team.delivery('delivered', { receivedQuantity: 45 });
  const short = await team.delivery('delivered', { receivedQuantity: 40 });
  const page = await openApp(team.supervisor, '/supervisor/verify');

  await expect(page.getByText(/^Received/)).toHaveText([
    'Received 40 kg',
    'Received 45 kg',
  ]);
  await expect(page.getByText(/than the 50 kg ordered/)).toHaveText([
    '10 kg (20%) less than the 50 kg ordered',
  ]);
  await page.getByText('Received 40 kg').click();

  const dialog = await decide(page, 'Flag');
  await expect(dialog.getByText('This is required')).toBeVisible();
  await dialog.getByLabel('Comment').fill('Two sacks short');
  await button(dialog, 'Flag').click();

  await expect(page).toHaveURL(new RegExp(plain.id));
  await expect(
    shown(page, 'That one is flagged. Here is the next.'),
  ).toBeVisible();
  await decide(page, 'Verify');
  await expect(shown(page, 'Nothing to verify')).toBeVisible();
  expect(await read(team, short)).toMatchObject({
    status: 'flagged',
    flagComment: 'Two sacks short',
  });
  expect((await read(team, plain)).status).toBe('verified');
});

test('a flag is settled with an accepted quantity, or by cancelling', async ({
  team,
  openApp,
}) => {
  const kept = await team.delivery('delivered', { receivedQuantity: 49 });
  const dropped = await team.delivery('delivered');
  for (const delivery of [kept, dropped])
    await ok(
      team.review(delivery, 'flagged', { comment: 'The bill is blurred' }),
    );
  const page = await openApp(
    team.supervisor,
    '/supervisor/verify?view=flagged',
  );

  await page.getByText('Received 49 kg').click();
  const dialog = await decide(page, 'Accept', {
    'Accepted quantity': '4,5',
    Comment: 'Weighed again',
  });
  await expect(dialog.getByText(/Enter a number/)).toBeVisible();
  await dialog.getByLabel('Accepted quantity').fill('૪૫');
  await button(dialog, 'Accept').click();
  await expect(shown(page, 'Verified')).toBeVisible();
  expect(await read(team, kept)).toMatchObject({
    receivedQuantity: 49,
    acceptedQuantity: 45,
  });

  await button(page, 'Back').click();
  await page.getByText('Received 50 kg').click();
  await decide(page, 'Cancel delivery', { Comment: 'Another shed’s bill' });
  await expect(shown(page, 'Cancelled')).toBeVisible();
  expect((await read(team, dropped)).cancelReason).toBe('proof_rejected');
});

test('a verdict that comes too late is refused, and the screen catches up', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('delivered');
  const page = await openApp(team.supervisor, `/deliveries/${delivery.id}`);
  await button(page, 'Flag').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Comment').fill('Wet fodder');
  await ok(team.review(delivery, 'verified'));
  await button(dialog, 'Flag').click();

  await expect(dialog.getByText(/Its status has changed/)).toBeVisible();
  await expect(dialog.getByLabel('Comment')).toHaveValue('Wet fodder');
  await button(dialog, 'Back').click();
  await expect(shown(page, 'Verified')).toBeVisible();
  await expect(button(page, 'Flag')).toBeHidden();
});

test('offline, a verdict is not offered or queued', async ({
  team,
  openApp,
}) => {
  const delivery = await team.delivery('delivered');
  const page = await openApp(team.supervisor, `/deliveries/${delivery.id}`);
  await button(page, 'Verify').click();
  await goOffline(page);
  await button(page.getByRole('dialog'), 'Verify').click();
  await expect(page.getByText(/Could not reach the server/)).toBeVisible();
  await button(page.getByRole('dialog'), 'Back').click();
  await expect(
    shown(page, 'You are offline. This needs a connection.'),
  ).toBeVisible();
  await expect(button(page, 'Verify')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(button(page, 'Verify')).toBeEnabled();
  expect((await read(team, delivery)).status).toBe('delivered');
});

test('a photo zooms by button and by pinch, and only then is downloaded whole', async ({
  team,
  openApp,
}) => {
  await team.delivery('delivered');
  const page = await openApp(team.supervisor, '/inbox', { hasTouch: true });
  const downloads = [];
  page.on(
    'request',
    (call) => call.url().includes('/photos/') && downloads.push(call.url()),
  );
  await page.goto('/app/supervisor/verify');
  await page.getByText('Received 50 kg').click();
  await expect(shown(page, 'Timeline')).toBeVisible();
  await page.clock.runFor(16_000);
  await button(page, 'Bill photo').click();

  const photo = page
    .getByRole('dialog')
    .getByRole('img', { name: 'Bill photo' });
  const width = async () => Math.round((await photo.boundingBox()).width);
  await expect.poll(width).toBe(390);
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBe(780);

  const fingers = await page.context().newCDPSession(page);
  for (const [type, gap] of [
    ['touchStart', 40],
    ['touchMove', 60],
    ['touchMove', 120],
  ] as const)
    await fingers.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { x: 195 - gap, y: 400 },
        { x: 195 + gap, y: 400 },
      ],
    });
  await expect.poll(width).toBeGreaterThan(1500);
  const sizes = downloads.map((url) => new URL(url).searchParams.get('size'));
  expect(sizes).toEqual(['preview', 'preview', 'full']);
});
