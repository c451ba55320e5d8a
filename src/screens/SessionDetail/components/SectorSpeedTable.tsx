import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { NO_VALUE } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { RangeMeasurement } from '@/types/analysis';

const SPEED_FIELDS = ['entryKmh', 'minKmh', 'exitKmh'] as const;

interface SectorSpeedTableProps {
  lapNumber: number;
  measurement: RangeMeasurement;
  reference: RangeMeasurement | null;
}

interface SpeedRowProps {
  label: string;
  speedKmh: number;
  referenceKmh: number | undefined;
}

export function SectorSpeedTable({
  lapNumber,
  measurement,
  reference,
}: SectorSpeedTableProps): ReactElement {
  const { t } = useTranslation();
  const { speedUnit } = useFormatters();
  const columnTitles = [
    t('sessions.lap', { number: lapNumber }),
    t('sessions.sector.reference'),
    t('sessions.sector.difference'),
  ];
  return (
    <ListCard>
      <View style={styles.row}>
        <Text variant="footnote" color="secondaryText" style={styles.label}>
          {t('sessions.sector.speedIn', { unit: speedUnit })}
        </Text>
        {columnTitles.map((title) => (
          <Text
            key={title}
            variant="caption"
            color="secondaryText"
            align="right"
            style={styles.value}
          >
            {title}
          </Text>
        ))}
      </View>
      {SPEED_FIELDS.map((field) => (
        <SpeedRow
          key={field}
          label={t(`sessions.sector.${field}`)}
          speedKmh={measurement[field]}
          referenceKmh={reference?.[field]}
        />
      ))}
    </ListCard>
  );
}

/** The difference is taken after rounding, so that the three shown numbers agree. */
function SpeedRow({ label, speedKmh, referenceKmh }: SpeedRowProps): ReactElement {
  const { convertSpeed, formatNumber, formatSigned } = useFormatters();
  const speed = Math.round(convertSpeed(speedKmh));
  const reference = referenceKmh === undefined ? null : Math.round(convertSpeed(referenceKmh));
  const valueProps = { variant: 'measurementSmall', align: 'right', style: styles.value } as const;
  return (
    <View accessible style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Text {...valueProps}>{formatNumber(speed)}</Text>
      <Text {...valueProps} color="secondaryText">
        {reference === null ? NO_VALUE : formatNumber(reference)}
      </Text>
      <Text {...valueProps} color={getDifferenceColor(speed - (reference ?? speed))}>
        {reference === null ? NO_VALUE : formatSigned(speed - reference)}
      </Text>
    </View>
  );
}

function getDifferenceColor(difference: number): ColorName {
  if (difference === 0) return 'secondaryText';
  return difference > 0 ? 'success' : 'danger';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  value: { width: '21%' },
});
