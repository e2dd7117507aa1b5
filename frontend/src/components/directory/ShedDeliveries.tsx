import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useDeliveryHistory } from '@/hooks/useShedDeliveries';
import { DeliveryCard } from '../deliveries/DeliveryCard';
import { PagedList } from '../ui/PagedList';

interface ShedDeliveriesProps {
  shedId: string | undefined;
  header: ReactNode;
}

export function ShedDeliveries({
  shedId,
  header,
}: ShedDeliveriesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedList
      query={useDeliveryHistory(shedId)}
      header={header}
      sectionOf={(delivery) => format.month(delivery.scheduledDate)}
      renderItem={(delivery) => <DeliveryCard hideShed delivery={delivery} />}
      empty={{
        icon: 'truck-outline',
        title: t('directory.noDeliveries'),
        message: t('directory.noDeliveriesHint'),
      }}
    />
  );
}
