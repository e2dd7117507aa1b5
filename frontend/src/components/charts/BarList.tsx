import type { ReactElement } from 'react';
import { Stack } from '../ui/Layout';
import { Meter } from './Meter';
import { type ChartItem, sizeOf } from './types';
import { ValueRow } from './ValueRow';

interface BarListProps {
  items: (ChartItem & { palette: string[] })[];
  /** The default is the longest bar. */
  max?: number;
}

/** Horizontal bars, each under its name, so that a name of any length fits. */
export function BarList({
  items,
  max = Math.max(0, ...items.map(sizeOf)),
}: BarListProps): ReactElement {
  return (
    <Stack gap="xs">
      {items.map(({ id, parts, palette, ...row }) => (
        <ValueRow key={id} {...row}>
          <Meter parts={parts} palette={palette} max={max} />
        </ValueRow>
      ))}
    </Stack>
  );
}
