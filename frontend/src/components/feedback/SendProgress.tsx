import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/useConnection';
import type { Entry, Records } from '@/services/outbox/items';
import { Notice } from '../ui/Notice';
import { Receipt } from './Receipt';

/** Follows a report from the outbox to the server. */
export function SendProgress({
  entry,
}: {
  entry: Entry | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  if (entry?.kind !== 'feedback' || entry.state !== 'sent')
    return (
      <Receipt
        title={t(isOnline ? 'feedback.sent.sending' : 'status.name.waiting')}
        message={t('feedback.sent.waiting')}
      />
    );

  const { reference, screenshotKey } = entry.record as Records['feedback'];
  return (
    <Receipt
      title={t('feedback.sent.title')}
      reference={reference}
      message={t('feedback.sent.message')}
    >
      {entry.file && !screenshotKey && (
        <Notice kind="warning" message={t('feedback.sent.noPicture')} />
      )}
    </Receipt>
  );
}
