import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Refusals } from '@/components/vendor/Refusals';
import { VehicleCard } from '@/components/vendor/VehicleCard';
import { useVehicles } from '@/hooks/useVehicles';

export default function VendorVehicles(): ReactElement {
  const { t } = useTranslation();
  const { chosen, ...query } = useVehicles();
  return (
    <Screen title={t('common.tabs.vehicles')} scroll={false}>
      <PagedList
        query={query}
        header={
          <>
            <Refusals matches={({ kind }) => kind === 'vehicle'} />
            {!chosen && query.items.length > 0 && (
              <Notice message={t('proof.vehicle.chooseHint')} />
            )}
          </>
        }
        renderItem={(vehicle) => (
          <VehicleCard vehicle={vehicle} isChosen={vehicle.id === chosen?.id} />
        )}
        empty={{
          icon: 'truck-outline',
          title: t('proof.vehicle.none'),
          message: t('proof.vehicle.noneHint'),
        }}
      />
    </Screen>
  );
}
