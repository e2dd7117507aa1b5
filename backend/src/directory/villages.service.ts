import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { visibleTo } from '../access/visibility';
import { Database, type Transaction } from '../database/database';
import { newId } from '../database/ids';
import { readPage } from '../database/paging';
import { allOf, containsText, sql, type Sql } from '../database/sql';
import { found } from '../http/api-error';
import type { DirectoryQuery } from './dto/directory.dto';
import type {
  VillageBody,
  VillageChanges,
  VillageDto,
  VillagePage,
} from './dto/village.dto';
import { References, refuseIfUsed } from './references';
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
export class VillagesService {
  constructor(
    private readonly db: Database,
    private readonly references: References,
    private readonly sets: VillageSets,
  ) {}

  list(caller: Caller, query: DirectoryQuery): Promise<VillagePage> {
    const where = allOf(
      caller.role !== 'admin' && inJurisdiction(caller),
      query.q && containsText(['v.name', 'v.nameGu', 'v.district'], query.q),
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

  async create(tx: Transaction, body: VillageBody): Promise<string> {
    if (body.supervisorId)
      await this.references.user(
        tx,
        'supervisorId',
        body.supervisorId,
        'supervisor',
      );
    const { id } = await tx.village.create({ data: { id: newId(), ...body } });
    return id;
  }

  async update(
    tx: Transaction,
    id: string,
    changes: VillageChanges,
  ): Promise<void> {
    await this.db.lock(tx, 'Village', id);
    const before = found(await tx.village.findUnique({ where: { id } }));
    if (changes.supervisorId && changes.supervisorId !== before.supervisorId) {
      await this.references.user(
        tx,
        'supervisorId',
        changes.supervisorId,
        'supervisor',
      );
    }
    if (changes.active === false) {
      refuseIfUsed({
        sheds: await tx.shed.findFirst({
          where: {
            active: true,
            villageSet: { members: { some: { villageId: id } } },
          },
        }),
      });
    }
    const after = await tx.village.update({ where: { id }, data: changes });
    if (after.name !== before.name || after.nameGu !== before.nameGu)
      await this.sets.relabel(tx, id);
  }
}
