import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, space } from '@/styles/theme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface OfficePageProps {
  title: string;
  subtitle?: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The frame of every back-office page. Its children are spaced like cards. */
export function OfficePage({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: OfficePageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView role="main" tabIndex={0} contentContainerStyle={styles.page}>
      <Row wrap spread gap="md">
        <Row gap="md" style={styles.shrink}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <View style={styles.shrink}>
            <Text variant="title" role="heading" aria-level={1}>
              {title}
            </Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
        </Row>
        <Row wrap style={styles.shrink}>
          {actions}
        </Row>
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: sizes.widePage,
    alignSelf: 'center',
    gap: space.between,
    padding: space.page,
  },
  shrink: { flexShrink: 1 },
});
