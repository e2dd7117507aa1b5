import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryCard } from '@/components/deliveries/DeliveryCard';
import { ProofPhotos } from '@/components/review/ProofPhotos';
import { ProofWarnings } from '@/components/review/ProofWarnings';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useDeliveries } from '@/hooks/useDeliveries';

export default function VerificationQueue(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ view?: string }>();
  const view = params.view === 'flagged' ? 'flagged' : 'verification';
  const query = useDeliveries(view);
  return (
    <Screen scroll={false} title={t('common.tabs.verify')}>
      <PagedList
        query={query}
        renderAhead={false}
        header={
          <Segmented
            label={t('review.show')}
            options={(['verification', 'flagged'] as const).map((value) => ({
              value,
              label: t(`review.view.${value}.name`),
            }))}
            value={view}
            onChange={(next) => router.setParams({ view: next })}
          />
        }
        renderItem={(delivery) => (
          <DeliveryCard delivery={delivery}>
            <ProofWarnings delivery={delivery} />
            <ProofPhotos delivery={delivery} />
          </DeliveryCard>
        )}
        empty={{
          icon: 'check-decagram-outline',
          title: t(`review.view.${view}.none`),
          message: t(`review.view.${view}.hint`),
        }}
      />
    </Screen>
  );
}
