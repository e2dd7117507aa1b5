import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { colors } from '@/styles/theme';
import { Card } from '../ui/Card';
import { FodderTag } from '../ui/FodderTag';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import {
  DeliveryStatusBadges,
  type ShownDelivery,
} from './DeliveryStatusBadges';

interface DeliveryCardProps {
  delivery: ShownDelivery;
  /** Where every card is of one shed, the day is the heading. */
  hideShed?: boolean;

  /** Below the part that is tapped, so it may hold controls. */
  children?: ReactNode;
}

export function DeliveryCard({
  delivery,
  hideShed,

  children,
}: DeliveryCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const day = format.nearDay(delivery.scheduledDate, useToday());
  const { fodder, unit, receivedQuantity } = delivery;
  return (
    <Card>
      <Touchable onPress={() => router.push(`/deliveries/${delivery.id}`)}>
        <Stack gap="sm">
          <Row align="flex-start">
            <Stack grow gap="xs">
              <Text variant="section">
                {hideShed ? day : format.name(delivery.shed)}
              </Text>
              {!hideShed && (
                <Text color={colors.quiet}>
                  {`${format.name(delivery.villages)} · ${day}`}
                </Text>
              )}
            </Stack>
            <Icon name="chevron-right" color={colors.quiet} />
          </Row>
          <Row wrap>
            <Text bold>{format.quantity(delivery.quantity, unit)}</Text>
            <FodderTag category={fodder.category} name={format.name(fodder)} />
            <DeliveryStatusBadges delivery={delivery} />
          </Row>
          {receivedQuantity !== null && (
            <Text>
              {t('deliveries.receivedAmount', {
                quantity: format.quantity(receivedQuantity, unit),
              })}
            </Text>
          )}
        </Stack>
      </Touchable>
      {children}
    </Card>
  );
}
