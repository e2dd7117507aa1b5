import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FODDER_CATEGORIES } from '#rules/enums';
import { monthOf, monthStart } from '#rules/periods';
import { FODDER_ICONS } from '@/components/ui/FodderTag';
import { useFigureWords } from '@/hooks/useFigureWords';
import { fodderTints } from '@/styles/theme';
import type { Schema } from '@/types/api';
import { TrendPanel } from '../panels/TrendPanel';
import { Grid } from '../parts/Grid';
import { Panel } from '../parts/Panel';
import { QuantityTile } from '../parts/QuantityTile';
import { NextDelivery } from './NextDelivery';
import { RequestCounts } from './RequestCounts';
import { ShedCalendar } from './ShedCalendar';
import { SupplyPanel } from './SupplyPanel';

export function ShedDashboard({
  shed,
}: {
  shed: Schema<'ShedDashboardDto'>;
}): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const { thisMonth, lastMonth, months } = shed;
  const month = monthOf(thisMonth.from);
  const compared = {
    selection: { from: thisMonth.from, to: thisMonth.to },
    figures: thisMonth,
    previous: lastMonth,
  };
  return (
    <>
      <NextDelivery
        delivery={shed.nextDelivery}
        isRequestPending={shed.requests.pending > 0}
      />
      <RequestCounts counts={shed.requests} />
      <Panel
        title={t('analytics.shed.thisMonth')}
        subtitle={t('analytics.change.against', {
          period: words.period(lastMonth),
        })}
      >
        <QuantityTile
          figure="received"
          icon="truck-check-outline"
          {...compared}
        />
        <Grid min={140}>
          {FODDER_CATEGORIES.map((category) => (
            <QuantityTile
              key={category}
              figure={category}
              icon={FODDER_ICONS[category]}
              tint={fodderTints[category]}
              {...compared}
            />
          ))}
        </Grid>
      </Panel>
      <ShedCalendar month={month} days={shed.calendar} />
      <TrendPanel
        step="month"
        selection={{
          from: monthStart(month.from, 1 - months.length),
          to: month.to,
        }}
        given={months}
      />
      {shed.supply && <SupplyPanel supply={shed.supply} />}
    </>
  );
}
