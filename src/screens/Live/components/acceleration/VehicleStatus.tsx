import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { VEHICLE_ICONS } from '@/components/common/vehicleIcons';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Vehicle } from '@/types/vehicle';

import { StatusRow } from '../StatusRow';

interface VehicleStatusProps {
  vehicle: Vehicle | null;
  onChooseVehicle: () => void;
}

export function VehicleStatus({ vehicle, onChooseVehicle }: VehicleStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Icon = VEHICLE_ICONS[vehicle?.type ?? 'car'];
  return (
    <StatusRow>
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
    </StatusRow>
  );
}

const styles = StyleSheet.create({
  vehicle: {
    maxWidth: '100%',
    marginVertical: -SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
