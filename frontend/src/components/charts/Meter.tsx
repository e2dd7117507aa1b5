import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWidth } from '@/hooks/useWidth';
import { colors } from '@/styles/theme';
import { BarPlot } from './Plot';

interface MeterProps {
  parts: number[];
  palette: string[];
  /** The default is the parts' sum, so that they fill the bar. */
  max?: number;
  height?: number;
  /** A line across the bar, such as at a capacity. */
  mark?: number;
}

/** One horizontal bar, on a track. */
export function Meter({
  parts,
  palette,
  max = parts.reduce((sum, part) => sum + part, 0),
  height = 12,
  mark,
}: MeterProps): ReactElement {
  const [width, onLayout] = useWidth();
  return (
    <View testID="meter" onLayout={onLayout}>
      <View style={[styles.track, { marginVertical: height * 0.075 }]} />
      <BarPlot
        horizontal
        bars={[parts]}
        thickness={1}
        {...{ palette, max, width, height }}
      />
      {mark !== undefined && mark < max && (
        <View style={[styles.mark, { left: (width * mark) / max }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.body,
  },
  track: {
    position: 'absolute',
    inset: 0,
    borderRadius: 3,
    backgroundColor: colors.chip,
  },
});
