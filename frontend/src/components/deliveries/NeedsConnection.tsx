import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/useConnection';
import { Notice } from '../ui/Notice';

/** Goes beside an action that is never queued. Shows only while offline. */
export function NeedsConnection(): ReactElement | null {
  const { t } = useTranslation();
  if (useConnection().isOnline) return null;
  return (
    <Notice
      kind="warning"
      icon="cloud-off-outline"
      message={t('deliveries.needsConnection')}
    />
  );
}
