import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, space } from '@/styles/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left in a row. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Stack({
  gap = 'md',
  grow,
  align,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
