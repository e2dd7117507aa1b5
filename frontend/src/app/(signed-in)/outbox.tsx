import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '@/components/outbox/EntryRow';
import { RefusedCard } from '@/components/outbox/RefusedCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useApiAction } from '@/hooks/useApiAction';
import { useConnection } from '@/hooks/useConnection';
import { useOutbox } from '@/hooks/useOutbox';
import { dependantsOf, isWaiting } from '@/services/outbox/order';
import { sendNow } from '@/services/outbox/outbox';

export default function Outbox(): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { entries, waitingCount, refusedCount } = useOutbox();
  const sending = useApiAction(sendNow);

  return (
    <Screen
      title={t('status.name.waiting')}
      subtitle={t(isOnline ? 'common.online' : 'common.offline')}
      footer={
        waitingCount > 0 && (
          <Button
            icon="cloud-upload-outline"
            label={t('outbox.sendNow')}
            busy={sending.isRunning}
            onPress={() => void sending.run()}
          />
        )
      }
    >
      {entries.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title={t('outbox.empty')}
          message={t('outbox.emptyHint')}
        />
      )}
      {refusedCount > 0 && <SectionTitle title={t('outbox.refused')} />}
      {entries
        .filter((entry) => entry.state === 'refused')
        .map((entry) => (
          <RefusedCard
            key={entry.id}
            entry={entry}
            held={dependantsOf(entry, entries).filter(
              ({ state }) => state === 'held',
            )}
          />
        ))}
      <ErrorNotice error={sending.error} />
      {waitingCount > 0 && (
        <Card title={t('outbox.waitingCount', { count: waitingCount })}>
          {!isOnline && (
            <Notice icon="cloud-off-outline" message={t('outbox.offline')} />
          )}
          {entries.filter(isWaiting).map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </Card>
      )}
    </Screen>
  );
}
