import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/shell/RoleTabs';

export default function SupervisorTabs(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        { route: 'index', label: 'dashboard', icon: 'view-dashboard-outline' },
        {
          route: 'approvals',
          label: 'approvals',
          icon: 'clipboard-check-outline',
        },
        {
          route: 'deliveries',
          label: 'deliveries',
          icon: 'truck-fast-outline',
        },
        { route: 'verify', label: 'verify', icon: 'check-decagram-outline' },
        { route: 'sheds', label: 'sheds', icon: 'cow' },
      ]}
    />
  );
}
