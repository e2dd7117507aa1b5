import { Injectable } from '@nestjs/common';
import { dayOfAction, UNDERWAY_STATUSES } from '#rules/transitions';
import type { Caller } from '../access/caller';
import { visible, visibleTo } from '../access/visibility';
import { Changes } from '../changes/changes.service';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { readPage } from '../database/paging';
import { allOf, sql } from '../database/sql';
import type { Vehicle } from '../generated/mysql/client';
import { ApiError, invalidInput } from '../http/api-error';
import { idsFound, lockedRecords } from './batches';
import type { DirectoryQuery } from './dto/directory.dto';
import type {
  DriverChanges,
  VehicleBody,
  VehicleDto,
  VehiclePage,
} from './dto/vehicle.dto';
import {
  changes,
  type Check,
  deactivates,
  type Draft,
  type Fields,
  idsOf,
  RecordKeeper,
} from './record-keeper';
import { activeUser, refuseIfUsed } from './references';
import { matching } from './search';

type VehicleRow = Omit<VehicleDto, 'active'> & { active: number };

/** On `v`. Ordered by the whole index, or MySQL sorts all of the vehicle's days. */
export const LAST_DAY_CHOSEN = sql`
  (SELECT c.day FROM VehicleChoice c WHERE c.vehicleId = v.id ORDER BY c.vehicleId DESC, c.day DESC LIMIT 1)`;

const SELECT = sql`
  SELECT v.id, v.vendorId, u.name AS vendorName, v.regNumber, v.type, v.capacityKg, v.driverName, v.driverPhone, v.active,
    ${LAST_DAY_CHOSEN} AS activeDate
  FROM Vehicle v JOIN User u ON u.id = v.vendorId`;

const toVehicle = (row: VehicleRow): VehicleDto => ({
  ...row,
  active: row.active === 1,
});

export const regKeyOf = (regNumber: string): string =>
  regNumber.toUpperCase().replace(/[\s.-]/g, '');

const leavesVendor = (draft: Draft<Vehicle>): boolean =>
  deactivates(draft) || changes(draft, 'vendorId');

const plateOf = ({ vendorId, regKey }: Vehicle): string =>
  `${vendorId} ${regKey}`;

@Injectable()
export class VehiclesService extends RecordKeeper<'Vehicle', VehicleBody> {
  constructor(
    db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
  ) {
    super(db, 'Vehicle');
  }

  list(caller: Caller, query: DirectoryQuery): Promise<VehiclePage> {
    const where = allOf(
      visibleTo(caller, 'v'),
      caller.role === 'vendor' && sql`v.active = 1`,
      matching(query, 'v', [
        'v.regNumber',
        'v.regKey',
        'v.driverName',
        'u.name',
      ]),
    );
    return readPage(
      this.db,
      {
        select: SELECT,
        where,
        keys: [
          ['v.regNumber', 'regNumber'],
          ['v.id', 'id'],
        ],
      },
      query,
      toVehicle,
    );
  }

  async get(caller: Caller, id: string): Promise<VehicleDto> {
    return toVehicle(
      visible(
        caller,
        await this.db.firstRow<VehicleRow>(sql`${SELECT} WHERE v.id = ${id}`),
      ),
    );
  }

  async changeDriver(
    tx: Transaction,
    caller: Caller,
    id: string,
    driver: DriverChanges,
  ): Promise<void> {
    await this.db.lock(tx, 'Vehicle', id);
    visible(caller, await tx.vehicle.findUnique({ where: { id } }));
    await this.update(tx, id, driver);
  }

  /** Makes it the vendor's one vehicle for the day. */
  activate(caller: Caller, id: string, occurredAt?: Date): Promise<string> {
    return this.changes.commit(caller, async (tx) => {
      await this.db.lock(tx, 'Vehicle', id);
      const { active, vendorId } = visible(
        caller,
        await tx.vehicle.findUnique({ where: { id } }),
      );
      if (!active) throw new ApiError('illegal_transition');
      const choice = {
        vendorId,
        day: dayOfAction(occurredAt, this.clock.now()),
      };
      await tx.vehicleChoice.upsert({
        where: { vendorId_day: choice },
        create: { ...choice, vehicleId: id },
        update: { vehicleId: id },
      });
      return id;
    });
  }

  protected override merge(
    vehicle: Vehicle,
    fields: Fields<VehicleBody>,
  ): Vehicle {
    const merged = { ...vehicle, ...fields };
    return { ...merged, regKey: regKeyOf(merged.regNumber) };
  }

  protected async checkFor(
    tx: Transaction,
    drafts: Draft<Vehicle>[],
  ): Promise<Check<Vehicle, VehicleBody>> {
    const vendorIds = [...new Set(drafts.map(({ after }) => after.vendorId))];
    const users = await lockedRecords(this.db, tx, 'User', vendorIds);
    const regKeys = drafts.map(({ after }) => after.regKey);
    const holders = await tx.vehicle.findMany({
      where: { vendorId: { in: vendorIds }, regKey: { in: regKeys } },
    });
    const holderOf = new Map(holders.map((each) => [plateOf(each), each.id]));

    const leaving = drafts.filter(leavesVendor);
    const underway = await idsFound(idsOf(leaving), 'vehicleId', (vehicleId) =>
      tx.delivery.findMany({
        where: {
          vendorId: {
            in: leaving.flatMap(({ before }) => before?.vendorId ?? []),
          },
          vehicleId,
          status: { in: [...UNDERWAY_STATUSES] },
        },
      }),
    );

    return ({ before, after }) => {
      if (after.vendorId !== before?.vendorId)
        activeUser('vendorId', users.get(after.vendorId), 'vendor');
      if ((holderOf.get(plateOf(after)) ?? after.id) !== after.id)
        throw invalidInput({ regNumber: 'taken' });
      refuseIfUsed({ deliveries: underway.has(after.id) });
    };
  }

  protected override async afterWrite(
    tx: Transaction,
    drafts: Draft<Vehicle>[],
  ): Promise<void> {
    const gone = idsOf(drafts.filter(leavesVendor));
    if (gone.length > 0)
      await tx.vehicleChoice.deleteMany({ where: { vehicleId: { in: gone } } });
  }
}
