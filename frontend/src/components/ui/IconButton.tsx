import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  filled,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, filled && styles.filled]}
    >
      <Icon
        name={icon}
        size={24}
        color={filled ? colors.onAction : colors.action}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.chip,
  },
  filled: { backgroundColor: colors.action },
});
