import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedbackStatus } from '#rules/feedback';
import { Tag } from '../ui/Tag';
import { REPORT_STATUS_LOOKS } from './looks';

export function ReportStatus({
  status,
}: {
  status: FeedbackStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      {...REPORT_STATUS_LOOKS[status]}
      label={t(`feedback.status.${status}`)}
    />
  );
}
