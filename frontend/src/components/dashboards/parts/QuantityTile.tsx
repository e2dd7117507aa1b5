import type { ReactElement } from 'react';
import type { QuantityFigure } from '#rules/figures';
import { amountsOf, mainMeasure, useFigureWords } from '@/hooks/useFigureWords';
import { useOpenRows } from '@/hooks/useSelection';
import { colors } from '@/styles/theme';
import type { Figures, Selection } from '@/types/analytics';
import { Change } from './Change';
import { StatTile, type StatTileProps } from './StatTile';

export interface Compared {
  selection: Selection;
  figures: Figures;
  previous: Figures;
}

type QuantityTileProps = Compared &
  Pick<StatTileProps, 'icon' | 'tint'> & { figure: QuantityFigure };

const HEADLINE = {
  ink: colors.onAction,
  fill: colors.drawer,
  line: colors.drawer,
};

export function QuantityTile({
  figure,
  selection,
  figures,
  previous,
  ...look
}: QuantityTileProps): ReactElement {
  const words = useFigureWords();
  const openRows = useOpenRows();
  const now = amountsOf(figures, figure);
  const before = amountsOf(previous, figure);
  const isHeadline = figure === 'received';
  const measure =
    now.kg || now.bundles ? mainMeasure(now) : mainMeasure(before);
  return (
    <StatTile
      tint={isHeadline ? HEADLINE : undefined}
      {...look}
      label={words.name(figure)}
      value={words.rounded(now[measure])}
      unit={words.unit(measure)}
      detail={
        now.kg && now.bundles
          ? `+ ${words.amount(now.bundles, 'bundles')}`
          : undefined
      }
      explanation={words.explanation(figure)}
      onPress={() => openRows({ ...selection, figure })}
    >
      <Change
        now={now[measure]}
        before={before[measure]}
        show={(value) => words.amount(value, measure)}
        better="up"
        ink={isHeadline ? HEADLINE.ink : undefined}
      />
    </StatTile>
  );
}
