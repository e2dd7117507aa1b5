import { actions } from '../support/actions';
import { launch } from '../support/launch';
import { sessionOf } from '../support/network';
import { storedBytes, wipePhone } from '../support/phone';

let app;
beforeEach(() => {
  wipePhone();
  app = launch();
});

const names = async (userId) =>
  (await app.readCache(userId)).map(({ name }) => name).sort();

it('evicts the oldest answers, and leaves room for the outbox', async () => {
  const tabs = [app, launch()];
  const data = 'ગ'.repeat(100_000);
  for (let count = 10; count < 40; count++)
    await tabs[count % 2].writeCache(count % 2 ? 'asha' : 'bina', {
      name: `/list/${count}`,
      data,
      loadedAt: count,
    });

  expect(storedBytes('cache:')).toBeLessThan(app.CACHE_BUDGET_BYTES);
  expect(await names('asha')).toEqual(['/list/37', '/list/39']);
  expect(await names('bina')).toEqual(['/list/36', '/list/38']);
  await app.saveSession(sessionOf('asha'));
  await app.enqueue(actions.request());
  expect(await app.readEntries('asha')).toHaveLength(1);
});

it('keeps one answer per name, and none that is too large', async () => {
  await app.writeCache('asha', { name: '/a?at=1:2', data: 1, loadedAt: 1 });
  await app.writeCache('asha', { name: '/a?at=1:2', data: 2, loadedAt: 2 });
  expect(await app.readCache('asha')).toEqual([
    { name: '/a?at=1:2', data: 2, loadedAt: 2 },
  ]);
  const data = 'x'.repeat(700_000);
  await app.writeCache('asha', { name: '/a?at=1:2', data, loadedAt: 3 });
  expect(await app.readCache('asha')).toEqual([]);
});
