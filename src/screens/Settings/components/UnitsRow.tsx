import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/formatters';
import { DISPLAY_UNITS } from '@/i18n/unitFormatters';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { UNIT_SYSTEMS } from '@/types/settings';

import { ChoiceRow } from './ChoiceRow';

export function UnitsRow(): ReactElement {
  const { t } = useTranslation();
  const selectedUnitSystem = useSettingsStore((settings) => settings.unitSystem);
  return (
    <ChoiceRow
      icon={Ruler}
      label={t('settings.units')}
      options={UNIT_SYSTEMS.map((unitSystem) => ({
        value: unitSystem,
        label: t(`settings.unitSystem.${unitSystem}`),
        description: joinDetails(
          Object.values(DISPLAY_UNITS[unitSystem]).map((unit) => unit.symbol),
        ),
      }))}
      selectedValue={selectedUnitSystem}
      onSelect={(unitSystem) => updateSettings({ unitSystem })}
    />
  );
}
