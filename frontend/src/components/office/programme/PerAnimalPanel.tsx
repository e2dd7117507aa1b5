import type { ReactElement } from 'react';
import { FODDER_CATEGORIES } from '#rules/enums';
import type { SummaryPanelProps } from '@/components/dashboards/panels/ReceivedPanel';
import { Change } from '@/components/dashboards/parts/Change';
import { Grid } from '@/components/dashboards/parts/Grid';
import { Panel } from '@/components/dashboards/parts/Panel';
import { StatTile } from '@/components/dashboards/parts/StatTile';
import { FODDER_ICONS } from '@/components/ui/FodderTag';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useOpenRows } from '@/hooks/useSelection';
import { fodderTints } from '@/styles/theme';

export function PerAnimalPanel({
  selection,
  summary: { kgPerAnimal, previous },
}: SummaryPanelProps): ReactElement {
  const { t } = useOfficeTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const openRows = useOpenRows();
  const show = (value: number | null): string =>
    value === null ? '–' : format.number(value, 2);
  return (
    <Panel
      title={words.name('kgPerAnimal')}
      subtitle={kgPerAnimal.partial ? t('programme.partial') : undefined}
      explanation={words.explanation('kgPerAnimal')}
    >
      <Grid min={160} fill>
        {FODDER_CATEGORIES.map((figure) => (
          <StatTile
            key={figure}
            icon={FODDER_ICONS[figure]}
            tint={fodderTints[figure]}
            label={words.name(figure)}
            value={show(kgPerAnimal[figure])}
            unit={kgPerAnimal[figure] === null ? undefined : words.unit('kg')}
            onPress={() => openRows({ ...selection, figure, measure: 'kg' })}
          >
            <Change
              now={kgPerAnimal[figure]}
              before={previous.kgPerAnimal[figure]}
              show={show}
              better="up"
            />
          </StatTile>
        ))}
      </Grid>
    </Panel>
  );
}
