import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import type { Caller } from '../access/caller';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { join, sql } from '../database/sql';

type SessionRow = Pick<Caller, 'sessionId' | 'role' | 'language' | 'shedId'> & {
  readOnly: number;
};

/** Every call reads its session afresh. Calls that arrive together share the query. */
@Injectable()
export class LiveSessions {
  private readonly loader = new DataLoader(
    (ids: readonly string[]) => this.read(ids),
    // Each size of batch is one more prepared statement.
    { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 16 },
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Nothing once it has expired, or its user has signed out or been deactivated. */
  find(id: string): Promise<SessionRow | undefined> {
    return this.loader.load(id);
  }

  private async read(
    ids: readonly string[],
  ): Promise<(SessionRow | undefined)[]> {
    const rows = await this.db.rows<SessionRow>(sql`
      SELECT s.id AS sessionId, u.role, u.language, u.shedId, u.readOnly
      FROM Session s JOIN User u ON u.id = s.userId
      WHERE s.id IN (${join(ids)}) AND s.expiresAt > ${this.clock.now()} AND u.active = 1`);
    return ids.map((id) => rows.find(({ sessionId }) => sessionId === id));
  }
}
