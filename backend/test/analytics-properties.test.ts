// Over a made-up programme, for random callers, periods and filters.
import fc from 'fast-check';
import { addDays, daysBetween } from '#rules/days';
import {
  COUNT_FIGURES,
  DIMENSIONS,
  FILTER_OF,
  MEASURES,
  QUANTITY_FIGURES,
} from '#rules/figures';
import { toKg } from '#rules/quantities';
import { fillDemo } from '../../bench/demo/fill';
import { SAMPLE_USERS } from '../src/setup/starting-records';
import { ok } from './support/actor';
import { TestServer } from './support/test-server';

let server, actors, choices;

beforeAll(async () => {
  server = await TestServer.start({ DEMO: 'true' });
  await fillDemo(
    { ...server.storage.settings, DEMO: 'true' },
    {
      sheds: 9,
      shedsPerSupervisor: 5,
      days: 70,
      deliveries: 400,
      now: server.now(),
    },
  );
  actors = {};
  for (const { role, phone } of Object.values(SAMPLE_USERS))
    actors[role] = await server.signIn(phone);
  choices = {};
  for (const [by, filter] of Object.entries(FILTER_OF))
    choices[filter] = (
      await actors.admin.all('/analytics/breakdown', { by })
    ).map(({ id }) => id);
}, 120_000);
afterAll(() => server.stop());

const question = fc.record({
  role: fc.constantFrom(
    'admin',
    'admin',
    'supervisor',
    'supervisor',
    'vendor',
    'cowshed',
  ),
  start: fc.integer({ min: -70, max: 0 }),
  days: fc.integer({ min: 0, max: 80 }),
  filters: fc.array(
    fc.tuple(fc.constantFrom(...Object.values(FILTER_OF)), fc.nat(20)),
    { maxLength: 2 },
  ),
});

function always(numRuns, check, more: fc.Arbitrary<any> = fc.constant(null)) {
  return fc.assert(
    fc.asyncProperty(
      question,
      more,
      async ({ role, start, days, filters }, extra) => {
        const from = addDays(server.today(), start);
        const query = {
          from,
          to: addDays(from, days),
          ...Object.fromEntries(
            filters.map(([name, index]) => [
              name,
              choices[name][index % choices[name].length],
            ]),
          ),
        };
        const actor = actors[role];
        const list = (path, narrower) =>
          actor.all(`/analytics/${path}`, { ...query, ...narrower });
        await check(
          {
            summary: await ok(actor.get('/analytics/summary', query)),
            list,
            actor,
            query,
          },
          extra,
        );
      },
    ),
    { seed: 20270301, numRuns },
  );
}

const sum = (rows, read) => rows.reduce((total, row) => total + read(row), 0);

test('ordered = received + shortfall + cancelled + open', () =>
  always(40, ({ summary }) => {
    for (const measure of MEASURES) {
      const {
        ordered,
        received,
        shortfall,
        cancelled,
        open,
        verified,
        awaiting,
        flagged,
        dry,
        green,
      } = summary[measure];
      expect(received + shortfall + cancelled + open).toBeCloseTo(ordered, 4);
      expect(verified + awaiting + flagged).toBeCloseTo(received, 4);
      expect(dry + green).toBeCloseTo(received, 4);
    }
    expect(summary.counts.arrived + summary.counts.missed).toBe(
      summary.counts.due,
    );
  }));

test('every breakdown adds up to its summary', () =>
  always(20, async ({ summary, list }) => {
    for (const by of DIMENSIONS) {
      const rows = await list('breakdown', { by, limit: 25 });
      for (const measure of MEASURES)
        for (const figure of QUANTITY_FIGURES)
          expect(sum(rows, (row) => row[measure][figure])).toBeCloseTo(
            summary[measure][figure],
            4,
          );
      if (by === 'village' || by === 'district') continue;
      for (const figure of COUNT_FIGURES)
        expect(sum(rows, (row) => row.counts[figure])).toBe(
          summary.counts[figure],
        );
    }
  }));

test(
  'the rows behind each number add up to it',
  () =>
    always(12, async ({ summary, list, actor }) => {
      const seesWarnings = ['admin', 'supervisor'].includes(actor.user.role);
      for (const figure of COUNT_FIGURES.filter(
        (name) => name !== 'warned' || seesWarnings,
      ))
        expect(await list('deliveries', { figure })).toHaveLength(
          summary.counts[figure],
        );
      for (const measure of MEASURES)
        for (const figure of QUANTITY_FIGURES)
          expect(
            sum(
              await list('deliveries', { figure, measure }),
              (row) => row.share,
            ),
          ).toBeCloseTo(summary[measure][figure], 3);

      const sheds = await list('reach', { of: 'sheds' });
      expect(summary.reach).toEqual({
        sheds: sheds.length,
        cattle: sum(sheds, (shed) => shed.cattleCount),
        villages: (await list('reach', { of: 'villages' })).length,
      });
      const served = async (by) =>
        (await list('breakdown', { by })).filter((row) => row.counts.served > 0)
          .length;
      expect([await served('shed'), await served('village')]).toEqual([
        sheds.length,
        summary.reach.villages,
      ]);

      const decided = await list('requests', { figure: 'decided' });
      expect([
        (await list('requests', { figure: 'approved' })).length,
        decided.length,
      ]).toEqual([summary.approval.count, summary.approval.of]);
      const p90 = (hours) =>
        hours.sort((one, other) => one - other)[
          Math.ceil((hours.length * 9) / 10) - 1
        ] ?? null;
      expect(p90(decided.map((row) => row.hours))).toBe(
        summary.turnaround.decision.p90,
      );
      expect(
        p90(
          (await list('deliveries', { figure: 'turnaround' })).map(
            (row) => row.reviewHours,
          ),
        ),
      ).toBe(summary.turnaround.review.p90);
    }),
  120_000,
);

test("a breakdown's row opens the same figures", () =>
  always(
    20,
    async ({ list, actor, query }, by) => {
      const [row] = await list('breakdown', { by });
      if (!row) return;
      const { counts, kg } = await ok(
        actor.get('/analytics/summary', { ...query, [FILTER_OF[by]]: row.id }),
      );
      expect(counts).toEqual(row.counts);
      expect(kg.received).toBeCloseTo(row.kg.received, 4);
    },
    fc.constantFrom(...Object.keys(FILTER_OF)),
  ));

test("no role's figures include what it may not see", async () => {
  const stored = await server.db.client.delivery.findMany();
  const owns = {
    admin: () => true,
    supervisor: (delivery) => delivery.supervisorId === actors.supervisor.id,
    vendor: (delivery) => delivery.vendorId === actors.vendor.id,
    cowshed: (delivery) => delivery.shedId === actors.cowshed.user.shedId,
  };
  expect(
    new Set(Object.values(owns).map((own) => stored.filter(own).length)).size,
  ).toBe(4);

  await always(
    40,
    async ({
      summary,
      list,
      actor,
      query: { from, to, villageId, district, ...filters },
    }) => {
      const own = stored.filter(
        (delivery) =>
          owns[actor.user.role](delivery) &&
          delivery.scheduledDate >= from &&
          delivery.scheduledDate <= to &&
          Object.entries(filters).every(([name, id]) => delivery[name] === id),
      );
      const listed = await list('deliveries', { figure: 'total' });
      expect(own.map(({ id }) => id)).toEqual(
        expect.arrayContaining(listed.map(({ id }) => id)),
      );
      expect(summary.counts.total).toBe(listed.length);
      if (villageId || district) return;
      expect(listed).toHaveLength(own.length);
      expect(summary.kg.ordered).toBeCloseTo(
        sum(
          own,
          ({ quantityMilli, unit }) => toKg(quantityMilli / 1000, unit) ?? 0,
        ),
        4,
      );
    },
  );
});

describe('the made-up programme', () => {
  test('has work waiting in every queue, and each count matches its list', async () => {
    const { supervisor } = actors;
    const { needsAction } = (await ok(supervisor.get('/analytics/dashboard')))
      .supervisor;
    const lists = {
      approvals: '/requests?status=pending',
      verification: '/deliveries?view=verification',
      flagged: '/deliveries?view=flagged',
      locked: '/deliveries?view=locked',
      missed: '/analytics/deliveries?figure=overdue',
    };
    for (const [queue, path] of Object.entries(lists)) {
      expect(needsAction[queue].count).toBeGreaterThan(0);
      expect(await supervisor.all(path)).toHaveLength(needsAction[queue].count);
    }
    const { programme } = await ok(actors.admin.get('/analytics/dashboard'));
    expect(programme.trend).toHaveLength(12);
    await actors.admin
      .get(`/photos/${programme.warnings.items[0].fodderPhotoId}`)
      .expect(200)
      .expect('Content-Type', 'image/jpeg');
  });

  test('holds nothing from the future', async () => {
    expect(
      await server.db.client.event.count({
        where: { createdAt: { gt: server.now() } },
      }),
    ).toBe(0);
  });

  test('has codes that work', async () => {
    const { supervisor, vendor, admin } = actors;
    const [locked] = await supervisor.all('/deliveries', { view: 'locked' });
    const keeper = (await admin.all('/admin/users', { role: 'cowshed' })).find(
      ({ shedId }) => shedId === locked.shedId,
    );
    const { code } = await ok(
      (await server.signIn(keeper.phone)).get(`/deliveries/${locked.id}`),
    );
    await ok(supervisor.post(`/deliveries/${locked.id}/reset-code`));
    expect(
      await ok(
        vendor.post(`/deliveries/${locked.id}/verify-code`, {
          code,
          receivedQuantity: 1,
        }),
      ),
    ).toMatchObject({
      status: 'delivered',
    });
  });

  test('has reports for the desk and the supervisor, and numbers the next one after them', async () => {
    const { admin, supervisor, vendor } = actors;
    const reports = await admin.all('/feedback');
    expect(reports.map(({ status }) => status)).toEqual(
      expect.arrayContaining(['open', 'closed']),
    );
    expect(
      await supervisor.all('/feedback', { status: 'open' }),
    ).toContainEqual(expect.objectContaining({ topic: 'late' }));
    const { reference } = await ok(
      vendor.post('/feedback', {
        kind: 'bug',
        subject: 'Camera',
        message: 'It stays black',
        appVersion: '0.1.0',
      }),
    );
    expect(reference).toBe(`F-${1001 + reports.length}`);
  });

  test('is never made in a database that is in use', async () => {
    await expect(
      fillDemo(server.storage.settings, { sheds: 1, days: 1, deliveries: 1 }),
    ).rejects.toThrow(/empty database/);
  });
});

test("the programme's reach has each shed's last served day, however long ago in the period", async () => {
  const waits = [];
  for (let back = 0; back < 50; back += 5) {
    const query = {
      from: addDays(server.today(), -69),
      to: addDays(server.today(), -back),
    };
    const latestFirst = await actors.admin.all('/analytics/deliveries', {
      ...query,
      figure: 'served',
    });
    const expected = Object.fromEntries(
      latestFirst.reverse().map((row) => [row.shedId, row.scheduledDate]),
    );
    const sheds = await actors.admin.all('/analytics/reach', {
      ...query,
      of: 'sheds',
    });
    expect(sheds.map(({ id, lastServed }) => [id, lastServed]).sort()).toEqual(
      Object.entries(expected).sort(),
    );
    waits.push(
      ...sheds.map(({ lastServed }) => daysBetween(lastServed, query.to)),
    );
  }
  expect(Math.max(...waits)).toBeGreaterThan(7);
});
