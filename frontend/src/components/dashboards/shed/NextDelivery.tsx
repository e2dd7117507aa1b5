import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryCard } from '@/components/deliveries/DeliveryCard';
import { ShedCode } from '@/components/deliveries/ShedCode';
import { EmptyState } from '@/components/ui/EmptyState';
import { FODDER_ICONS } from '@/components/ui/FodderTag';
import { Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDeliveries } from '@/hooks/useOwnShed';
import { useToday } from '@/hooks/useToday';
import { fodderTints } from '@/styles/theme';
import type { Delivery } from '@/types/api';

interface NextDeliveryProps {
  delivery: Delivery | null;
  isRequestPending: boolean;
}

export function NextDelivery({
  delivery,
  isRequestPending,
}: NextDeliveryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const coming = (useOpenDeliveries().data ?? []).filter(
    ({ scheduledDate }) => scheduledDate >= today,
  );
  // After days without signal, the cached dashboard's next delivery has passed.
  const hasPassed =
    delivery?.status === 'scheduled' && delivery.scheduledDate < today;
  const next = hasPassed ? coming[0] : delivery;

  if (!next)
    return (
      <EmptyState
        icon="truck-outline"
        title={t('analytics.shed.noDelivery')}
        message={t(
          `analytics.shed.${isRequestPending ? 'awaitApproval' : 'askForFodder'}`,
        )}
        action={{
          label: t('common.tabs.newRequest'),
          icon: 'plus',
          onPress: () => router.navigate('/shed/new'),
        }}
      />
    );

  // Each has a code of its own, and any of them may come first.
  const sameDay = coming.filter(
    ({ id, scheduledDate }) =>
      id !== next.id &&
      (scheduledDate === next.scheduledDate || scheduledDate === today),
  );
  return (
    <Stack gap="sm" role="region" aria-label={t('analytics.shed.next')}>
      <SectionTitle title={t('analytics.shed.next')} />
      <DeliveryCard hideShed delivery={next}>
        <ShedCode code={next.code} />
        {sameDay.length > 0 && (
          <Text variant="caption" bold>
            {t('analytics.shed.alsoComing')}
          </Text>
        )}
        {sameDay.map(
          ({ id, fodder, quantity, unit, status, scheduledDate }) => (
            <ListRow
              key={id}
              icon={FODDER_ICONS[fodder.category]}
              tint={fodderTints[fodder.category]}
              title={`${format.name(fodder)} · ${format.quantity(quantity, unit)}`}
              subtitle={`${format.nearDay(scheduledDate, today)} · ${t(`status.name.${status}`)}`}
              onPress={() => router.push(`/deliveries/${id}`)}
            />
          ),
        )}
      </DeliveryCard>
    </Stack>
  );
}
