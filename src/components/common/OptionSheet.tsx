import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { ListCard } from './Card';
import { SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  /** With it the rows are radio buttons; without it they are a menu of actions. */
  selectedValue?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet {...sheetProps}>
      {options.length > 0 && (
        <ListCard>
          {options.map(({ value, ...rowProps }) => (
            <SettingsRow
              key={String(value)}
              {...rowProps}
              hasChevron={false}
              isChecked={selectedValue === undefined ? undefined : value === selectedValue}
              accessory={value === selectedValue && <Check size={20} color={colors.accent} />}
              onPress={() => {
                sheetProps.onClose();
                onSelect(value);
              }}
            />
          ))}
        </ListCard>
      )}
      {footer}
    </Sheet>
  );
}
