// Hermes has no Intl.PluralRules, and i18next needs it for Polish plurals.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/types/settings';

import { en } from './en';
import de from './locales/de.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // React Native renders text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
