import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/shell/RoleTabs';

export default function ShedTabs(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        { route: 'index', label: 'dashboard', icon: 'view-dashboard-outline' },
        { route: 'new', label: 'newRequest', icon: 'plus-circle-outline' },
        {
          route: 'requests',
          label: 'requests',
          icon: 'clipboard-text-outline',
        },
        { route: 'profile', label: 'shed', icon: 'cow' },
      ]}
    />
  );
}
