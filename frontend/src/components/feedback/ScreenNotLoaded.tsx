import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/useConnection';
import { Welcome } from '../account/Welcome';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Only on the web, where each screen is a file of its own. */
export const isScreenNotLoaded = (error: unknown): boolean =>
  error instanceof Error && error.name === 'AsyncRequireError';

/** The router never asks for a failed file again, so only a reload brings it. */
export function ScreenNotLoaded({
  onLeave,
}: {
  onLeave: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  return (
    <Welcome>
      <Card role="alert" title={t('feedback.notLoaded.title')}>
        <Text>{t('feedback.notLoaded.message')}</Text>
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          disabled={!isOnline}
          onPress={() => location.reload()}
        />
        <Button
          variant="secondary"
          label={t('common.notFound.home')}
          onPress={() => {
            onLeave();
            router.replace('/');
          }}
        />
      </Card>
    </Welcome>
  );
}
