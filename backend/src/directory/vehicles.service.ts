import { Injectable } from '@nestjs/common';
import { dayOfAction, UNDERWAY_STATUSES } from '#rules/transitions';
import type { Caller } from '../access/caller';
import { visible, visibleTo } from '../access/visibility';
import { Changes } from '../changes/changes.service';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { newId } from '../database/ids';
import { readPage } from '../database/paging';
import { allOf, containsText, sql } from '../database/sql';
import { ApiError, invalidInput } from '../http/api-error';
import type { DirectoryQuery } from './dto/directory.dto';
import type {
  VehicleBody,
  VehicleChanges,
  VehicleDto,
  VehiclePage,
} from './dto/vehicle.dto';
import { References, refuseIfUsed } from './references';

type VehicleRow = Omit<VehicleDto, 'active'> & { active: number };

const SELECT = sql`
  SELECT v.id, v.vendorId, u.name AS vendorName, v.regNumber, v.type, v.capacityKg, v.driverName, v.driverPhone, v.active,
    (SELECT MAX(c.day) FROM VehicleChoice c WHERE c.vehicleId = v.id) AS activeDate
  FROM Vehicle v JOIN User u ON u.id = v.vendorId`;

const toVehicle = (row: VehicleRow): VehicleDto => ({
  ...row,
  active: row.active === 1,
});

export const regKeyOf = (regNumber: string): string =>
  regNumber.toUpperCase().replace(/[\s.-]/g, '');

@Injectable()
export class VehiclesService {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
    private readonly references: References,
  ) {}

  list(caller: Caller, query: DirectoryQuery): Promise<VehiclePage> {
    const where = allOf(
      visibleTo(caller, 'v'),
      caller.role === 'vendor' && sql`v.active = 1`,
      query.q &&
        containsText(
          ['v.regNumber', 'v.regKey', 'v.driverName', 'u.name'],
          query.q,
        ),
    );
    return readPage(
      this.db,
      { select: SELECT, where, keys: [['v.id', 'id']] },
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

  async create(tx: Transaction, body: VehicleBody): Promise<string> {
    const vehicle = { id: newId(), ...body };
    await this.references.user(tx, 'vendorId', body.vendorId, 'vendor');
    await tx.vehicle.create({
      data: { ...vehicle, regKey: await this.freeRegKey(tx, vehicle) },
    });
    return vehicle.id;
  }

  async update(
    tx: Transaction,
    caller: Caller,
    id: string,
    changes: VehicleChanges,
  ): Promise<void> {
    await this.db.lock(tx, 'Vehicle', id);
    const before = visible(
      caller,
      await tx.vehicle.findUnique({ where: { id } }),
    );
    const vehicle = { ...before, ...changes };

    const changesHands = vehicle.vendorId !== before.vendorId;
    if (changesHands)
      await this.references.user(tx, 'vendorId', vehicle.vendorId, 'vendor');
    if (changesHands || !vehicle.active) {
      const underway = {
        vendorId: before.vendorId,
        vehicleId: id,
        status: { in: [...UNDERWAY_STATUSES] },
      };
      refuseIfUsed({
        deliveries: await tx.delivery.findFirst({ where: underway }),
      });
      await tx.vehicleChoice.deleteMany({ where: { vehicleId: id } });
    }
    await tx.vehicle.update({
      where: { id },
      data: { ...vehicle, regKey: await this.freeRegKey(tx, vehicle) },
    });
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

  private async freeRegKey(
    tx: Transaction,
    { id, vendorId, regNumber }: VehicleBody & { id: string },
  ): Promise<string> {
    const regKey = regKeyOf(regNumber);
    if (
      await tx.vehicle.findFirst({
        where: { vendorId, regKey, id: { not: id } },
      })
    )
      throw invalidInput({ regNumber: 'taken' });
    return regKey;
  }
}
