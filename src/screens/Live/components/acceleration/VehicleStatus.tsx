import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { VEHICLE_ICONS } from '@/components/common/vehicleIcons';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Vehicle } from '@/types/vehicle';

import { LoggerHealth } from '../LoggerHealth';

interface VehicleStatusProps {
  vehicle: Vehicle | null;
  onChooseVehicle: () => void;
}

export function VehicleStatus({ vehicle, onChooseVehicle }: VehicleStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Icon = VEHICLE_ICONS[vehicle?.type ?? 'car'];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={vehicle ? t('acceleration.vehicleLabel', { name: vehicle.name }) : undefined}
        onPress={() => onChooseVehicle()}
        style={styles.vehicle}
      >
        <Icon size={20} color={colors.accent} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {vehicle?.name ?? t('acceleration.noVehicle')}
        </Text>
        <ChevronDown size={16} color={colors.secondaryText} />
      </Touchable>
      <LoggerHealth />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginVertical: -SPACING.xs,
  },
  vehicle: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
