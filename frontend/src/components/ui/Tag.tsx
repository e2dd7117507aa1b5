import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tint } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon: IconName;
  tint: Tint;
}

export function Tag({ label, icon, tint }: TagProps): ReactElement {
  // The outer row keeps the pill from stretching in a column.
  return (
    <View style={styles.holder}>
      <View
        style={[
          styles.tag,
          { backgroundColor: tint.fill, borderColor: tint.line },
        ]}
      >
        <Icon name={icon} size={16} color={tint.ink} />
        <Text variant="caption" bold color={tint.ink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    minHeight: 28,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
