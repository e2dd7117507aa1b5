import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/useSession';
import { errorReport } from '@/services/feedback/errorReport';
import { openReportForm } from '@/services/feedback/openReportForm';
import type { ErrorCode } from '@/services/api/errors';
import { Button } from './Button';
import { Stack } from './Layout';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** Anything thrown, or a refused outbox item's error. Nothing shows without one. */
  error: unknown;
  onRetry?: () => unknown;
  /** False where "Report this" would lead nowhere, as on the bug form itself. */
  reportable?: boolean;
}

export function ErrorNotice({
  error,
  onRetry,
  reportable = true,
}: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useSession();
  if (!error) return null;
  // A device's own error, or a newer server's, has a code with no wording.
  const { code = 'internal' } = error as { code?: ErrorCode };
  const message = t([`errors.api.${code}`, 'errors.api.internal']);
  return (
    <Stack gap="xs">
      <Notice
        kind="trouble"
        message={message}
        action={
          code === 'forbidden' || code === 'not_found'
            ? undefined
            : onRetry && {
                label: t('common.tryAgain'),
                icon: 'refresh',
                onPress: () => void onRetry(),
              }
        }
      />
      {reportable && user && (
        <Button
          variant="plain"
          icon="bug-outline"
          label={t('feedback.reportThis')}
          onPress={() =>
            void openReportForm('bug', errorReport(error, message))
          }
        />
      )}
    </Stack>
  );
}
