import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Language } from '../../domain/auth';
import { usePreferences } from '../services/preferences';
import { en } from './locales/en';
import { ptBR } from './locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The first of the device's languages that the app speaks. */
const deviceLanguage: Language =
  getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language.split('-')[0] === languageCode),
  )[0] ?? 'en';

export const currentLanguage = (): Language => usePreferences.getState().language ?? deviceLanguage;

export const useLanguage = (): Language => usePreferences(currentLanguage);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, 'pt-BR': ptBR } satisfies Record<Language, unknown>,
  lng: currentLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(() => {
  if (i18n.language !== currentLanguage()) void i18n.changeLanguage(currentLanguage());
});
