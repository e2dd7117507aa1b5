import sharp from 'sharp';
import { FEEDBACK_LIMITS } from '#rules/feedback';
import { ok, refusal } from './support/actor';
import { newPhone, picture } from './support/programme';
import { tally, times, withTeam } from './support/with-team';
import { answer, body, DIAGNOSTICS, idsIn, send } from './feedback-support';

let team, server, admin;
withTeam((newTeam, running) => ([team, server] = [newTeam, running]));
beforeEach(async () => (admin = await server.admin()));

const upload = async (actor, file?) =>
  ok(
    actor.upload('/photos', file ?? (await picture()), { kind: 'screenshot' }),
  );

describe('sending', () => {
  test('a report is open, and each has a short reference of its own', async () => {
    const reports = await times(8, () => send(team.keeper));
    expect(reports[0]).toMatchObject({
      ...body(),
      userId: team.keeper.id,
      status: 'open',
      reference: expect.stringMatching(/^F-\d{4}$/),
      replies: [],
    });
    expect(new Set(reports.map(({ reference }) => reference)).size).toBe(8);
  });

  test('overlapping repeats of a key make one report, and one reply', async () => {
    const repeat = (path, fields) =>
      times(4, () =>
        ok(team.keeper.post(path, fields).set('Idempotency-Key', path)),
      );
    const [{ id }] = await repeat('/feedback', body());
    await repeat(`/feedback/${id}/replies`, { message: 'More' });
    expect(await idsIn(team.keeper)).toEqual([id]);
    expect((await ok(team.keeper.get(`/feedback/${id}`))).replies).toHaveLength(
      1,
    );
  });

  test.each([
    [{ subject: ' \n' }, { subject: 'required' }],
    [{ message: '' }, { message: 'required' }],
    [{ subject: 'ક'.repeat(121) }, { subject: 'too_long' }],
    [{ message: 'x'.repeat(4001) }, { message: 'too_long' }],
    [{ kind: 'praise' }, { kind: 'invalid' }],
    [{ topic: 'late' }, { topic: 'invalid' }],
    [{ screenshotKey: 'none.jpg' }, { screenshotKey: 'not_found' }],
    [{ diagnostics: [] }, { diagnostics: 'invalid' }],
    [
      { diagnostics: { ...DIAGNOSTICS, lat: 22.7 } },
      { 'diagnostics.lat': 'not_allowed' },
    ],
    [
      {
        diagnostics: {
          ...DIAGNOSTICS,
          failedCalls: [{ route: 'GET /x?code=123456', status: 500 }],
        },
      },
      { 'diagnostics.failedCalls.0.route': 'invalid' },
    ],
  ])(
    'bad input %# names its field and saves nothing',
    async (change, fields) => {
      expect(
        await refusal(team.keeper.post('/feedback', body(change))),
      ).toMatchObject({ status: 400, fields });
      expect(await idsIn(team.keeper)).toEqual([]);
    },
  );

  test('the longest text, in emoji, comes back whole', async () => {
    const text = { subject: '🐄'.repeat(120), message: '🌾'.repeat(4000) };
    expect(await send(team.keeper, text)).toMatchObject(text);
  });

  test('the hourly limit holds under a rush, and lifts', async () => {
    const { reportsPerHour } = FEEDBACK_LIMITS;
    const responses = await times(reportsPerHour + 3, () =>
      team.keeper.post('/feedback', body()),
    );
    expect(tally(responses)).toEqual({ 201: reportsPerHour, 429: 3 });
    server.setTime(server.now().getTime() + 3_600_001);
    await send(team.keeper);
  });

  test("an error's text is stored without a token, code or position", async () => {
    const error = `Bad ${team.keeper.token} with 482913 at 22.75012,72.68001`;
    const { id } = await send(team.keeper, {
      diagnostics: { ...DIAGNOSTICS, error },
    });
    expect((await ok(admin.get(`/feedback/${id}`))).diagnostics).toEqual({
      ...DIAGNOSTICS,
      error: 'Bad … with … at …,…',
    });
  });

  test("a report links only to the sender's own request or delivery", async () => {
    const delivery = await team.delivery();
    const link = {
      fodder: { name: 'Bajra' },
      quantity: 50,
      day: server.today(),
    };
    const { keeper } = await server.newTeam();
    for (const about of [
      { deliveryId: delivery.id },
      { requestId: delivery.requestId },
    ]) {
      expect(await send(team.keeper, about)).toMatchObject({ ...about, link });
      expect((await keeper.post('/feedback', body(about))).status).toBe(403);
    }
  });

  test("a screenshot is stored without metadata, and must be the sender's", async () => {
    const tagged = await sharp(await picture())
      .withExif({
        IFD0: { Make: 'SecretPhone' },
        IFD3: { GPSLatitude: '22/1 45/1 0/1' },
      })
      .toBuffer();
    expect(tagged.includes('SecretPhone')).toBe(true);
    const { storageKey: screenshotKey } = await upload(team.keeper, tagged);
    expect(
      await refusal(team.vendor.post('/feedback', body({ screenshotKey }))),
    ).toMatchObject({ status: 400 });

    const { id } = await send(team.keeper, { screenshotKey });
    const stored = await ok(admin.get(`/feedback/${id}/screenshot`));
    expect(await sharp(stored).metadata()).not.toHaveProperty('exif');
    expect(stored.includes('SecretPhone')).toBe(false);
  });
});

describe('who reads a report', () => {
  test.each([
    ['keeper', { kind: 'enquiry' }, false, true],
    ['keeper', { kind: 'enquiry', topic: 'complaint' }, true, false],
    ['keeper', { kind: 'bug' }, true, false],
    ['vendor', { kind: 'enquiry' }, true, true],
    ['vendor', { kind: 'enquiry' }, false, false],
    ['vendor', { kind: 'enquiry', topic: 'complaint' }, true, false],
  ])(
    "a %s's %j, linked: %s, reaches the supervisor: %s",
    async (role, fields, isLinked, isRouted) => {
      const sender = team[role];
      const { id, reference } = await send(sender, {
        ...fields,
        screenshotKey: (await upload(sender)).storageKey,
        deliveryId: isLinked ? (await team.delivery()).id : undefined,
      });
      const other = await server.newTeam();
      const outsiders = [
        other.supervisor,
        other.keeper,
        role === 'keeper' ? team.vendor : team.keeper,
        await server.newUser('cowshed', { shedId: team.shed.id }),
      ];
      const readers = [sender, admin];
      (isRouted ? readers : outsiders).push(team.supervisor);

      for (const actor of [...readers, ...outsiders]) {
        const mayRead = readers.includes(actor);
        const responses = [
          await actor.get(`/feedback/${id}`),
          await actor.get(`/feedback/${id}/screenshot`),
          await actor.patch(`/feedback/${id}`, { status: 'open' }),
        ];
        expect(tally(responses)).toEqual({ [mayRead ? 200 : 403]: 3 });
        expect(await idsIn(actor, { q: reference })).toEqual(
          mayRead ? [id] : [],
        );
      }
      for (const actor of outsiders)
        expect(
          (await actor.post(`/feedback/${id}/replies`, { message: 'Hi' }))
            .status,
        ).toBe(403);
      expect((await ok(team.supervisor.get('/feedback/waiting'))).count).toBe(
        Number(isRouted),
      );
    },
  );

  test('an enquiry follows the shed to its new supervisor', async () => {
    const { id, createdAt } = await send(team.keeper, { kind: 'enquiry' });
    const next = await server.newUser('supervisor');
    await ok(
      admin.patch(`/admin/sheds/${team.shed.id}`, { supervisorId: next.id }),
    );
    expect((await team.supervisor.get(`/feedback/${id}`)).status).toBe(403);
    expect(await idsIn(next, { mine: false })).toEqual([id]);
    expect(await ok(next.get('/feedback/waiting'))).toEqual({
      count: 1,
      oldestAt: createdAt,
    });
    await answer(next, { id });
    expect(await ok(next.get('/feedback/waiting'))).toEqual({
      count: 0,
      oldestAt: null,
    });
  });

  test("a supervisor's enquiries are their sheds' alone, page by page, the latest activity first", async () => {
    const { supervisor } = team;
    const second = await server.newTeam({ supervisor });
    const ids = [];
    for (const { keeper } of [team, second, second, team, second])
      ids.unshift((await send(keeper, { kind: 'enquiry' })).id);
    await send(team.keeper, { kind: 'enquiry', topic: 'complaint' });
    await send(supervisor, { kind: 'enquiry' });
    await send((await server.newTeam()).keeper, { kind: 'enquiry' });
    const oldest = ids.pop();
    await answer(supervisor, { id: oldest });

    const inPairs = { mine: false, limit: 2 };
    expect(await idsIn(supervisor, inPairs)).toEqual([oldest, ...ids]);
    expect(await idsIn(supervisor, { ...inPairs, status: 'open' })).toEqual(
      ids,
    );
    expect(
      await idsIn(supervisor, { ...inPairs, q: team.keeper.user.phone }),
    ).toEqual([oldest, ids[1]]);
  });

  test('a read-only admin reads all and answers nothing, but may send a report', async () => {
    const auditor = await server.newUser('admin', { readOnly: true });
    const { id } = await send(team.keeper);
    await ok(auditor.get(`/feedback/${id}`));
    expect(
      tally([
        await auditor.post(`/feedback/${id}/replies`, { message: 'Hi' }),
        await auditor.patch(`/feedback/${id}`, { status: 'closed' }),
      ]),
    ).toEqual({ 403: 2 });
    await answer(auditor, await send(auditor));
  });
});

describe('from the sign-in screen', () => {
  const signedOut = (phone, message) =>
    server.stranger.post('/feedback/signed-out', { phone, message });

  test("it is unverified, for admins only, and never joins the number's account", async () => {
    const { phone } = team.keeper.user;
    const receipt = await ok(signedOut(phone.slice(3), 'No SMS'));
    expect(Object.keys(receipt).sort()).toEqual(['id', 'reference']);
    await answer(admin, receipt);

    expect(await ok(admin.get(`/feedback/${receipt.id}`))).toMatchObject({
      userId: null,
      sender: { phone, name: null, shed: null, verified: false },
    });
    for (const actor of [team.keeper, team.supervisor]) {
      expect(await idsIn(actor)).toEqual([]);
      expect((await actor.get(`/feedback/${receipt.id}`)).status).toBe(403);
      expect(await actor.all('/notifications')).toEqual([]);
    }
  });

  test('a repeat is the same report, and a number gets three an hour', async () => {
    const phone = newPhone();
    const repeats = await times(4, () => ok(signedOut(phone, 'Same')));
    expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
    expect(tally(await times(4, (n) => signedOut(phone, `Try ${n}`)))).toEqual({
      201: 2,
      429: 2,
    });
  });
});
