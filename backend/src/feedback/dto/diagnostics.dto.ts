import { Type } from 'class-transformer';
import { ValidateNested } from 'class-validator';
import {
  FEEDBACK_LIMITS,
  PERMISSION_STATES,
  type PermissionState,
} from '#rules/feedback';
import {
  ChoiceField,
  Field,
  FlagField,
  IdField,
  NumberField,
  TextField,
} from '../../http/fields';

const { diagnosticText, diagnosticList } = FEEDBACK_LIMITS;
const COUNT = { whole: true, min: 0 };

export const isRecord = (value: unknown): boolean =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A path with no query, where values could hide. */
const isPath = (value: unknown): boolean =>
  typeof value === 'string' && /^([A-Z]+ )?\/[\w/:.+[\]-]{0,200}$/.test(value);

const ShortList = (isItem: (item: unknown) => boolean): PropertyDecorator =>
  Field((value) => {
    if (!Array.isArray(value) || !value.every(isItem)) return 'invalid';
    return value.length > diagnosticList ? 'too_long' : undefined;
  });

export class FailedCallDto {
  /** Method and path. */
  @Field((value) => (isPath(value) ? undefined : 'invalid'))
  route!: string;

  /** 0 when there was no answer. */
  @NumberField({ ...COUNT, max: 999 })
  status!: number;

  /** The same as in the server's log line. */
  @IdField({ optional: true })
  requestId?: string;
}

/** A closed list of fields, so that nothing else can be stored as diagnostics. */
export class DiagnosticsDto {
  @TextField(diagnosticText)
  device!: string;

  @TextField(diagnosticText)
  os!: string;

  @FlagField()
  online!: boolean;

  /** Such as wifi or cellular. */
  @TextField(diagnosticText)
  network!: string;

  @ChoiceField(PERMISSION_STATES)
  camera!: PermissionState;

  @ChoiceField(PERMISSION_STATES)
  location!: PermissionState;

  @ChoiceField(PERMISSION_STATES)
  backgroundLocation!: PermissionState;

  @ChoiceField(PERMISSION_STATES)
  notifications!: PermissionState;

  @NumberField(COUNT)
  outboxWaiting!: number;

  @NumberField(COUNT)
  outboxRefused!: number;

  /** Oldest first. The last is the one that the report is about. */
  @ShortList(isPath)
  screens!: string[];

  @ShortList(isRecord)
  @ValidateNested({ each: true })
  @Type(() => FailedCallDto)
  failedCalls!: FailedCallDto[];

  @TextField(diagnosticText, { optional: true })
  error?: string;
}
