import { type Day, DAY_MS, dayOf } from './days';
import type { DeliveryStatus } from './enums';
import { LIMITS } from './limits';

const NEXT_STATUSES: Record<DeliveryStatus, readonly DeliveryStatus[]> = {
  scheduled: ['in_progress', 'cancelled'],
  in_progress: ['out_for_delivery', 'cancelled'],
  out_for_delivery: ['delivered', 'cancelled'],
  delivered: ['verified', 'flagged'],
  flagged: ['verified', 'cancelled'],
  verified: [],
  cancelled: [],
};

export const UNDERWAY_STATUSES: readonly DeliveryStatus[] = [
  'in_progress',
  'out_for_delivery',
];
/** Still to arrive: the shed's code can be read, and the supervisor can cancel. */
export const OPEN_STATUSES: readonly DeliveryStatus[] = [
  'scheduled',
  ...UNDERWAY_STATUSES,
];
export const ARRIVED_STATUSES: readonly DeliveryStatus[] = [
  'delivered',
  'verified',
  'flagged',
];
/** A request is completed once none of its deliveries has one of these. */
export const UNSETTLED_STATUSES: readonly DeliveryStatus[] = [
  ...OPEN_STATUSES,
  'delivered',
  'flagged',
];

export function canMove(from: DeliveryStatus, to: DeliveryStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isMissed(
  delivery: { status: DeliveryStatus; scheduledDate: Day },
  today: Day,
): boolean {
  return delivery.status === 'scheduled' && delivery.scheduledDate < today;
}

export function isLocked(wrongAttempts: number): boolean {
  return wrongAttempts >= LIMITS.codeAttempts;
}

/**
 * The day that a queued action counts for. The phone's time is believed for
 * the last 30 days, never for the future: a wrong clock must not start
 * tomorrow's work.
 */
export function dayOfAction(occurredAt: Date | undefined, now: Date): Day {
  const age = occurredAt ? now.getTime() - occurredAt.getTime() : 0;
  return dayOf(
    occurredAt && age > 0 && age < LIMITS.lateSyncDays * DAY_MS
      ? occurredAt
      : now,
  );
}

export function canStart(
  scheduledDate: Day,
  occurredAt: Date | undefined,
  now: Date,
): boolean {
  return (
    scheduledDate === dayOf(now) ||
    scheduledDate === dayOfAction(occurredAt, now)
  );
}
