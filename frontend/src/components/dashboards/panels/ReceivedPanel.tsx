import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFigureWords } from '@/hooks/useFigureWords';
import type { Selection, Summary } from '@/types/analytics';
import { Grid } from '../parts/Grid';
import { Panel } from '../parts/Panel';
import { QuantityTile } from '../parts/QuantityTile';

export interface SummaryPanelProps {
  selection: Selection;
  summary: Summary;
}

export function ReceivedPanel({
  selection,
  summary,
}: SummaryPanelProps): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const compared = { selection, figures: summary, previous: summary.previous };
  return (
    <Panel title={t('analytics.delivered')} subtitle={words.period(selection)}>
      <Grid min={170}>
        <QuantityTile
          figure="received"
          icon="truck-check-outline"
          {...compared}
        />
        <QuantityTile figure="verified" icon="check-decagram" {...compared} />
      </Grid>
    </Panel>
  );
}
