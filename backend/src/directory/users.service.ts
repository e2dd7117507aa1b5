import { Injectable } from '@nestjs/common';
import { normalizePhone } from '#rules/phones';
import { Database, type Transaction } from '../database/database';
import { readPage } from '../database/paging';
import { allOf, join, sql } from '../database/sql';
import type { User } from '../generated/mysql/client';
import { found } from '../http/api-error';
import type { PageQuery } from '../http/page.dto';
import type {
  UserBody,
  UserDto,
  UserPage,
  UserQuery,
  VendorDto,
  VendorPage,
} from './dto/user.dto';
import {
  changes,
  type Check,
  deactivates,
  type Draft,
  type Fields,
  idsOf,
  RecordKeeper,
} from './record-keeper';
import { matching } from './search';
import { userCheckFor } from './user-rules';

type UserRow = Omit<UserDto, 'villageIds' | 'readOnly' | 'active'> & {
  readOnly: number;
  active: number;
};

const SELECT = sql`
  SELECT u.id, u.phone, u.name, u.role, u.language, u.shedId, s.name AS shedName, s.nameGu AS shedNameGu, u.readOnly, u.active
  FROM User u LEFT JOIN Shed s ON s.id = u.shedId`;

const NO_POST = { shedId: null, readOnly: false };

@Injectable()
export class UsersService extends RecordKeeper<'User', UserBody> {
  constructor(db: Database) {
    super(db, 'User', NO_POST);
  }

  async list(query: UserQuery): Promise<UserPage> {
    const { q = '', role, active } = query;
    const where = allOf(
      role && sql`u.role = ${role}`,
      matching({ q: normalizePhone(q) ?? q, active }, 'u', [
        'u.name',
        'u.phone',
      ]),
    );
    const page = await readPage(
      this.db,
      {
        select: SELECT,
        where,
        keys: [
          ['u.name', 'name'],
          ['u.id', 'id'],
        ],
      },
      query,
      (row: UserRow) => row,
    );
    return { ...page, items: await this.withVillages(page.items) };
  }

  vendors(query: PageQuery): Promise<VendorPage> {
    return readPage(
      this.db,
      {
        select: sql`SELECT id, name, phone FROM User`,
        where: sql`role = 'vendor' AND active = 1`,
        keys: [
          ['name', 'name'],
          ['id', 'id'],
        ],
      },
      query,
      (row: VendorDto) => row,
    );
  }

  async get(id: string): Promise<UserDto> {
    const [user] = await this.withVillages(
      await this.db.rows<UserRow>(sql`${SELECT} WHERE u.id = ${id}`),
    );
    return found(user);
  }

  protected override merge(user: User, fields: Fields<UserBody>): User {
    const keepsRole = (fields.role ?? user.role) === user.role;
    return { ...user, ...(!keepsRole && NO_POST), ...fields };
  }

  protected checkFor(
    tx: Transaction,
    drafts: Draft<User>[],
  ): Promise<Check<User, UserBody>> {
    return userCheckFor(this.db, tx, drafts);
  }

  /** Signing in again clears the phone's cached lists and codes. */
  protected override async afterWrite(
    tx: Transaction,
    drafts: Draft<User>[],
  ): Promise<void> {
    const signedOut = drafts.filter(
      (draft) =>
        deactivates(draft) || changes(draft, 'role', 'phone', 'shedId'),
    );
    if (signedOut.length > 0)
      await tx.session.deleteMany({
        where: { userId: { in: idsOf(signedOut) } },
      });
  }

  private async withVillages(users: UserRow[]): Promise<UserDto[]> {
    if (users.length === 0) return [];
    const ids = join(users.map((user) => user.id));
    const links = await this.db.rows<{ userId: string; villageId: string }>(sql`
      SELECT u.id AS userId, m.villageId, m.position
      FROM User u JOIN Shed s ON s.id = u.shedId JOIN VillageSetMember m ON m.setId = s.villageSetId WHERE u.id IN (${ids})
      UNION ALL SELECT supervisorId, id, 0 FROM Village WHERE supervisorId IN (${ids})
      ORDER BY position`);
    return users.map((user) => ({
      ...user,
      villageIds: links
        .filter((link) => link.userId === user.id)
        .map((link) => link.villageId),
      readOnly: user.readOnly === 1,
      active: user.active === 1,
    }));
  }
}
