import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, type Tint, tints } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ink: colors.onAction, fill: colors.action, line: colors.action },
  secondary: { ink: colors.action, fill: colors.card, line: colors.action },
  danger: tints.trouble,
  plain: { ink: colors.action, fill: 'transparent', line: 'transparent' },
} satisfies Record<string, Tint>;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LOOKS;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactElement {
  const { ink, fill, line } = LOOKS[variant];
  // Red is the brand, so danger needs a sign besides its colour.
  const sign = icon ?? (variant === 'danger' ? 'alert-outline' : undefined);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: line },
        grow && styles.grow,
        busy && styles.busy,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        sign && <Icon name={sign} size={20} color={ink} />
      )}
      <Text bold center color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.between,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  busy: { opacity: 1 },
});
