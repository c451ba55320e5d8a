import { useTranslation } from 'react-i18next';

import { SAMPLE_RECORD_BYTES } from '@/formats/sampleFile';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useSessionOverview } from '@/hooks/useSessionOverview';
import { useVehicles } from '@/hooks/useVehicles';
import { joinDetails } from '@/i18n/formatters';
import { LOGGER_SAMPLE_RATE_HZ } from '@/logger/messages';
import type { SyncItem } from '@/services/sync/syncQueue';

interface SyncItemLabels {
  title: string;
  details: string;
  /** Null until there is a session to open. */
  sessionId: string | null;
}

export function useSyncItemLabels(item: SyncItem): SyncItemLabels {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatLapTime } = useFormatters();
  const { getTrackName } = useSessionLabels();
  const overview = useSessionOverview();
  const vehicles = useVehicles().data;
  const { download, status, rejectionReason } = item;

  const session = overview.data?.sessions.find(({ id }) => id === item.sessionId);
  if (session) {
    const { id, track, startedAtMs, lapCount, bestLapMs } = session;
    return {
      sessionId: id,
      title: joinDetails([getTrackName(track), formatDateTime(startedAtMs)]),
      details: joinDetails([
        t('common.lapCount', { count: lapCount }),
        bestLapMs !== null && t('device.sync.bestLap', { lapTime: formatLapTime(bestLapMs) }),
      ]),
    };
  }

  function getDetails(): string {
    if (rejectionReason) return t(`device.sync.rejection.${rejectionReason}`);
    if (status === 'imported' && !overview.isFetching) return t('device.sync.item.deleted');
    const durationS = download.sizeBytes / SAMPLE_RECORD_BYTES / LOGGER_SAMPLE_RATE_HZ;
    const vehicle = vehicles?.find(({ id }) => id === download.vehicleId);
    return joinDetails([formatDuration(durationS), vehicle?.name]);
  }

  return { sessionId: null, title: formatDateTime(download.startedAtMs), details: getDetails() };
}
