import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { OptionSheet, type SheetOption } from '@/components/common/OptionSheet';
import { SettingsRow } from '@/components/common/SettingsRow';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  options: SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option, and opens a sheet of all of them. */
export function ChoiceRow<Value extends string | null>({
  icon,
  label,
  ...choiceProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { options, selectedValue } = choiceProps;
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...choiceProps}
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
