import { useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FormattersContext } from '@/hooks/useFormatters';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { resolveLocale } from '@/i18n/resolveLocale';
import { useSettingsStore } from '@/stores/settingsStore';

/** Provides the translations and formatters for the language and units in the settings. */
export function LocalizationProvider({ children }: PropsWithChildren): ReactElement {
  const chosenLanguage = useSettingsStore((settings) => settings.language);
  const unitSystem = useSettingsStore((settings) => settings.unitSystem);
  const { language, locale } = resolveLocale(chosenLanguage, useLocales());
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters(locale, unitSystem, i18n.t),
    [locale, unitSystem, i18n],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
