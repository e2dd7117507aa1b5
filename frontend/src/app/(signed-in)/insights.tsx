import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { InsightsScreen } from '@/components/dashboards/supervisor/InsightsScreen';
import { useSession } from '@/hooks/useSession';

export default function Insights(): ReactElement {
  const isSupervisor = useSession().user?.role === 'supervisor';
  return isSupervisor ? <InsightsScreen /> : <Redirect href="/" />;
}
