import type { ReactElement } from 'react';
import { DashboardScreen } from '@/components/dashboards/DashboardScreen';
import { ShedDashboard } from '@/components/dashboards/shed/ShedDashboard';

export default function ShedHome(): ReactElement {
  return (
    <DashboardScreen>
      {({ shed }) => shed && <ShedDashboard shed={shed} />}
    </DashboardScreen>
  );
}
