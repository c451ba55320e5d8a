import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Stat } from '@/components/common/Stat';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { LOW_BATTERY_PCT, NEARLY_FULL_STORAGE_PCT } from '@/services/logger/loggerReadiness';
import type { LoggerStatus } from '@/types/logger';

/** The satellite count that fills its bar. */
const FULL_SATELLITE_COUNT = 16;

interface StatusMetersProps {
  status: LoggerStatus;
  /** The values are the last known ones, and are shown without colour. */
  isStale: boolean;
}

interface Meter {
  label: string;
  value: number;
  maxValue: number;
  unit: string;
  color: ColorName;
}

function getStorageColor(storageUsedPct: number): ColorName {
  if (storageUsedPct >= 100) return 'danger';
  return storageUsedPct >= NEARLY_FULL_STORAGE_PCT ? 'warning' : 'lapA';
}

export function StatusMeters({ status, isStale }: StatusMetersProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { batteryPct, gpsFix, satelliteCount, storageUsedPct } = status;
  const meters: Meter[] = [
    {
      label: t('device.status.battery'),
      value: batteryPct,
      maxValue: 100,
      unit: '%',
      color: batteryPct <= LOW_BATTERY_PCT ? 'danger' : 'success',
    },
    {
      label: t(`device.status.gps.${gpsFix}`),
      value: satelliteCount,
      maxValue: FULL_SATELLITE_COUNT,
      unit: t('device.status.satellites', { count: satelliteCount }),
      color: gpsFix === '3d' ? 'success' : 'warning',
    },
    {
      label: t('device.status.storage'),
      value: storageUsedPct,
      maxValue: 100,
      unit: '%',
      color: getStorageColor(storageUsedPct),
    },
  ];
  return (
    <View style={styles.row}>
      {meters.map(({ label, value, maxValue, unit, color }) => (
        <View key={label} style={styles.meter}>
          <Stat
            label={label}
            value={formatNumber(value)}
            unit={unit}
            color={isStale ? 'secondaryText' : 'text'}
          />
          <ProgressBar
            label={label}
            progress={value / maxValue}
            color={isStale ? 'secondaryText' : color}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  meter: { flexGrow: 1, minWidth: '27%', gap: SPACING.xs },
});
