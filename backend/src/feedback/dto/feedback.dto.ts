import type { Language, Role, Unit } from '#rules/enums';
import type {
  AgeBand,
  FeedbackKind,
  FeedbackStatus,
  Severity,
  Topic,
} from '#rules/feedback';
import { NamedDto } from '../../directory/dto/directory.dto';
import { PageOf } from '../../http/page.dto';
import { DiagnosticsDto } from './diagnostics.dto';

export class FeedbackSenderDto {
  name!: string | null;
  phone!: string;
  role!: Role | null;
  shed!: NamedDto | null;
  /** False for a report from the sign-in screen: anyone can type any number. */
  verified!: boolean;
}

export class FeedbackDto {
  id!: string;
  /** Short, to read over the phone. */
  reference!: string;
  userId!: string | null;
  sender!: FeedbackSenderDto;
  language!: Language;
  kind!: FeedbackKind;
  topic!: Topic;
  severity!: Severity | null;
  subject!: string;
  message!: string;
  appVersion!: string;
  /** The picture is at /feedback/{id}/screenshot. */
  screenshotKey!: string | null;
  requestId!: string | null;
  deliveryId!: string | null;
  status!: FeedbackStatus;
  /** The sender has not read the last answer. */
  unread!: boolean;
  helpful!: boolean | null;
  /** When it was written, by the phone's clock. */
  occurredAt!: string | null;
  createdAt!: string;
  /** When it was sent or last reopened. */
  openedAt!: string;
  firstReplyAt!: string | null;
  closedAt!: string | null;
  /** These three are for admins. */
  assigneeId?: string | null;
  assigneeName?: string | null;
  duplicateOfId?: string | null;
}

export class FeedbackPage extends PageOf(FeedbackDto) {}

export class FeedbackReplyDto {
  id!: string;
  feedbackId!: string;
  authorId!: string;
  authorName!: string;
  authorRole!: Role;
  message!: string;
  internal!: boolean;
  createdAt!: string;
}

/** The request or delivery that a report is about. */
export class FeedbackLinkDto {
  shed!: NamedDto;
  fodder!: NamedDto;
  quantity!: number;
  unit!: Unit;
  /** A delivery's day, or a request's first. */
  day!: string;
}

export class RelatedFeedbackDto {
  id!: string;
  reference!: string;
  subject!: string;
}

export class FeedbackDetailDto extends FeedbackDto {
  /** Oldest first. */
  replies!: FeedbackReplyDto[];
  link!: FeedbackLinkDto | null;
  /** For the sender and for admins. */
  diagnostics!: DiagnosticsDto | null;
  /** These two are for admins. */
  original?: RelatedFeedbackDto | null;
  duplicates?: RelatedFeedbackDto[];
}

export class FeedbackReceiptDto {
  id!: string;
  reference!: string;
}

export class WaitingEnquiriesDto {
  count!: number;
  oldestAt!: string | null;
}

export class AgeCountDto {
  age!: AgeBand;
  count!: number;
}

export class VersionCountDto {
  appVersion!: string;
  count!: number;
}

export class TopicCountDto {
  topic!: Topic;
  count!: number;
}

/** What is open now. The rest covers the last 30 days. */
export class DeskFiguresDto {
  openByAge!: AgeCountDto[];
  medianReplyMinutes!: number | null;
  medianCloseMinutes!: number | null;
  /** Most first. */
  bugsByVersion!: VersionCountDto[];
  bugsByTopic!: TopicCountDto[];
}
