import type { ReactElement } from 'react';
import { DeliveryStatusBadges } from '@/components/deliveries/DeliveryStatusBadges';
import { Row } from '@/components/ui/Layout';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { AnyRow } from '@/hooks/useRows';

export function RowBadges({ row }: { row: AnyRow }): ReactElement | null {
  if (!('status' in row)) return null;
  return (
    <Row wrap gap="xs">
      {'scheduledDate' in row ? (
        <DeliveryStatusBadges delivery={row} />
      ) : (
        <StatusBadge status={row.status} />
      )}
    </Row>
  );
}
