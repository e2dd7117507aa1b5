import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database';
import { newId } from '../database/ids';
import { readPage } from '../database/paging';
import { allOf, containsText, sql } from '../database/sql';
import { found } from '../http/api-error';
import type { DirectoryQuery } from './dto/directory.dto';
import type {
  FodderTypeBody,
  FodderTypeChanges,
  FodderTypeDto,
  FodderTypePage,
} from './dto/fodder-type.dto';
import { OPEN_REQUEST } from './open-work';
import { refuseIfUsed } from './references';

@Injectable()
export class FodderTypesService {
  constructor(private readonly db: Database) {}

  list(
    query: DirectoryQuery,
    { onlyActive }: { onlyActive: boolean },
  ): Promise<FodderTypePage> {
    const where = allOf(
      onlyActive && sql`active = 1`,
      query.q && containsText(['nameEn', 'nameGu'], query.q),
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

  async create(tx: Transaction, body: FodderTypeBody): Promise<string> {
    const { id } = await tx.fodderType.create({
      data: { id: newId(), ...body },
    });
    return id;
  }

  async update(
    tx: Transaction,
    id: string,
    changes: FodderTypeChanges,
  ): Promise<void> {
    await this.db.lock(tx, 'FodderType', id);
    found(await tx.fodderType.findUnique({ where: { id } }));
    if (changes.active === false) {
      refuseIfUsed({
        requests: await tx.fodderRequest.findFirst({
          where: { fodderTypeId: id, ...OPEN_REQUEST },
        }),
      });
    }
    await tx.fodderType.update({ where: { id }, data: changes });
  }
}
