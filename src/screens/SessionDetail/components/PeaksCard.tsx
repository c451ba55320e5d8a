import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Stat } from '@/components/common/Stat';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Session } from '@/types/session';

interface PeaksCardProps {
  session: Session;
}

export function PeaksCard({ session }: PeaksCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAngle, formatDuration, formatGForce, formatSpeed } = useFormatters();
  const minWidth = useIsNarrow() ? '50%' : '33.3%';
  const { peaks } = session;
  const entries = [
    ['topSpeed', peaks.topSpeedKmh, formatSpeed],
    ['maxLean', session.vehicleTypeSnapshot === 'bike' ? peaks.maxLeanDeg : null, formatAngle],
    ['lateral', peaks.peakLateralG, formatGForce],
    ['braking', peaks.peakBrakingG, formatGForce],
    ['acceleration', peaks.peakAccelerationG, formatGForce],
    ['duration', session.durationS, formatDuration],
  ] as const;
  return (
    <>
      <SectionHeader title={t('sessions.peaks.title')} />
      <Card>
        <View style={styles.grid}>
          {entries.map(
            ([name, value, formatValue]) =>
              value !== null && (
                <View key={name} style={[styles.cell, { minWidth }]}>
                  <Stat
                    variant="measurement"
                    label={t(`sessions.peaks.${name}`)}
                    value={formatValue(value)}
                  />
                </View>
              ),
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg, marginRight: -SPACING.sm },
  cell: { paddingRight: SPACING.sm },
});
