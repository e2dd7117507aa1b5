import { Injectable } from '@nestjs/common';
import { factBitsOf } from '#rules/delivery-facts';
import type { DeliveryStatus } from '#rules/enums';
import { canMove, OPEN_STATUSES } from '#rules/transitions';
import type { Caller } from '../access/caller';
import { visible } from '../access/visibility';
import { Changes } from '../changes/changes.service';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { UNSETTLED_DELIVERY } from '../directory/open-work';
import {
  aboutDelivery,
  EventLog,
  type Happening,
} from '../events/event-log.service';
import type { Delivery } from '../generated/mysql/client';
import { ApiError, found } from '../http/api-error';

export function requireMove(delivery: Delivery, to: DeliveryStatus): void {
  if (!canMove(delivery.status, to)) throw new ApiError('illegal_transition');
}

/** The steps that every change to a delivery shares. */
@Injectable()
export class Lifecycle {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
    private readonly events: EventLog,
  ) {}

  /** Commits `work` on the caller's delivery, which nobody else can change meanwhile. */
  change(
    caller: Caller,
    id: string,
    work: (tx: Transaction, delivery: Delivery) => Promise<string | void>,
  ): Promise<string> {
    return this.changes.commit(caller, async (tx) => {
      const [delivery] = await this.locked(tx, caller, [id]);
      return (await work(tx, found(delivery))) ?? id;
    });
  }

  /**
   * The lock is on the request, not the delivery, so that of two last
   * verifications the second sees the first and completes the request.
   */
  async locked(
    tx: Transaction,
    caller: Caller,
    ids: string[],
  ): Promise<Delivery[]> {
    const where = { id: { in: ids } };
    const parents = await tx.delivery.findMany({
      where,
      select: { requestId: true },
    });
    if (parents.length < new Set(ids).size) throw new ApiError('not_found');
    for (const requestId of new Set(
      parents.map((parent) => parent.requestId).sort(),
    )) {
      await this.db.lock(tx, 'FodderRequest', requestId);
    }
    const deliveries = await tx.delivery.findMany({
      where,
      orderBy: { scheduledDate: 'asc' },
    });
    return deliveries.map((delivery) => visible(caller, delivery));
  }

  /** Gives locked deliveries a new status, with its event and all that follows from it. */
  async move(
    tx: Transaction,
    caller: Caller,
    deliveries: Delivery[],
    data: Partial<Delivery> & Pick<Delivery, 'status'>,
    happening: Happening,
  ): Promise<void> {
    for (const delivery of deliveries) requireMove(delivery, data.status);
    const ids = deliveries.map((delivery) => delivery.id);
    const staysOpen = OPEN_STATUSES.includes(data.status);

    const bits = deliveries.map((each) => factBitsOf({ ...each, ...data }));
    for (const factBits of new Set(bits))
      await tx.delivery.updateMany({
        where: {
          id: { in: ids.filter((_, index) => bits[index] === factBits) },
        },
        data: { ...data, factBits, ...(!staysOpen && { otpHash: null }) },
      });
    await this.events.record(
      tx,
      caller,
      deliveries.map(aboutDelivery),
      happening,
    );
    if (staysOpen) return;

    await tx.deliveryCode.deleteMany({ where: { deliveryId: { in: ids } } });
    for (const requestId of new Set(
      deliveries.map((delivery) => delivery.requestId),
    )) {
      await this.completeIfSettled(tx, caller, requestId);
    }
  }

  private async completeIfSettled(
    tx: Transaction,
    caller: Caller,
    requestId: string,
  ): Promise<void> {
    if (
      await tx.delivery.findFirst({
        where: { requestId, ...UNSETTLED_DELIVERY },
        select: { id: true },
      })
    )
      return;
    await tx.fodderRequest.update({
      where: { id: requestId },
      data: { status: 'completed', updatedAt: this.clock.now() },
    });
    await this.events.record(
      tx,
      caller,
      { requestId },
      { type: 'request_completed' },
    );
  }
}
