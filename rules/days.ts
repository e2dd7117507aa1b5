/** A calendar day in Asia/Kolkata, as YYYY-MM-DD. Days compare as strings. */
export type Day = string;

export const DAY_MS = 86_400_000;

// India has had no daylight saving since 1945, and Hermes may lack time zones.
const INDIA_OFFSET_MS = 5.5 * 3_600_000;

/** The instant moved so that its UTC fields read as a clock in India does. */
export function indiaClock(instant: Date | string): Date {
  return new Date(new Date(instant).getTime() + INDIA_OFFSET_MS);
}

export function dayOf(instant: Date | string): Day {
  return indiaClock(instant).toISOString().slice(0, 10);
}

export function startOfDay(day: Day): Date {
  return new Date(Date.parse(day) - INDIA_OFFSET_MS);
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

export function isDay(value: unknown): value is Day {
  return (
    typeof value === 'string' &&
    /^[12]\d{3}-\d{2}-\d{2}$/.test(value) &&
    !Number.isNaN(Date.parse(value)) &&
    addDays(value, 0) === value
  );
}

/** Both ends included. */
export function daysInRange(from: Day, to: Day): Day[] {
  return Array.from(
    { length: Math.max(0, daysBetween(from, to) + 1) },
    (_, offset) => addDays(from, offset),
  );
}
