import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { QueuedRequest } from '@/hooks/useQueuedRequests';
import { useRequestWords } from '@/hooks/useRequestWords';
import { tints } from '@/styles/theme';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

export function QueuedRequestCard({
  entry,
}: {
  entry: QueuedRequest;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRequestWords();
  const { body, label } = entry;
  const isRefused = entry.state === 'refused';

  return (
    <Card>
      <ListRow
        icon="clipboard-text-outline"
        tint={isRefused ? tints.trouble : tints.waiting}
        title={`${format.name(label.fodder)} · ${format.quantity(body.quantity, body.unit)}`}
        subtitle={`${words.frequency(body)}\n${words.period(body)}`}
        trailing={!isRefused && <StatusBadge status="waiting" />}
      />
      {isRefused ? (
        <Notice
          kind="trouble"
          title={t('requests.list.returned')}
          message={t(
            entry.error.fields?.startDate === 'in_the_past'
              ? 'requests.list.startPassed'
              : 'requests.list.correctHint',
          )}
          action={{
            label: t('requests.list.correct'),
            icon: 'pencil-outline',
            onPress: () => router.navigate(`/shed/new?refused=${entry.id}`),
          }}
        />
      ) : (
        <Text variant="caption">{t('requests.list.waitingHint')}</Text>
      )}
    </Card>
  );
}
