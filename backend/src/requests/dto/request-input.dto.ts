import { IntersectionType, PartialType } from '@nestjs/swagger';
import {
  FREQUENCIES,
  type Frequency,
  REQUEST_STATUSES,
  type RequestStatus,
  type Unit,
  UNITS,
} from '#rules/enums';
import { LIMITS } from '#rules/limits';
import {
  ChoiceField,
  DayField,
  Field,
  IdField,
  NumberField,
  TextField,
} from '../../http/fields';
import { PageQuery } from '../../http/page.dto';
import { QueuedBody } from '../../http/queued.dto';

const WEEKDAYS: unknown[] = [0, 1, 2, 3, 4, 5, 6];

class RequestFieldsBody {
  @IdField()
  fodderTypeId!: string;

  /** Per delivery. */
  @NumberField()
  quantity!: number;

  @ChoiceField(UNITS)
  unit!: Unit;

  @ChoiceField(FREQUENCIES)
  frequency!: Frequency;

  /** For the custom frequency; 0 is Sunday. */
  @Field(
    (days) =>
      Array.isArray(days) && days.every((day) => WEEKDAYS.includes(day))
        ? undefined
        : 'invalid',
    { optional: true },
  )
  customDays?: number[];

  @DayField()
  startDate!: string;

  @DayField()
  endDate!: string;

  @TextField(LIMITS.noteLength, { optional: true })
  note?: string;
}

export class RequestBody extends IntersectionType(
  RequestFieldsBody,
  QueuedBody,
) {}

export class RequestChanges extends PartialType(RequestFieldsBody, {
  skipNullProperties: false,
}) {}

export class DecisionBody {
  @ChoiceField(['approve', 'reject'])
  decision!: 'approve' | 'reject';

  /** The version that the supervisor saw. */
  @NumberField({ whole: true })
  version!: number;

  /** Needed to approve. */
  @IdField({ optional: true })
  vendorId?: string;

  /** Needed to reject: five characters or more. */
  @TextField(LIMITS.noteLength, { optional: true })
  reason?: string;
}

export class VendorChangeBody {
  @IdField()
  vendorId!: string;
}

export class RequestQuery extends PageQuery {
  @ChoiceField(REQUEST_STATUSES, { optional: true })
  status?: RequestStatus;

  @IdField({ optional: true })
  shedId?: string;

  /** The default is newest first. */
  @ChoiceField(['newest', 'oldest'], { optional: true })
  order?: 'newest' | 'oldest';
}
