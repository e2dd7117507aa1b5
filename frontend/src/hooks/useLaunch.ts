import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { chosenLanguageStore, watchLanguage } from '@/services/language';
import { prefetchScreens, prefetchShell } from '@/services/prefetchScreens';
import { fontFiles } from '@/styles/fonts';
import { useConnection } from './useConnection';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** For the root layout alone. */
export function useLaunch(): { isReady: boolean; hasLanguage: boolean } {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const hasServices = useServices();
  const language = useStore(chosenLanguageStore);
  const { isOnline } = useConnection();
  const [hasShell, setHasShell] = useState(false);
  const isReady =
    hasShell &&
    (hasFonts || fontError !== null) &&
    hasServices &&
    language !== undefined;

  useEffect(() => watchLanguage(), []);
  useEffect(() => void prefetchShell().then(() => setHasShell(true)), []);
  useEffect(() => {
    if (isReady && isOnline) void prefetchScreens();
  }, [isReady, isOnline]);

  return { isReady, hasLanguage: Boolean(language) };
}
