import { type Language, LANGUAGES, type NotificationType } from '#rules/enums';
import { ChoiceField } from '../../http/fields';
import { PageOf, PageQuery } from '../../http/page.dto';

export class InboxQuery extends PageQuery {
  /** The default is the profile's. */
  @ChoiceField(LANGUAGES, { optional: true })
  language?: Language;
}

export class NotificationDto {
  id!: string;
  userId!: string;
  type!: NotificationType;
  refId!: string;
  /** What `refId` names. */
  refKind!: 'request' | 'delivery' | 'feedback';
  title!: string;
  body!: string;
  read!: boolean;
  createdAt!: string;
}

export class UnreadDto {
  /** Counting stops at 100. */
  unread!: number;
}

export class InboxPage extends PageOf(NotificationDto) {
  /** Counting stops at 100. */
  unread!: number;
}
