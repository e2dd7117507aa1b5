import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/styles/theme';
import mark from '../../../assets/mark.png';
import { DemoLabel } from '../shell/DemoLabel';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The frame of the screens before sign-in. */
export function Welcome({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Stack gap="xs" align="center">
            <Image aria-hidden source={mark} style={styles.mark} />
            <Text variant="title" role="heading" aria-level={1}>
              {t('common.appName')}
            </Text>
            <Text center color={colors.quiet}>
              {t('account.tagline')}
            </Text>
          </Stack>
          <DemoLabel />
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.page,
    padding: space.page,
  },
  mark: { width: 88, height: 88, marginBottom: space.sm },
});
