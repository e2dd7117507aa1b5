import { type Day, daysInRange, weekdayOf } from './days';
import type { Frequency } from './enums';

export interface Schedule {
  frequency: Frequency;
  customDays?: readonly number[];
  startDate: Day;
  endDate: Day;
}

const STEP_DAYS = { daily: 1, alternate: 2, weekly: 7 } as const;

export function deliveryDates({
  frequency,
  customDays = [],
  startDate,
  endDate,
}: Schedule): Day[] {
  return daysInRange(startDate, endDate).filter((day, offset) =>
    frequency === 'custom'
      ? customDays.includes(weekdayOf(day))
      : offset % STEP_DAYS[frequency] === 0,
  );
}
