import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tints } from '@/styles/theme';
import { Text } from '../ui/Text';

/** The server stops counting just above this. */
const MOST_SHOWN = 99;

export function UnreadMark({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('notifications.unread', { count })}
      style={styles.mark}
    >
      <Text
        variant="caption"
        bold
        center
        maxFontSizeMultiplier={1.2}
        color={colors.body}
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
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
