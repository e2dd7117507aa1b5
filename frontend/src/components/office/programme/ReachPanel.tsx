import type { ReactElement } from 'react';
import type { SummaryPanelProps } from '@/components/dashboards/panels/ReceivedPanel';
import { Change } from '@/components/dashboards/parts/Change';
import { Grid } from '@/components/dashboards/parts/Grid';
import { Panel } from '@/components/dashboards/parts/Panel';
import { StatTile } from '@/components/dashboards/parts/StatTile';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useOpenRows } from '@/hooks/useSelection';

const TILES = [
  { name: 'sheds', icon: 'barn', figure: 'sheds' },
  { name: 'villages', icon: 'home-group', figure: 'villages' },
  { name: 'cattle', icon: 'cow', figure: 'sheds' },
] as const;

export function ReachPanel({
  selection,
  summary,
}: SummaryPanelProps): ReactElement {
  const { t } = useOfficeTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const openRows = useOpenRows();
  return (
    <Panel
      title={words.name('reach')}
      subtitle={t('programme.reach.subtitle')}
      explanation={words.explanation('reach')}
    >
      <Grid min={110} fill>
        {TILES.map(({ name, icon, figure }) => (
          <StatTile
            key={name}
            icon={icon}
            label={t(`programme.reach.${name}`)}
            value={format.number(summary.reach[name])}
            onPress={() => openRows({ ...selection, figure })}
          >
            <Change
              now={summary.reach[name]}
              before={summary.previous.reach[name]}
              show={(value) => format.number(value)}
              better="up"
            />
          </StatTile>
        ))}
      </Grid>
    </Panel>
  );
}
