import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export default function VerificationQueue(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.verify')} />;
}
