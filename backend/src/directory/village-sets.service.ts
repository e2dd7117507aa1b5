import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { localName, type Named } from '#rules/format';
import { Database, type Transaction } from '../database/database';
import { found } from '../http/api-error';
import { inBatches, lockedRecords, updateRows } from './batches';

function labelOf(villages: Named[]): { name: string; nameGu: string } {
  return {
    name: villages.map((village) => localName(village, 'en')).join(', '),
    nameGu: villages.map((village) => localName(village, 'gu')).join(', '),
  };
}

export function villageSetIdOf(villageIds: string[]): string {
  return createHash('sha256')
    .update([...new Set(villageIds)].join())
    .digest('base64url')
    .slice(0, 16);
}

/** See `VillageSet` in the schema. */
@Injectable()
export class VillageSets {
  constructor(private readonly db: Database) {}

  /** Stores those of the sets that are new. */
  async store(tx: Transaction, chosen: string[][]): Promise<void> {
    const villages = await lockedRecords(this.db, tx, 'Village', chosen.flat());
    const sets = chosen.map((ids) => ({
      setId: villageSetIdOf(ids),
      members: [...new Set(ids)].map((id) => found(villages.get(id))),
    }));
    await this.db.insertNew(
      tx,
      'VillageSet',
      sets.map(({ setId, members }) => ({
        id: setId,
        size: members.length,
        ...labelOf(members),
      })),
    );
    await this.db.insertNew(
      tx,
      'VillageSetMember',
      sets.flatMap(({ setId, members }) =>
        members.map(({ id }, position) => ({ setId, villageId: id, position })),
      ),
    );
  }

  /** Each set's village ids, in order. */
  async membersOf(
    tx: Transaction,
    setIds: string[],
  ): Promise<Map<string, string[]>> {
    const members = new Map(setIds.map((id): [string, string[]] => [id, []]));
    for (const ids of inBatches([...members.keys()])) {
      const rows = await tx.villageSetMember.findMany({
        where: { setId: { in: ids } },
        orderBy: { position: 'asc' },
      });
      rows.forEach(({ setId, villageId }) =>
        members.get(setId)?.push(villageId),
      );
    }
    return members;
  }

  /** After these villages are renamed. */
  async relabel(tx: Transaction, villageIds: string[]): Promise<void> {
    if (villageIds.length === 0) return;
    const memberships = await tx.villageSetMember.findMany({
      where: { villageId: { in: villageIds } },
    });
    const setIds = memberships.map(({ setId }) => setId);
    const sets = await this.membersOf(tx, setIds);
    const allIds = [...sets.values()].flat();
    const villages = await lockedRecords(this.db, tx, 'Village', allIds);
    await updateRows(
      tx,
      'VillageSet',
      [...sets].map(([id, members]) => ({
        id,
        data: labelOf(members.map((member) => found(villages.get(member)))),
      })),
    );
  }
}
