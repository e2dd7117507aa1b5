import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database';
import { readPage } from '../database/paging';
import { allOf, sql } from '../database/sql';
import type { FodderType } from '../generated/mysql/client';
import { found } from '../http/api-error';
import { idsFound } from './batches';
import type { DirectoryQuery } from './dto/directory.dto';
import type {
  FodderTypeBody,
  FodderTypeDto,
  FodderTypePage,
} from './dto/fodder-type.dto';
import { OPEN_REQUEST } from './open-work';
import {
  type Check,
  deactivates,
  type Draft,
  idsOf,
  RecordKeeper,
} from './record-keeper';
import { refuseIfUsed } from './references';
import { matching } from './search';

@Injectable()
export class FodderTypesService extends RecordKeeper<
  'FodderType',
  FodderTypeBody
> {
  constructor(db: Database) {
    super(db, 'FodderType');
  }

  list(
    query: DirectoryQuery,
    { onlyActive }: { onlyActive: boolean },
  ): Promise<FodderTypePage> {
    const where = allOf(
      onlyActive && sql`active = 1`,
      matching(query, 'FodderType', ['nameEn', 'nameGu']),
    );
    return readPage(
      this.db,
      {
        select: sql`SELECT id, nameEn, nameGu, category, defaultUnit, active FROM FodderType`,
        where,
        keys: [['id', 'id']],
      },
      query,
      (row: Omit<FodderTypeDto, 'active'> & { active: number }) => ({
        ...row,
        active: row.active === 1,
      }),
    );
  }

  async get(id: string): Promise<FodderTypeDto> {
    return found(await this.db.client.fodderType.findUnique({ where: { id } }));
  }

  protected async checkFor(
    tx: Transaction,
    drafts: Draft<FodderType>[],
  ): Promise<Check<FodderType, FodderTypeBody>> {
    const retired = idsOf(drafts.filter(deactivates));
    const requested = await idsFound(retired, 'id', (id) =>
      tx.fodderType.findMany({
        where: { id, requests: { some: OPEN_REQUEST } },
      }),
    );
    return ({ after }) => refuseIfUsed({ requests: requested.has(after.id) });
  }
}
