import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { CrashGuard } from '@/components/feedback/CrashGuard';
import { ReportReadiness } from '@/components/feedback/ReportReadiness';
import { useLaunch } from '@/hooks/useLaunch';
import { useSession } from '@/hooks/useSession';
import { colors } from '@/styles/theme';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const { isReady, hasLanguage } = useLaunch();
  const { user } = useSession();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  // A closed route falls back to the first one, which redirects by role.
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="dark" />
      <ReportReadiness />
      <CrashGuard>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={!user && !hasLanguage}>
            <Stack.Screen name="language" />
          </Stack.Protected>
          <Stack.Protected guard={!user && hasLanguage}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-in-help" />
          </Stack.Protected>
          <Stack.Protected guard={user !== null}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected
            guard={user?.role === 'admin' && Platform.OS === 'web'}
          >
            <Stack.Screen name="office" />
          </Stack.Protected>
        </Stack>
      </CrashGuard>
    </ThemeProvider>
  );
}
