import { type Day, dayOf } from './days';
import type { CancelReason } from './enums';
import { IN_FULL_PERCENT } from './figures';

/**
 * What the figures ask of a delivery, whichever day it is now. Stored as bits
 * in this order, so a change of meaning needs a migration.
 */
const DELIVERY_FACTS = [
  'excused',
  'blamed',
  'notEmpty',
  'onItsDay',
  'inFull',
  'everFlagged',
] as const;
export type DeliveryFact = (typeof DELIVERY_FACTS)[number];

export interface DeliveryRecord {
  scheduledDate: Day;
  quantityMilli: number;
  receivedMilli?: number | null;
  acceptedMilli?: number | null;
  deliveredAt?: Date | null;
  trustedPhotoDay?: Day | null;
  everFlagged?: boolean;
  cancelReason?: CancelReason | null;
  cancelledAt?: Date | null;
}

export function factBit(fact: DeliveryFact): number {
  return 1 << DELIVERY_FACTS.indexOf(fact);
}

export function factBitsOf(delivery: DeliveryRecord): number {
  const { scheduledDate, deliveredAt, cancelReason, cancelledAt } = delivery;
  const counted = delivery.acceptedMilli ?? delivery.receivedMilli ?? 0;
  const wasCalledOffInTime =
    !!cancelledAt && dayOf(cancelledAt) <= scheduledDate;
  const holds: Record<DeliveryFact, boolean> = {
    excused:
      cancelReason === 'late_approval' ||
      cancelReason === 'shed_declined' ||
      (cancelReason === 'other' && wasCalledOffInTime),
    blamed:
      cancelReason === 'vendor_failed' || cancelReason === 'proof_rejected',
    notEmpty: counted > 0,
    onItsDay:
      (!!deliveredAt && dayOf(deliveredAt) === scheduledDate) ||
      delivery.trustedPhotoDay === scheduledDate,
    inFull: counted * 100 >= delivery.quantityMilli * IN_FULL_PERCENT,
    everFlagged: !!delivery.everFlagged,
  };
  return DELIVERY_FACTS.reduce(
    (bits, fact) => (holds[fact] ? bits | factBit(fact) : bits),
    0,
  );
}
