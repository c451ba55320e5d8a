import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { type Language, LANGUAGES } from '@/types/settings';

import { ChoiceRow } from './ChoiceRow';

/** Each name is in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pl: 'Polski',
  de: 'Deutsch',
  it: 'Italiano',
  es: 'Español',
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore((settings) => settings.language);
  return (
    <ChoiceRow
      icon={Languages}
      label={t('settings.language')}
      options={[
        { value: null, label: t('settings.systemLanguage') },
        ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
      ]}
      selectedValue={selectedLanguage}
      onSelect={(language) => updateSettings({ language })}
    />
  );
}
