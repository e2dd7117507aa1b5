import { Injectable } from '@nestjs/common';
import { type Day, startOfDay } from '#rules/days';
import { DELIVERY_STATUSES } from '#rules/enums';
import { visibleTo } from '../../access/visibility';
import { Database } from '../../database/database';
import {
  anyOf,
  literals,
  type EpochMs,
  isoOf,
  sql,
  type Sql,
} from '../../database/sql';
import { VIEWS } from '../../deliveries/views';
import { overdueOn } from '../definitions';
import type {
  NeedsActionDto,
  StatusCountsDto,
  WaitingDto,
} from '../dto/dashboard.dto';
import { Places } from '../places.service';
import { deliveriesOf, type Scope } from '../scope';

/** When a delivery joined each queue. */
const JOINED = {
  verification: sql`d.deliveredAt`,
  flagged: sql`d.firstReviewedAt`,
  locked: sql`(SELECT MAX(e.createdAt) FROM Event e WHERE e.requestId = d.requestId AND e.deliveryId = d.id AND e.type = 'locked')`,
};

function toWaiting(count: number, since?: EpochMs | Day | null): WaitingDto {
  return {
    count,
    since: isoOf(
      typeof since === 'string' ? startOfDay(since).getTime() : (since ?? null),
    ),
  };
}

/** What is waiting now, whatever the period. */
@Injectable()
export class Workload {
  constructor(
    private readonly db: Database,
    private readonly places: Places,
  ) {}

  async today(scope: Scope): Promise<StatusCountsDto> {
    const counts = DELIVERY_STATUSES.map((status) => [status, 0]);
    // Naming every status lets the index go straight to the day.
    const rows = await this.db.rows<{ status: string; count: number }>(sql`
      SELECT d.status, COUNT(*) AS count FROM Delivery d
      WHERE ${deliveriesOf(scope)} AND d.scheduledDate = ${scope.today}
        AND d.status IN ${literals(DELIVERY_STATUSES)} GROUP BY d.status`);
    return Object.fromEntries([
      ...counts,
      ...rows.map(({ status, count }) => [status, count]),
    ]) as StatusCountsDto;
  }

  /** Counts the list of the same name. */
  queue(scope: Scope, view: keyof typeof JOINED): Promise<WaitingDto> {
    return this.waiting(
      JOINED[view],
      sql`Delivery d WHERE ${deliveriesOf(scope)} AND ${anyOf(...VIEWS[view].matches(scope.today))}`,
    );
  }

  async needsAction(scope: Scope): Promise<NeedsActionDto> {
    const [approvals, verification, flagged, locked, missed, unserved] =
      await Promise.all([
        this.waiting(
          sql`r.createdAt`,
          sql`FodderRequest r WHERE ${visibleTo(scope.caller, 'r')} AND r.status = 'pending'`,
        ),
        this.queue(scope, 'verification'),
        this.queue(scope, 'flagged'),
        this.queue(scope, 'locked'),
        this.waiting(
          sql`d.scheduledDate`,
          sql`Delivery d WHERE ${deliveriesOf(scope)} AND ${overdueOn(scope.today)}`,
        ),
        this.places.unserved(scope),
      ]);
    const longestWithout = unserved.find((shed) => shed.lastServed);
    return {
      approvals,
      verification,
      flagged,
      locked,
      missed,
      unserved: toWaiting(unserved.length, longestWithout?.lastServed),
    };
  }

  private async waiting(since: Sql, rows: Sql): Promise<WaitingDto> {
    const row = await this.db.firstRow<{
      count: number;
      since: EpochMs | Day | null;
    }>(sql`SELECT COUNT(*) AS count, MIN(${since}) AS since FROM ${rows}`);
    return toWaiting(row?.count ?? 0, row?.since);
  }
}
