import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadOnlyDelivery } from '@/components/review/ReadOnlyDelivery';
import { SupervisorDelivery } from '@/components/review/SupervisorDelivery';
import { VendorDelivery } from '@/components/vendor/VendorDelivery';
import { useSession } from '@/hooks/useSession';

export default function DeliveryScreen(): ReactElement {
  const { id, after } = useLocalSearchParams<{ id: string; after?: string }>();
  const role = useSession().user?.role;
  if (role === 'vendor') return <VendorDelivery key={id} id={id} />;
  if (role === 'supervisor')
    return <SupervisorDelivery key={id} id={id} after={after} />;
  return <ReadOnlyDelivery key={id} id={id} />;
}
