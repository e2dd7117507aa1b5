import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, space } from '@/styles/theme';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.action}
      aria-label={t('common.loading')}
      style={{ padding: space.page }}
    />
  );
}
