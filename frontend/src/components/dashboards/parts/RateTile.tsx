import type { ReactElement } from 'react';
import type { FigureName } from '#rules/figure-words';
import { formatRate } from '#rules/figures';
import { Meter } from '@/components/charts/Meter';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useOpenRows } from '@/hooks/useSelection';
import type { Drill } from '@/types/analytics';
import type { Schema } from '@/types/api';
import { CHART_COLORS } from '../colors';
import { Change } from './Change';
import { StatTile } from './StatTile';

interface RateTileProps {
  name: FigureName;
  now: Schema<'RateDto'>;
  before: number | null;
  /** After the counts, where they are quantities. */
  unit?: string;
  better?: 'up' | 'down';
  drill: Drill;
}

export function RateTile({
  name,
  now,
  before,
  unit = '',
  better,
  drill,
}: RateTileProps): ReactElement {
  const words = useFigureWords();
  const openRows = useOpenRows();
  const color = { up: 'good', down: 'warning', none: 'plain' } as const;
  return (
    <StatTile
      label={words.name(name)}
      value={formatRate(now.rate)}
      meter={
        <Meter
          parts={[now.rate ?? 0]}
          palette={[CHART_COLORS[color[better ?? 'none']]]}
          max={1}
          height={8}
        />
      }
      detail={`${words.outOf(now.count, now.of)}\u00a0${unit}`.trim()}
      explanation={words.explanation(name)}
      onPress={() => openRows(drill)}
    >
      <Change
        now={now.rate}
        before={before}
        show={formatRate}
        better={better}
      />
    </StatTile>
  );
}
