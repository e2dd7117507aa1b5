import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FEEDBACK_STATUSES, type FeedbackStatus } from '#rules/feedback';
import { ReportCard } from '@/components/feedback/ReportCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useReports } from '@/hooks/useReports';

/** What a supervisor's sheds, and vendors who deliver to them, have asked. */
export default function Enquiries(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<FeedbackStatus>('open');
  const query = useReports({ mine: false, status });
  return (
    <Screen title={t('feedback.enquiries.title')} scroll={false}>
      <PagedList
        query={query}
        header={
          <Segmented
            label={t('feedback.statusLabel')}
            value={status}
            onChange={setStatus}
            options={FEEDBACK_STATUSES.map((value) => ({
              value,
              label: t(`feedback.status.${value}`),
            }))}
          />
        }
        renderItem={(report) => <ReportCard report={report} />}
        empty={{
          icon: 'chat-question-outline',
          title: t('feedback.enquiries.empty'),
          message: t('feedback.enquiries.emptyHint'),
        }}
      />
    </Screen>
  );
}
