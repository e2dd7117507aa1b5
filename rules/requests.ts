import { type Day, daysBetween, isDay } from './days';
import type { Unit } from './enums';
import type { FieldProblem, FieldProblems } from './errors';
import { LIMITS } from './limits';
import { orderedQuantityProblem, toKg } from './quantities';
import { deliveryDates, type Schedule } from './schedule';
import { textProblem } from './text';

export interface RequestFields extends Schedule {
  fodderTypeId: string;
  quantity: number;
  unit: Unit;
  note?: string;
}

export type RequestProblems = FieldProblems<keyof RequestFields>;

/** What blocks a request, by field. Empty when it may be sent. */
export function requestProblems(
  request: RequestFields,
  today: Day,
): RequestProblems {
  const problems = scheduleProblems(request, today);
  const quantity = orderedQuantityProblem(request.quantity, request.unit);
  if (quantity) problems.quantity = quantity;
  if (!request.fodderTypeId) problems.fodderTypeId = 'required';
  const note = textProblem(request.note ?? '', {
    min: 0,
    max: LIMITS.noteLength,
  });
  if (note) problems.note = note;
  return problems;
}

function scheduleProblems(schedule: Schedule, today: Day): RequestProblems {
  const { frequency, customDays, startDate, endDate } = schedule;
  const problems: RequestProblems = {};
  if (frequency === 'custom' && !customDays?.length)
    problems.customDays = 'weekday_required';

  if (!isDay(startDate)) problems.startDate = 'invalid_date';
  else if (startDate < today) problems.startDate = 'in_the_past';

  if (!isDay(endDate)) problems.endDate = 'invalid_date';
  else if (endDate < startDate) problems.endDate = 'before_start';
  else if (daysBetween(startDate, endDate) > LIMITS.requestSpanDays)
    problems.endDate = 'range_too_long';

  const isWellFormed = Object.keys(problems).length === 0;
  if (isWellFormed && deliveryDates(schedule).length === 0)
    problems.endDate = 'no_dates';
  return problems;
}

/** For a rejection's reason. */
export function reasonProblem(reason: string): FieldProblem | undefined {
  return textProblem(reason, {
    min: LIMITS.reasonMinLength,
    max: LIMITS.noteLength,
  });
}

type FodderRange = Pick<
  RequestFields,
  'fodderTypeId' | 'startDate' | 'endDate'
>;

/** A warning, never a block. */
export function requestsOverlap(one: FodderRange, other: FodderRange): boolean {
  return (
    one.fodderTypeId === other.fodderTypeId &&
    one.startDate <= other.endDate &&
    other.startDate <= one.endDate
  );
}

/** A warning, never a block. */
export function isTooMuchPerAnimal(
  quantity: number,
  unit: Unit,
  cattleCount: number,
): boolean {
  const kg = toKg(quantity, unit);
  return kg !== null && kg > LIMITS.kgPerAnimalWarning * cattleCount;
}
