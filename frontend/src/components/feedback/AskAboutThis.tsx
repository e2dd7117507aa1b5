import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedRecord } from '@/services/feedback/draft';
import { openReportForm } from '@/services/feedback/openReportForm';
import { Button } from '../ui/Button';

export function AskAboutThis({
  requestId,
  deliveryId,
}: LinkedRecord): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="plain"
      icon="chat-question-outline"
      label={t('feedback.askAboutThis')}
      onPress={() => void openReportForm('enquiry', { requestId, deliveryId })}
    />
  );
}
