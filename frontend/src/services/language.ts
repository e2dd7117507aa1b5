import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { type Language, LANGUAGES } from '#rules/enums';
import { onlineStore } from './api/exchange';
import { i18n } from './i18n';
import { updateProfile } from './session/auth';
import { sessionStore } from './session/sessionStore';
import { createStore } from './store';

const KEY = 'language';

/** Undefined until it has been read from the phone; null before a first choice. */
export const chosenLanguageStore = createStore<Language | null | undefined>(
  undefined,
);

function show(language: Language): void {
  void i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

export function chooseLanguage(language: Language): void {
  show(language);
  chosenLanguageStore.set(language);
  // A full disk costs only the question at the next launch.
  AsyncStorage.setItem(KEY, language).catch(() => undefined);
}

/** Needs no React, so a background task can word its notifications too. */
export async function loadLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  const language = LANGUAGES.find((each) => each === stored) ?? null;
  if (language) show(language);
  chosenLanguageStore.set(language);
}

/** The phone's choice wins, so one made offline reaches the profile later. */
function matchProfile(): void {
  const user = sessionStore.get()?.user;
  const chosen = chosenLanguageStore.get();
  if (!user || chosen === undefined) return;
  if (chosen === null) chooseLanguage(user.language);
  else if (chosen !== user.language && onlineStore.get())
    // After a failure, the next connection or launch tries again.
    updateProfile({ language: chosen }).catch(() => undefined);
}

/** Returns the way to stop. */
export function watchLanguage(): () => void {
  const stops = [chosenLanguageStore, sessionStore, onlineStore].map((store) =>
    store.subscribe(matchProfile),
  );
  void loadLanguage();
  return () => stops.forEach((stop) => stop());
}
