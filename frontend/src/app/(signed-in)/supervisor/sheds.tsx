import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VillageCard } from '@/components/directory/VillageCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useJurisdiction } from '@/hooks/useJurisdiction';

export default function Jurisdiction(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('directory.jurisdiction')} scroll={false}>
      <PagedList
        query={useJurisdiction()}
        renderItem={(village) => (
          <VillageCard village={village} sheds={village.sheds} />
        )}
        empty={{
          icon: 'map-marker-outline',
          title: t('directory.noVillages'),
          message: t('directory.noVillagesHint'),
        }}
      />
    </Screen>
  );
}
