import Warehouse from 'lucide-react-native/icons/warehouse';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SettingsRow } from '@/components/common/SettingsRow';
import { StackScreen } from '@/components/common/StackScreen';
import { VEHICLE_ICONS } from '@/components/common/vehicleIcons';
import { VehiclePickerSheet } from '@/components/common/VehiclePickerSheet';
import { useVehicles } from '@/hooks/useVehicles';

import { ImportContent } from './components/ImportContent';
import { ImportFooter } from './components/ImportFooter';
import { useImportFlow } from './hooks/useImportFlow';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const vehicles = useVehicles().data ?? [];
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  /** `confirm`: the user pressed Import without a vehicle, so choosing one continues the import. */
  const [pickerPurpose, setPickerPurpose] = useState<'change' | 'confirm' | null>(null);
  const { state } = flow;
  const vehicle = vehicles.length === 1 ? vehicles[0] : vehicles.find(({ id }) => id === vehicleId);

  function saveSession(selectedVehicleId: string): void {
    if (state.status === 'ready') flow.saveSession(state.preview, selectedVehicleId);
  }

  const vehicleRow = (
    <ListCard>
      <SettingsRow
        icon={vehicle ? VEHICLE_ICONS[vehicle.type] : Warehouse}
        label={vehicle ? t('import.vehicle') : t('import.chooseVehicle')}
        value={vehicle?.name}
        isDisabled={state.status === 'saving'}
        onPress={() => setPickerPurpose('change')}
      />
    </ListCard>
  );

  return (
    <StackScreen
      title={t('import.title')}
      footer={
        <ImportFooter
          flow={flow}
          onConfirm={() => (vehicle ? saveSession(vehicle.id) : setPickerPurpose('confirm'))}
        />
      }
    >
      <ImportContent state={state} vehicleRow={vehicleRow} />
      <VehiclePickerSheet
        isVisible={pickerPurpose !== null}
        title={t('import.vehicleQuestion')}
        selectedVehicleId={vehicle?.id ?? null}
        onSelect={(selectedVehicleId) => {
          setVehicleId(selectedVehicleId);
          if (pickerPurpose === 'confirm') saveSession(selectedVehicleId);
        }}
        onClose={() => setPickerPurpose(null)}
      />
    </StackScreen>
  );
}
