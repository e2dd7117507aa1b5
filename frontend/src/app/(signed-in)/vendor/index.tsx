import type { ReactElement } from 'react';
import { DashboardScreen } from '@/components/dashboards/DashboardScreen';
import { VendorDashboard } from '@/components/dashboards/vendor/VendorDashboard';

export default function VendorHome(): ReactElement {
  return (
    <DashboardScreen>
      {({ vendor }) => vendor && <VendorDashboard vendor={vendor} />}
    </DashboardScreen>
  );
}
