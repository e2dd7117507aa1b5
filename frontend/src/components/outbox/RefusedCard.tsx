import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalAction } from '@/hooks/useApiAction';
import type { Entry } from '@/services/outbox/items';
import { discard, retry } from '@/services/outbox/outbox';
import { tints } from '@/styles/theme';
import { SendError } from '../feedback/SendError';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Confirm } from '../ui/Confirm';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { EditRefusedReport } from './EditRefusedReport';
import { EntryRow } from './EntryRow';

interface RefusedCardProps {
  entry: Entry & { state: 'refused' };
  held: Entry[];
}

export function RefusedCard({ entry, held }: RefusedCardProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const retrying = useLocalAction(retry);
  const discarding = useLocalAction(discard);

  return (
    <Card>
      <EntryRow entry={entry} />
      {entry.kind === 'feedback' ? (
        <SendError error={retrying.error ?? entry.error} />
      ) : (
        <ErrorNotice error={retrying.error ?? entry.error} />
      )}
      {Object.entries(entry.error.fields ?? {}).map(
        ([field, problem]) =>
          problem && (
            <Text key={field} color={tints.trouble.ink}>
              {t(`errors.field.${problem}`)}
            </Text>
          ),
      )}
      {held.length > 0 && (
        <Text variant="caption" bold>
          {t('outbox.held')}
        </Text>
      )}
      {held.map((dependant) => (
        <EntryRow key={dependant.id} entry={dependant} />
      ))}
      {entry.kind === 'feedback' && <EditRefusedReport entry={entry} />}
      {entry.kind === 'request' && (
        <Button
          label={t('requests.list.correct')}
          onPress={() => router.navigate(`/shed/new?refused=${entry.id}`)}
        />
      )}
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="refresh"
          label={t('common.tryAgain')}
          busy={retrying.isRunning}
          onPress={() => void retrying.run(entry.id)}
        />
        <Button
          grow
          variant="danger"
          icon="delete-outline"
          label={t('outbox.discard')}
          onPress={() => setIsAsking(true)}
        />
      </Row>
      <Confirm
        danger
        visible={isAsking}
        title={t('outbox.discardTitle')}
        message={t('outbox.discardMessage')}
        confirmLabel={t('outbox.discard')}
        busy={discarding.isRunning}
        error={discarding.error}
        onConfirm={() => void discarding.run(entry.id)}
        onClose={() => setIsAsking(false)}
      />
    </Card>
  );
}
