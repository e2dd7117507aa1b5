import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#rules/phones';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { colors, tints } from '@/styles/theme';
import type { Report } from '@/types/reports';
import { SEVERITY_LOOKS } from '../../feedback/looks';
import { ReportStatus } from '../../feedback/ReportStatus';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { type Column, DataTable } from '../DataTable';

export function ReportTable({ reports }: { reports: Report[] }): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const format = useFormat();
  const now = useNow();

  /** The subject may be in a language that the reader does not know. */
  function topicBeside({
    subject,
    topic,
  }: Pick<Report, 'subject' | 'topic'>): string | undefined {
    const name = app(`feedback.topic.${topic}.subject`);
    return topic === 'other' || name === subject ? undefined : name;
  }

  const columns: Column<Report>[] = [
    {
      key: 'subject',
      title: app('feedback.form.subject'),
      width: 250,
      cell: ({ subject, reference, kind, topic, duplicateOfId }) => (
        <>
          <Text bold color={colors.action} numberOfLines={2}>
            {subject}
          </Text>
          <Text variant="caption">
            {[
              reference,
              app(`outbox.item.${kind}`),
              topicBeside({ subject, topic }),
              duplicateOfId && t('desk.duplicate.tag'),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </>
      ),
    },
    {
      key: 'sender',
      title: t('desk.sender'),
      width: 170,
      cell: ({ sender: { name, phone, role, shed } }) => (
        <>
          <Text>{name ?? formatPhone(phone)}</Text>
          {role ? (
            <Text variant="caption">
              {shed ? format.name(shed) : app(`status.role.${role}`)}
            </Text>
          ) : (
            <Tag
              icon="phone-alert"
              tint={tints.waiting}
              label={t('desk.unverified')}
            />
          )}
        </>
      ),
    },
    {
      key: 'severity',
      title: t('desk.field.severity'),
      width: 180,
      cell: ({ severity }) =>
        severity && (
          <Tag
            {...SEVERITY_LOOKS[severity]}
            label={app(`feedback.severity.${severity}`)}
          />
        ),
    },
    {
      key: 'status',
      title: t('desk.field.status'),
      width: 200,
      cell: ({ status, assigneeName }) => (
        <>
          <ReportStatus status={status} />
          {assigneeName ? <Text variant="caption">{assigneeName}</Text> : null}
        </>
      ),
    },
    {
      key: 'age',
      title: t('desk.opened'),
      cell: ({ openedAt }) => format.age(openedAt, now),
    },
  ];
  return (
    <DataTable
      label={t('shell.section.desk')}
      columns={columns}
      rows={reports}
      keyOf={({ id }) => id}
      onOpen={({ id }) => router.navigate(`/office/desk/${id}`)}
    />
  );
}
