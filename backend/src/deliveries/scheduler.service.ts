import { Injectable } from '@nestjs/common';
import { type Day, dayOf } from '#rules/days';
import { factBitsOf } from '#rules/delivery-facts';
import type { Caller } from '../access/caller';
import { Clock } from '../config/clock';
import { CodeCipher, randomCode } from '../config/code-cipher';
import type { Transaction } from '../database/database';
import { newId } from '../database/ids';
import { References } from '../directory/references';
import { aboutDelivery, EventLog } from '../events/event-log.service';
import type { Delivery, FodderRequest, User } from '../generated/mysql/client';
import { ApiError } from '../http/api-error';
import { Notifier } from '../notifications/notifier.service';

/** Makes a request's deliveries and gives them to a vendor. The request is already locked. */
@Injectable()
export class Scheduler {
  constructor(
    private readonly clock: Clock,
    private readonly cipher: CodeCipher,
    private readonly events: EventLog,
    private readonly notifier: Notifier,
    private readonly references: References,
  ) {}

  /** Returns the first delivery that is still to come. */
  async schedule(
    tx: Transaction,
    caller: Caller,
    request: FodderRequest,
    vendorId: string,
    dates: Day[],
  ): Promise<Delivery> {
    const now = this.clock.now();
    const today = dayOf(now);
    const {
      id: requestId,
      shedId,
      fodderTypeId,
      quantityMilli,
      unit,
    } = request;
    const planned = dates.map((scheduledDate) => ({
      id: newId(),
      requestId,
      scheduledDate,
    }));
    const past = planned.filter(({ scheduledDate }) => scheduledDate < today);
    const coming = planned
      .slice(past.length)
      .map((delivery) => ({ delivery, code: randomCode() }));
    if (!coming[0]) throw new ApiError('all_dates_passed');

    const { supervisorId, villageSetId, cattleCount } =
      await this.references.shed(tx, shedId);
    const shared = {
      shedId,
      supervisorId,
      vendorId,
      fodderTypeId,
      quantityMilli,
      unit,
      villageSetId,
      cattleCount,
    };
    await tx.delivery.createMany({
      data: coming.map(({ delivery, code }) => ({
        ...delivery,
        ...shared,
        status: 'scheduled',
        otpHash: this.cipher.hash(delivery.id, code),
      })),
    });
    await tx.deliveryCode.createMany({
      data: coming.map(({ delivery, code }) => ({
        deliveryId: delivery.id,
        sealedCode: this.cipher.seal(delivery.id, code),
      })),
    });
    if (past.length > 0) {
      const late = {
        status: 'cancelled',
        cancelReason: 'late_approval',
        cancelledAt: now,
      } as const;
      await tx.delivery.createMany({
        data: past
          .map((delivery) => ({ ...delivery, ...shared, ...late }))
          .map((row) => ({ ...row, factBits: factBitsOf(row) })),
      });
      await this.events.record(tx, caller, past.map(aboutDelivery), {
        type: 'cancelled',
        reason: 'late_approval',
      });
    }

    const first = await tx.delivery.findUniqueOrThrow({
      where: { id: coming[0].delivery.id },
    });
    await this.notifier.announce(tx, ['vendor'], 'assigned', first, {
      count: coming.length,
    });
    return first;
  }

  async reassign(
    tx: Transaction,
    caller: Caller,
    requestId: string,
    vendor: User,
  ): Promise<void> {
    // Picked here: given these conditions, SQLite reads every scheduled delivery.
    const today = this.clock.today();
    const moved = (
      await tx.delivery.findMany({
        where: { requestId },
        orderBy: { scheduledDate: 'asc' },
      })
    ).filter(
      ({ status, scheduledDate, vendorId }) =>
        status === 'scheduled' &&
        scheduledDate >= today &&
        vendorId !== vendor.id,
    );
    const [first] = moved;
    if (!first) throw new ApiError('illegal_transition');

    await tx.delivery.updateMany({
      where: { id: { in: moved.map(({ id }) => id) } },
      data: { vendorId: vendor.id },
    });
    const detail = { vendorId: vendor.id, vendorName: vendor.name };
    await this.events.record(
      tx,
      caller,
      [{ requestId }, ...moved.map(aboutDelivery)],
      { type: 'vendor_changed', detail },
    );
    // The old vendor can no longer open the deliveries, so theirs refers to the request.
    await this.notifier.announce(
      tx,
      ['vendor'],
      'unassigned',
      { ...first, id: requestId },
      { count: moved.length },
    );
    await this.notifier.announce(
      tx,
      ['vendor'],
      'assigned',
      { ...first, vendorId: vendor.id },
      { count: moved.length },
    );
  }
}
