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
}

/** One horizontal bar, on a track. */
export function Meter({
  parts,
  palette,
  max = parts.reduce((sum, part) => sum + part, 0),
  height = 12,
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
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    inset: 0,
    borderRadius: 3,
    backgroundColor: colors.chip,
  },
});
