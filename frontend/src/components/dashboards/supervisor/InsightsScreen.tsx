import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { trendStep } from '#rules/periods';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useExports } from '@/hooks/useExports';
import { useSummary } from '@/hooks/useFigures';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useSelection } from '@/hooks/useSelection';
import { refreshQueries } from '@/services/cache/queries';
import { ExportButtons } from '../controls/ExportButtons';
import { FilterBar } from '../controls/FilterBar';
import { PeriodPicker } from '../controls/PeriodPicker';
import { ReceivedByPanel, WorstFirstPanel } from '../panels/RankingPanels';
import { RatesPanel } from '../panels/RatesPanel';
import { ReceivedPanel } from '../panels/ReceivedPanel';
import { TrendPanel } from '../panels/TrendPanel';
import { AsOf } from '../parts/AsOf';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const [selection, change] = useSelection();
  const query = useSummary(selection);
  const files = useExports(selection);
  return (
    <Screen
      title={t('analytics.insights.title')}
      subtitle={words.period(selection)}
      onRefresh={refreshQueries}
    >
      <PeriodPicker period={selection} onChange={change} />
      <Row wrap>
        <FilterBar selection={selection} onChange={change} />
      </Row>
      <QueryView query={query}>
        {(summary) => (
          <>
            <AsOf loadedAt={query.loadedAt} />
            <ReceivedPanel selection={selection} summary={summary} />
            <RatesPanel selection={selection} summary={summary} />
            {summary.counts.total > 0 && (
              <>
                <TrendPanel selection={selection} step={trendStep(selection)} />
                <ReceivedByPanel by="village" selection={selection} />
                <ReceivedByPanel by="fodder" selection={selection} />
                <WorstFirstPanel by="shed" selection={selection} />
                <WorstFirstPanel by="vendor" selection={selection} />
              </>
            )}
            <Card title={t('analytics.export.title')}>
              <Text variant="caption">{t('analytics.export.hint')}</Text>
              <ExportButtons files={files} />
              <ErrorNotice error={files.error} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
