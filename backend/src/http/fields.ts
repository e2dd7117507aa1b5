// class-validator decorators whose messages are the shared FieldProblem names.
import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { ValidateBy } from 'class-validator';
import { isDay } from '#rules/days';
import { parseNumber, toAsciiDigits } from '#rules/digits';
import type { FieldProblem } from '#rules/errors';
import { LIMITS } from '#rules/limits';
import { normalizePhone } from '#rules/phones';
import { textProblem } from '#rules/text';

type Check = (value: unknown) => FieldProblem | undefined;

export interface Presence {
  optional?: boolean;
  /** Null, or empty text, clears the field. */
  nullable?: boolean;
}

export function Field(
  check: Check,
  { optional, nullable }: Presence = {},
  tidy?: (text: string) => unknown,
): PropertyDecorator {
  const problemOf: Check = (value) => {
    if (value === undefined) return optional ? undefined : 'required';
    if (value === null) return nullable ? undefined : 'required';
    return check(value);
  };
  return applyDecorators(
    Transform(({ value }: { value: unknown }) => {
      if (typeof value !== 'string') return value;
      if (nullable && value.trim() === '') return null;
      return tidy ? tidy(value) : value;
    }),
    ValidateBy({
      name: 'field',
      validator: {
        validate: (value) => !problemOf(value),
        defaultMessage: (call) => problemOf(call?.value) ?? 'invalid',
      },
    }),
  );
}

const unless = (
  isGood: boolean,
  problem: FieldProblem,
): FieldProblem | undefined => (isGood ? undefined : problem);

/** Trimmed. It may be blank only if it is optional. */
export function TextField(
  maxLength: number,
  presence: Presence = {},
): PropertyDecorator {
  return Field(
    (value) => {
      // Neither engine stores a NUL or half a surrogate pair faithfully.
      if (
        typeof value !== 'string' ||
        value.includes('\0') ||
        !value.isWellFormed()
      )
        return 'invalid';
      return textProblem(value, {
        min: presence.optional ? 0 : 1,
        max: maxLength,
      });
    },
    presence,
    (text) => text.trim(),
  );
}

function isId(value: unknown): boolean {
  return typeof value === 'string' && /^[\w-]{1,64}$/.test(value);
}

export function IdField(presence?: Presence): PropertyDecorator {
  return Field(
    (value) => unless(isId(value), value === '' ? 'required' : 'invalid'),
    presence,
  );
}

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A list that is not empty. */
export function ListField(
  maxCount: number,
  isItem = isObject,
): PropertyDecorator {
  return Field((value) => {
    if (!Array.isArray(value) || !value.every(isItem)) return 'invalid';
    if (value.length === 0) return 'required';
    return unless(value.length <= maxCount, 'too_long');
  });
}

export function IdListField(maxCount: number): PropertyDecorator {
  return ListField(maxCount, isId);
}

export function ChoiceField(
  choices: readonly string[],
  presence?: Presence,
): PropertyDecorator {
  return Field(
    (value) => unless(choices.includes(value as string), 'invalid'),
    presence,
  );
}

interface FromText {
  /** For a query or a multipart form, where every value is text. */
  fromText?: boolean;
}

interface NumberRules extends Presence, FromText {
  min?: number;
  max?: number;
  whole?: boolean;
}

export function NumberField({
  min = -Infinity,
  max = Infinity,
  whole,
  fromText,
  ...presence
}: NumberRules = {}): PropertyDecorator {
  return Field(
    (value) => {
      if (typeof value !== 'number' || !Number.isFinite(value))
        return 'not_a_number';
      if (whole && !Number.isInteger(value)) return 'not_whole';
      return value < min ? 'too_small' : unless(value <= max, 'too_large');
    },
    presence,
    fromText ? (text) => parseNumber(text) ?? text : undefined,
  );
}

export function LatitudeField(rules?: Presence & FromText): PropertyDecorator {
  return NumberField({ ...rules, min: -90, max: 90 });
}

export function LongitudeField(rules?: Presence & FromText): PropertyDecorator {
  return NumberField({ ...rules, min: -180, max: 180 });
}

export function FlagField({
  fromText,
  ...presence
}: Presence & FromText = {}): PropertyDecorator {
  return Field(
    (value) => unless(typeof value === 'boolean', 'invalid'),
    presence,
    fromText
      ? (text) => (text === 'true' || text === 'false' ? text === 'true' : text)
      : undefined,
  );
}

export function DayField(presence?: Presence): PropertyDecorator {
  return Field((value) => unless(isDay(value), 'invalid_date'), presence);
}

// The zone is required: without it the instant would depend on the server's.
const INSTANT =
  /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;

/** ISO 8601 text in, a Date out. */
export function InstantField(presence?: Presence): PropertyDecorator {
  return Field(
    (value) =>
      unless(
        value instanceof Date && !Number.isNaN(value.getTime()),
        'invalid_date',
      ),
    presence,
    (text) => (isDay(INSTANT.exec(text)?.[1]) ? new Date(text) : text),
  );
}

/** However it is typed in, +91XXXXXXXXXX out. */
export function PhoneField(presence?: Presence): PropertyDecorator {
  return Field(
    (value) =>
      unless(
        typeof value === 'string' && normalizePhone(value) !== null,
        'invalid_phone',
      ),
    presence,
    (text) => normalizePhone(text) ?? text,
  );
}

const CODE = new RegExp(`^\\d{${LIMITS.codeLength}}$`);

export function CodeField(): PropertyDecorator {
  return Field(
    (value) => unless(typeof value === 'string' && CODE.test(value), 'invalid'),
    {},
    (text) => toAsciiDigits(text).replace(/\s/g, ''),
  );
}
