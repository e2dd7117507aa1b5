import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeliveryStatus, RequestStatus } from '#rules/enums';
import { tints, type Tone } from '@/styles/theme';
import type { IconName } from './Icon';
import { Tag } from './Tag';

export type BadgeStatus =
  RequestStatus | DeliveryStatus | 'missed' | 'locked' | 'waiting';

export const STATUS_LOOKS: Record<BadgeStatus, { icon: IconName; tone: Tone }> =
  {
    pending: { icon: 'clock-outline', tone: 'waiting' },
    approved: { icon: 'check-circle-outline', tone: 'done' },
    rejected: { icon: 'close-octagon-outline', tone: 'trouble' },
    withdrawn: { icon: 'undo-variant', tone: 'closed' },
    completed: { icon: 'check-all', tone: 'done' },
    scheduled: { icon: 'calendar-clock-outline', tone: 'waiting' },
    in_progress: { icon: 'package-variant', tone: 'moving' },
    out_for_delivery: { icon: 'truck-fast-outline', tone: 'moving' },
    delivered: { icon: 'truck-check-outline', tone: 'done' },
    verified: { icon: 'check-decagram', tone: 'done' },
    flagged: { icon: 'flag', tone: 'trouble' },
    cancelled: { icon: 'cancel', tone: 'closed' },
    missed: { icon: 'alert', tone: 'trouble' },
    locked: { icon: 'lock-alert', tone: 'trouble' },
    waiting: { icon: 'cloud-upload-outline', tone: 'waiting' },
  };

export function StatusBadge({ status }: { status: BadgeStatus }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_LOOKS[status];
  return (
    <Tag label={t(`status.name.${status}`)} icon={icon} tint={tints[tone]} />
  );
}
