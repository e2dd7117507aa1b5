import { answer, idsIn, send } from './feedback-support';
import { ok, refusal } from './support/actor';
import { newPhone } from './support/programme';
import { withTeam } from './support/with-team';

let team, server, admin;
withTeam((newTeam, running) => ([team, server] = [newTeam, running]));
beforeEach(async () => (admin = await server.admin()));

const read = (actor, { id }) => ok(actor.get(`/feedback/${id}`));
const change = (actor, { id }, fields) =>
  actor.patch(`/feedback/${id}`, fields);
const words = async (actor, report) =>
  (await read(actor, report)).replies.map(({ message }) => message);

test('an answer notifies the sender, who reads it and reopens by writing back', async () => {
  const report = await send(team.keeper);
  const later = await send(team.keeper);
  await answer(admin, report);
  expect(await idsIn(team.keeper)).toEqual([report.id, later.id]);
  expect(await read(team.keeper, report)).toMatchObject({
    status: 'answered',
    unread: true,
  });
  expect(await team.keeper.all('/notifications')).toMatchObject([
    { type: 'feedback_reply', refId: report.id, read: false },
  ]);

  expect((await admin.post(`/feedback/${report.id}/read`)).status).toBe(403);
  expect(
    (await ok(team.keeper.post(`/feedback/${report.id}/read`))).unread,
  ).toBe(false);
  expect(await team.keeper.all('/notifications')).toMatchObject([
    { read: true },
  ]);

  await ok(change(admin, report, { status: 'closed' }));
  await answer(team.keeper, report, 'Still black');
  expect(await read(admin, report)).toMatchObject({
    status: 'open',
    closedAt: null,
  });
  expect(await words(admin, report)).toEqual(['Try again', 'Still black']);
});

test('only the sender says whether it helped, and a new answer asks afresh', async () => {
  const report = await send(team.keeper);
  await answer(admin, report);
  expect((await change(admin, report, { helpful: true })).status).toBe(403);
  expect(
    await ok(change(team.keeper, report, { helpful: false, status: 'open' })),
  ).toMatchObject({
    helpful: false,
    status: 'open',
  });
  await answer(admin, report);
  expect((await read(team.keeper, report)).helpful).toBeNull();
});

test('an internal note leaves no trace for the sender or the supervisor', async () => {
  const report = await send(team.keeper, { kind: 'enquiry' });
  const seen = () =>
    Promise.all(
      [team.keeper, team.supervisor].flatMap((actor) => [
        read(actor, report),
        actor.all('/feedback'),
        actor.all('/feedback', { q: 'secret' }),
        actor.all('/notifications'),
      ]),
    );
  const before = await seen();
  await answer(admin, report, 'A secret', { internal: true });
  await ok(change(admin, report, { assigneeId: admin.id }));
  expect(await seen()).toEqual(before);
  expect((await read(admin, report)).replies).toMatchObject([
    { message: 'A secret', internal: true },
  ]);
});

test("what is the desk's is refused to the sender and the supervisor", async () => {
  const report = await send(team.keeper, { kind: 'enquiry' });
  for (const actor of [team.keeper, team.supervisor])
    for (const call of [
      () =>
        actor.post(`/feedback/${report.id}/replies`, {
          message: 'x',
          internal: true,
        }),
      () => change(actor, report, { assigneeId: admin.id }),
      () => change(actor, report, { duplicateOfId: null }),
      () => actor.get('/feedback', { assigneeId: admin.id }),
      () => actor.get('/feedback/figures'),
      () => actor.get('/feedback/export.csv'),
    ])
      expect((await call()).status).toBe(403);
  expect(
    (await change(team.keeper, report, { status: 'answered' })).status,
  ).toBe(403);
});

test('a report is assigned only to an admin who can answer it', async () => {
  const report = await send(team.keeper);
  expect(
    await refusal(change(admin, report, { assigneeId: team.vendor.id })),
  ).toMatchObject({
    fields: { assigneeId: 'wrong_role' },
  });
  const colleague = await server.newUser('admin');
  await ok(change(admin, report, { assigneeId: colleague.id }));
  expect(await idsIn(admin, { assigneeId: colleague.id })).toEqual([report.id]);
  expect(
    (await ok(change(admin, report, { assigneeId: null }))).assigneeId,
  ).toBeNull();
});

describe('duplicates', () => {
  test("one answer reaches each sender, and nobody sees the other's words", async () => {
    const original = await send(team.keeper, {
      kind: 'enquiry',
      subject: 'From keeper',
    });
    const duplicate = await send(team.vendor, { subject: 'From vendor' });
    await answer(admin, original, 'Dear keeper');
    await ok(change(admin, duplicate, { duplicateOfId: original.id }));
    await answer(team.keeper, original, 'Keeper again');
    await answer(team.supervisor, original, 'To my keeper');
    await answer(admin, original, 'Note', { internal: true });
    await answer(admin, original, 'Fixed for all');

    expect(await words(team.vendor, duplicate)).toEqual(['Fixed for all']);
    const notifications = await team.vendor.all('/notifications');
    expect(notifications).toMatchObject([{ refId: duplicate.id }]);
    expect(
      JSON.stringify([notifications, await read(team.vendor, duplicate)]),
    ).not.toMatch(new RegExp(`keeper|${original.id}`, 'i'));
    expect(JSON.stringify(await read(team.keeper, original))).not.toMatch(
      new RegExp(`vendor|${duplicate.id}`),
    );

    await ok(change(team.keeper, original, { status: 'closed' }));
    expect((await read(team.vendor, duplicate)).status).toBe('answered');
    await ok(change(admin, original, { status: 'closed' }));
    expect((await read(team.vendor, duplicate)).status).toBe('closed');
  });

  test('chains are flattened and loops refused', async () => {
    const [a, b, c] = [
      await send(team.keeper),
      await send(team.keeper),
      await send(team.keeper),
    ];
    await ok(change(admin, a, { duplicateOfId: b.id }));
    await ok(change(admin, b, { duplicateOfId: c.id }));
    expect((await read(admin, c)).duplicates.map(({ id }) => id)).toEqual([
      a.id,
      b.id,
    ]);
    for (const { id } of [a, c])
      expect((await change(admin, c, { duplicateOfId: id })).status).toBe(400);
  });

  test('a signed-out one stays open until somebody has phoned', async () => {
    const original = await send(team.keeper);
    const signedOut = await ok(
      server.stranger.post('/feedback/signed-out', {
        phone: newPhone(),
        message: 'No SMS',
      }),
    );
    await ok(change(admin, signedOut, { duplicateOfId: original.id }));
    await answer(admin, original);
    expect((await read(admin, signedOut)).status).toBe('open');
  });
});
