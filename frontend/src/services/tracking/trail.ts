// What tracking keeps on the phone. The open app and the background task both
// work through here, so it needs no React and trusts nothing in memory.
import type { Named } from '#rules/format';
import { hasTripExpired, pointsAmong } from '#rules/tracking';
import type { Fix } from '../location/fix';
import { enqueue } from '../outbox/outbox';
import { loadSession } from '../session/sessionStore';
import { createTurns, readRecords, writeRecord } from '../storage';
import { createStore } from '../store';

/** A call's headers weigh as much as six points, so a minute's points share one. */
const BATCH_EVERY_MS = 60_000;

export interface Trip {
  id: string;
  shed: Named;
  departedAt: string;
  /** Delivered or cancelled, whatever a cached list still says. */
  isOver?: boolean;
}

interface Trail {
  trips: Trip[];
  lastPoint?: Fix;
  /** Points that are not yet in the outbox. */
  batch: Fix[];
  batchedAt: number;
}

export const tripsStore = createStore<Trip[]>([]);

export const isTracked = (trip: Trip, now = Date.now()): boolean =>
  !trip.isOver && !hasTripExpired(trip.departedAt, now);

const inTurn = createTurns();

/** Resolves to the trips that are still tracked: none once signed out. */
function change(task: (trail: Trail) => Promise<Trail>): Promise<Trip[]> {
  return inTurn(async () => {
    const session = await loadSession();
    if (!session) {
      tripsStore.set([]);
      return [];
    }
    const key = `trail:${session.user.id}`;
    const stored = (await readRecords<Trail>([key])).get(key);
    const before = stored ?? { trips: [], batch: [], batchedAt: 0 };
    const after = await task(before);
    if (JSON.stringify(after) !== JSON.stringify(before))
      await writeRecord(key, after);
    if (JSON.stringify(after.trips) !== JSON.stringify(tripsStore.get()))
      tripsStore.set(after.trips);
    return after.trips.filter((trip) => isTracked(trip));
  });
}

/**
 * Each delivery gets its own copy, in its own order: the server shares points
 * only among the deliveries that it knows to be out when they arrive.
 */
async function queueBatch(trail: Trail): Promise<Trail> {
  if (trail.batch.length === 0) return trail;
  for (const trip of trail.trips) {
    const points = trail.batch.filter(({ recordedAt }) =>
      isTracked(trip, Date.parse(recordedAt)),
    );
    if (points.length > 0)
      await enqueue({
        kind: 'positions',
        deliveryId: trip.id,
        label: { shed: trip.shed },
        points,
      });
  }
  return { ...trail, batch: [], batchedAt: Date.now() };
}

/** Keeps the fixes that the rule wants. With none, it only queues what is due. */
export function recordFixes(fixes: Fix[]): Promise<Trip[]> {
  return change(async (trail) => {
    if (!trail.trips.some((trip) => isTracked(trip))) return queueBatch(trail);
    const points = pointsAmong(fixes, trail.lastPoint);
    const grown = {
      ...trail,
      lastPoint: points.at(-1) ?? trail.lastPoint,
      batch: [...trail.batch, ...points],
    };
    const isDue = Math.abs(Date.now() - trail.batchedAt) >= BATCH_EVERY_MS;
    return isDue ? queueBatch(grown) : grown;
  });
}

/** Before the code check, so that the trail reaches the shed. */
export function queueTrail(): Promise<Trip[]> {
  return change(queueBatch);
}

/** Makes these the deliveries that are out. One already known keeps its start. */
export function setTrips(out: Pick<Trip, 'id' | 'shed'>[]): Promise<Trip[]> {
  return change(async (trail) => {
    const departedAt = new Date().toISOString();
    const trips = out.map(
      ({ id, shed }) =>
        trail.trips.find((trip) => trip.id === id) ?? { id, shed, departedAt },
    );
    const isSame =
      trips.length === trail.trips.length &&
      trips.every((trip) => trail.trips.includes(trip));
    if (isSame) return trail;
    await queueBatch(trail);
    // The next fix goes at once, so a new trip is on the map from its start.
    return { trips, batch: [], batchedAt: 0 };
  });
}

export function updateTrip(
  id: string,
  changes: Partial<Pick<Trip, 'departedAt' | 'isOver'>>,
): Promise<Trip[]> {
  return change((trail) =>
    Promise.resolve({
      ...trail,
      trips: trail.trips.map((trip) =>
        trip.id === id ? { ...trip, ...changes } : trip,
      ),
    }),
  );
}
