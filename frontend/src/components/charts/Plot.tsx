import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BarsProps, RingProps } from './drawings';
import { useDrawings } from './useDrawings';

/** Bars that fill the box exactly. The words beside them are for screen readers. */
export function BarPlot(props: BarsProps): ReactElement {
  const drawings = useDrawings();
  return (
    <View aria-hidden style={[styles.box, { height: props.height }]}>
      {drawings && props.width > 0 && props.max > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <drawings.Bars {...props} />
        </View>
      )}
    </View>
  );
}

export function RingPlot({
  children,
  ...ring
}: RingProps & { children: ReactNode }): ReactElement {
  const drawings = useDrawings();
  return (
    <View style={[styles.ring, { width: ring.size, height: ring.size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {drawings && <drawings.Ring {...ring} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', pointerEvents: 'none' },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
