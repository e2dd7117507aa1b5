import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FollowList } from '@/components/review/FollowList';
import { FOLLOW_VIEWS } from '@/hooks/useDeliveries';

export default function SupervisorDeliveries(): ReactElement {
  const params = useLocalSearchParams<{ view?: string }>();
  return (
    <FollowList
      view={FOLLOW_VIEWS.find((view) => view === params.view) ?? 'today'}
      onChangeView={(view) => router.setParams({ view })}
    />
  );
}
