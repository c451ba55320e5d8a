import type { ReactElement } from 'react';

import { QueryView } from '@/components/common/QueryView';
import { useVehicle } from '@/hooks/useVehicles';
import type { RootScreenProps } from '@/types/navigation';

import { VehicleEditor } from './components/VehicleEditor';

export function VehicleFormScreen({ route }: RootScreenProps<'VehicleForm'>): ReactElement {
  const vehicleQuery = useVehicle(route.params?.vehicleId);
  return (
    <QueryView query={vehicleQuery}>{(vehicle) => <VehicleEditor vehicle={vehicle} />}</QueryView>
  );
}
