import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { localName, type Named } from '#rules/format';
import { Database, type Transaction } from '../database/database';
import { activeRecord } from './references';

function labelOf(villages: Named[]): { name: string; nameGu: string } {
  return {
    name: villages.map((village) => localName(village, 'en')).join(', '),
    nameGu: villages.map((village) => localName(village, 'gu')).join(', '),
  };
}

/** See `VillageSet` in the schema. */
@Injectable()
export class VillageSets {
  constructor(private readonly db: Database) {}

  /** The id of the set of these villages, which is stored if it is new. */
  async idFor(tx: Transaction, chosenIds: string[]): Promise<string> {
    const villageIds = [...new Set(chosenIds)];
    const villages = [];
    for (const id of villageIds) {
      await this.db.lock(tx, 'Village', id);
      villages.push(
        activeRecord(
          'villageIds',
          await tx.village.findUnique({ where: { id } }),
        ),
      );
    }

    const setId = createHash('sha256')
      .update(villageIds.join())
      .digest('base64url')
      .slice(0, 16);
    if (
      await this.db.insertNew(tx, 'VillageSet', [
        { id: setId, size: villages.length, ...labelOf(villages) },
      ])
    ) {
      await tx.villageSetMember.createMany({
        data: villageIds.map((villageId, position) => ({
          setId,
          villageId,
          position,
        })),
      });
    }
    return setId;
  }

  /** After a village is renamed. */
  async relabel(tx: Transaction, villageId: string): Promise<void> {
    const memberships = await tx.villageSetMember.findMany({
      where: { villageId },
    });
    for (const { setId } of memberships) {
      const members = await tx.villageSetMember.findMany({
        where: { setId },
        orderBy: { position: 'asc' },
        select: { village: true },
      });
      await tx.villageSet.update({
        where: { id: setId },
        data: labelOf(members.map((member) => member.village)),
      });
    }
  }
}
