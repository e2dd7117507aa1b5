import { ok } from './support/actor';
import { TestServer } from './support/test-server';
import { tally } from './support/with-team';

let server;
beforeAll(async () => (server = await TestServer.start()));
afterAll(() => server.stop());

const change = (actor, { id }, body) => actor.patch(`/admin/users/${id}`, body);

test('one admin who can edit always remains', async () => {
  const first = await server.admin();
  for (const other of await first.all('/admin/users', { role: 'admin' }))
    if (other.id !== first.id)
      await ok(change(first, other, { readOnly: true }));
  for (const body of [
    { active: false },
    { readOnly: true },
    { role: 'vendor' },
  ]) {
    const refused = await change(first, first, body).expect(409);
    expect(refused.body.usedBy).toEqual(['programme']);
  }

  const both = [first, await server.newUser('admin')];
  const answers = await Promise.all(
    both.map((actor) => change(actor, actor, { readOnly: true })),
  );
  expect(tally(answers)).toEqual({ 200: 1, 409: 1 });
  const auditor = both[answers.findIndex(({ status }) => status === 200)];
  await auditor.get('/admin/users').expect(200);
  await change(auditor, auditor, { readOnly: false }).expect(403);
});
