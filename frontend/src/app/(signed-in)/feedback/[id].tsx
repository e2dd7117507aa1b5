import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Thread } from '@/components/feedback/Thread';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useReport } from '@/hooks/useReports';

export default function ReportThread(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReport(id);
  return (
    <Screen
      title={t(
        query.data ? `outbox.item.${query.data.kind}` : 'common.menu.reports',
      )}
      subtitle={query.data?.reference}
      onRefresh={query.refresh}
    >
      <QueryView query={query}>
        {(report) => <Thread report={report} loadedAt={query.loadedAt} />}
      </QueryView>
    </Screen>
  );
}
