import {
  CANCEL_REASONS,
  type CancelReason,
  CHOSEN_CANCEL_REASONS,
  type ChosenCancelReason,
  DELIVERY_STATUSES,
  type DeliveryStatus,
} from '#rules/enums';
import { LIMITS } from '#rules/limits';
import {
  ChoiceField,
  CodeField,
  IdField,
  IdListField,
  NumberField,
  TextField,
} from '../../http/fields';
import { PageQuery } from '../../http/page.dto';
import { QueuedBody } from '../../http/queued.dto';

const VIEWS = [
  'today',
  'upcoming',
  'open',
  'verification',
  'flagged',
  'locked',
  'missed',
  'history',
] as const;
export type DeliveryView = (typeof VIEWS)[number];

export class DeliveryQuery extends PageQuery {
  @ChoiceField(VIEWS, { optional: true })
  view?: DeliveryView;

  @IdField({ optional: true })
  requestId?: string;

  @IdField({ optional: true })
  shedId?: string;
}

export class StatusBody extends QueuedBody {
  /** `in_progress` or `out_for_delivery` by the vendor; `cancelled` by the supervisor. */
  @ChoiceField(DELIVERY_STATUSES)
  status!: DeliveryStatus;

  /** Needed to cancel. A flagged delivery is cancelled as `proof_rejected`, with a comment. */
  @ChoiceField(CANCEL_REASONS, { optional: true })
  reason?: CancelReason;

  @TextField(LIMITS.noteLength, { optional: true })
  comment?: string;
}

export class CancellationsBody {
  @IdListField(LIMITS.cancelBatch)
  ids!: string[];

  @ChoiceField(CHOSEN_CANCEL_REASONS)
  reason!: ChosenCancelReason;

  @TextField(LIMITS.noteLength, { optional: true })
  comment?: string;
}

export class CodeCheckBody {
  @CodeField()
  code!: string;

  /** In the delivery's unit. Zero is allowed. */
  @NumberField()
  receivedQuantity!: number;
}

export class VerificationBody {
  @ChoiceField(['verified', 'flagged'])
  outcome!: 'verified' | 'flagged';

  /** Needed to flag, and to settle a flag. */
  @TextField(LIMITS.noteLength, { optional: true })
  comment?: string;

  @NumberField({ optional: true })
  acceptedQuantity?: number;
}
