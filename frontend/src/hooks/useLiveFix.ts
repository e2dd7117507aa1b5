import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { canLocate, locationAccessStore } from '@/services/location/access';
import { type Fix, FIX_LIFE_MS } from '@/services/location/fix';
import { watchFixes } from '@/services/location/watch';
import { useStore } from './useStore';

/** Where the phone is now, while the screen is in front. Never an old position. */
export function useLiveFix(isWanted: boolean): Fix | undefined {
  const isAllowed = canLocate(useStore(locationAccessStore));
  const isOn = useIsFocused() && isWanted && isAllowed;
  const [fix, setFix] = useState<Fix>();

  useEffect(() => {
    if (!isOn) return;
    let expiry: ReturnType<typeof setTimeout> | undefined;
    const stop = watchFixes((next) => {
      setFix(next);
      clearTimeout(expiry);
      expiry = setTimeout(() => setFix(undefined), FIX_LIFE_MS);
    });
    // Timers stand still in the background, while the phone may travel.
    const appState = AppState.addEventListener('change', () =>
      setFix(undefined),
    );
    return () => {
      stop();
      appState.remove();
      clearTimeout(expiry);
      setFix(undefined);
    };
  }, [isOn]);

  return fix;
}
