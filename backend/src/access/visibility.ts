// Who may see a shed, vehicle, request or delivery, and all that hangs on it.
import { allOf, raw, sql, type Sql } from '../database/sql';
import { ApiError, found } from '../http/api-error';
import type { Caller } from './caller';

export interface Owners {
  shedId?: string;
  supervisorId?: string;
  vendorId?: string | null;
}

/** The column that ties a record to the caller, and its value. An admin has none. */
export function tieOf(
  caller: Caller,
): [keyof Owners, string | null] | undefined {
  switch (caller.role) {
    case 'cowshed':
      return ['shedId', caller.shedId];
    case 'supervisor':
      return ['supervisorId', caller.id];
    case 'vendor':
      return ['vendorId', caller.id];
    case 'admin':
      return undefined;
  }
}

/** A condition on the table called `alias`, which has the columns of `Owners`. */
export function visibleTo(
  caller: Caller,
  alias: string,
  shedColumn = 'shedId',
): Sql {
  const tie = tieOf(caller);
  if (!tie) return allOf();
  const column = tie[0] === 'shedId' ? shedColumn : tie[0];
  return sql`${raw(`${alias}.${column}`)} = ${tie[1]}`;
}

/** The record; 404 if there is none, and 403 if it is not the caller's. */
export function visible<Owned extends Owners>(
  caller: Caller,
  record: Owned | null | undefined,
): Owned {
  const owned = found(record);
  const tie = tieOf(caller);
  if (tie && owned[tie[0]] !== tie[1]) throw new ApiError('forbidden');
  return owned;
}

export function seesCodes(caller: Caller): boolean {
  return caller.role === 'cowshed';
}

export function seesWarnings(caller: Caller): boolean {
  return caller.role === 'supervisor' || caller.role === 'admin';
}
