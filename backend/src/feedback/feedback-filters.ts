import { DAY_MS } from '#rules/days';
import { toAsciiDigits } from '#rules/digits';
import { AGE_BANDS, type AgeBand } from '#rules/feedback';
import { normalizePhone } from '#rules/phones';
import type { Caller } from '../access/caller';
import {
  allOf,
  anyOf,
  containsText,
  raw,
  sql,
  type Sql,
} from '../database/sql';
import { ApiError } from '../http/api-error';
import type { FeedbackFilters } from './dto/feedback-input.dto';
import { readableBy, routedTo } from './feedback-access';
import { referenceOf } from './references';

const EXACT_FILTERS = [
  'kind',
  'status',
  'topic',
  'severity',
  'role',
  'appVersion',
  'assigneeId',
] as const;

export function inAgeBand(age: AgeBand, now: Date): Sql {
  const [from, to] = AGE_BANDS[age];
  const daysAgo = (days: number): Date =>
    new Date(now.getTime() - days * DAY_MS);
  return allOf(
    from > 0 && sql`f.openedAt <= ${daysAgo(from)}`,
    to !== null && sql`f.openedAt > ${daysAgo(to)}`,
  );
}

function matches(words: string): Sql {
  const [, prefix, number] =
    /^(f[ -]?)?(\d+)$/i.exec(toAsciiDigits(words)) ?? [];
  const byReference = number && sql`f.reference = ${referenceOf(number)}`;
  if (prefix) return anyOf(byReference);

  const phone = normalizePhone(words);
  const senders = anyOf(
    containsText(['name'], words),
    !!phone && sql`phone = ${phone}`,
  );
  return anyOf(
    byReference,
    containsText(['f.subject', 'f.message'], words),
    !!phone && sql`f.phone = ${phone}`,
    sql`f.userId IN (SELECT id FROM User WHERE ${senders})`,
  );
}

/** A supervisor's enquiries, which are found by their sheds alone. */
export const asksForRouted = (
  caller: Caller,
  { mine }: FeedbackFilters,
): boolean => caller.role === 'supervisor' && mine === false;

/** The reports, called `f`, that the caller may read and has asked for. */
export function filtered(
  caller: Caller,
  filters: FeedbackFilters,
  now: Date,
): Sql {
  const { q, mine, age, assigneeId } = filters;
  if (assigneeId && caller.role !== 'admin') throw new ApiError('forbidden');
  return allOf(
    asksForRouted(caller, filters) ? routedTo(caller) : readableBy(caller),
    mine === true && sql`f.userId = ${caller.id}`,
    mine === false && sql`(f.userId IS NULL OR f.userId <> ${caller.id})`,
    ...EXACT_FILTERS.map(
      (name) => filters[name] && sql`${raw(`f.${name}`)} = ${filters[name]}`,
    ),
    age && inAgeBand(age, now),
    q && matches(q),
  );
}
