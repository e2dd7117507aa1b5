import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { visible, visibleTo } from '../access/visibility';
import { Database, type Transaction } from '../database/database';
import { newId } from '../database/ids';
import { readPage } from '../database/paging';
import { allOf, containsText, join, sql } from '../database/sql';
import { found, invalidInput } from '../http/api-error';
import type { ContactDto } from './dto/directory.dto';
import type {
  ShedBody,
  ShedChanges,
  ShedDto,
  ShedPage,
  ShedQuery,
  ShedVillageDto,
} from './dto/shed.dto';
import { OPEN_DELIVERY, OPEN_REQUEST } from './open-work';
import { References, refuseIfUsed } from './references';
import { VillageSets } from './village-sets.service';

type ShedRow = Omit<
  ShedDto,
  'villageIds' | 'villages' | 'supervisor' | 'keepers' | 'active'
> & {
  supervisorName: string;
  supervisorPhone: string;
  active: number;
};

const SELECT = sql`
  SELECT s.id, s.code, s.name, s.nameGu, s.cattleCount, s.capacity, s.lat, s.lng, s.supervisorId, s.active,
    u.name AS supervisorName, u.phone AS supervisorPhone
  FROM Shed s JOIN User u ON u.id = s.supervisorId`;

@Injectable()
export class ShedsService {
  constructor(
    private readonly db: Database,
    private readonly references: References,
    private readonly sets: VillageSets,
  ) {}

  async list(caller: Caller, query: ShedQuery): Promise<ShedPage> {
    const { q, villageId } = query;
    const where = allOf(
      visibleTo(caller, 's', 'id'),
      villageId &&
        sql`s.villageSetId IN (SELECT setId FROM VillageSetMember WHERE villageId = ${villageId})`,
      q && containsText(['s.code', 's.name', 's.nameGu'], q),
    );
    const page = await readPage(
      this.db,
      {
        select: SELECT,
        where,
        keys: [
          ['s.name', 'name'],
          ['s.id', 'id'],
        ],
      },
      query,
      (row: ShedRow) => row,
    );
    return { ...page, items: await this.withPeopleAndPlaces(page.items) };
  }

  async get(caller: Caller, id: string): Promise<ShedDto> {
    const [match] = await this.withPeopleAndPlaces(
      await this.db.rows<ShedRow>(sql`${SELECT} WHERE s.id = ${id}`),
    );
    const shed = found(match);
    visible(caller, { shedId: shed.id, supervisorId: shed.supervisorId });
    return shed;
  }

  async create(
    tx: Transaction,
    { villageIds, ...fields }: ShedBody,
  ): Promise<string> {
    const id = newId();
    await this.references.user(
      tx,
      'supervisorId',
      fields.supervisorId,
      'supervisor',
    );
    const codeKey = await this.freeCodeKey(tx, id, fields.code);
    await tx.shed.create({
      data: {
        id,
        ...fields,
        codeKey,
        villageSetId: await this.sets.idFor(tx, villageIds),
      },
    });
    return id;
  }

  async update(
    tx: Transaction,
    id: string,
    { villageIds, ...fields }: ShedChanges,
  ): Promise<void> {
    await this.db.lock(tx, 'Shed', id);
    const before = found(await tx.shed.findUnique({ where: { id } }));
    const shed = { ...before, ...fields };

    if (shed.active || shed.supervisorId !== before.supervisorId)
      await this.references.user(
        tx,
        'supervisorId',
        shed.supervisorId,
        'supervisor',
      );
    if (!shed.active)
      refuseIfUsed({
        requests: await tx.fodderRequest.findFirst({
          where: { shedId: id, ...OPEN_REQUEST },
        }),
      });
    if (villageIds) shed.villageSetId = await this.sets.idFor(tx, villageIds);
    shed.codeKey = await this.freeCodeKey(tx, id, shed.code);
    await tx.shed.update({ where: { id }, data: shed });

    const { villageSetId, cattleCount } = shed;
    await tx.delivery.updateMany({
      where: { shedId: id, ...OPEN_DELIVERY },
      data: { villageSetId, cattleCount },
    });
  }

  private async freeCodeKey(
    tx: Transaction,
    id: string,
    code: string,
  ): Promise<string> {
    const codeKey = code.toLowerCase();
    if (await tx.shed.findFirst({ where: { codeKey, id: { not: id } } }))
      throw invalidInput({ code: 'taken' });
    return codeKey;
  }

  private async withPeopleAndPlaces(sheds: ShedRow[]): Promise<ShedDto[]> {
    if (sheds.length === 0) return [];
    const ids = join(sheds.map((shed) => shed.id));
    const [allVillages, allKeepers] = await Promise.all([
      this.db.rows<ShedVillageDto & { shedId: string }>(sql`
        SELECT s.id AS shedId, v.id, v.name, v.nameGu, v.district
        FROM Shed s JOIN VillageSetMember m ON m.setId = s.villageSetId JOIN Village v ON v.id = m.villageId
        WHERE s.id IN (${ids}) ORDER BY m.position`),
      this.db.rows<ContactDto & { shedId: string }>(
        sql`SELECT shedId, name, phone FROM User WHERE shedId IN (${ids}) AND active = 1 ORDER BY id`,
      ),
    ]);
    return sheds.map(({ supervisorName, supervisorPhone, active, ...shed }) => {
      const villages = ofShed(allVillages, shed.id);
      return {
        ...shed,
        villageIds: villages.map((village) => village.id),
        villages,
        supervisor: { name: supervisorName, phone: supervisorPhone },
        keepers: ofShed(allKeepers, shed.id),
        active: active === 1,
      };
    });
  }
}

function ofShed<Row extends { shedId: string }>(
  rows: Row[],
  id: string,
): Omit<Row, 'shedId'>[] {
  return rows.flatMap(({ shedId, ...row }) => (shedId === id ? [row] : []));
}
