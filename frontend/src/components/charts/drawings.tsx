// The library draws the shapes alone. Its own words can't wrap, follow the
// phone's text size or change font for Gujarati, and its bars are too thin to tap.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, ProgressRing } from 'react-native-chart-kit/v2';
import { colors } from '@/styles/theme';

const THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.chip,
};

/** What the library keeps free around a plot whose labels are empty. */
const MARGIN = { top: 18, right: 14, bottom: 34, left: 10 };
const noLabel = (): string => '';

export interface BarsProps {
  /** For each bar, its stacked parts. */
  bars: number[][];
  palette: string[];
  max: number;
  width: number;
  height: number;
  horizontal?: boolean;
  /** The share of its slot that a bar fills. */
  thickness: number;
}

export function Bars({
  bars,
  palette,
  max,
  width,
  height,
  horizontal,
  thickness,
}: BarsProps): ReactElement {
  return (
    <View style={{ marginTop: -MARGIN.top, marginLeft: -MARGIN.left }}>
      <BarChart<Record<string, number | string>>
        data={bars.map((parts, index) => ({
          ...Object.fromEntries(parts.entries()),
          slot: `bar ${index}`,
        }))}
        xKey="slot"
        series={palette.map((color, index) => ({ yKey: `${index}`, color }))}
        mode="stacked"
        orientation={horizontal ? 'horizontal' : 'vertical'}
        yDomain={[0, max]}
        width={width + MARGIN.left + MARGIN.right}
        height={height + MARGIN.top + MARGIN.bottom}
        barWidthRatio={thickness}
        barRadius={horizontal ? 3 : 1.5}
        theme={THEME}
        legend={false}
        showHorizontalGridLines={false}
        showXAxisLabels={false}
        showYAxisLabels={false}
        formatXLabel={noLabel}
        formatYLabel={noLabel}
        accessibilityLabel=""
      />
    </View>
  );
}

export interface RingProps {
  /** From 0 to 1. */
  share: number;
  color: string;
  size: number;
}

const RING_WIDTH = 10;

export function Ring({ share, color, size }: RingProps): ReactElement {
  return (
    <ProgressRing
      value={share}
      color={color}
      width={size}
      height={size}
      radius={(size - RING_WIDTH) / 2}
      strokeWidth={RING_WIDTH}
      theme={THEME}
    />
  );
}
