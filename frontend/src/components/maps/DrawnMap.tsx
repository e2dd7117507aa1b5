import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { useDistance } from '@/hooks/useDistance';
import { colors, space } from '@/styles/theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { BADGE_SIZE, PinBadge } from './PinBadge';
import { MAP_HEIGHT, type Pin, PIN_LOOKS } from './pins';
import { scaleToFit } from './scale';

/** The drawing fits the narrowest phone, and sits in the middle of a wider one. */
const WIDTH = 240;
const HEIGHT = MAP_HEIGHT - 28;
const LEAN = 18;
const MARGIN = 2 * LEAN + BADGE_SIZE + space.sm;
const ROOM = { width: WIDTH - MARGIN, height: HEIGHT - MARGIN };

/** The pins to scale on a plain background. It needs no tiles, so no signal. */
export function DrawnMap({ pins }: { pins: Pin[] }): ReactElement {
  const { t } = useTranslation();
  const distance = useDistance();
  const { place, bar } = scaleToFit(pins, ROOM);
  const placed = pins.map((pin) => {
    const { color, lean } = PIN_LOOKS[pin.kind];
    const offset = place(pin);
    const [x, y] = [WIDTH / 2 + offset.x, HEIGHT / 2 + offset.y];
    const badge = { x: x + lean.x * LEAN, y: y + lean.y * LEAN };
    return { kind: pin.kind, color, x, y, badge };
  });
  const shed = placed.find(({ kind }) => kind === 'shed');

  return (
    <View
      accessible
      role="img"
      aria-label={t('tracking.map.label')}
      style={styles.ground}
    >
      <View style={styles.drawing}>
        <Svg width={WIDTH} height={HEIGHT}>
          {placed.map(({ kind, color, x, y, badge }) => (
            <G key={kind} stroke={color} strokeWidth={2}>
              {shed && (
                <Line
                  x1={x}
                  y1={y}
                  x2={shed.x}
                  y2={shed.y}
                  strokeDasharray="3 5"
                  opacity={0.5}
                />
              )}
              <Line x1={x} y1={y} x2={badge.x} y2={badge.y} />
              <Circle cx={x} cy={y} r={3} fill={color} />
            </G>
          ))}
        </Svg>
        {placed.map(({ kind, badge }) => (
          <View
            key={kind}
            style={[
              styles.pin,
              { left: badge.x - BADGE_SIZE / 2, top: badge.y - BADGE_SIZE / 2 },
            ]}
          >
            <PinBadge kind={kind} />
          </View>
        ))}
      </View>
      <Row spread style={styles.key}>
        <Row>
          <View style={[styles.bar, { width: bar.length }]} />
          <Text variant="caption">{distance(bar.metres)}</Text>
        </Row>
        <Row gap="xs">
          <Icon name="navigation" size={14} color={colors.quiet} />
          <Text variant="caption">{t('tracking.map.north')}</Text>
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { minHeight: MAP_HEIGHT, backgroundColor: colors.chip },
  drawing: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  pin: { position: 'absolute' },
  key: { paddingHorizontal: space.md, paddingBottom: space.xs },
  bar: {
    height: 7,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.quiet,
  },
});
