import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysInRange } from '#rules/days';
import { type Measure, MEASURES } from '#rules/figures';
import { SHORT_MONTH_NAMES } from '#rules/format';
import { monthOf, monthsIn, type Period } from '#rules/periods';
import { type Column, ColumnChart } from '@/components/charts/ColumnChart';
import { QueryView } from '@/components/ui/QueryView';
import { useAllRows } from '@/hooks/useFigures';
import { amountsOf, mainMeasure, useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenRows } from '@/hooks/useSelection';
import type { BreakdownRow, Selection } from '@/types/analytics';
import { Panel } from '../parts/Panel';
import { Nothing } from '../parts/Ranked';
import { useFodderSeries } from '../useFodderSeries';

interface TrendProps {
  selection: Selection;
  step: 'day' | 'month';
  height?: number;
}

/** The part of the month that is within the period. */
function within({ from, to }: Period, month: string): Period {
  const whole = monthOf(month);
  return {
    from: whole.from < from ? from : whole.from,
    to: whole.to > to ? to : whole.to,
  };
}

function ReceivedColumns({
  selection,
  step,
  height,
  rows,
}: TrendProps & { rows: BreakdownRow[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const months = SHORT_MONTH_NAMES[useLanguage()];
  const series = useFodderSeries();
  const openRows = useOpenRows();
  const [chosen, setChosen] = useState<Measure>('kg');

  const measures = MEASURES.filter((one) =>
    rows.some((row) => row[one].received),
  );
  const measure = measures.includes(chosen)
    ? chosen
    : mainMeasure(...rows.map((row) => amountsOf(row, 'received')));
  if (measures.length === 0)
    return <Nothing message={t('analytics.trend.nothing')} />;

  function columnOf(id: string): Column {
    const {
      received = 0,
      dry = 0,
      green = 0,
    } = rows.find((row) => row.id === id)?.[measure] ?? {};
    const isDay = step === 'day';
    const period = isDay ? { from: id, to: id } : within(selection, id);
    return {
      id,
      name: isDay ? format.day(id, { weekday: true }) : words.period(period),
      tick: isDay ? format.day(id) : (months[Number(id.slice(5)) - 1] ?? ''),
      parts: [dry, green],
      value: words.amount(received, measure),
      detail: t('analytics.trend.split', {
        dry: words.rounded(dry),
        green: words.rounded(green),
      }),
      onPress: () =>
        openRows({ ...selection, ...period, figure: 'received', measure }),
    };
  }

  const { from, to } = selection;
  const ids = step === 'day' ? daysInRange(from, to) : monthsIn(selection);
  const other = measures.find((one) => one !== measure);
  return (
    <ColumnChart
      columns={ids.map(columnOf)}
      series={series}
      height={height}
      option={
        other && {
          label: t(`analytics.measure.show.${other}`),
          onPress: () => setChosen(other),
        }
      }
    />
  );
}

/** What was received each day or month. A dashboard's answer gives the rows. */
export function TrendPanel({
  given,
  ...trend
}: TrendProps & { given?: BreakdownRow[] }): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const query = useAllRows(given ? null : trend.selection, trend.step);
  return (
    <Panel
      title={t(`analytics.trend.${trend.step}`)}
      subtitle={words.period(trend.selection)}
      explanation={words.explanation('received')}
    >
      <QueryView query={{ ...query, data: given ?? query.data }} hideOfflineTag>
        {(rows) => <ReceivedColumns {...trend} rows={rows} />}
      </QueryView>
    </Panel>
  );
}
