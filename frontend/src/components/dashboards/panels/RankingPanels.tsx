import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FILTER_OF, formatRate } from '#rules/figures';
import { BarList } from '@/components/charts/BarList';
import { Legend } from '@/components/charts/Legend';
import { Text } from '@/components/ui/Text';
import { useRanking } from '@/hooks/useFigures';
import { amountsOf, mainMeasure, useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useOpenRows } from '@/hooks/useSelection';
import { tints } from '@/styles/theme';
import type { BreakdownRow, Selection } from '@/types/analytics';
import type { Page } from '@/types/api';
import { CHART_COLORS } from '../colors';
import { Panel } from '../parts/Panel';
import { Ranked } from '../parts/Ranked';
import { useFodderSeries } from '../useFodderSeries';

interface RankingPanelProps<By> {
  by: By;
  selection: Selection;
  /** The first rows, from a dashboard's answer. */
  given?: Page<BreakdownRow>;
}

/** Who or what received the most. */
export function ReceivedByPanel({
  by,
  selection,
  given,
}: RankingPanelProps<'village' | 'fodder'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const series = useFodderSeries();
  const openRows = useOpenRows();
  const ranking = useRanking(selection, by, 'most', { first: 6, given });

  function bars(rows: BreakdownRow[]): ReactElement {
    const measure = mainMeasure(
      ...rows.map((row) => amountsOf(row, 'received')),
    );
    return (
      <>
        <BarList
          items={rows.map((row) => ({
            id: row.id,
            name: format.name(row),
            parts: [row[measure].dry, row[measure].green],
            palette: series.map(({ color }) => color),
            value: words.amount(row[measure].received, measure),
            detail:
              measure === 'kg' && row.bundles.received
                ? `+ ${words.amount(row.bundles.received, 'bundles')}`
                : undefined,
            onPress: () =>
              openRows({
                ...selection,
                [FILTER_OF[by]]: row.id,
                figure: 'received',
              }),
          }))}
        />
        <Legend series={series} />
        {by === 'village' && (
          <Text variant="caption">{t('analytics.ranking.shared')}</Text>
        )}
      </>
    );
  }

  return (
    <Panel
      title={t(`analytics.ranking.${by}`)}
      subtitle={words.period(selection)}
      explanation={words.explanation('received')}
    >
      <Ranked ranking={ranking}>{bars}</Ranked>
    </Panel>
  );
}

/** Who is served, or serves, worst. */
export function WorstFirstPanel({
  by,
  selection,
  given,
}: RankingPanelProps<'shed' | 'vendor'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const openRows = useOpenRows();
  const ranking = useRanking(selection, by, 'worst', { first: 4, given });
  return (
    <Panel
      title={t(`analytics.ranking.${by}`)}
      subtitle={t('analytics.ranking.worstFirst')}
      explanation={words.explanation('onTimeInFullRate')}
    >
      <Ranked ranking={ranking}>
        {(rows) => (
          <BarList
            max={1}
            items={rows.map((row) => {
              const { rate, count, of } = row.rates.onTimeInFull;
              return {
                id: row.id,
                name: format.name(row),
                parts: rate === null ? [] : [rate, 1 - rate],
                palette: [CHART_COLORS.good, tints.trouble.line],
                value: formatRate(rate),
                detail: t('analytics.ranking.detail', {
                  counts: words.outOf(count, of),
                  missed: format.number(row.counts.missed),
                }),
                onPress: () =>
                  openRows({
                    ...selection,
                    [FILTER_OF[by]]: row.id,
                    figure: 'onTimeInFull',
                  }),
              };
            })}
          />
        )}
      </Ranked>
    </Panel>
  );
}
