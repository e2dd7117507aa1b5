import { Injectable } from '@nestjs/common';
import { DAY_MS } from '#rules/days';
import { AGES, FEEDBACK_LIMITS } from '#rules/feedback';
import type { Caller } from '../access/caller';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { type EpochMs, isoOf, raw, sql, type Sql } from '../database/sql';
import type { DeskFiguresDto, WaitingEnquiriesDto } from './dto/feedback.dto';
import { routedTo } from './feedback-access';
import { inAgeBand } from './feedback-filters';

/** Each figure reads only what is open or recent, so history does not slow it. */
@Injectable()
export class DeskFigures {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async waitingFor(supervisor: Caller): Promise<WaitingEnquiriesDto> {
    const where = sql`${routedTo(supervisor)} AND f.status = 'open'`;
    const oldest = await this.db.firstRow<{ openedAt: EpochMs }>(
      sql`SELECT f.openedAt FROM Feedback f WHERE ${where} ORDER BY f.openedAt LIMIT 1`,
    );
    return {
      count: await this.count(where),
      oldestAt: isoOf(oldest?.openedAt ?? null),
    };
  }

  async read(): Promise<DeskFiguresDto> {
    const now = this.clock.now();
    const since = this.clock.after(-FEEDBACK_LIMITS.figureDays * DAY_MS);
    return {
      openByAge: await Promise.all(
        AGES.map(async (age) => ({
          age,
          count: await this.count(
            sql`f.status = 'open' AND ${inAgeBand(age, now)}`,
          ),
        })),
      ),
      medianReplyMinutes: await this.medianMinutesTo('firstReplyAt', since),
      medianCloseMinutes: await this.medianMinutesTo('closedAt', since),
      bugsByVersion: await this.bugsBy('appVersion', since),
      bugsByTopic: await this.bugsBy('topic', since),
    };
  }

  private async count(where: Sql): Promise<number> {
    const row = await this.db.firstRow<{ count: number }>(
      sql`SELECT COUNT(*) AS count FROM Feedback f WHERE ${where}`,
    );
    return row?.count ?? 0;
  }

  private async medianMinutesTo(
    column: 'firstReplyAt' | 'closedAt',
    since: Date,
  ): Promise<number | null> {
    const end = raw(`f.${column}`);
    const where = sql`${end} >= ${since}`;
    const count = await this.count(where);
    if (count === 0) return null;
    const wait = this.db.engine.millisecondsBetween(raw('f.createdAt'), end);
    const middle = raw(`LIMIT ${2 - (count % 2)} OFFSET ${(count - 1) >> 1}`);
    const row = await this.db.firstRow<{ ms: number }>(sql`
      SELECT AVG(ms) AS ms FROM (SELECT ${wait} AS ms FROM Feedback f WHERE ${where} ORDER BY ms ${middle}) AS middle`);
    return Math.round((row?.ms ?? 0) / 60_000);
  }

  private bugsBy<Row>(
    column: 'appVersion' | 'topic',
    since: Date,
  ): Promise<Row[]> {
    const key = raw(column);
    return this.db.rows(sql`
      SELECT ${key}, COUNT(*) AS count FROM Feedback WHERE createdAt >= ${since} AND kind = 'bug'
      GROUP BY ${key} ORDER BY count DESC, ${key} LIMIT 20`);
  }
}
