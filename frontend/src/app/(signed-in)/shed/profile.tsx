import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShedDeliveries } from '@/components/directory/ShedDeliveries';
import { ShedFacts } from '@/components/directory/ShedFacts';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useOwnShed, useOwnShedId } from '@/hooks/useOwnShed';

export default function ShedProfile(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.shed')} scroll={false}>
      <ShedDeliveries
        shedId={useOwnShedId()}
        header={
          <>
            <QueryView query={useOwnShed()} hideOfflineTag>
              {(shed) => <ShedFacts shed={shed} />}
            </QueryView>
            <SectionTitle title={t('directory.history')} />
          </>
        }
      />
    </Screen>
  );
}
