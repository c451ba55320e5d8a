import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { PersonalBestList } from '@/components/vehicles/PersonalBestList';
import { VehicleCard } from '@/components/vehicles/VehicleCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useVehicleRecords } from '@/hooks/useVehicleRecords';
import type { VehicleRecord } from '@/services/listVehicleRecords';
import type { RootScreenProps } from '@/types/navigation';

import { AccelerationBests } from './components/AccelerationBests';
import { SpecificationList } from './components/SpecificationList';
import { VehicleActions } from './components/VehicleActions';

export function VehicleDetailScreen({
  route,
  navigation,
}: RootScreenProps<'VehicleDetail'>): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const recordsQuery = useVehicleRecords();
  const record = recordsQuery.data?.find(({ vehicle }) => vehicle.id === vehicleId);
  const openForm = (): void => navigation.navigate('VehicleForm', { vehicleId });
  return (
    <StackScreen
      title={record ? t(`garage.type.${record.vehicle.type}`) : ''}
      action={<IconButton icon={Pencil} label={t('common.edit')} onPress={openForm} />}
    >
      <QueryView query={recordsQuery}>
        {() => record && <VehicleSections record={record} onEdit={openForm} />}
      </QueryView>
    </StackScreen>
  );
}

interface VehicleSectionsProps {
  record: VehicleRecord;
  onEdit: () => void;
}

function VehicleSections({ record, onEdit }: VehicleSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { vehicle, personalBests, accelerationBests } = record;
  return (
    <>
      <VehicleCard record={record} />
      <SectionHeader title={t('garage.personalBests')} />
      {personalBests.length > 0 ? (
        <PersonalBestList
          personalBests={personalBests}
          getDescription={({ startedAtMs }) => formatDate(startedAtMs)}
        />
      ) : (
        <Card>
          <Text color="secondaryText">{t('garage.detail.noBests')}</Text>
        </Card>
      )}
      <AccelerationBests vehicleId={vehicle.id} bests={accelerationBests} />
      <SectionHeader title={t('garage.detail.specs')} />
      <SpecificationList vehicle={vehicle} onEdit={onEdit} />
      <VehicleActions vehicle={vehicle} />
    </>
  );
}
