import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useWidth } from '@/hooks/useWidth';
import { colors, space } from '@/styles/theme';
import type { Action } from '../ui/Button';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Legend } from './Legend';
import { BarPlot } from './Plot';
import { type ChartItem, sizeOf, type Series } from './types';
import { ValueRow } from './ValueRow';

export interface Column extends ChartItem {
  /** The short name under the column. */
  tick: string;
}

interface ColumnChartProps {
  columns: Column[];
  series: Series[];
  height?: number;
  /** Beside the switch for the values. */
  option?: Action;
}

const MAX_BAR_WIDTH = 44;
const TICK_LETTER_WIDTH = 10;
/** Gujarati vowel signs and joins, which take little or no width. */
const MARKS = /[\u0abc-\u0acd]/g;
const AXIS_LINE_HEIGHT = 18;
const ROUND_TOPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** The lowest round number at or above the value whose half is whole. */
function axisTop(value: number): number {
  const scale = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  const tops = ROUND_TOPS.map((top) => Math.round(top * scale));
  return tops.find((top) => top >= value && top % 2 === 0) ?? 10 * scale;
}

function Link({ label, onPress }: Action): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.toggle}>
      <Text variant="caption" bold color={colors.action}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * Columns over time. They can be thinner than a thumb, so a tap only chooses
 * one; the row above the chart, or a second tap, opens it.
 */
export function ColumnChart({
  columns,
  series,
  height = 140,
  option,
}: ColumnChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const [chosenId, setChosenId] = useState<string>();
  const [showsValues, setShowsValues] = useState(false);

  const chosen =
    columns.find(({ id }) => id === chosenId) ??
    columns.filter(sizeOf).at(-1) ??
    columns.at(-1);
  const top = axisTop(Math.max(0, ...columns.map(sizeOf)));
  const levels = [top, top / 2, 0];
  const slot = width / columns.length;
  const tickWidth =
    TICK_LETTER_WIDTH *
    Math.max(...columns.map(({ tick }) => tick.replace(MARKS, '').length));
  const tickEvery = Math.ceil(tickWidth / slot);

  return (
    <Stack gap="sm">
      {chosen && (
        <View>
          <ValueRow boxed {...chosen} />
        </View>
      )}
      <Row aria-hidden align="flex-start" style={styles.chart}>
        <View style={[styles.axis, { height: height + AXIS_LINE_HEIGHT }]}>
          {levels.map((level) => (
            <Text key={level} variant="caption" allowFontScaling={false}>
              {format.number(level)}
            </Text>
          ))}
        </View>
        <View style={styles.fill} onLayout={onLayout}>
          <View style={[styles.layer, { height }]}>
            {columns.map((column) => (
              <Pressable
                key={column.id}
                testID="column"
                tabIndex={-1}
                onHoverIn={() => setChosenId(column.id)}
                onPress={() =>
                  column.id === chosenId
                    ? column.onPress()
                    : setChosenId(column.id)
                }
                style={[styles.fill, column === chosen && styles.chosen]}
              />
            ))}
          </View>
          <View style={[styles.grid, { height }]}>
            {levels.map((level) => (
              <View key={level} style={level ? styles.line : styles.base} />
            ))}
          </View>
          <BarPlot
            bars={columns.map(({ parts }) => parts)}
            palette={series.map(({ color }) => color)}
            max={top}
            width={width}
            height={height}
            thickness={Math.min(0.76, MAX_BAR_WIDTH / slot)}
          />
          <View style={styles.ticks}>
            {width > 0 &&
              columns.map(
                ({ id, tick }, index) =>
                  (columns.length - 1 - index) % tickEvery ===
                    Math.floor((tickEvery - 1) / 2) && (
                    <Text
                      key={id}
                      variant="caption"
                      center
                      allowFontScaling={false}
                      style={[styles.tick, { left: slot * (index + 0.5) }]}
                    >
                      {tick}
                    </Text>
                  ),
              )}
          </View>
        </View>
      </Row>
      <Row spread wrap style={styles.foot}>
        <Legend series={series} />
        <Row gap="card">
          {option && <Link {...option} />}
          <Link
            label={t(
              `analytics.chart.${showsValues ? 'hideValues' : 'showValues'}`,
            )}
            onPress={() => setShowsValues(!showsValues)}
          />
        </Row>
      </Row>
      {showsValues &&
        columns.map((column) => <ValueRow key={column.id} {...column} />)}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chart: { marginTop: space.md },
  axis: {
    marginTop: -AXIS_LINE_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  layer: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  chosen: { backgroundColor: colors.chip },
  grid: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  line: { height: 1, backgroundColor: colors.border, opacity: 0.5 },
  base: { height: 1, marginBottom: -1, backgroundColor: colors.fieldBorder },
  ticks: { height: 24, marginTop: space.xs },
  tick: { position: 'absolute', width: 72, marginLeft: -36 },
  foot: { rowGap: 0, marginBottom: -space.sm },
  toggle: { justifyContent: 'center' },
});
