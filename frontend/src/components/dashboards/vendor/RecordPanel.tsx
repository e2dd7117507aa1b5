import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRate } from '#rules/figures';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { amountsOf, mainMeasure, useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useOpenRows } from '@/hooks/useSelection';
import { tints } from '@/styles/theme';
import type { Schema } from '@/types/api';
import { CHART_COLORS } from '../colors';
import { CountRate, FillRate, MissedAndExcused } from '../panels/RatesPanel';
import { Grid } from '../parts/Grid';
import { Panel } from '../parts/Panel';

/** The vendor's own rates over the last 30 days. */
export function RecordPanel({
  vendor: { recent, previous, trend },
}: {
  vendor: Schema<'VendorDashboardDto'>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const openRows = useOpenRows();
  const selection = { from: recent.from, to: recent.to };
  const compared = { selection, figures: recent, previous };
  return (
    <Panel
      title={t('analytics.vendor.record')}
      subtitle={t('analytics.change.against', {
        period: words.period(previous),
      })}
    >
      <Grid min={116}>
        <CountRate rate="onTime" {...compared} />
        <FillRate {...compared} />
      </Grid>
      {recent.counts.due > 0 && (
        <ColumnChart
          height={110}
          series={[
            { label: words.name('onTime'), color: CHART_COLORS.good },
            { label: t('analytics.vendor.late'), color: tints.trouble.line },
          ]}
          columns={trend.map((row) => {
            const { count, of } = row.rates.onTime;
            const { fillRate } = row[mainMeasure(amountsOf(row, 'dueOrdered'))];
            return {
              id: row.id,
              name: format.day(row.id, { weekday: true }),
              tick: format.day(row.id),
              parts: [count, of - count],
              value: words.outOf(count, of),
              detail: `${words.name('onTime')} ${formatRate(row.rates.onTime.rate)} · ${words.name('fillRate')} ${formatRate(fillRate)}`,
              onPress: () =>
                openRows({ from: row.id, to: row.id, figure: 'due' }),
            };
          })}
        />
      )}
      <MissedAndExcused {...compared} />
    </Panel>
  );
}
