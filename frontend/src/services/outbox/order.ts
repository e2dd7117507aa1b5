// The outbox's rules of order, as pure functions of the stored entries.
import { LIMITS } from '#rules/limits';
import { type Action, deliveryOf, type Entry } from './items';

/** Items of one lane go one after another; lanes do not wait for each other. */
function laneOf(entry: Entry): string {
  if (entry.kind === 'vehicle') return 'vehicle';
  if (entry.kind === 'reply') return `thread ${entry.feedbackId}`;
  return deliveryOf(entry) ?? entry.id;
}

const isStart = (action: Action): boolean =>
  action.kind === 'status' && action.status === 'in_progress';

export const isWaiting = (entry: Entry): boolean => entry.state === 'waiting';

/** Later than every stored item, even if the phone's clock was set back. */
export function nextPlace(entries: Entry[], id: string): string {
  const last = parseInt(entries.at(-1)?.place ?? '0', 10);
  const time = String(Math.max(Date.now(), last + 1)).padStart(15, '0');
  return `${time}-${id.slice(0, 8)}`;
}

/** A Start needs the vehicle choice before it; the rest, the last status change. */
export function neededBy(action: Action, entries: Entry[]): Entry | undefined {
  const deliveryId = deliveryOf(action);
  return entries
    .filter(isWaiting)
    .filter((entry) =>
      isStart(action)
        ? entry.kind === 'vehicle'
        : entry.kind === 'status' && entry.deliveryId === deliveryId,
    )
    .at(-1);
}

/** Everything that needs this entry, directly or through another. */
export function dependantsOf(entry: Entry, entries: Entry[]): Entry[] {
  return entries
    .filter(({ needs, state }) => needs === entry.place && state !== 'sent')
    .flatMap((dependant) => [dependant, ...dependantsOf(dependant, entries)]);
}

/** Sets aside whatever needs a refused entry. */
export function withHolds(entries: Entry[]): Entry[] {
  const held = new Set(
    entries
      .filter(({ state, kind }) => state === 'refused' && kind !== 'positions')
      .flatMap((entry) => dependantsOf(entry, entries)),
  );
  return entries.map((entry) =>
    held.has(entry) && isWaiting(entry) ? { ...entry, state: 'held' } : entry,
  );
}

/** A delivery's batches of positions in one state, which act as one item. */
export function groupOf(entry: Entry, entries: Entry[]): Entry[] {
  if (entry.kind !== 'positions') return [entry];
  return entries.filter(
    (other) =>
      other.kind === 'positions' &&
      other.deliveryId === entry.deliveryId &&
      other.state === entry.state,
  );
}

/** One call's items: a single one, or a run of position batches. */
export type Batch = [Entry, ...Entry[]];

function firstBatch([first, ...rest]: Batch): Batch {
  const batch: Batch = [first];
  if (first.kind !== 'positions') return batch;
  let count = first.points.length;
  for (const next of rest) {
    if (next.kind !== 'positions') break;
    count += next.points.length;
    if (count > LIMITS.pointsPerBatch) break;
    batch.push(next);
  }
  return batch;
}

/** What may be sent now without overtaking anything. */
export function readyBatches(
  entries: Entry[],
  isStuck: (entry: Entry) => boolean,
): Batch[] {
  const waiting = entries.filter(isWaiting);
  const places = new Set<string | undefined>(waiting.map(({ place }) => place));
  const lanes = new Map<string, Batch>();
  for (const entry of waiting) {
    const lane = lanes.get(laneOf(entry));
    if (lane) lane.push(entry);
    else lanes.set(laneOf(entry), [entry]);
  }

  // A Start takes the vehicle that is active when it arrives, so a change of
  // vehicle lets earlier Starts go first, unless they are stuck.
  const followsStart = (choice: Entry): boolean =>
    waiting.some(
      (entry) =>
        isStart(entry) &&
        entry.place < choice.place &&
        (entry.needs ?? '') < choice.place &&
        !isStuck(entry),
    );

  return [...lanes.values()]
    .filter(([first]) => !places.has(first.needs))
    .filter(([first]) => first.kind !== 'vehicle' || !followsStart(first))
    .map(firstBatch);
}
