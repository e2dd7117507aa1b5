import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SignOutButton } from '@/components/account/SignOutButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { API_URL } from '@/constants/api';

export default function AdminHome(): ReactElement {
  const { t } = useTranslation();
  if (Platform.OS === 'web') return <Redirect href="/office" />;
  return (
    <Screen leading="menu" title={t('account.office.title')}>
      <EmptyState
        icon="monitor"
        title={t('account.office.onWeb')}
        message={t('account.office.address', { address: `${API_URL}/office` })}
      />
      <SignOutButton />
    </Screen>
  );
}
