import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { visibleTo } from '../access/visibility';
import { Database, type Transaction } from '../database/database';
import { readPage } from '../database/paging';
import { allOf, sql, type Sql } from '../database/sql';
import type { Village } from '../generated/mysql/client';
import { found } from '../http/api-error';
import { idsFound, lockedRecords } from './batches';
import type { DirectoryQuery } from './dto/directory.dto';
import type { VillageBody, VillageDto, VillagePage } from './dto/village.dto';
import {
  changes,
  type Check,
  deactivates,
  type Draft,
  idsOf,
  RecordKeeper,
} from './record-keeper';
import { activeUser, refuseIfUsed } from './references';
import { matching } from './search';
import { VillageSets } from './village-sets.service';

type VillageRow = Omit<VillageDto, 'active'> & { active: number };

const SELECT = sql`
  SELECT v.id, v.name, v.nameGu, v.district, v.supervisorId, u.name AS supervisorName, v.active
  FROM Village v LEFT JOIN User u ON u.id = v.supervisorId`;

const toVillage = (row: VillageRow): VillageDto => ({
  ...row,
  active: row.active === 1,
});

/** The caller's own villages, and those of the sheds that they may see. */
function inJurisdiction(caller: Caller): Sql {
  return sql`v.active = 1 AND v.id IN (
    SELECT id FROM Village WHERE supervisorId = ${caller.id}
    UNION SELECT m.villageId FROM Shed s JOIN VillageSetMember m ON m.setId = s.villageSetId WHERE ${visibleTo(caller, 's', 'id')})`;
}

@Injectable()
export class VillagesService extends RecordKeeper<'Village', VillageBody> {
  constructor(
    db: Database,
    private readonly sets: VillageSets,
  ) {
    super(db, 'Village');
  }

  list(caller: Caller, query: DirectoryQuery): Promise<VillagePage> {
    const where = allOf(
      caller.role !== 'admin' && inJurisdiction(caller),
      matching(query, 'v', ['v.name', 'v.nameGu', 'v.district']),
    );
    return readPage(
      this.db,
      {
        select: SELECT,
        where,
        keys: [
          ['v.name', 'name'],
          ['v.id', 'id'],
        ],
      },
      query,
      toVillage,
    );
  }

  async get(id: string): Promise<VillageDto> {
    return toVillage(
      found(
        await this.db.firstRow<VillageRow>(sql`${SELECT} WHERE v.id = ${id}`),
      ),
    );
  }

  protected async checkFor(
    tx: Transaction,
    drafts: Draft<Village>[],
  ): Promise<Check<Village, VillageBody>> {
    const userIds = drafts.map(({ after }) => after.supervisorId);
    const users = await lockedRecords(this.db, tx, 'User', userIds);
    const retired = idsOf(drafts.filter(deactivates));
    const served = await idsFound(retired, 'villageId', (villageId) =>
      tx.villageSetMember.findMany({
        where: { villageId, set: { sheds: { some: { active: true } } } },
      }),
    );
    return ({ before, after: { id, supervisorId } }) => {
      if (supervisorId && supervisorId !== before?.supervisorId)
        activeUser('supervisorId', users.get(supervisorId), 'supervisor');
      refuseIfUsed({ sheds: served.has(id) });
    };
  }

  protected override afterWrite(
    tx: Transaction,
    drafts: Draft<Village>[],
  ): Promise<void> {
    const renamed = drafts.filter((draft) => changes(draft, 'name', 'nameGu'));
    return this.sets.relabel(tx, idsOf(renamed));
  }
}
