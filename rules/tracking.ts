import { metresBetween, type Position } from './geo';

const POINT_EVERY_MS = 60_000;
const POINT_EVERY_METRES = 100;
/** Tracking stops by itself this long after a delivery went out. */
export const TRIP_HOURS = 12;

interface Sample extends Position {
  recordedAt: string;
}

/**
 * The samples that become points of the trail: one every 60 s or 100 m,
 * whichever comes first. No phone can be set to that, so it samples more often.
 */
export function pointsAmong<Point extends Sample>(
  samples: readonly Point[],
  lastPoint?: Sample,
): Point[] {
  let last = lastPoint;
  return samples.filter((sample) => {
    if (last && !isDue(last, sample)) return false;
    last = sample;
    return true;
  });
}

function isDue(last: Sample, next: Sample): boolean {
  // Either way in time, so that a clock set back does not silence the trail.
  const apart = Math.abs(
    Date.parse(next.recordedAt) - Date.parse(last.recordedAt),
  );
  return (
    apart >= POINT_EVERY_MS || metresBetween(last, next) >= POINT_EVERY_METRES
  );
}

export function hasTripExpired(departedAt: string, now: number): boolean {
  return now - Date.parse(departedAt) >= TRIP_HOURS * 3_600_000;
}
