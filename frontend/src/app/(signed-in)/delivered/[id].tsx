import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeliveredStep } from '@/components/vendor/DeliveredStep';
import { useSession } from '@/hooks/useSession';

export default function Delivered(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useSession();
  return user?.role === 'vendor' ? (
    <DeliveredStep key={id} id={id} />
  ) : (
    <Redirect href="/" />
  );
}
