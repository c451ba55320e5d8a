import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { TabScreen } from '@/components/common/TabScreen';
import { VEHICLE_ICONS } from '@/components/common/vehicleIcons';
import { useVehicleRecords } from '@/hooks/useVehicleRecords';

import { GarageContent } from './components/GarageContent';

export function GarageScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordsQuery = useVehicleRecords();
  const addAction = {
    icon: Plus,
    label: t('garage.addVehicle'),
    onPress: () => navigation.navigate('VehicleForm'),
  };
  return (
    <TabScreen
      title={t('common.tabs.garage')}
      actions={recordsQuery.data?.length ? <IconButton variant="tinted" {...addAction} /> : null}
    >
      <QueryView query={recordsQuery}>
        {(records) =>
          records.length > 0 ? (
            <GarageContent records={records} />
          ) : (
            <EmptyState
              icon={VEHICLE_ICONS.bike}
              title={t('garage.emptyTitle')}
              message={t('garage.emptyMessage')}
              action={addAction}
            />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
