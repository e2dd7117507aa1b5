import { Injectable } from '@nestjs/common';
import { dayOf } from '#rules/days';
import { canStart } from '#rules/transitions';
import { warningBits } from '#rules/warnings';
import type { Caller } from '../access/caller';
import { Clock } from '../config/clock';
import type { Transaction } from '../database/database';
import type { Delivery, Vehicle } from '../generated/mysql/client';
import { ApiError } from '../http/api-error';
import { Notifier } from '../notifications/notifier.service';
import type { StatusBody } from './dto/delivery-input.dto';
import { Lifecycle, requireMove } from './lifecycle.service';

export function vehicleColumns(
  vehicle: Vehicle,
): Pick<Delivery, 'vehicleId' | 'regNumber' | 'driverName' | 'driverPhone'> {
  const { id, regNumber, driverName, driverPhone } = vehicle;
  return { vehicleId: id, regNumber, driverName, driverPhone };
}

/** The vendor's steps before the code check. */
@Injectable()
export class TripsService {
  constructor(
    private readonly clock: Clock,
    private readonly lifecycle: Lifecycle,
    private readonly notifier: Notifier,
  ) {}

  advance(
    caller: Caller,
    id: string,
    { status, occurredAt }: StatusBody,
  ): Promise<string> {
    return this.lifecycle.change(caller, id, (tx, delivery) => {
      if (status === 'in_progress')
        return this.start(tx, caller, delivery, occurredAt);
      if (status === 'out_for_delivery')
        return this.depart(tx, caller, delivery, occurredAt);
      throw new ApiError(
        status === 'cancelled' ? 'forbidden' : 'illegal_transition',
      );
    });
  }

  private async start(
    tx: Transaction,
    caller: Caller,
    delivery: Delivery,
    occurredAt?: Date,
  ): Promise<void> {
    const now = this.clock.now();
    requireMove(delivery, 'in_progress');
    if (!canStart(delivery.scheduledDate, occurredAt, now))
      throw new ApiError('not_today');

    const choice = await tx.vehicleChoice.findFirst({
      where: { vendorId: caller.id, day: delivery.scheduledDate },
      select: { vehicle: true },
    });
    if (!choice) throw new ApiError('vehicle_required');

    const warnings = warningBits(
      dayOf(now) > delivery.scheduledDate ? ['synced_late'] : [],
    );
    const data = {
      status: 'in_progress',
      ...vehicleColumns(choice.vehicle),
      warningBits: warnings,
    } as const;
    await this.lifecycle.move(tx, caller, [delivery], data, {
      type: 'started',
      occurredAt,
    });
    await this.notifier.announce(tx, ['shed'], 'started', delivery);
  }

  private async depart(
    tx: Transaction,
    caller: Caller,
    delivery: Delivery,
    occurredAt?: Date,
  ): Promise<void> {
    const now = this.clock.now();
    const departedAt = occurredAt && occurredAt < now ? occurredAt : now;
    await this.lifecycle.move(
      tx,
      caller,
      [delivery],
      { status: 'out_for_delivery', departedAt },
      { type: 'departed', occurredAt },
    );
    await this.notifier.announce(tx, ['shed'], 'departed', delivery);
  }
}
