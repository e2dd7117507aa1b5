import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@/styles/theme';
import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  title?: string;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
}

export function Card({
  title,
  onPress,
  style,
  children,
  ...rest
}: CardProps): ReactElement {
  const content = (
    <>
      {title ? <SectionTitle title={title} /> : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={[styles.card, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
