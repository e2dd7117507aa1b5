import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/types/api';
import { ListRow } from '../ui/ListRow';

interface LinkedRowProps {
  requestId?: string | null;
  deliveryId?: string | null;
  link: Schema<'FeedbackLinkDto'> | null | undefined;
  opens?: boolean;
}

/** The request or delivery that a report is about. */
export function LinkedRow({
  requestId,
  deliveryId,
  link,
  opens,
}: LinkedRowProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!requestId && !deliveryId) return null;
  const href = deliveryId
    ? `/deliveries/${deliveryId}`
    : `/requests/${requestId}`;
  return (
    <ListRow
      icon={deliveryId ? 'truck-outline' : 'clipboard-text-outline'}
      title={t(deliveryId ? 'feedback.link.delivery' : 'feedback.link.request')}
      subtitle={
        link
          ? [
              `${format.name(link.fodder)}, ${format.quantity(link.quantity, link.unit)}`,
              format.day(link.day),
              format.name(link.shed),
            ].join(' · ')
          : undefined
      }
      onPress={opens ? () => router.navigate(href) : undefined}
    />
  );
}
