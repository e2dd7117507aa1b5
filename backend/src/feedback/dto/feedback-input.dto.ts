import { IntersectionType } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { ValidateNested } from 'class-validator';
import { type Language, LANGUAGES, type Role, ROLES } from '#rules/enums';
import {
  type AgeBand,
  AGES,
  FEEDBACK_KINDS,
  FEEDBACK_LIMITS,
  FEEDBACK_STATUSES,
  type FeedbackKind,
  type FeedbackStatus,
  SEVERITIES,
  type Severity,
  type Topic,
  TOPICS,
} from '#rules/feedback';
import {
  ChoiceField,
  Field,
  FlagField,
  IdField,
  PhoneField,
  TextField,
} from '../../http/fields';
import { PageQuery } from '../../http/page.dto';
import { QueuedBody } from '../../http/queued.dto';
import { DiagnosticsDto, isRecord } from './diagnostics.dto';

const optional = { optional: true };

export class FeedbackBody extends QueuedBody {
  @ChoiceField(FEEDBACK_KINDS)
  kind!: FeedbackKind;

  @TextField(FEEDBACK_LIMITS.subject)
  subject!: string;

  @TextField(FEEDBACK_LIMITS.message)
  message!: string;

  @TextField(FEEDBACK_LIMITS.appVersion)
  appVersion!: string;

  /** One of the kind's own topics. The default is `other`. */
  @ChoiceField(TOPICS, optional)
  topic?: Topic;

  @ChoiceField(SEVERITIES, optional)
  severity?: Severity;

  /** The app's language, if it differs from the profile's. */
  @ChoiceField(LANGUAGES, optional)
  language?: Language;

  /** The `storageKey` of a screenshot that the caller uploaded. */
  @TextField(64, { optional: true, nullable: true })
  screenshotKey?: string | null;

  @IdField(optional)
  requestId?: string;

  @IdField(optional)
  deliveryId?: string;

  @Field((value) => (isRecord(value) ? undefined : 'invalid'), optional)
  @ValidateNested()
  @Type(() => DiagnosticsDto)
  diagnostics?: DiagnosticsDto;
}

export class SignedOutFeedbackBody {
  @PhoneField()
  phone!: string;

  @TextField(FEEDBACK_LIMITS.message)
  message!: string;

  /** The language in which to phone back. */
  @ChoiceField(LANGUAGES, optional)
  language?: Language;

  @TextField(FEEDBACK_LIMITS.appVersion, optional)
  appVersion?: string;
}

export class FeedbackReplyBody {
  @TextField(FEEDBACK_LIMITS.message)
  message!: string;

  /** A note by an admin, which only admins read. */
  @FlagField(optional)
  internal?: boolean;
}

export class FeedbackChanges {
  /** The sender may close and reopen. */
  @ChoiceField(FEEDBACK_STATUSES, optional)
  status?: FeedbackStatus;

  /** For the sender: whether the last answer helped. */
  @FlagField(optional)
  helpful?: boolean;

  /** For admins. */
  @IdField({ optional: true, nullable: true })
  assigneeId?: string | null;

  /** For admins: the desk's answers to that report reach this one's sender too. */
  @IdField({ optional: true, nullable: true })
  duplicateOfId?: string | null;
}

export class FeedbackFilters {
  /** A reference, or words of the subject, the message, or the sender's name or number. */
  @TextField(FEEDBACK_LIMITS.subject, optional)
  q?: string;

  /** True for the caller's own reports, false for those of others. */
  @FlagField({ optional: true, fromText: true })
  mine?: boolean;

  @ChoiceField(FEEDBACK_KINDS, optional)
  kind?: FeedbackKind;

  @ChoiceField(FEEDBACK_STATUSES, optional)
  status?: FeedbackStatus;

  @ChoiceField(TOPICS, optional)
  topic?: Topic;

  @ChoiceField(SEVERITIES, optional)
  severity?: Severity;

  @ChoiceField(ROLES, optional)
  role?: Role;

  @TextField(FEEDBACK_LIMITS.appVersion, optional)
  appVersion?: string;

  /** Since it was sent or last reopened: under 1 day, 1 to 3, 3 to 7, or more. */
  @ChoiceField(AGES, optional)
  age?: AgeBand;

  /** For admins. */
  @IdField(optional)
  assigneeId?: string;
}

export class FeedbackQuery extends IntersectionType(
  FeedbackFilters,
  PageQuery,
) {}
