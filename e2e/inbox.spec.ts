import { button } from './support/controls';
import { expect, test } from './support/fixtures';

const unreadMark = (page) => page.getByRole('img', { name: /unread/ });

test('with notifications denied, news is counted, opened and marked read', async ({
  team,
  openApp,
}) => {
  await team.request();
  const page = await openApp(team.supervisor, '/supervisor/deliveries');
  expect(await page.evaluate(() => Notification.permission)).toBe('denied');
  await expect(unreadMark(page)).toHaveText('1');

  await team.request();
  const newest = await team.request();
  await page.clock.runFor(20_000);
  await expect(unreadMark(page)).toHaveText('3');

  await button(page, 'Menu').click();
  await button(page, 'Inbox 3 unread').click();
  await page.getByText('New', { exact: true }).first().click();
  await expect(page).toHaveURL(new RegExp(`/requests/${newest.id}`));
  await button(page, 'Back').click();
  await expect(page.getByText('2 unread')).toBeVisible();
  await expect(page.getByText('New', { exact: true })).toHaveCount(2);

  await button(page, 'Mark all as read').click();
  await expect(page.getByText('New', { exact: true })).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, 'Menu')).toBeVisible();
  await expect(unreadMark(page)).toHaveCount(0);
});

test("the inbox is worded in the phone's language, and leads a vendor to no request", async ({
  team,
  openApp,
}) => {
  await team.schedule();
  const page = await openApp(team.vendor, '/inbox', { language: 'gu' });
  await expect(page.getByText(/ગોપાલ ગૌશાળા/)).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/[A-Za-z]/);
  await page.getByText(/ગોપાલ ગૌશાળા/).click();
  await expect(page).toHaveURL(/\/deliveries/);
});
