import { useTranslation } from 'react-i18next';

import { StorageFullError } from '@/adapters/fileStore';
import { ApiError } from '@/api/apiError';
import { FirmwareImageError } from '@/formats/firmwareImage';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useFormatters } from '@/hooks/useFormatters';
import { LoggerError } from '@/logger/loggerErrors';
import {
  MIN_UPDATE_BATTERY_PCT,
  UpdateRefusedError,
} from '@/services/firmware/updatePreconditions';

/** Returns the function that explains why an update did not start, and reports an unexpected cause. */
export function useRefusalMessage(): (error: Error) => string {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { context } = useAppRuntime();
  return (error) => {
    if (error instanceof UpdateRefusedError) {
      return t(`firmware.refusal.${error.code}`, {
        battery: formatPercent(error.batteryPct ?? 0),
        minimum: formatPercent(MIN_UPDATE_BATTERY_PCT),
      });
    }
    if (error instanceof FirmwareImageError) return t(`firmware.refusal.${error.code}`);
    if (error instanceof ApiError) return t('firmware.refusal.downloadFailed');
    if (error instanceof LoggerError) return t('device.noResponse');
    if (error instanceof StorageFullError) return t('common.storageFull');
    context.reportError(error);
    return t('common.actionFailed');
  };
}
