import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeReport } from '@/hooks/useReports';
import type { Report } from '@/types/reports';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

/** One tap closes the report or reopens it, for a sender who would not write. */
export function DidItHelp({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const changing = useChangeReport();
  const { id, helpful, status } = report;

  if (helpful && status === 'closed')
    return <Notice kind="success" message={t('feedback.helped.thanks')} />;
  if (helpful === false && status === 'open')
    return <Notice message={t('feedback.helped.reopened')} />;
  if (status === 'open' || !report.firstReplyAt) return null;
  return (
    <Card title={t('feedback.helped.question')}>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="thumb-up-outline"
          label={t('feedback.helped.yes')}
          disabled={changing.isRunning}
          onPress={() =>
            void changing.run({ id, helpful: true, status: 'closed' })
          }
        />
        <Button
          grow
          variant="secondary"
          icon="thumb-down-outline"
          label={t('feedback.helped.no')}
          disabled={changing.isRunning}
          onPress={() =>
            void changing.run({ id, helpful: false, status: 'open' })
          }
        />
      </Row>
      <ErrorNotice error={changing.error} />
    </Card>
  );
}
