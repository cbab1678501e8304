// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { de } from './locales/de';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Screens use `useTranslation`. A report uses `i18n.getFixedT` with its session's language. */
export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native and the PDF writer treat strings as plain text.
  interpolation: { escapeValue: false },
});
