import { Injectable } from '@nestjs/common';
import { dayOf } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { fromMilli, measuredQuantityProblem, toMilli } from '#rules/quantities';
import { isLocked } from '#rules/transitions';
import {
  photoWarnings,
  type ProofPhoto,
  proofWarnings,
  warningBits,
} from '#rules/warnings';
import type { Caller } from '../access/caller';
import { visible } from '../access/visibility';
import { Clock } from '../config/clock';
import { CodeCipher } from '../config/code-cipher';
import { Database, type Transaction } from '../database/database';
import { aboutDelivery, EventLog } from '../events/event-log.service';
import type { Delivery } from '../generated/mysql/client';
import { ApiError, found, refuseProblems } from '../http/api-error';
import { Notifier } from '../notifications/notifier.service';
import type { CodeCheckBody } from './dto/delivery-input.dto';
import { Lifecycle, requireMove } from './lifecycle.service';
import { vehicleColumns } from './trips.service';

/** An outcome, not an error, so that the spent attempt is committed. */
const WRONG_CODE = 'wrong_code';

@Injectable()
export class CodeCheckService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly cipher: CodeCipher,
    private readonly events: EventLog,
    private readonly lifecycle: Lifecycle,
    private readonly notifier: Notifier,
  ) {}

  async check(
    caller: Caller,
    id: string,
    { code, receivedQuantity }: CodeCheckBody,
  ): Promise<string> {
    let attempts: number | undefined;
    const outcome = await this.lifecycle.change(
      caller,
      id,
      async (tx, delivery) => {
        requireMove(delivery, 'delivered');
        if (isLocked(delivery.otpAttempts)) throw new ApiError('locked');
        if (!delivery.fodderPhotoId || !delivery.billPhotoId)
          throw new ApiError('photos_required');
        refuseProblems({
          receivedQuantity: measuredQuantityProblem(
            receivedQuantity,
            delivery.unit,
          ),
        });

        if (this.cipher.matches(id, code, found(delivery.otpHash)))
          return this.deliver(tx, caller, delivery, receivedQuantity);
        attempts = await this.spendAttempt(tx, caller, delivery);
        return WRONG_CODE;
      },
    );
    if (outcome !== WRONG_CODE) return id;

    // A replay ran none of the above, and answers from the delivery as it is now.
    attempts ??= visible(
      caller,
      await this.db.client.delivery.findUnique({ where: { id } }),
    ).otpAttempts;
    throw new ApiError(isLocked(attempts) ? 'locked' : 'wrong_code', {
      attemptsLeft: LIMITS.codeAttempts - attempts,
    });
  }

  /** The code stays the same, because the shed may be offline. */
  reset(caller: Caller, id: string): Promise<string> {
    return this.lifecycle.change(caller, id, async (tx, delivery) => {
      requireMove(delivery, 'delivered');
      if (!isLocked(delivery.otpAttempts))
        throw new ApiError('illegal_transition');
      await tx.delivery.update({ where: { id }, data: { otpAttempts: 0 } });
      await this.events.record(tx, caller, aboutDelivery(delivery), {
        type: 'code_reset',
      });
      await this.notifier.announce(tx, ['vendor'], 'unlocked', delivery);
    });
  }

  private async spendAttempt(
    tx: Transaction,
    caller: Caller,
    delivery: Delivery,
  ): Promise<number> {
    const otpAttempts = delivery.otpAttempts + 1;
    await tx.delivery.update({
      where: { id: delivery.id },
      data: { otpAttempts },
    });
    await this.events.record(tx, caller, aboutDelivery(delivery), {
      type: isLocked(otpAttempts) ? 'locked' : 'wrong_code',
    });
    if (isLocked(otpAttempts))
      await this.notifier.announce(tx, ['supervisor'], 'locked', delivery);
    return otpAttempts;
  }

  private async deliver(
    tx: Transaction,
    caller: Caller,
    delivery: Delivery,
    received: number,
  ): Promise<void> {
    const now = this.clock.now();
    const { scheduledDate, unit } = delivery;
    const shed = await tx.shed.findUniqueOrThrow({
      where: { id: delivery.shedId },
    });
    const vehicle = await tx.vehicle.findUniqueOrThrow({
      where: { id: found(delivery.vehicleId) },
    });
    const fodder = await this.proofPhoto(tx, delivery, delivery.fodderPhotoId);
    const bill = await this.proofPhoto(tx, delivery, delivery.billPhotoId);
    const warnings = proofWarnings({
      scheduledDate,
      codeEnteredOn: dayOf(now),
      ordered: fromMilli(delivery.quantityMilli),
      received,
      shed,
      photos: [fodder, bill],
    });
    const isPositionTrusted =
      photoWarnings({ ...fodder, reused: false }, shed).length === 0;

    await this.lifecycle.move(
      tx,
      caller,
      [delivery],
      {
        status: 'delivered',
        ...vehicleColumns(vehicle),
        receivedMilli: toMilli(received),
        deliveredAt: now,

        trustedPhotoDay: isPositionTrusted ? dayOf(fodder.takenAt) : null,
        warningBits: delivery.warningBits | warningBits(warnings),
      },
      { type: 'delivered', detail: { receivedQuantity: received } },
    );
    const facts = { amount: { quantity: received, unit } };
    await this.notifier.announce(tx, ['shed'], 'delivered', delivery, facts);
    await this.notifier.announce(
      tx,
      ['supervisor'],
      'to_verify',
      delivery,
      facts,
    );
  }

  private async proofPhoto(
    tx: Transaction,
    delivery: Delivery,
    id: string | null,
  ): Promise<ProofPhoto & { takenAt: Date }> {
    const { lat, lng, mocked, takenAt, digest } =
      await tx.photo.findUniqueOrThrow({ where: { id: found(id) } });
    const twin = await tx.photo.findFirst({
      where: { digest, deliveryId: { not: delivery.id } },
      select: { id: true },
    });
    return {
      lat: found(lat),
      lng: found(lng),
      takenAt: found(takenAt),
      mocked,
      reused: twin !== null,
    };
  }
}
