import fc from 'fast-check';
import { metresBetween } from './geo';
import { hasTripExpired, pointsAmong } from './tracking';

const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 20270301, numRuns: 300 });

const START = Date.parse('2027-03-01T06:00:00Z');
const at = (seconds, metresNorth) => ({
  lat: 22.75 + metresNorth / 111_195,
  lng: 72.68,
  recordedAt: new Date(START + seconds * 1000).toISOString(),
});

const drive = fc
  .array(
    fc.tuple(
      fc.integer({ min: 1, max: 40 }),
      fc.integer({ min: -60, max: 130 }),
    ),
    { minLength: 1, maxLength: 60 },
  )
  .map((steps) => {
    let [seconds, metres] = [0, 0];
    return steps.map(([later, further]) =>
      at((seconds += later), (metres += further)),
    );
  });

const isNear = (one, other) =>
  Date.parse(other.recordedAt) - Date.parse(one.recordedAt) < 60_000 &&
  metresBetween(one, other) < 100;

test('a sample is dropped exactly when the last point is under 60 s and 100 m away', () => {
  holds(drive, (samples) => {
    const points = pointsAmong(samples);
    return samples.every((sample) => {
      const last = points
        .filter((point) => point.recordedAt < sample.recordedAt)
        .at(-1);
      return points.includes(sample) === !(last && isNear(last, sample));
    });
  });
});

test('the points are the same however the phone groups its samples', () => {
  holds(drive, fc.nat(60), (samples, cut) => {
    const early = pointsAmong(samples.slice(0, cut));
    expect([
      ...early,
      ...pointsAmong(samples.slice(cut), early.at(-1)),
    ]).toEqual(pointsAmong(samples));
  });
});

test.each([
  [59, 99, false],
  [60, 0, true],
  [1, 101, true],
  [-3600, 0, true],
])('after %d s and %d m a point is due: %s', (seconds, metres, isDue) => {
  expect(pointsAmong([at(seconds, metres)], at(0, 0))).toHaveLength(
    Number(isDue),
  );
});

test('a trip expires after 12 hours', () => {
  const { recordedAt } = at(0, 0);
  expect(hasTripExpired(recordedAt, START + 43_199_999)).toBe(false);
  expect(hasTripExpired(recordedAt, START + 43_200_000)).toBe(true);
});
