import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles/theme';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { Series } from './types';

export function Swatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

export function Legend({ series }: { series: Series[] }): ReactElement {
  return (
    <Row wrap style={styles.legend}>
      {series.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <Swatch color={color} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.between, rowGap: 0 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
