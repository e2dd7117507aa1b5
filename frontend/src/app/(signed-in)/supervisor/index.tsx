import type { ReactElement } from 'react';
import { DashboardScreen } from '@/components/dashboards/DashboardScreen';
import { SupervisorDashboard } from '@/components/dashboards/supervisor/SupervisorDashboard';

export default function SupervisorHome(): ReactElement {
  return (
    <DashboardScreen>
      {({ supervisor, today }) =>
        supervisor && (
          <SupervisorDashboard today={today} supervisor={supervisor} />
        )
      }
    </DashboardScreen>
  );
}
