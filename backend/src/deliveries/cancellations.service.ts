import { Injectable } from '@nestjs/common';

import { type CancelReason, CHOSEN_CANCEL_REASONS } from '#rules/enums';
import { OPEN_STATUSES } from '#rules/transitions';
import type { Caller } from '../access/caller';
import { Changes } from '../changes/changes.service';
import { Clock } from '../config/clock';
import type { Transaction } from '../database/database';
import type { Delivery } from '../generated/mysql/client';
import { ApiError, invalidInput } from '../http/api-error';
import { Notifier } from '../notifications/notifier.service';
import type { CancellationsBody, StatusBody } from './dto/delivery-input.dto';
import { Lifecycle, requireMove } from './lifecycle.service';

function reasonFor(
  delivery: Delivery,
  { reason, comment }: StatusBody,
): CancelReason {
  if (delivery.status === 'flagged') {
    if (!comment) throw invalidInput({ comment: 'required' });
    return 'proof_rejected';
  }
  const chosen = CHOSEN_CANCEL_REASONS.find((choice) => choice === reason);
  if (!chosen) throw invalidInput({ reason: reason ? 'invalid' : 'required' });
  return chosen;
}

@Injectable()
export class CancellationsService {
  constructor(
    private readonly changes: Changes,
    private readonly clock: Clock,
    private readonly lifecycle: Lifecycle,
    private readonly notifier: Notifier,
  ) {}

  cancelOne(caller: Caller, id: string, body: StatusBody): Promise<string> {
    return this.lifecycle.change(caller, id, (tx, delivery) => {
      if (body.status !== 'cancelled') throw new ApiError('forbidden');
      requireMove(delivery, 'cancelled');
      return this.cancel(
        tx,
        caller,
        [delivery],
        reasonFor(delivery, body),
        body.comment,
      );
    });
  }

  /** All or none. A flag is settled on its own, so only open deliveries may be among them. */
  async cancelMany(
    caller: Caller,
    { ids, reason, comment }: CancellationsBody,
  ): Promise<void> {
    await this.changes.commit(caller, async (tx) => {
      const deliveries = await this.lifecycle.locked(tx, caller, ids);
      if (deliveries.some(({ status }) => !OPEN_STATUSES.includes(status)))
        throw new ApiError('illegal_transition');
      await this.cancel(tx, caller, deliveries, reason, comment);
      return String(deliveries.length);
    });
  }

  private async cancel(
    tx: Transaction,
    caller: Caller,
    deliveries: Delivery[],
    reason: CancelReason,
    comment?: string,
  ): Promise<void> {
    const data = {
      status: 'cancelled',
      cancelReason: reason,
      cancelledAt: this.clock.now(),
    } as const;
    await this.lifecycle.move(tx, caller, deliveries, data, {
      type: 'cancelled',
      reason,
      comment,
    });

    // One notification for a run of days, not ninety.
    const runs = new Map<string, { first: Delivery; count: number }>();
    for (const delivery of deliveries) {
      const key = `${delivery.requestId} ${delivery.vendorId}`;
      const { first = delivery, count = 0 } = runs.get(key) ?? {};
      runs.set(key, { first, count: count + 1 });
    }
    for (const { first, count } of runs.values()) {
      await this.notifier.announce(tx, ['vendor', 'shed'], 'cancelled', first, {
        count,
        text: comment,
      });
    }
  }
}
