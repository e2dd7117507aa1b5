import fc from 'fast-check';
import { actions } from '../support/actions';
import { launch, settle } from '../support/launch';
import { refusal, serve, sessionOf } from '../support/network';
import { phone, takePicture, wipePhone } from '../support/phone';
import { standInServer } from '../support/standInServer';

const USERS = ['asha', 'bina'];

/** A user's day, in the order in which the screens allow it. */
function dayOf(user: string) {
  const [one, two] = [`${user}-1`, `${user}-2`];
  return [
    () => actions.vehicle(),
    () => actions.start(one),
    () => actions.depart(one),
    (file) => actions.feedback(file),
    () => actions.positions(one, 1, 2),
    () => actions.start(two),
    () => actions.positions(one, 3),
    (file) => actions.photo(one, file),
    () => actions.reply('first'),
    () => actions.reply('second'),
    () => actions.depart(two),
    () => actions.request(),
    (file) => actions.photo(one, file, 'bill'),
    (file) => actions.photo(two, file),
  ];
}

const sender = fc.constantFrom(0, 1);
const often = (weight, shape) => ({ weight, arbitrary: fc.record(shape) });
const step = fc.oneof(
  often(12, { do: fc.constant('act') }),
  often(6, { do: fc.constant('flush'), sender }),
  often(12, {
    do: fc.constant('answer'),
    call: fc.nat(5),
    fate: fc.constantFrom('ok', 'ok', 'dropped', 'lost', '5xx', 'killed'),
  }),
  often(1, { do: fc.constant('restart'), sender }),
  often(1, { do: fc.constantFrom('revoke', 'expire', 'switch', 'cancel') }),
);

async function live(steps) {
  wipePhone();
  const server = standInServer();
  const onTheWire = [];
  serve(
    (call) =>
      new Promise((resolve, reject) =>
        onTheWire.push({ call, resolve, reject }),
      ),
  );
  const days = Object.fromEntries(USERS.map((user) => [user, dayOf(user)]));
  const done = [];
  const senders = [launch(), launch()];
  let user = USERS[0];

  const signedIn = async () => {
    if (!(await senders[0].loadSession()))
      await senders[0].saveSession(sessionOf(user));
    return senders[0];
  };
  const perform = {
    async act() {
      const app = await signedIn();
      const make = days[user].shift();
      if (!make) return;
      const action = make(make.length && (await app.keepFile(takePicture())));
      done.push({ ...action, user, id: await app.enqueue(action) });
    },
    async flush({ sender }) {
      await signedIn();
      void senders[sender].sendNow();
    },
    answer({ call, fate }) {
      const [next] = onTheWire.splice(call % onTheWire.length, 1);
      if (!next) return;
      if (fate === '5xx') return next.resolve(refusal('unavailable'));
      const answer = fate === 'dropped' ? null : server.handle(next.call);
      if (fate === 'ok') next.resolve(answer);
      // A killed process never hears back.
      else if (fate !== 'killed') next.reject(new Error(fate));
    },
    restart: ({ sender }) => (senders[sender] = launch()),
    revoke: () => server.revoked.add(senders[0].sessionStore.get()?.token),
    expire: () => jest.setSystemTime(Date.now() + 31 * 86_400_000),
    async switch() {
      await senders[0].endSession(await (await signedIn()).loadSession());
      user = USERS.find((other) => other !== user);
    },
    cancel: () => server.statuses.set(`${user}-2`, 'cancelled'),
  };
  for (const step of steps) {
    await perform[step.do](step);
    await settle();
  }

  // The network heals, each user signs in once more, and stragglers arrive last.
  serve(server.handle);
  const entries = [];
  for (const each of USERS) {
    const app = launch();
    await app.saveSession(sessionOf(each));
    await app.flushOutbox();
    entries.push(...(await app.readEntries(each)));
  }
  onTheWire.forEach(({ call }) => server.handle(call));
  jest.clearAllTimers();
  return { server, done, entries };
}

it('lands each action once, in order and as its user, or shows it refused', async () => {
  jest.useFakeTimers();
  const check = async (steps) => {
    const { server, done, entries } = await live(steps);
    const lastInLane = new Map();

    for (const action of done) {
      const { state } = entries.find(({ id }) => id === action.id) ?? {};
      if (action.kind === 'positions') {
        expect(state).toBeUndefined();
        for (const { recordedAt } of action.points)
          expect(
            server.points.get(`${action.deliveryId} ${recordedAt}`),
          ).toEqual({ userId: action.user });
        continue;
      }
      const landings = server.landed.filter(
        ({ headers }) => headers['Idempotency-Key'] === action.id,
      );
      if (state !== 'sent') {
        expect(['refused', 'held']).toContain(state);
        expect(server.statuses.get(action.deliveryId)).toBe('cancelled');
        expect(landings).toEqual([]);
        continue;
      }
      expect(landings.map(({ userId }) => userId)).toEqual([action.user]);
      const lane = action.deliveryId ?? `${action.user} ${action.kind}`;
      const turn = server.landed.indexOf(landings[0]);
      expect(turn).toBeGreaterThan(lastInLane.get(lane) ?? -1);
      lastInLane.set(lane, turn);
    }

    const reports = (list, is) => list.filter(is).length;
    expect(reports(server.landed, ({ path }) => path === '/feedback')).toBe(
      reports(done, ({ kind }) => kind === 'feedback'),
    );
    expect(phone.files.size).toBe(
      entries.filter(({ file, state }) => file && state !== 'sent').length,
    );
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 60, maxLength: 160, size: 'max' }),
      check,
    ),
    { seed: 20270106, numRuns: 60 },
  );
});
