// Between what a shed fills in and how it is stored.
import { fromMilli, toMilli } from '#rules/quantities';
import type { RequestFields } from '#rules/requests';
import type { FodderRequest } from '../generated/mysql/client';

type StoredFields = Pick<
  FodderRequest,
  | 'fodderTypeId'
  | 'quantityMilli'
  | 'unit'
  | 'frequency'
  | 'customDays'
  | 'startDate'
  | 'endDate'
  | 'note'
>;

export function weekdaysOf(digits: string): number[] {
  return [...digits].map(Number);
}

export function toStoredFields({
  quantity,
  customDays,
  note = '',
  ...rest
}: RequestFields): StoredFields {
  const weekdays =
    rest.frequency === 'custom' ? [...new Set(customDays)].sort() : [];
  return {
    ...rest,
    note,
    quantityMilli: toMilli(quantity),
    customDays: weekdays.join(''),
  };
}

export function fromStoredFields(stored: StoredFields): RequestFields {
  const { fodderTypeId, unit, frequency, startDate, endDate, note } = stored;
  return {
    fodderTypeId,
    quantity: fromMilli(stored.quantityMilli),
    unit,
    frequency,
    customDays: weekdaysOf(stored.customDays),
    startDate,
    endDate,
    note,
  };
}
