import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber } from '#rules/format';
import { en } from '@/locales/en';
import { gu } from '@/locales/gu';

export const i18n = createInstance();

// Where Hermes has no Intl.PluralRules, i18next falls back to one/other, which
// are the two forms of both languages. It does so only for codes with no region.
void i18n.use(initReactI18next).init({
  lng: getLocales()[0].languageCode === 'gu' ? 'gu' : 'en',
  fallbackLng: 'en',
  defaultNS: 'app',
  ns: ['app'],
  resources: { en: { app: en }, gu: { app: gu } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', (value: number) => formatNumber(value));
