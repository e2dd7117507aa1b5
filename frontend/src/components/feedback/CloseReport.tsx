import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeReport } from '@/hooks/useReports';
import type { Report } from '@/types/reports';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';

export function CloseReport({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const changing = useChangeReport();
  const isClosed = report.status === 'closed';
  return (
    <>
      <ErrorNotice error={changing.error} />
      <Button
        variant="secondary"
        icon={isClosed ? 'restore' : 'check-all'}
        label={t(`feedback.thread.${isClosed ? 'reopen' : 'close'}`)}
        busy={changing.isRunning}
        onPress={() =>
          void changing.run({
            id: report.id,
            status: isClosed ? 'open' : 'closed',
          })
        }
      />
    </>
  );
}
