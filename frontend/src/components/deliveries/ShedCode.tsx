import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tints } from '@/styles/theme';
import { HiddenFromScreenshots } from '../feedback/HiddenFromScreenshots';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Nothing shows without a code: only an open delivery has one, for its shed. */
export function ShedCode({
  code,
}: {
  code: string | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  // Holds the code, not a flag, so that the next delivery's starts hidden.
  const [revealed, setRevealed] = useState<string>();
  useFocusEffect(useCallback(() => () => setRevealed(undefined), []));
  if (!code) return null;
  const isShown = revealed === code;

  return (
    <Stack gap="sm" style={styles.box}>
      <Text bold center color={tints.waiting.ink}>
        {t('deliveries.code.warning')}
      </Text>
      {isShown && (
        <HiddenFromScreenshots>
          <Text
            variant="figure"
            center
            testID="shed-code"
            accessibilityLabel={[...code].join(' ')}
            maxFontSizeMultiplier={1}
            color={colors.body}
            style={styles.digits}
          >
            {code}
          </Text>
        </HiddenFromScreenshots>
      )}
      <Button
        variant="secondary"
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        label={t(isShown ? 'deliveries.code.hide' : 'deliveries.code.show')}
        onPress={() => setRevealed(isShown ? undefined : code)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: space.md,
    borderWidth: 1,
    borderColor: tints.waiting.line,
    borderRadius: radius.control,
    backgroundColor: tints.waiting.fill,
  },
  digits: { fontSize: 42, lineHeight: 54, letterSpacing: 5 },
});
