import { useNavigation } from '@react-navigation/native';
import Router from 'lucide-react-native/icons/router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SettingsRow } from '@/components/common/SettingsRow';
import { deleteVehicle } from '@/database/vehicleRepository';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useAssignedVehicleId, useLoggerConnection } from '@/hooks/useLogger';
import type { Vehicle } from '@/types/vehicle';

interface VehicleActionsProps {
  vehicle: Vehicle;
}

export function VehicleActions({ vehicle }: VehicleActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assignment } = useAppRuntime().logger;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isPaired = useLoggerConnection(({ state }) => state !== 'unpaired');
  const isAssigned = useAssignedVehicleId() === vehicle.id;
  const assigning = useAction(() => assignment.assignVehicle(vehicle.id));
  const deletion = useAction(({ database }) => deleteVehicle(database, vehicle.id), {
    onSuccess: () => navigation.goBack(),
  });
  return (
    <>
      <ListCard>
        {isPaired && !isAssigned && (
          <SettingsRow
            icon={Router}
            label={t('garage.detail.assignLogger')}
            description={t('garage.detail.assignLoggerHint')}
            hasChevron={false}
            onPress={assigning.mutate}
          />
        )}
        <SettingsRow
          icon={Trash}
          label={t('garage.detail.delete')}
          isDestructive
          hasChevron={false}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        title={t('garage.detail.deleteTitle', { name: vehicle.name })}
        message={t('garage.detail.deleteMessage', { name: vehicle.name })}
        confirmLabel={t('common.delete')}
        onCancel={() => setIsConfirmingDeletion(false)}
        onConfirm={() => {
          setIsConfirmingDeletion(false);
          deletion.mutate();
        }}
      />
    </>
  );
}
