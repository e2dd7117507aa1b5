// A vendor's two lists, worked out on the phone, so that they stay right when
// the cached answers are a day old and the vendor's own changes are unsent.
import { type Day, dayOf } from '#rules/days';
import type { ProofKind } from '#rules/enums';
import { UNDERWAY_STATUSES } from '#rules/transitions';
import type { Delivery } from '@/types/api';
import type { Entry } from './outbox/items';
import { type DeliveryOverlay, overlayDelivery } from './outbox/overlay';

export type Job = Delivery & DeliveryOverlay;

interface Answer {
  items: Delivery[];
  loadedAt: number;
}

/** What needs the driver soonest comes first. */
const URGENCY: Job['status'][] = [
  'out_for_delivery',
  'in_progress',
  'scheduled',
  'flagged',
  'delivered',
  'verified',
  'cancelled',
];

export function arrangeWork(
  answers: { today: Answer; upcoming: Answer },
  entries: Entry[],
  today: Day,
): { today: Job[]; upcoming: Job[] } {
  const answeredOn = dayOf(new Date(answers.today.loadedAt));
  const isCurrent = answeredOn >= today;
  const inToday = new Set(answers.today.items.map(({ id }) => id));

  // The Today answer is the better witness for its own day and the days before.
  const jobs = [
    ...answers.today.items,
    ...answers.upcoming.items.filter(
      ({ id, scheduledDate }) =>
        !inToday.has(id) &&
        (scheduledDate > answeredOn ||
          answers.upcoming.loadedAt > answers.today.loadedAt),
    ),
  ].map((delivery) => overlayDelivery(delivery, entries));

  return {
    today: jobs
      .filter(
        ({ id, status, scheduledDate }) =>
          scheduledDate === today ||
          UNDERWAY_STATUSES.includes(status) ||
          (isCurrent && inToday.has(id)),
      )
      .sort(
        (one, other) =>
          URGENCY.indexOf(one.status) - URGENCY.indexOf(other.status),
      ),
    upcoming: jobs
      .filter(
        ({ status, scheduledDate }) =>
          status === 'scheduled' && scheduledDate >= today,
      )
      .sort((one, other) =>
        one.scheduledDate.localeCompare(other.scheduledDate),
      ),
  };
}

/** On the server, or on its way there. */
export function hasPhoto(job: Job, kind: ProofKind): boolean {
  return Boolean(job.localPhotos[kind] ?? job[`${kind}PhotoId`]);
}
