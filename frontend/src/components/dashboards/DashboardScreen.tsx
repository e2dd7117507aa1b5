import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDashboard } from '@/hooks/useDashboard';
import { useSession } from '@/hooks/useSession';
import { refreshQueries } from '@/services/cache/queries';
import type { Dashboard } from '@/types/analytics';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { AsOf } from './parts/AsOf';

export function DashboardScreen({
  children,
}: {
  children: (dashboard: Dashboard) => ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const query = useDashboard();
  // Or every poll and every change of tab would draw all the charts again.
  const panels = useMemo(
    () => query.data && children(query.data),
    [children, query.data],
  );
  return (
    <Screen
      title={t('common.tabs.dashboard')}
      subtitle={useSession().user?.name}
      onRefresh={refreshQueries}
    >
      <QueryView query={query}>
        {() => (
          <>
            <AsOf loadedAt={query.loadedAt} />
            {panels}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
