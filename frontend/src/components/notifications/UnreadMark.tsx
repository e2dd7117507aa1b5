import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tints } from '@/styles/theme';
import { Text } from '../ui/Text';

/** The server stops counting just above this. */
const MOST_SHOWN = 99;

export const unreadFigure = (count: number): string =>
  count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count);

export function UnreadMark({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  const figure = unreadFigure(count);
  return (
    <View
      accessible
      role="img"
      aria-label={t('notifications.unread', { figure })}
      style={styles.mark}
    >
      <Text
        variant="caption"
        bold
        center
        maxFontSizeMultiplier={1.2}
        color={colors.body}
      >
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 22,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: tints.waiting.line,
  },
});
