import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import enAccount from '../../locales/en/account.json';
import enCenters from '../../locales/en/centers.json';
import en from '../../locales/en/translation.json';
import koAccount from '../../locales/ko/account.json';
import koCenters from '../../locales/ko/centers.json';
import ko from '../../locales/ko/translation.json';

export const TEXTS = {
  en: { translation: { ...enAccount, ...enCenters, ...en } },
  ko: { translation: { ...koAccount, ...koCenters, ...ko } },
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
