import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/hooks/useSession';

/** Any other file in this folder is a screen for every signed-in role. */
export default function SignedInLayout(): ReactElement {
  const { user } = useSession();
  return (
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
  );
}
