import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/styles/theme';
import { Icon } from '../ui/Icon';
import { PIN_LOOKS, type PinKind } from './pins';

export const BADGE_SIZE = 34;

export function PinBadge({ kind }: { kind: PinKind }): ReactElement {
  const { icon, color } = PIN_LOOKS[kind];
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Icon name={icon} size={20} color={colors.onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
