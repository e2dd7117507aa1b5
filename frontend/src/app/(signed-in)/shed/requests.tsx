import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUEST_STATUSES } from '#rules/enums';
import { ShedRequestList } from '@/components/requests/ShedRequestList';
import { Screen } from '@/components/ui/Screen';

export default function ShedRequests(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ status?: string }>();
  return (
    <Screen title={t('common.tabs.requests')} scroll={false}>
      <ShedRequestList
        status={REQUEST_STATUSES.find((each) => each === params.status)}
        onStatusChange={(status) => router.setParams({ status })}
      />
    </Screen>
  );
}
