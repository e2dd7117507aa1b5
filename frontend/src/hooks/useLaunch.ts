import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { chosenLanguageStore, watchLanguage } from '@/services/language';
import { prefetchScreens } from '@/services/prefetchScreens';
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
  const isReady =
    (hasFonts || fontError !== null) && hasServices && language !== undefined;

  useEffect(() => watchLanguage(), []);
  useEffect(() => {
    if (isReady && isOnline) prefetchScreens();
  }, [isReady, isOnline]);

  return { isReady, hasLanguage: Boolean(language) };
}
