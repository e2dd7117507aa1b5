import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShedRecords } from '@/components/directory/ShedRecords';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useShed } from '@/hooks/useJurisdiction';

export default function ShedDetail(): ReactElement {
  const { t } = useTranslation();
  const query = useShed(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('directory.shed')} scroll={!query.data}>
      <QueryView query={query} hideOfflineTag>
        {(shed) => <ShedRecords shed={shed} />}
      </QueryView>
    </Screen>
  );
}
