// Hermes has no Intl.PluralRules, and i18next needs it for Polish plurals.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';

import type { Language } from '@/types/settings';

import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import it from './locales/it.json';
import pl from './locales/pl.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES: Record<Language, ResourceLanguage> = {
  en: { translation: en },
  pl: { translation: pl },
  de: { translation: de },
  it: { translation: it },
  es: { translation: es },
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React Native renders text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
