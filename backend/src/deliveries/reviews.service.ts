import { Injectable } from '@nestjs/common';
import { fromMilli, measuredQuantityProblem, toMilli } from '#rules/quantities';
import type { Caller } from '../access/caller';
import { Clock } from '../config/clock';
import type { Transaction } from '../database/database';
import type { Delivery } from '../generated/mysql/client';
import { found, refuseProblems } from '../http/api-error';
import { Notifier } from '../notifications/notifier.service';
import type { VerificationBody } from './dto/delivery-input.dto';
import { Lifecycle, requireMove } from './lifecycle.service';

/** The supervisor's verdict on a delivery's proof. */
@Injectable()
export class ReviewsService {
  constructor(
    private readonly clock: Clock,
    private readonly lifecycle: Lifecycle,
    private readonly notifier: Notifier,
  ) {}

  review(caller: Caller, id: string, body: VerificationBody): Promise<string> {
    return this.lifecycle.change(caller, id, (tx, delivery) => {
      requireMove(delivery, body.outcome);
      return body.outcome === 'flagged'
        ? this.flag(tx, caller, delivery, body)
        : this.verify(tx, caller, delivery, body);
    });
  }

  private async flag(
    tx: Transaction,
    caller: Caller,
    delivery: Delivery,
    { comment, acceptedQuantity }: VerificationBody,
  ): Promise<void> {
    refuseProblems({
      comment: comment ? undefined : 'required',
      acceptedQuantity:
        acceptedQuantity === undefined ? undefined : 'not_allowed',
    });
    const data = {
      status: 'flagged',
      flagComment: comment,
      everFlagged: true,
      firstReviewedAt: this.clock.now(),
    } as const;
    await this.lifecycle.move(tx, caller, [delivery], data, {
      type: 'flagged',
      comment,
    });
    await this.notifier.announce(tx, ['vendor', 'shed'], 'flagged', delivery, {
      text: comment,
    });
  }

  private async verify(
    tx: Transaction,
    caller: Caller,
    delivery: Delivery,
    { comment, acceptedQuantity }: VerificationBody,
  ): Promise<void> {
    const { unit, status, firstReviewedAt } = delivery;
    const isAdjusted = acceptedQuantity !== undefined;
    refuseProblems({
      comment: status === 'flagged' && !comment ? 'required' : undefined,
      acceptedQuantity: isAdjusted
        ? measuredQuantityProblem(acceptedQuantity, unit)
        : undefined,
    });

    const now = this.clock.now();
    const acceptedMilli = isAdjusted ? toMilli(acceptedQuantity) : null;
    const data = {
      status: 'verified',
      acceptedMilli,
      verifiedBy: caller.id,
      verifiedAt: now,
      firstReviewedAt: firstReviewedAt ?? now,
    } as const;
    await this.lifecycle.move(tx, caller, [delivery], data, {
      type: 'verified',
      comment,
      detail: isAdjusted ? { acceptedQuantity } : undefined,
    });
    const quantity = fromMilli(acceptedMilli ?? found(delivery.receivedMilli));
    await this.notifier.announce(tx, ['vendor', 'shed'], 'verified', delivery, {
      amount: { quantity, unit },
    });
  }
}
