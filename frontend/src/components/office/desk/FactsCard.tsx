import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf } from '#rules/days';
import { formatPhone } from '#rules/phones';
import { useFormat } from '@/hooks/useFormat';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import type { ShownReport } from '@/types/reports';
import { LinkedRow } from '../../feedback/LinkedRow';
import { ReportStatus } from '../../feedback/ReportStatus';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';

export function FactsCard({ report }: { report: ShownReport }): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const format = useFormat();
  const { sender, severity, helpful, occurredAt, createdAt } = report;
  const waitedForSignal = occurredAt && dayOf(occurredAt) !== dayOf(createdAt);

  const facts: [string, string | null | undefined | false][] = [
    [t('desk.field.topic'), app(`feedback.topic.${report.topic}.subject`)],
    [
      t('desk.field.severity'),
      severity && app(`feedback.severity.${severity}`),
    ],
    [t('desk.sender'), sender.name],
    [t('desk.field.role'), sender.role && app(`status.role.${sender.role}`)],
    [t('desk.shed'), sender.shed && format.name(sender.shed)],
    [t('desk.phone'), formatPhone(sender.phone)],
    [t('desk.reads'), t(`desk.language.${report.language}`)],
    [t('desk.field.appVersion'), report.appVersion],
    [t('desk.written'), waitedForSignal && format.instant(occurredAt)],
    [
      t('desk.helped'),
      helpful !== null && app(`feedback.helped.${helpful ? 'yes' : 'no'}`),
    ],
  ];
  return (
    <Card>
      <DetailRow
        label={t('desk.field.status')}
        value={<ReportStatus status={report.status} />}
      />
      {facts.map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
      <LinkedRow opens {...report} link={report.link} />
    </Card>
  );
}
