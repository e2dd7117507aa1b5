import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/styles/theme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DemoLabel } from './DemoLabel';
import { MenuButton } from './MenuButton';
import { SyncDot } from './SyncDot';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The default is the menu on a tab, and the back arrow elsewhere. */
  leading?: 'menu' | 'back';
  onBack?: () => void;
  /** One IconButton. */
  action?: ReactNode;
}

/** A screen opened from a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({
  title,
  subtitle,
  leading,
  onBack = goBack,
  action,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="banner" style={styles.header}>
      <Row gap="xs" style={styles.bar}>
        {leading === 'menu' ? (
          <MenuButton />
        ) : (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.words}>
          <Text variant="section" role="heading" aria-level={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
        <SyncDot />
      </Row>
      <DemoLabel />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.header,
    backgroundColor: colors.card,
  },
  bar: {
    minHeight: sizes.header - 2,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  words: { flex: 1, paddingLeft: space.sm },
});
