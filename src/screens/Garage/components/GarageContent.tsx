import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SettingsRow } from '@/components/common/SettingsRow';
import { PersonalBestList } from '@/components/vehicles/PersonalBestList';
import { VehicleCard } from '@/components/vehicles/VehicleCard';
import { useLoggerConnection } from '@/hooks/useLogger';
import type { VehicleRecord } from '@/services/listVehicleRecords';

interface GarageContentProps {
  records: VehicleRecord[];
}

export function GarageContent({ records }: GarageContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnpaired = useLoggerConnection(({ state }) => state === 'unpaired');
  const personalBests = records.flatMap((record) => record.personalBests);
  const hasSessions = records.some(({ sessionCount }) => sessionCount > 0);
  return (
    <>
      {records.map((record) => (
        <VehicleCard
          key={record.vehicle.id}
          record={record}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId: record.vehicle.id })}
        />
      ))}
      {isUnpaired && !hasSessions && (
        <ListCard>
          <SettingsRow
            icon={Bluetooth}
            label={t('garage.pairTitle')}
            description={t('garage.pairMessage')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Device' })}
          />
        </ListCard>
      )}
      {personalBests.length > 0 && (
        <>
          <SectionHeader title={t('garage.personalBests')} />
          <PersonalBestList
            personalBests={personalBests}
            getDescription={({ vehicleName }) => vehicleName}
          />
        </>
      )}
    </>
  );
}
