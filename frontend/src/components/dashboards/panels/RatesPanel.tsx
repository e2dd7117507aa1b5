import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RATES } from '#rules/figures';
import { ValueRow } from '@/components/charts/ValueRow';
import { amountsOf, mainMeasure, useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useOpenRows } from '@/hooks/useSelection';
import { Grid } from '../parts/Grid';
import { Explanation, Panel } from '../parts/Panel';
import type { Compared } from '../parts/QuantityTile';
import { RateTile } from '../parts/RateTile';
import type { SummaryPanelProps } from './ReceivedPanel';

export function CountRate({
  rate,
  selection,
  figures,
  previous,
}: Compared & { rate: keyof typeof RATES }): ReactElement {
  return (
    <RateTile
      name={`${rate}Rate`}
      now={figures.rates[rate]}
      before={previous.rates[rate].rate}
      better={rate === 'variance' || rate === 'flag' ? 'down' : 'up'}
      drill={{ ...selection, figure: RATES[rate][0] }}
    />
  );
}

export function FillRate({
  selection,
  figures,
  previous,
}: Compared): ReactElement {
  const words = useFigureWords();
  const measure = mainMeasure(amountsOf(figures, 'dueOrdered'));
  const { filled, dueOrdered, fillRate } = figures[measure];
  return (
    <RateTile
      name="fillRate"
      now={{ count: filled, of: dueOrdered, rate: fillRate }}
      before={previous[measure].fillRate}
      unit={words.unit(measure)}
      better="up"
      drill={{ ...selection, figure: 'filled', measure }}
    />
  );
}

/** What the rates count against a vendor, and what they leave out. */
export function MissedAndExcused({
  selection,
  figures,
}: Omit<Compared, 'previous'>): ReactElement {
  const format = useFormat();
  const words = useFigureWords();
  const openRows = useOpenRows();
  const row = (figure: 'missed' | 'excused'): ReactNode => (
    <ValueRow
      boxed
      name={words.name(figure)}
      value={format.number(figures.counts[figure])}
      onPress={() => openRows({ ...selection, figure })}
    >
      <Explanation text={words.explanation(figure)} />
    </ValueRow>
  );
  return (
    <Grid min={130}>
      {row('missed')}
      {row('excused')}
    </Grid>
  );
}

export function RatesPanel({
  selection,
  summary,
}: SummaryPanelProps): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const { previous } = summary;
  const compared = { selection, figures: summary, previous };
  return (
    <Panel
      title={t('analytics.rates.title')}
      subtitle={t('analytics.change.against', {
        period: words.period(previous),
      })}
    >
      <Grid min={116}>
        <CountRate rate="onTime" {...compared} />
        <CountRate rate="onTimeInFull" {...compared} />
        <FillRate {...compared} />
        <CountRate rate="variance" {...compared} />
        <CountRate rate="flag" {...compared} />
        <RateTile
          name="approvalRate"
          now={summary.approval}
          before={previous.approval.rate}
          drill={{ ...selection, figure: 'approved' }}
        />
      </Grid>
      <MissedAndExcused {...compared} />
    </Panel>
  );
}
