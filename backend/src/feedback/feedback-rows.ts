import type { Role } from '#rules/enums';
import type { Caller } from '../access/caller';
import { type EpochMs, isoOf, sql } from '../database/sql';
import type { FeedbackDto } from './dto/feedback.dto';

type AsStored = Omit<
  FeedbackDto,
  'sender' | 'unread' | 'helpful' | `${string}At`
>;

export interface FeedbackRow extends AsStored {
  activityId: string;
  role: Role | null;
  phone: string;
  senderName: string | null;
  shedName: string | null;
  shedNameGu: string | null;
  unread: number;
  helpful: number | null;
  occurredAt: EpochMs | null;
  createdAt: EpochMs;
  openedAt: EpochMs;
  firstReplyAt: EpochMs | null;
  closedAt: EpochMs | null;
}

export const SELECT_FEEDBACK = sql`
  SELECT f.id, f.reference, f.activityId, f.userId, f.role, f.language, f.kind, f.topic, f.severity,
    f.subject, f.message, f.appVersion, f.screenshotKey, f.requestId, f.deliveryId, f.status, f.unread,
    f.helpful, f.assigneeId, f.duplicateOfId, f.occurredAt, f.createdAt, f.openedAt, f.firstReplyAt, f.closedAt,
    COALESCE(u.phone, f.phone) AS phone, u.name AS senderName, s.name AS shedName, s.nameGu AS shedNameGu,
    a.name AS assigneeName
  FROM Feedback f
  LEFT JOIN User u ON u.id = f.userId
  LEFT JOIN Shed s ON s.id = COALESCE(f.routedShedId, u.shedId)
  LEFT JOIN User a ON a.id = f.assigneeId`;

export function toFeedback(caller: Caller, row: FeedbackRow): FeedbackDto {
  const {
    activityId,
    role,
    phone,
    senderName,
    shedName,
    shedNameGu,
    assigneeId,
    assigneeName,
    duplicateOfId,
    ...plain
  } = row;
  return {
    ...plain,
    sender: {
      name: senderName,
      phone,
      role,
      shed: shedName === null ? null : { name: shedName, nameGu: shedNameGu },
      verified: row.userId !== null,
    },
    unread: row.unread === 1,
    helpful: row.helpful === null ? null : row.helpful === 1,
    occurredAt: isoOf(row.occurredAt),
    createdAt: isoOf(row.createdAt),
    openedAt: isoOf(row.openedAt),
    firstReplyAt: isoOf(row.firstReplyAt),
    closedAt: isoOf(row.closedAt),
    ...(caller.role === 'admin' && { assigneeId, assigneeName, duplicateOfId }),
  };
}
