import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import sharp from 'sharp';
import { addDays } from '#rules/days';
import { ok } from '../support/actor';
import { picture } from '../support/programme';
import { times } from '../support/with-team';
import { newInstallation, serve } from './installations';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const DAYS = 20;

test(
  `kill -9, ${ROUNDS} times, loses nothing acknowledged, repeats nothing and leaves no half approval`,
  async () => {
    const settings = await newInstallation();
    let server = await serve(settings);
    const team = await server.newTeam();
    const trip = await team.delivery('out_for_delivery');
    const startDate = addDays(server.today(), 1);
    const acknowledged = { requests: [], photos: [] };
    let [isRunning, keys, interrupted] = [true, 0, 0];

    /** As a phone does: the same key until an answer comes. */
    async function untilAnswered(call) {
      const key = String(keys++);
      for (;;) {
        const response = await call()
          .set('Idempotency-Key', key)
          .catch(
            ({ code }) => void (interrupted += Number(code !== 'ECONNREFUSED')),
          );
        if (response) return ok(response);
        await sleep(50);
      }
    }
    async function requestAndApprove() {
      const body = team.requestBody({
        startDate,
        endDate: addDays(startDate, DAYS - 1),
      });
      const { id, version } = await untilAnswered(() =>
        team.keeper.at(server).post('/requests', body),
      );
      await untilAnswered(() =>
        team.supervisor.at(server).post(`/requests/${id}/decision`, {
          decision: 'approve',
          vendorId: team.vendor.id,
          version,
        }),
      );
      acknowledged.requests.push(id);
    }
    async function photograph() {
      const [file, fields] = [
        await picture(),
        {
          deliveryId: trip.id,
          kind: 'bill',
          lat: 22,
          lng: 72,
          takenAt: new Date().toISOString(),
        },
      ];
      acknowledged.photos.push(
        (
          await untilAnswered(() =>
            team.vendor.at(server).upload('/photos', file, fields),
          )
        ).id,
      );
    }

    const users = times(4, async (index) => {
      while (isRunning) await (index % 2 ? photograph() : requestAndApprove());
    });
    for (const upFor of fc.sample(fc.integer({ min: 200, max: 700 }), {
      seed: 9,
      numRuns: ROUNDS,
    })) {
      await sleep(upFor);
      await server.stop('SIGKILL');
      server = await serve(settings);
    }
    isRunning = false;
    await users;

    const supervisor = team.supervisor.at(server);
    const stored = (await supervisor.all('/requests')).filter(
      ({ id }) => id !== trip.requestId,
    );
    expect(interrupted).toBeGreaterThan(0);
    expect(stored.map(({ id, status }) => `${id} ${status}`).sort()).toEqual(
      acknowledged.requests.map((id) => `${id} approved`).sort(),
    );
    const coded = (
      await team.keeper.at(server).all('/deliveries', { view: 'upcoming' })
    ).filter(({ code }) => code);
    expect(coded.map(({ requestId }) => requestId).sort()).toEqual(
      acknowledged.requests.flatMap((id) => Array(DAYS).fill(id)).sort(),
    );

    const { events } = await ok(supervisor.get(`/deliveries/${trip.id}`));
    expect(
      events.flatMap(({ detail }) => detail?.photoId ?? []).sort(),
    ).toEqual(acknowledged.photos.sort());
    for (const id of acknowledged.photos)
      expect(
        await sharp(await ok(supervisor.get(`/photos/${id}`)))
          .raw()
          .toBuffer(),
      ).toHaveLength(64 * 48 * 3);
  },
  60_000 + ROUNDS * 20_000,
);

test('SIGTERM lets a call in flight finish', async () => {
  const settings = await newInstallation();
  const server = await serve(settings);
  const team = await server.newTeam();
  const call = request(`${server.url}/requests`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${team.keeper.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(call, 'continue');

  const stopped = server.stop('SIGTERM');
  while (await server.stranger.get('/health').catch(() => false))
    await sleep(20);
  const [response] = await once(
    call.end(JSON.stringify(team.requestBody())),
    'response',
  );
  response.resume();
  await stopped;

  expect([response.statusCode, server.child.exitCode]).toEqual([201, 0]);
  expect(
    await team.keeper.at(await serve(settings)).all('/requests'),
  ).toHaveLength(1);
});
