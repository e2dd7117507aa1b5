import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type EventType, PROOF_KINDS } from '#rules/enums';
import { useFormat } from '@/hooks/useFormat';
import { useRequestWords } from '@/hooks/useRequestWords';
import type { Tone } from '@/styles/theme';
import type { Schema } from '@/types/api';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { STATUS_LOOKS } from '../ui/StatusBadge';
import { Timeline, type TimelineStep } from '../ui/Timeline';

type Event = Schema<'EventDto'>;

const LOOKS: Record<EventType, { icon: IconName; tone: Tone }> = {
  request_created: { icon: 'send-outline', tone: 'waiting' },
  request_edited: { icon: 'pencil-outline', tone: 'waiting' },
  request_withdrawn: STATUS_LOOKS.withdrawn,
  request_approved: STATUS_LOOKS.approved,
  request_rejected: STATUS_LOOKS.rejected,
  request_completed: STATUS_LOOKS.completed,
  vendor_changed: { icon: 'swap-horizontal', tone: 'moving' },
  started: STATUS_LOOKS.in_progress,
  departed: STATUS_LOOKS.out_for_delivery,
  photo_taken: { icon: 'camera-outline', tone: 'moving' },
  wrong_code: { icon: 'alert-outline', tone: 'waiting' },
  locked: STATUS_LOOKS.locked,
  code_reset: { icon: 'lock-open-variant-outline', tone: 'moving' },
  delivered: STATUS_LOOKS.delivered,
  verified: STATUS_LOOKS.verified,
  flagged: STATUS_LOOKS.flagged,
  cancelled: STATUS_LOOKS.cancelled,
};

/** A phone's time this far from the server's is worth showing beside it. */
const NOTABLE_DELAY_MS = 600_000;

/** A card with a request's or a delivery's history. Nothing shows without one. */
export function EventTimeline({
  events = [],
}: {
  events: readonly Event[] | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRequestWords();
  if (events.length === 0) return null;

  function toStep(event: Event): TimelineStep {
    const { type, createdAt, occurredAt, reason, detail } = event;
    const wasDelayed =
      occurredAt !== null &&
      Date.parse(createdAt) - Date.parse(occurredAt) > NOTABLE_DELAY_MS;
    const when = wasDelayed
      ? t('deliveries.timeline.sentLater', {
          done: format.instant(occurredAt),
          sent: format.instant(createdAt),
        })
      : format.instant(createdAt);
    const photo = PROOF_KINDS.find((kind) => kind === detail?.kind);
    const notes = [
      typeof detail?.vendorName === 'string' &&
        t('deliveries.timeline.vendor', { name: detail.vendorName }),
      reason && t(`status.cancelReason.${reason}`),
      event.comment && words.reason(event.comment),
    ];
    return {
      key: event.id,
      title: t(photo ? `outbox.item.${photo}` : `deliveries.event.${type}`),
      caption: `${event.actorName}\n${when}`,
      note: notes.filter(Boolean).join('\n'),
      ...LOOKS[type],
    };
  }

  return (
    <Card title={t('deliveries.timeline.title')}>
      <Timeline steps={events.map(toStep)} />
    </Card>
  );
}
