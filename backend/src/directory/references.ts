import { Injectable } from '@nestjs/common';
import type { Dependant } from '#rules/directory';
import type { Role } from '#rules/enums';
import { Database, type Transaction } from '../database/database';
import type { FodderType, Shed, User } from '../generated/mysql/client';
import { ApiError, invalidInput } from '../http/api-error';

export function activeRecord<Kept extends { active: boolean }>(
  field: string,
  record: Kept | null | undefined,
): Kept {
  if (!record?.active)
    throw invalidInput({ [field]: record ? 'inactive' : 'not_found' });
  return record;
}

export function activeUser(
  field: string,
  record: User | null | undefined,
  role: Role,
): User {
  const user = activeRecord(field, record);
  if (user.role !== role) throw invalidInput({ [field]: 'wrong_role' });
  return user;
}

/** A 409 that names what still depends on the record. */
export function refuseIfUsed(
  dependants: Partial<Record<Dependant, boolean>>,
): void {
  const usedBy = Object.entries(dependants).flatMap(([kind, isUsed]) =>
    isUsed ? [kind] : [],
  );
  if (usedBy.length > 0)
    throw new ApiError(
      'in_use',
      { usedBy },
      `Still needed by: ${usedBy.join(', ')}`,
    );
}

/**
 * Checks an id that a body names. The row stays locked, so that nobody
 * deactivates it while work is being attached to it.
 */
@Injectable()
export class References {
  constructor(private readonly db: Database) {}

  async user(
    tx: Transaction,
    field: string,
    id: string,
    role: Role,
  ): Promise<User> {
    await this.db.lock(tx, 'User', id);
    return activeUser(field, await tx.user.findUnique({ where: { id } }), role);
  }

  async shed(tx: Transaction, id: string): Promise<Shed> {
    await this.db.lock(tx, 'Shed', id);
    return activeRecord('shedId', await tx.shed.findUnique({ where: { id } }));
  }

  async fodderType(tx: Transaction, id: string): Promise<FodderType> {
    await this.db.lock(tx, 'FodderType', id);
    return activeRecord(
      'fodderTypeId',
      await tx.fodderType.findUnique({ where: { id } }),
    );
  }
}
