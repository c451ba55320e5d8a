import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useFormatters } from '@/hooks/useFormatters';
import { useLoggerSync } from '@/hooks/useLogger';

import { VehiclePickerSheet } from '../common/VehiclePickerSheet';

interface SyncVehiclePromptProps {
  /** The downloads that the answer applies to; the prompt is hidden while it is empty. */
  downloadIds: number[];
  onClose: () => void;
}

/** Asks which vehicle recorded the downloads. A logger without a vehicle takes the answer too. */
export function SyncVehiclePrompt({ downloadIds, onClose }: SyncVehiclePromptProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { sync, assignment, connection } = useAppRuntime().logger;
  const startedAtMs = useLoggerSync(
    ({ items }) => items.find((item) => item.download.id === downloadIds[0])?.download.startedAtMs,
  );
  const answer = useAction(async (_context, choice: { ids: number[]; vehicleId: string }) => {
    const isPaired = connection.store.getState().logger !== null;
    const isUnassigned = assignment.store.getState().vehicleId === null;
    if (isPaired && isUnassigned) await assignment.assignVehicle(choice.vehicleId);
    await sync.chooseVehicle(choice.ids, choice.vehicleId);
  });

  const subtitle =
    downloadIds.length === 1 && startedAtMs !== undefined
      ? t('device.sync.prompt.oneSession', { dateTime: formatDateTime(startedAtMs) })
      : t('device.sync.prompt.allSessions', { count: downloadIds.length });
  return (
    <VehiclePickerSheet
      isVisible={downloadIds.length > 0}
      title={t('device.sync.prompt.title')}
      subtitle={subtitle}
      selectedVehicleId={null}
      onSelect={(vehicleId) => answer.mutate({ ids: downloadIds, vehicleId })}
      onClose={onClose}
    />
  );
}
