import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { VEHICLE_ICONS } from '@/components/common/vehicleIcons';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { VEHICLE_TYPES, type VehicleType } from '@/types/vehicle';

interface VehicleTypeSelectorProps {
  value: VehicleType;
  onChange: (vehicleType: VehicleType) => void;
}

export function VehicleTypeSelector({ value, onChange }: VehicleTypeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('garage.field.type')} style={styles.row}>
      {VEHICLE_TYPES.map((vehicleType) => (
        <TypeOption
          key={vehicleType}
          vehicleType={vehicleType}
          isSelected={vehicleType === value}
          onPress={() => onChange(vehicleType)}
        />
      ))}
    </View>
  );
}

interface TypeOptionProps {
  vehicleType: VehicleType;
  isSelected: boolean;
  onPress: () => void;
}

function TypeOption({ vehicleType, isSelected, onPress }: TypeOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = VEHICLE_ICONS[vehicleType];
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon size={28} color={colors[color]} />
      <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {t(`garage.type.${vehicleType}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
}));
