import { Injectable } from '@nestjs/common';
import type { Language } from '#rules/enums';
import type { Caller } from '../access/caller';
import { Changes } from '../changes/changes.service';
import { Database } from '../database/database';
import { readPage } from '../database/paging';
import { type EpochMs, isoOf, sql } from '../database/sql';
import { ApiError, found } from '../http/api-error';
import type {
  InboxPage,
  InboxQuery,
  NotificationDto,
} from './dto/notification.dto';
import { type Facts, type TemplateName, wordNotification } from './wording';

interface NotificationRow {
  id: string;
  userId: string;
  template: TemplateName;
  refId: string;
  facts: string;
  isRead: number;
  createdAt: EpochMs;
}

const SELECT = sql`SELECT id, userId, template, refId, facts, isRead, createdAt FROM Notification`;

function toNotification(
  row: NotificationRow,
  language: Language,
): NotificationDto {
  const { type, refKind, title, body } = wordNotification(
    row.template,
    JSON.parse(row.facts) as Facts,
    language,
  );
  return {
    id: row.id,
    userId: row.userId,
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
    const [page, unread] = await Promise.all([
      readPage(
        this.db,
        {
          select: SELECT,
          where: sql`userId = ${caller.id}`,
          keys: [['id', 'id']],
          descending: true,
        },
        query,
        (row: NotificationRow) =>
          toNotification(row, query.language ?? caller.language),
      ),
      this.countUnread(caller),
    ]);
    return { ...page, unread };
  }

  /** Stops at 100, so that an inbox that nobody reads costs no more to poll. */
  async countUnread(caller: Caller): Promise<number> {
    const row = await this.db.firstRow<{ unread: number }>(sql`
      SELECT COUNT(*) AS unread FROM (SELECT 1 FROM Notification WHERE userId = ${caller.id} AND isRead = 0 LIMIT 100) AS capped`);
    return found(row).unread;
  }

  async markRead(caller: Caller, id: string): Promise<NotificationDto> {
    const row = found(
      await this.db.firstRow<NotificationRow>(sql`${SELECT} WHERE id = ${id}`),
    );
    if (row.userId !== caller.id) throw new ApiError('forbidden');
    await this.markReadWhere(caller, { id });
    return toNotification({ ...row, isRead: 1 }, caller.language);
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
