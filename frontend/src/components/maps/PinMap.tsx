import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProofKind } from '#rules/enums';
import { metresBetween, type Position } from '#rules/geo';
import { useDistance } from '@/hooks/useDistance';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { colors, radius } from '@/styles/theme';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MapPicture } from './MapPicture';
import { PinBadge } from './PinBadge';
import type { Pin } from './pins';

interface PinMapProps {
  shed: Position;
  /** A delivery's `lastPosition`, or the phone's own. */
  truck?: (Position & { recordedAt: string }) | null;
  /** A delivery's `photos`. */
  photos?: (Position & { kind: ProofKind })[];
}

/** Goes in a Card. Every pin is also given in words, below the picture. */
export function PinMap({
  shed,
  truck,
  photos = [],
}: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = useDistance();
  const now = useNow();
  const pins: Pin[] = [
    { ...shed, kind: 'shed' },
    ...(truck ? [{ ...truck, kind: 'truck' } as const] : []),
    ...photos,
  ];

  return (
    <Stack>
      <View style={styles.frame}>
        <MapPicture pins={pins} />
      </View>
      {pins.map((pin) => (
        <Row key={pin.kind} gap="md">
          <PinBadge kind={pin.kind} />
          <View style={styles.words}>
            <Text bold>
              {t(`tracking.map.pin.${pin.kind}`)}
              {pin.recordedAt ? ` · ${format.age(pin.recordedAt, now)}` : ''}
            </Text>
            {pin.kind !== 'shed' && (
              <Text>
                {t('tracking.map.fromShed', {
                  distance: distance(metresBetween(pin, shed)),
                })}
              </Text>
            )}
            <Text variant="caption" selectable>
              {`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}
            </Text>
          </View>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1 },
});
