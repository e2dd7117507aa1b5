import { addDays, type Day, daysBetween } from './days';
import type { FieldProblems } from './errors';

/** Both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

export const DEFAULT_PERIOD_DAYS = 30;
export const MAX_PERIOD_YEARS = 5;
const MAX_DAYS_IN_A_DAILY_TREND = 45;

/** Today is the last of them. */
export function lastDays(count: number, today: Day): Period {
  return { from: addDays(today, 1 - count), to: today };
}

/** The first day of the month that is `count` months from the day's. */
export function monthStart(dayOrMonth: string, count = 0): Day {
  const date = new Date(`${dayOrMonth.slice(0, 7)}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 10);
}

/** From a day or from YYYY-MM. */
export function monthOf(dayOrMonth: string): Period {
  return {
    from: monthStart(dayOrMonth),
    to: addDays(monthStart(dayOrMonth, 1), -1),
  };
}

/** The April-March year that holds the day. */
export function financialYearOf(day: Day): Period {
  const from = `${monthStart(day, -3).slice(0, 4)}-04-01`;
  return { from, to: addDays(monthStart(from, 12), -1) };
}

/** Each as YYYY-MM. */
export function monthsIn({ from, to }: Period): string[] {
  const months = [];
  for (let day = monthStart(from); day <= to; day = monthStart(day, 1))
    months.push(day.slice(0, 7));
  return months;
}

export function lengthOf({ from, to }: Period): number {
  return Math.max(0, daysBetween(from, to) + 1);
}

const earlier = (one: Day, other: Day): Day => (one < other ? one : other);

export function upToToday({ from, to }: Period, today: Day): Period {
  return { from, to: earlier(to, today) };
}

/**
 * What a period is compared with: as many whole months before it, or else as
 * many days. One that is still running is compared with the same first days.
 */
export function previousPeriod(period: Period, today: Day): Period {
  const { from, to } = period;
  const isWholeMonths = from === monthStart(from) && to === monthOf(to).to;
  const start = isWholeMonths
    ? monthStart(from, -monthsIn(period).length)
    : addDays(from, -lengthOf(period));
  const end = addDays(from, -1);
  const isRunning = from <= today && today < to;
  return {
    from: start,
    to: isRunning
      ? earlier(end, addDays(start, daysBetween(from, today)))
      : end,
  };
}

export function trendStep(period: Period): 'day' | 'month' {
  return lengthOf(period) > MAX_DAYS_IN_A_DAILY_TREND ? 'month' : 'day';
}

export function periodProblems({
  from,
  to,
}: Period): FieldProblems<keyof Period> {
  if (to < from) return { to: 'before_start' };
  const limit = `${Number(from.slice(0, 4)) + MAX_PERIOD_YEARS}${from.slice(4)}`;
  return to >= limit ? { to: 'range_too_long' } : {};
}
