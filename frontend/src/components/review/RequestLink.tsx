import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

export function RequestLink({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="plain"
      icon="clipboard-text-outline"
      label={t('review.openRequest')}
      onPress={() => router.navigate(`/requests/${id}`)}
    />
  );
}
