import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { WorkList } from '@/components/vendor/WorkList';

export default function VendorDeliveries(): ReactElement {
  const { t } = useTranslation();
  const { view } = useLocalSearchParams<{ view?: string }>();
  return (
    <Screen title={t('common.tabs.deliveries')} scroll={false}>
      <WorkList
        view={view === 'upcoming' ? view : 'today'}
        onChangeView={(next) => router.setParams({ view: next })}
      />
    </Screen>
  );
}
