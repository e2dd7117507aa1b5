import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/styles/theme';

export type IconName = ComponentProps<typeof Glyph>['name'];

// Asked for here, once: an icon that asks for itself stays blank for good if a slow link outlasts its wait.
Glyph.loadFont().catch(() => undefined);

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the words beside it carry the meaning. */
export function Icon({
  name,
  size = 22,
  color = colors.action,
}: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph
        name={name}
        size={size}
        color={color}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
