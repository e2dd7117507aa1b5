import { Injectable } from '@nestjs/common';
import { OPEN_STATUSES } from '#rules/transitions';
import type { Caller } from '../access/caller';
import { visible, visibleTo } from '../access/visibility';
import { Database, type Transaction } from '../database/database';
import { readPage } from '../database/paging';
import { allOf, join, literals, sql } from '../database/sql';
import type { Shed } from '../generated/mysql/client';
import { found, invalidInput } from '../http/api-error';
import { idsFound, lockedRecords } from './batches';
import type { ContactDto } from './dto/directory.dto';
import type {
  ShedBody,
  ShedDto,
  ShedPage,
  ShedQuery,
  ShedVillageDto,
} from './dto/shed.dto';
import { OPEN_REQUEST } from './open-work';
import {
  changes,
  type Check,
  deactivates,
  type Draft,
  type Fields,
  idsOf,
  RecordKeeper,
} from './record-keeper';
import { activeRecord, activeUser, refuseIfUsed } from './references';
import { matching } from './search';
import { villageSetIdOf, VillageSets } from './village-sets.service';

type ShedDraft = Draft<Shed, ShedBody>;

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
export class ShedsService extends RecordKeeper<'Shed', ShedBody> {
  constructor(
    db: Database,
    private readonly sets: VillageSets,
  ) {
    super(db, 'Shed');
  }

  async list(caller: Caller, query: ShedQuery): Promise<ShedPage> {
    const { villageId } = query;
    const where = allOf(
      visibleTo(caller, 's', 'id'),
      villageId &&
        sql`s.villageSetId IN (SELECT setId FROM VillageSetMember WHERE villageId = ${villageId})`,
      matching(query, 's', ['s.code', 's.name', 's.nameGu']),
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

  protected override merge(
    shed: Shed,
    { villageIds, ...fields }: Fields<ShedBody>,
  ): Shed {
    return {
      ...shed,
      ...fields,
      ...(fields.code && { codeKey: fields.code.toLowerCase() }),
      ...(villageIds && { villageSetId: villageSetIdOf(villageIds) }),
    };
  }

  protected async checkFor(
    tx: Transaction,
    drafts: ShedDraft[],
  ): Promise<Check<Shed, ShedBody>> {
    const sheds = drafts.map(({ after }) => after);
    const userIds = sheds.map(({ supervisorId }) => supervisorId);
    const users = await lockedRecords(this.db, tx, 'User', userIds);
    const holders = await tx.shed.findMany({
      where: { codeKey: { in: sheds.map(({ codeKey }) => codeKey) } },
    });
    const holderOf = new Map(holders.map(({ codeKey, id }) => [codeKey, id]));

    const storedSetIds = drafts.flatMap(
      ({ before }) => before?.villageSetId ?? [],
    );
    const members = await this.sets.membersOf(tx, storedSetIds);
    const villageIdsOf = ({ fields, after }: ShedDraft): string[] =>
      fields.villageIds ?? members.get(after.villageSetId) ?? [];
    const villages = await lockedRecords(
      this.db,
      tx,
      'Village',
      drafts.flatMap(villageIdsOf),
    );

    const retired = idsOf(drafts.filter(deactivates));
    const requesting = await idsFound(retired, 'id', (id) =>
      tx.shed.findMany({ where: { id, requests: { some: OPEN_REQUEST } } }),
    );

    return (draft) => {
      const { before, after } = draft;
      // A deactivated shed may keep a supervisor and villages that have left too.
      if (after.active || after.supervisorId !== before?.supervisorId)
        activeUser('supervisorId', users.get(after.supervisorId), 'supervisor');
      if (after.active || after.villageSetId !== before?.villageSetId)
        for (const id of villageIdsOf(draft))
          activeRecord('villageIds', villages.get(id));
      if ((holderOf.get(after.codeKey) ?? after.id) !== after.id)
        throw invalidInput({ code: 'taken' });
      refuseIfUsed({ requests: requesting.has(after.id) });
    };
  }

  protected override beforeWrite(
    tx: Transaction,
    drafts: ShedDraft[],
  ): Promise<void> {
    return this.sets.store(
      tx,
      drafts.flatMap(({ fields }) =>
        fields.villageIds ? [fields.villageIds] : [],
      ),
    );
  }

  /** Open deliveries follow their shed; delivered ones keep what they had. */
  protected override async afterWrite(
    tx: Transaction,
    drafts: ShedDraft[],
  ): Promise<void> {
    const ids = idsOf(
      drafts.filter((draft) => changes(draft, 'villageSetId', 'cattleCount')),
    );
    if (ids.length === 0) return;
    await tx.$executeRaw`
      UPDATE Delivery SET
        villageSetId = (SELECT s.villageSetId FROM Shed s WHERE s.id = Delivery.shedId),
        cattleCount = (SELECT s.cattleCount FROM Shed s WHERE s.id = Delivery.shedId)
      WHERE shedId IN (${join(ids)}) AND status IN ${literals(OPEN_STATUSES)}`;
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
