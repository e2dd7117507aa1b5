// The request form's values, as typed, and their way to and from a request.
import { addDays, type Day, daysBetween } from '#rules/days';
import { parseNumber } from '#rules/digits';
import {
  type RequestFields,
  requestProblems,
  type RequestProblems,
} from '#rules/requests';
import { deliveryDates } from '#rules/schedule';
import type { FodderRequest } from '@/types/api';

export const NEW_REQUEST_DRAFT = 'request';

export interface RequestDraft extends Required<
  Omit<RequestFields, 'quantity'>
> {
  quantity: string;
}

export function blankDraft(today: Day): RequestDraft {
  const tomorrow = addDays(today, 1);
  return {
    fodderTypeId: '',
    quantity: '',
    unit: 'kg',
    frequency: 'daily',
    customDays: [],
    startDate: tomorrow,
    endDate: tomorrow,
    note: '',
  };
}

export function toDraft(request: RequestFields): RequestDraft {
  return {
    fodderTypeId: request.fodderTypeId,
    quantity: String(request.quantity),
    unit: request.unit,
    frequency: request.frequency,
    customDays: request.customDays ?? [],
    startDate: request.startDate,
    endDate: request.endDate,
    note: request.note ?? '',
  };
}

export function toFields(draft: RequestDraft): RequestFields {
  return {
    ...draft,
    quantity: parseNumber(draft.quantity) ?? NaN,
    customDays: draft.frequency === 'custom' ? draft.customDays : [],
    note: draft.note.trim(),
  };
}

export function draftProblems(
  draft: RequestDraft,
  today: Day,
): RequestProblems {
  const problems = requestProblems(toFields(draft), today);
  return draft.quantity.trim()
    ? problems
    : { ...problems, quantity: 'required' };
}

type Period = Pick<RequestDraft, 'startDate' | 'endDate'>;

/** As many days as before, from another start. */
export function movedTo(period: Period, startDate: Day): Period {
  const span = daysBetween(period.startDate, period.endDate);
  return { startDate, endDate: addDays(startDate, span) };
}

const later = (one: Day, other: Day): Day => (one > other ? one : other);

/**
 * A granted request carries on in its rhythm after it ends, so a weekly one
 * keeps its weekday. Any other keeps its own days, if they are still ahead.
 */
export function repeatOf(request: FodderRequest, today: Day): RequestDraft {
  const wasGranted = ['approved', 'completed'].includes(request.status);
  const earliest = later(
    addDays(today, 1),
    wasGranted ? addDays(request.endDate, 1) : request.startDate,
  );
  const inRhythm = wasGranted
    ? deliveryDates({ ...request, endDate: addDays(earliest, 6) })
    : [];
  const start = inRhythm.find((day) => day >= earliest) ?? earliest;
  return { ...toDraft(request), ...movedTo(request, start) };
}
