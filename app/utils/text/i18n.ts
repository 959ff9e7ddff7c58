import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../../locales/en/translation.json';
import ko from '../../locales/ko/translation.json';

export const TEXTS = {
  en: { translation: en },
  ko: { translation: ko },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof TEXTS)['en'];
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: TEXTS,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});
