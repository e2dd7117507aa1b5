import type { ReactElement } from 'react';
import { isMissed } from '#rules/transitions';
import { useToday } from '@/hooks/useToday';
import type { Delivery } from '@/types/api';
import { StatusBadge } from '../ui/StatusBadge';

/** A server's row, or one that the outbox has been laid over. */
export type ShownDelivery = Delivery & { isWaiting?: boolean };

/** Goes in a wrapping Row. */
export function DeliveryStatusBadges({
  delivery,
}: {
  delivery: ShownDelivery;
}): ReactElement {
  const today = useToday();
  return (
    <>
      <StatusBadge
        status={isMissed(delivery, today) ? 'missed' : delivery.status}
      />
      {delivery.locked && delivery.status === 'out_for_delivery' && (
        <StatusBadge status="locked" />
      )}
      {delivery.isWaiting && <StatusBadge status="waiting" />}
    </>
  );
}
