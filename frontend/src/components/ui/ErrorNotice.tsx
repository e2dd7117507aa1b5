import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '@/services/api/errors';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** Anything thrown, or a refused outbox item's error. Nothing shows without one. */
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorNotice({
  error,
  onRetry,
}: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  // A device's own error, or a newer server's, has a code with no wording.
  const { code = 'internal' } = error as { code?: ErrorCode };
  return (
    <Notice
      kind="trouble"
      message={t([`errors.api.${code}`, 'errors.api.internal'])}
      action={
        onRetry && {
          label: t('common.tryAgain'),
          icon: 'refresh',
          onPress: () => void onRetry(),
        }
      }
    />
  );
}
