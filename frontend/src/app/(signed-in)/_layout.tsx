import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Tracker } from '@/components/vendor/Tracker';
import { usePrefetchCodes } from '@/hooks/usePrefetchCodes';
import { usePush } from '@/hooks/usePush';
import { useSession } from '@/hooks/useSession';
import { pushGateway } from '@/services/push/gateway';

/** Any other file in this folder is a screen for every signed-in role. */
export default function SignedInLayout(): ReactElement {
  const { user } = useSession();
  usePush(pushGateway);
  usePrefetchCodes();
  return (
    <>
      {user?.role === 'vendor' && <Tracker />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={user?.role === 'cowshed'}>
          <Stack.Screen name="shed" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'supervisor'}>
          <Stack.Screen name="supervisor" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'vendor'}>
          <Stack.Screen name="vendor" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'admin'}>
          <Stack.Screen name="admin" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
