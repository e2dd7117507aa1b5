// The parts that a kind's form is described with.
import { parseNumber } from '#rules/digits';
import type { Role } from '#rules/enums';
import type { directory } from '@/locales/en/office/directory';

/** A record that a field refers to. */
export interface Picked {
  id: string;
  label: string;
}

export type Value = string | boolean | Picked[];
export type Values = Record<string, Value>;

export type Input =
  | { type: 'text' | 'phone' | 'number' | 'flag' }
  | { type: 'choice'; options: { value: string; label: string }[] }
  | {
      type: 'record';
      kind: 'villages' | 'sheds' | 'users';
      role?: Role;
      many?: boolean;
    };

export type FieldName = keyof typeof directory.field;

export type FormField<Kept> = Input & {
  /** The API's name. */
  name: FieldName;
  optional?: boolean;
  hint?: string;
  /** Without it, the field always applies. */
  appliesTo?: (values: Values) => boolean;
  /** What a `record` field of a stored record holds. */
  picked?: (record: Kept) => Picked[];
};

export function valuesOf<Kept extends object>(
  fields: FormField<Kept>[],
  record: Kept | undefined,
): Values {
  return Object.fromEntries(
    fields.map(({ name, type, picked }): [string, Value] => {
      const stored = (
        record as Record<string, string | number | null> | undefined
      )?.[name];
      if (type === 'record')
        return [name, record && picked ? picked(record) : []];
      return [name, type === 'flag' ? Boolean(stored) : String(stored ?? '')];
    }),
  );
}

export function applicable<Kept>(
  fields: FormField<Kept>[],
  values: Values,
): FormField<Kept>[] {
  return fields.filter(({ appliesTo }) => appliesTo?.(values) ?? true);
}

/** What cannot be read is sent as it is, and the server names the problem. */
function sentValue(input: Input, value: Value | undefined): unknown {
  if (Array.isArray(value)) {
    const ids = value.map(({ id }) => id);
    return input.type === 'record' && input.many ? ids : (ids[0] ?? null);
  }
  if (typeof value !== 'string') return value;
  if (value.trim() === '') return null;
  return input.type === 'number' ? (parseNumber(value) ?? value) : value;
}

/** Given the stored values, it holds only what was changed, so that two admins do not undo each other. */
export function bodyOf<Kept>(
  fields: FormField<Kept>[],
  values: Values,
  stored?: Values,
): object {
  return Object.fromEntries(
    applicable(fields, values)
      .filter(({ name }) => values[name] !== stored?.[name])
      .map((field) => [field.name, sentValue(field, values[field.name])]),
  );
}
