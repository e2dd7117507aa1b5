import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tint } from '@/styles/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint?: Tint;
  size?: number;
}

export function IconTile({
  icon,
  tint,
  size = 40,
}: IconTileProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: Math.max(radius.tile, size * 0.3),
          backgroundColor: tint?.fill ?? colors.chip,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={tint?.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
