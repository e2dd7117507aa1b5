import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { addDays, type Day, dayOf, startOfDay } from '#rules/days';

const today = (): Day => dayOf(new Date());

function watchMidnight(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    clearTimeout(timer);
    timer = setTimeout(
      check,
      startOfDay(addDays(today(), 1)).getTime() - Date.now(),
    );
    onChange();
  };
  check();
  // Timers stand still while the app is in the background.
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Today in India. It changes at midnight there. */
export function useToday(): Day {
  return useSyncExternalStore(watchMidnight, today);
}
