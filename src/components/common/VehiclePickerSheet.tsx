import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVehicles } from '@/hooks/useVehicles';
import { formatVehicleModel } from '@/i18n/formatVehicleModel';
import { setVehicleCreatedListener } from '@/stores/vehicleFormResult';

import { Button } from './Button';
import { OptionSheet } from './OptionSheet';
import { VEHICLE_ICONS } from './vehicleIcons';

interface VehiclePickerSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  selectedVehicleId: string | null;
  onSelect: (vehicleId: string) => void;
  onClose: () => void;
}

/** Lists the garage. "Add vehicle" opens the vehicle form, whose result goes to `onSelect` too. */
export function VehiclePickerSheet({
  selectedVehicleId,
  ...sheetProps
}: VehiclePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles().data ?? [];

  function openVehicleForm(): void {
    sheetProps.onClose();
    setVehicleCreatedListener(sheetProps.onSelect);
    navigation.navigate('VehicleForm');
  }

  return (
    <OptionSheet
      {...sheetProps}
      selectedValue={selectedVehicleId}
      options={vehicles.map((vehicle) => ({
        value: vehicle.id,
        label: vehicle.name,
        description: formatVehicleModel(vehicle),
        icon: VEHICLE_ICONS[vehicle.type],
      }))}
      footer={
        <Button
          variant={vehicles.length === 0 ? 'primary' : 'tinted'}
          icon={Plus}
          label={t('garage.addVehicle')}
          onPress={openVehicleForm}
        />
      }
    />
  );
}
