import type { ReactElement } from 'react';
import type { SummaryPanelProps } from '@/components/dashboards/panels/ReceivedPanel';
import { Grid } from '@/components/dashboards/parts/Grid';
import { Panel } from '@/components/dashboards/parts/Panel';
import { StatTile } from '@/components/dashboards/parts/StatTile';
import { useListWords } from '@/components/dashboards/rows/useListWords';
import { Text } from '@/components/ui/Text';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useOpenRows } from '@/hooks/useSelection';

const STEPS = [
  { step: 'decision', name: 'decisionTurnaround', figure: 'decided' },
  { step: 'review', name: 'turnaround', figure: 'turnaround' },
] as const;

export function TurnaroundPanel({
  selection,
  summary,
}: SummaryPanelProps): ReactElement {
  const { t } = useOfficeTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const { hours } = useListWords();
  const openRows = useOpenRows();
  return (
    <Panel
      title={t('programme.turnaround.title')}
      subtitle={t('programme.turnaround.subtitle')}
    >
      <Grid min={160} fill>
        {STEPS.map(({ step, name, figure }) => {
          const { median, p90, count } = summary.turnaround[step];
          return (
            <StatTile
              key={step}
              icon="timer-outline"
              label={words.name(name)}
              value={median === null ? '–' : format.number(median)}
              unit={
                median === null ? undefined : t('programme.turnaround.hours')
              }
              detail={
                p90 === null
                  ? undefined
                  : t('programme.turnaround.p90', { hours: hours(p90) })
              }
              explanation={words.explanation(name)}
              onPress={() => openRows({ ...selection, figure })}
            >
              <Text variant="caption">
                {t(`programme.turnaround.${step}`, {
                  number: format.number(count),
                })}
              </Text>
            </StatTile>
          );
        })}
      </Grid>
    </Panel>
  );
}
