import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { colors } from '@/styles/theme';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { FodderTag } from '../ui/FodderTag';
import { Divider, Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import {
  DeliveryStatusBadges,
  type ShownDelivery,
} from './DeliveryStatusBadges';

interface DeliverySummaryProps {
  delivery: ShownDelivery & { note?: string };
  children?: ReactNode;
}

/** The first card of a delivery's screen: where, what, how much and when. */
export function DeliverySummary({
  delivery,
  children,
}: DeliverySummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { fodder, unit, cancelReason, note } = delivery;
  const amount = (quantity: number | null): string | null =>
    quantity === null ? null : format.quantity(quantity, unit);
  const details = [
    ['day', format.nearDay(delivery.scheduledDate, today)],
    ['ordered', amount(delivery.quantity)],
    ['received', amount(delivery.receivedQuantity)],
    ['accepted', amount(delivery.acceptedQuantity)],
    ['reason', cancelReason && t(`status.cancelReason.${cancelReason}`)],
    ['note', note],
  ] as const;

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="section" role="heading" aria-level={2}>
          {format.name(delivery.shed)}
        </Text>
        <Text color={colors.quiet}>{format.name(delivery.villages)}</Text>
      </Stack>
      <Row wrap>
        <FodderTag category={fodder.category} name={format.name(fodder)} />
        <DeliveryStatusBadges delivery={delivery} />
      </Row>
      <Divider />
      <Stack gap="sm">
        {details.map(([name, value]) =>
          value ? (
            <DetailRow
              key={name}
              label={t(`deliveries.${name}`)}
              value={value}
            />
          ) : null,
        )}
      </Stack>
      {children}
    </Card>
  );
}
