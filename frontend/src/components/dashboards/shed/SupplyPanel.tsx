import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { daysBetween } from '#rules/days';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { tints } from '@/styles/theme';
import type { Schema } from '@/types/api';
import { Panel } from '../parts/Panel';

/** From this many days before its end, asking again is the thing to do. */
const ENDING_DAYS = 7;

export function SupplyPanel({
  supply,
}: {
  supply: Schema<'SupplyDto'>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const left = daysBetween(useToday(), supply.lastDay);
  const isEnding = left <= ENDING_DAYS;
  const tint = isEnding ? tints.waiting : tints.done;
  return (
    <Panel
      title={t(`analytics.shed.${left < 0 ? 'supplyEnded' : 'supplyUntil'}`)}
      explanation={t('analytics.explanation.supply')}
    >
      <ListRow
        icon={isEnding ? 'calendar-alert' : 'calendar-check'}
        tint={left < 0 ? tints.trouble : tint}
        title={format.day(supply.lastDay, { weekday: true, year: true })}
        subtitle={
          left > 0
            ? t('analytics.shed.daysLeft', { count: left })
            : t('analytics.shed.askAgain')
        }
        onPress={() => router.push(`/requests/${supply.requestId}`)}
      />
      <Button
        variant={isEnding ? 'primary' : 'secondary'}
        icon="repeat"
        label={t('analytics.shed.requestAgain')}
        onPress={() =>
          router.navigate({
            pathname: '/shed/new',
            params: { again: supply.requestId },
          })
        }
      />
    </Panel>
  );
}
