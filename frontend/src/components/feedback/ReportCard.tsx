import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { colors } from '@/styles/theme';
import type { Report } from '@/types/reports';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TOPIC_ICONS } from './looks';
import { ReportStatus } from './ReportStatus';

const LOUD = { ink: colors.onAction, fill: colors.action, line: colors.action };

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useSession().user?.id === report.userId;
  const { shed, name } = report.sender;
  return (
    <Card onPress={() => router.navigate(`/feedback/${report.id}`)}>
      <ListRow
        icon={TOPIC_ICONS[report.topic]}
        title={report.subject}
        subtitle={`${report.reference} · ${format.instant(report.createdAt)}`}
      />
      {!isOwn && (
        <Text bold>
          {[name, shed && format.name(shed)].filter(Boolean).join(' · ')}
        </Text>
      )}
      <Text numberOfLines={2} color={colors.quiet}>
        {report.message}
      </Text>
      <Row wrap>
        <ReportStatus status={report.status} />
        {isOwn && report.unread && (
          <Tag icon="bell-ring" tint={LOUD} label={t('feedback.list.unread')} />
        )}
      </Row>
    </Card>
  );
}
