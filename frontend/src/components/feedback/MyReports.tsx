import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FEEDBACK_KINDS } from '#rules/feedback';
import { useUnconfirmed } from '@/hooks/useOutbox';
import { useReports } from '@/hooks/useReports';
import type { EntryOf } from '@/services/outbox/items';
import type { Report } from '@/types/reports';
import { EntryRow } from '../outbox/EntryRow';
import { RefusedCard } from '../outbox/RefusedCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { StatusBadge } from '../ui/StatusBadge';
import { ReportCard } from './ReportCard';

function cardOf(item: Report | EntryOf<'feedback'>): ReactElement {
  if ('reference' in item) return <ReportCard report={item} />;
  if (item.state === 'refused') return <RefusedCard entry={item} held={[]} />;
  return (
    <Card>
      <EntryRow entry={item} />
      <StatusBadge status="waiting" />
    </Card>
  );
}

export function MyReports(): ReactElement {
  const { t } = useTranslation();
  const query = useReports({ mine: true });
  const listed = new Set(query.items.map(({ id }) => id));
  const fromOutbox = useUnconfirmed(query.loadedAt)
    .filter((entry) => entry.kind === 'feedback')
    .map((entry) => (entry.state === 'sent' ? (entry.record as Report) : entry))
    .filter(({ id }) => !listed.has(id))
    .reverse();

  return (
    <Screen
      title={t('common.menu.reports')}
      scroll={false}
      footer={
        <Row wrap>
          {FEEDBACK_KINDS.map((kind) => (
            <Button
              key={kind}
              grow
              variant="secondary"
              label={t(`common.menu.${kind}`)}
              onPress={() => router.navigate(`/feedback/${kind}`)}
            />
          ))}
        </Row>
      }
    >
      <PagedList
        query={{ ...query, items: [...fromOutbox, ...query.items] }}
        renderItem={cardOf}
        empty={{
          icon: 'forum-outline',
          title: t('feedback.list.empty'),
          message: t('feedback.list.emptyHint'),
        }}
      />
    </Screen>
  );
}
