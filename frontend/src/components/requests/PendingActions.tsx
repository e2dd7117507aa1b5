import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawRequest } from '@/hooks/useRequests';
import { NeedsConnection } from '../deliveries/NeedsConnection';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { Row } from '../ui/Layout';

/** What a shed can do to its request until it is decided. */
export function PendingActions({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const withdrawal = useWithdrawRequest();
  const [isAsking, setIsAsking] = useState(false);

  function close(): void {
    setIsAsking(false);
    withdrawal.reset();
  }

  async function withdraw(): Promise<void> {
    if ((await withdrawal.run(id)).ok) close();
  }

  return (
    <Row>
      <Button
        grow
        variant="secondary"
        icon="undo-variant"
        label={t('requests.detail.withdraw')}
        onPress={() => setIsAsking(true)}
      />
      <Button
        grow
        variant="secondary"
        icon="pencil-outline"
        label={t('requests.detail.edit')}
        onPress={() => router.push(`/requests/${id}/edit`)}
      />
      <Confirm
        danger
        visible={isAsking}
        title={t('requests.detail.withdrawTitle')}
        message={t('requests.detail.withdrawMessage')}
        confirmLabel={t('requests.detail.withdraw')}
        busy={withdrawal.isRunning}
        error={withdrawal.error}
        onConfirm={() => void withdraw()}
        onClose={close}
      >
        {!withdrawal.error && <NeedsConnection />}
      </Confirm>
    </Row>
  );
}
