import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { Changes } from '../changes/changes.service';
import { Database } from '../database/database';
import { readPage } from '../database/paging';
import { type EpochMs, isoOf, sql, type Sql } from '../database/sql';
import { ApiError, found } from '../http/api-error';
import type {
  InboxPage,
  InboxQuery,
  NotificationDto,
  UnreadDto,
} from './dto/notification.dto';
import { type Facts, type TemplateName, wordNotification } from './wording';

interface NotificationRow {
  id: string;
  template: TemplateName;
  refId: string;
  facts: string;
  isRead: number;
  createdAt: EpochMs;
}

const COLUMNS = sql`id, template, refId, facts, isRead, createdAt`;

/** Stops at 100, so that an inbox that nobody reads costs no more to poll. */
function unreadCount({ id }: Caller): Sql {
  return sql`(SELECT COUNT(*) FROM (SELECT 1 FROM Notification WHERE userId = ${id} AND isRead = 0 LIMIT 100) AS capped) AS unread`;
}

function toNotification(
  row: NotificationRow,
  { id: userId, language }: Pick<Caller, 'id' | 'language'>,
): NotificationDto {
  const { type, refKind, title, body } = wordNotification(
    row.template,
    JSON.parse(row.facts) as Facts,
    language,
  );
  return {
    id: row.id,
    userId,
    type,
    refId: row.refId,
    refKind,
    title,
    body,
    read: row.isRead === 1,
    createdAt: isoOf(row.createdAt),
  };
}

@Injectable()
export class InboxService {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
  ) {}

  async list(caller: Caller, query: InboxQuery): Promise<InboxPage> {
    // The count rides on each row, since every phone polls this and a second query is dear.
    let unread = 0;
    const reader = {
      id: caller.id,
      language: query.language ?? caller.language,
    };
    const page = await readPage(
      this.db,
      {
        select: sql`SELECT ${COLUMNS}, ${unreadCount(caller)} FROM Notification`,
        where: sql`userId = ${caller.id}`,
        keys: [['id', 'id']],
        descending: true,
      },
      query,
      (row: NotificationRow & UnreadDto) => {
        unread = row.unread;
        return toNotification(row, reader);
      },
    );
    return { ...page, unread };
  }

  async countUnread(caller: Caller): Promise<UnreadDto> {
    return found(
      await this.db.firstRow<UnreadDto>(sql`SELECT ${unreadCount(caller)}`),
    );
  }

  async markRead(caller: Caller, id: string): Promise<NotificationDto> {
    const row = found(
      await this.db.firstRow<NotificationRow & { userId: string }>(
        sql`SELECT ${COLUMNS}, userId FROM Notification WHERE id = ${id}`,
      ),
    );
    if (row.userId !== caller.id) throw new ApiError('forbidden');
    await this.markReadWhere(caller, { id });
    return toNotification({ ...row, isRead: 1 }, caller);
  }

  async markReadWhere(caller: Caller, where: { id?: string }): Promise<void> {
    await this.changes.commit(caller, async (tx) => {
      await tx.notification.updateMany({
        where: { ...where, userId: caller.id, isRead: false },
        data: { isRead: true },
      });
      return caller.id;
    });
  }
}
