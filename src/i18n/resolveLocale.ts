import { type Language, LANGUAGES } from '@/types/settings';

interface SystemLocale {
  languageCode: string | null;
  languageTag: string;
}

export interface ResolvedLocale {
  language: Language;
  /** BCP 47 tag for numbers and dates: the system's own where it is in `language`. */
  locale: string;
}

/** `systemLocales` is in the user's order of preference; a null `chosenLanguage` follows it. */
export function resolveLocale(
  chosenLanguage: Language | null,
  systemLocales: readonly SystemLocale[],
): ResolvedLocale {
  const systemLanguage = systemLocales
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find((language) => language !== undefined);
  const language = chosenLanguage ?? systemLanguage ?? 'en';
  const systemLocale = systemLocales.find(({ languageCode }) => languageCode === language);
  return { language, locale: systemLocale?.languageTag ?? language };
}
