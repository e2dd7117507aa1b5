import { Injectable } from '@nestjs/common';
import { normalizePhone } from '#rules/phones';
import { Database, type Transaction } from '../database/database';
import { newId } from '../database/ids';
import { readPage } from '../database/paging';
import { allOf, containsText, join, sql } from '../database/sql';
import type { User } from '../generated/mysql/client';
import { found, invalidInput, refuseProblems } from '../http/api-error';
import type { PageQuery } from '../http/page.dto';
import type {
  UserBody,
  UserChanges,
  UserDto,
  UserPage,
  UserQuery,
  VendorDto,
  VendorPage,
} from './dto/user.dto';
import { UNSETTLED_DELIVERY } from './open-work';
import { References, refuseIfUsed } from './references';

type UserRow = Omit<UserDto, 'villageIds' | 'readOnly' | 'active'> & {
  readOnly: number;
  active: number;
};
type Account = Pick<
  User,
  'id' | 'phone' | 'name' | 'role' | 'shedId' | 'readOnly' | 'active'
>;

const SELECT = sql`
  SELECT u.id, u.phone, u.name, u.role, u.language, u.shedId, s.name AS shedName, s.nameGu AS shedNameGu, u.readOnly, u.active
  FROM User u LEFT JOIN Shed s ON s.id = u.shedId`;

const isManager = (user: Account): boolean =>
  user.active && user.role === 'admin' && !user.readOnly;

@Injectable()
export class UsersService {
  constructor(
    private readonly db: Database,
    private readonly references: References,
  ) {}

  async list(query: UserQuery): Promise<UserPage> {
    const { q, role } = query;
    const where = allOf(
      role && sql`u.role = ${role}`,
      q && containsText(['u.name', 'u.phone'], normalizePhone(q) ?? q),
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

  async create(tx: Transaction, body: UserBody): Promise<string> {
    const user: Account = {
      id: newId(),
      shedId: null,
      readOnly: false,
      active: true,
      ...body,
    };
    await this.check(tx, user);
    await tx.user.create({ data: user });
    return user.id;
  }

  async update(
    tx: Transaction,
    id: string,
    changes: UserChanges,
  ): Promise<void> {
    await this.db.lock(tx, 'User', id);
    const before = found(await tx.user.findUnique({ where: { id } }));
    const roleChanges = (changes.role ?? before.role) !== before.role;
    const user = {
      ...before,
      ...(roleChanges && { shedId: null, readOnly: false }),
      ...changes,
    };

    await this.check(tx, user);
    if (roleChanges || (before.active && !user.active))
      await this.refuseIfNeeded(tx, before);
    if (isManager(before) && !isManager(user))
      await this.refuseIfLastManager(tx, id);
    await tx.user.update({ where: { id }, data: user });

    // Signing in again clears the phone's cached lists and codes.
    const accessChanges =
      roleChanges ||
      !user.active ||
      user.phone !== before.phone ||
      user.shedId !== before.shedId;
    if (accessChanges) await tx.session.deleteMany({ where: { userId: id } });
  }

  private async check(tx: Transaction, user: Account): Promise<void> {
    const needsShed = user.role === 'cowshed';
    if (needsShed !== (user.shedId !== null))
      throw invalidInput({ shedId: needsShed ? 'required' : 'not_allowed' });
    const sameNumber = await tx.user.findUnique({
      where: { phone: user.phone },
    });
    refuseProblems({
      phone: sameNumber && sameNumber.id !== user.id ? 'taken' : undefined,
      readOnly:
        user.readOnly && user.role !== 'admin' ? 'not_allowed' : undefined,
    });
    if (user.shedId && user.active) await this.references.shed(tx, user.shedId);
  }

  private async refuseIfNeeded(
    tx: Transaction,
    { id, shedId }: Account,
  ): Promise<void> {
    const isLastKeeper =
      shedId &&
      !(await tx.user.findFirst({
        where: { shedId, active: true, id: { not: id } },
      }));
    refuseIfUsed({
      sheds: await tx.shed.findFirst({
        where: { supervisorId: id, active: true },
      }),
      // Without a user at the shed, nobody could read the codes.
      deliveries: await tx.delivery.findFirst({
        where: isLastKeeper
          ? { shedId, code: { isNot: null }, ...UNSETTLED_DELIVERY }
          : { vendorId: id, ...UNSETTLED_DELIVERY },
      }),
    });
  }

  private async refuseIfLastManager(
    tx: Transaction,
    id: string,
  ): Promise<void> {
    // Two admins must not remove each other at once.
    await this.db.lock(tx, 'Installation', '1');
    const other = await tx.user.findFirst({
      where: { role: 'admin', active: true, readOnly: false, id: { not: id } },
    });
    refuseIfUsed({ programme: !other });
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
