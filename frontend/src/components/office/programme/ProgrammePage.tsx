import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthOf, monthsIn, monthStart } from '#rules/periods';
import { ExportButtons } from '@/components/dashboards/controls/ExportButtons';
import { FilterBar } from '@/components/dashboards/controls/FilterBar';
import { PeriodPicker } from '@/components/dashboards/controls/PeriodPicker';
import { ReceivedByPanel } from '@/components/dashboards/panels/RankingPanels';
import { RatesPanel } from '@/components/dashboards/panels/RatesPanel';
import {
  ReceivedPanel,
  type SummaryPanelProps,
} from '@/components/dashboards/panels/ReceivedPanel';
import { TrendPanel } from '@/components/dashboards/panels/TrendPanel';
import { AsOf } from '@/components/dashboards/parts/AsOf';
import { Grid } from '@/components/dashboards/parts/Grid';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useExports } from '@/hooks/useExports';
import { useSummary } from '@/hooks/useFigures';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useSelection } from '@/hooks/useSelection';
import { refreshQueries } from '@/services/cache/queries';
import type { Filters, Selection } from '@/types/analytics';
import { OfficePage } from '../OfficePage';
import { BreakdownPanel } from './BreakdownPanel';
import { PerAnimalPanel } from './PerAnimalPanel';
import { ReachPanel } from './ReachPanel';
import { ReconciliationPanel } from './ReconciliationPanel';
import { TurnaroundPanel } from './TurnaroundPanel';
import { WarningsPanel } from './WarningsPanel';

const TREND_MONTHS = 12;

/** A shorter period is shown as the end of a year, so that the seasons show. */
function trendOf(selection: Selection): Selection {
  if (monthsIn(selection).length >= TREND_MONTHS) return selection;
  return {
    ...selection,
    from: monthStart(selection.to, 1 - TREND_MONTHS),
    to: monthOf(selection.to).to,
  };
}

function Panels({
  onFilter,
  ...figures
}: SummaryPanelProps & { onFilter: (filters: Filters) => void }): ReactElement {
  const { t } = useOfficeTranslation();
  const { selection, summary } = figures;
  return (
    <>
      {summary.counts.total === 0 && <Notice message={t('programme.empty')} />}
      <Grid min={420} gap="between">
        <ReceivedPanel {...figures} />
        <ReachPanel {...figures} />
      </Grid>
      <RatesPanel {...figures} />
      <Grid min={290} gap="between" weights={[2, 1]}>
        <TrendPanel selection={trendOf(selection)} step="month" height={190} />
        <ReceivedByPanel by="fodder" selection={selection} />
      </Grid>
      <BreakdownPanel selection={selection} onFilter={onFilter} />
      <Grid min={420} gap="between">
        <TurnaroundPanel {...figures} />
        <PerAnimalPanel {...figures} />
      </Grid>
      <Grid min={420} gap="between">
        <ReceivedByPanel by="village" selection={selection} />
        <ReconciliationPanel {...figures} />
      </Grid>
      <WarningsPanel {...figures} />
    </>
  );
}

export function ProgrammePage(): ReactElement {
  const { t } = useOfficeTranslation();
  const words = useFigureWords();
  const [selection, change] = useSelection();
  const query = useSummary(selection);
  const files = useExports(selection);
  return (
    <OfficePage
      title={t('programme.title')}
      subtitle={words.period(selection)}
      actions={<ExportButtons files={files} />}
    >
      <ErrorNotice error={files.error} />
      <Row wrap>
        <View style={styles.period}>
          <PeriodPicker period={selection} onChange={change} />
        </View>
        <FilterBar selection={selection} onChange={change} />
        <Row style={styles.end}>
          {query.data && <AsOf loadedAt={query.loadedAt} />}
          <IconButton
            icon="refresh"
            label={t('programme.refresh')}
            onPress={() => void refreshQueries()}
          />
        </Row>
      </Row>
      <QueryView query={query}>
        {(summary) => (
          <Panels selection={selection} summary={summary} onFilter={change} />
        )}
      </QueryView>
    </OfficePage>
  );
}

const styles = StyleSheet.create({
  period: { flexBasis: 360, flexShrink: 1 },
  end: { marginLeft: 'auto' },
});
