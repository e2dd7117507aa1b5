import { Injectable } from '@nestjs/common';
import type { CancelReason, EventType } from '#rules/enums';
import type { Caller } from '../access/caller';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { newId } from '../database/ids';
import { type EpochMs, isoOf, sql } from '../database/sql';
import type { EventDto } from './event.dto';

export interface Subject {
  requestId: string;
  deliveryId?: string;
}

export interface Happening {
  type: EventType;
  occurredAt?: Date;
  reason?: CancelReason;
  comment?: string;
  detail?: object;
}

type EventRow = Omit<EventDto, 'createdAt' | 'occurredAt' | 'detail'> & {
  createdAt: EpochMs;
  occurredAt: EpochMs | null;
  detail: string | null;
};

export function aboutDelivery({
  id,
  requestId,
}: {
  id: string;
  requestId: string;
}): Subject {
  return { requestId, deliveryId: id };
}

/** The record of every change, written in the change's own transaction. */
@Injectable()
export class EventLog {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async record(
    tx: Transaction,
    actor: Caller,
    subjects: Subject | Subject[],
    { detail, comment, ...happening }: Happening,
  ): Promise<void> {
    const shared = {
      ...happening,
      comment: comment || null,
      detail: detail && JSON.stringify(detail),
      actorId: actor.id,
      createdAt: this.clock.now(),
    };
    await tx.event.createMany({
      data: [subjects]
        .flat()
        .map((subject) => ({ id: newId(), ...subject, ...shared })),
    });
  }

  /** Oldest first. A request's timeline leaves out its deliveries' events. */
  async timeline({ requestId, deliveryId }: Subject): Promise<EventDto[]> {
    const rows = await this.db.rows<EventRow>(sql`
      SELECT e.id, e.type, e.actorId, u.name AS actorName, e.createdAt, e.occurredAt, e.reason, e.comment, e.detail
      FROM Event e JOIN User u ON u.id = e.actorId
      WHERE e.requestId = ${requestId} AND e.deliveryId ${deliveryId ? sql`= ${deliveryId}` : sql`IS NULL`}
      ORDER BY e.id`);
    return rows.map((row) => ({
      ...row,
      createdAt: isoOf(row.createdAt),
      occurredAt: isoOf(row.occurredAt),
      detail:
        row.detail === null
          ? null
          : (JSON.parse(row.detail) as EventDto['detail']),
    }));
  }
}
