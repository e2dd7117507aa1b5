// The request form's values, as typed, and their way to and from a request.
import { addDays, type Day, daysBetween } from '#rules/days';
import { parseNumber } from '#rules/digits';
import {
  type RequestFields,
  requestProblems,
  type RequestProblems,
} from '#rules/requests';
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

/** A granted request is repeated after it ends; any other, on its own days if they are ahead. */
export function repeatOf(request: FodderRequest, today: Day): RequestDraft {
  const tomorrow = addDays(today, 1);
  const wanted =
    request.status === 'approved'
      ? addDays(request.endDate, 1)
      : request.startDate;
  return {
    ...toDraft(request),
    ...movedTo(request, wanted > tomorrow ? wanted : tomorrow),
  };
}
