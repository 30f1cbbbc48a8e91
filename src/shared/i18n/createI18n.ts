import {createInstance, type i18n} from 'i18next';
import type {Language} from './languages';
import {LOCALES, type Translations} from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translations};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React renders text as text.
    interpolation: {escapeValue: false},
    resources: Object.fromEntries(
      Object.entries(LOCALES).map(([code, translation]) => [
        code,
        {translation},
      ]),
    ),
  });
  return instance;
}
