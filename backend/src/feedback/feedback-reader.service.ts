import { Injectable } from '@nestjs/common';
import type { Unit } from '#rules/enums';
import { LIMITS } from '#rules/limits';
import { fromMilli } from '#rules/quantities';
import type { Caller } from '../access/caller';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { readPage } from '../database/paging';
import { allOf, type EpochMs, isoOf, sql, type Sql } from '../database/sql';
import type { Feedback } from '../generated/mysql/client';
import { found } from '../http/api-error';
import type { DiagnosticsDto } from './dto/diagnostics.dto';
import type { FeedbackQuery } from './dto/feedback-input.dto';
import type {
  FeedbackDetailDto,
  FeedbackLinkDto,
  FeedbackPage,
  FeedbackReplyDto,
  RelatedFeedbackDto,
} from './dto/feedback.dto';
import { reportFor } from './feedback-access';
import { asksForRouted, filtered } from './feedback-filters';
import { type FeedbackRow, SELECT_FEEDBACK, toFeedback } from './feedback-rows';

const BY_SHED = 'Feedback_routedShedId_status_activityId_userId_idx';

type ReplyRow = Omit<FeedbackReplyDto, 'internal' | 'createdAt'> & {
  internal: number;
  createdAt: EpochMs;
};

interface LinkRow {
  name: string;
  nameGu: string | null;
  fodderEn: string;
  fodderGu: string;
  quantityMilli: number;
  unit: Unit;
  day: string;
}

@Injectable()
export class FeedbackReader {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** In the order of ids no report moves between pages, which an export needs. */
  list(
    caller: Caller,
    query: FeedbackQuery,
    order: 'activityId' | 'id' = 'activityId',
  ): Promise<FeedbackPage> {
    return readPage(
      this.db,
      {
        select: SELECT_FEEDBACK,
        where: filtered(caller, query, this.clock.now()),
        keys: [[`f.${order}`, order]],
        descending: true,
        keysFrom: asksForRouted(caller, query)
          ? sql`Feedback f ${this.db.engine.usingIndex(BY_SHED)}`
          : undefined,
        isLongScan: Boolean(query.q),
      },
      query,
      (row: FeedbackRow) => toFeedback(caller, row),
    );
  }

  async get(caller: Caller, id: string): Promise<FeedbackDetailDto> {
    const { report, part } = await reportFor(this.db.client, caller, id);
    const [row, replies, link] = await Promise.all([
      this.db.firstRow<FeedbackRow>(sql`${SELECT_FEEDBACK} WHERE f.id = ${id}`),
      this.replies(
        allOf(
          sql`r.feedbackId = ${id}`,
          part !== 'desk' && sql`r.internal = 0`,
        ),
      ),
      this.linkOf(report),
    ]);
    return {
      ...toFeedback(caller, found(row)),
      replies,
      link,
      diagnostics:
        report.diagnostics && part !== 'supervisor'
          ? (JSON.parse(report.diagnostics) as DiagnosticsDto)
          : null,
      ...(caller.role === 'admin' && {
        original:
          (await this.related(sql`id = ${report.duplicateOfId}`))[0] ?? null,
        duplicates: await this.related(sql`duplicateOfId = ${id}`),
      }),
    };
  }

  /** One that the caller has just written. */
  async reply(
    caller: Caller,
    id: string,
    replyId: string,
  ): Promise<FeedbackReplyDto> {
    await reportFor(this.db.client, caller, id);
    return found((await this.replies(sql`r.id = ${replyId}`))[0]);
  }

  async screenshotKeyOf(caller: Caller, id: string): Promise<string> {
    const { report } = await reportFor(this.db.client, caller, id);
    return found(report.screenshotKey);
  }

  private async replies(where: Sql): Promise<FeedbackReplyDto[]> {
    const rows = await this.db.rows<ReplyRow>(sql`
      SELECT r.id, r.feedbackId, r.authorId, u.name AS authorName, r.authorRole, r.message, r.internal, r.createdAt
      FROM FeedbackReply r JOIN User u ON u.id = r.authorId WHERE ${where} ORDER BY r.id`);
    return rows.map((row) => ({
      ...row,
      internal: row.internal === 1,
      createdAt: isoOf(row.createdAt),
    }));
  }

  private related(where: Sql): Promise<RelatedFeedbackDto[]> {
    return this.db.rows(
      sql`SELECT id, reference, subject FROM Feedback WHERE ${where} ORDER BY id LIMIT ${LIMITS.pageSize}`,
    );
  }

  private async linkOf({
    requestId,
    deliveryId,
  }: Feedback): Promise<FeedbackLinkDto | null> {
    if (!requestId && !deliveryId) return null;
    const dayAndTable = deliveryId
      ? sql`r.scheduledDate AS day FROM Delivery r`
      : sql`r.startDate AS day FROM FodderRequest r`;
    const row = found(
      await this.db.firstRow<LinkRow>(sql`
        SELECT s.name, s.nameGu, t.nameEn AS fodderEn, t.nameGu AS fodderGu, r.quantityMilli, r.unit, ${dayAndTable}
        JOIN Shed s ON s.id = r.shedId JOIN FodderType t ON t.id = r.fodderTypeId
        WHERE r.id = ${deliveryId ?? requestId}`),
    );
    return {
      shed: { name: row.name, nameGu: row.nameGu },
      fodder: { name: row.fodderEn, nameGu: row.fodderGu },
      quantity: fromMilli(row.quantityMilli),
      unit: row.unit,
      day: row.day,
    };
  }
}
