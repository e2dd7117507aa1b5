import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/shell/RoleTabs';

export default function VendorTabs(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        { route: 'index', label: 'dashboard', icon: 'view-dashboard-outline' },
        { route: 'deliveries', label: 'deliveries', icon: 'map-marker-path' },
        { route: 'vehicles', label: 'vehicles', icon: 'truck-outline' },
      ]}
    />
  );
}
