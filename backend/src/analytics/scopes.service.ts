import { Injectable } from '@nestjs/common';
import {
  DEFAULT_PERIOD_DAYS,
  lastDays,
  MAX_PERIOD_YEARS,
  type Period,
  periodProblems,
} from '#rules/periods';
import type { Caller } from '../access/caller';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { sql } from '../database/sql';
import { ApiError } from '../http/api-error';
import type { FiguresQuery } from './dto/analytics-input.dto';
import { hasPlaceFilter, MEMBERS, type Scope, villagesIn } from './scope';

function refuseBadPeriod({ from, to }: Period): void {
  const fields = periodProblems({ from, to });
  if (!fields.to) return;
  throw new ApiError(
    'invalid_input',
    { fields },
    fields.to === 'before_start'
      ? `The range is reversed: "to" (${to}) is before "from" (${from})`
      : `The range is longer than ${MAX_PERIOD_YEARS} years`,
  );
}

/** Turns a call's query into the scope of its figures. */
@Injectable()
export class Scopes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async of(caller: Caller, query: FiguresQuery = {}): Promise<Scope> {
    const today = this.clock.today();
    const { to = today, from = lastDays(DEFAULT_PERIOD_DAYS, to).from } = query;
    const scope = { ...query, from, to, caller, today };
    refuseBadPeriod(scope);
    if (!hasPlaceFilter(scope)) return scope;

    // Read first: as a subquery, MySQL takes minutes over a district's year.
    const sets = await this.db.rows<{ setId: string }>(
      sql`SELECT DISTINCT m.setId FROM ${MEMBERS} WHERE ${villagesIn(scope)}`,
    );
    return { ...scope, villageSetIds: sets.map(({ setId }) => setId) };
  }
}
