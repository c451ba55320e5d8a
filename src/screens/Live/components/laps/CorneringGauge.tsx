import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { NO_VALUE } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { createMeasurementStyle } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useTelemetry } from '@/hooks/useLive';
import { useTheme } from '@/hooks/useTheme';
import { clampValue } from '@/utils/math';

import { GaugeCard } from './GaugeCard';

const ARC_RADIUS = 72;
const ARC_STROKE_WIDTH = 9;
/** The arc's angle at full scale. For lean, the arc shows the true angle. */
const MAX_ARC_DEG = 60;
const FULL_SCALE_LATERAL_G = 2;
const VIEW_BOX = '-70 -78 140 50';

function formatArcPoint(angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  return `${ARC_RADIUS * Math.sin(angleRad)} ${-ARC_RADIUS * Math.cos(angleRad)}`;
}

function createArcPath(fromDeg: number, toDeg: number): string {
  const sweepFlag = toDeg > fromDeg ? 1 : 0;
  const arc = `A${ARC_RADIUS} ${ARC_RADIUS} 0 0 ${sweepFlag} ${formatArcPoint(toDeg)}`;
  return `M${formatArcPoint(fromDeg)}${arc}`;
}

interface CorneringGaugeProps {
  /** A vehicle that does not lean shows lateral G instead. */
  isLeaning: boolean;
}

export function CorneringGauge({ isLeaning }: CorneringGaugeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSigned, formatAngle, formatNumber } = useFormatters();
  const value = useTelemetry(({ sample }) => {
    if (!sample) return null;
    return isLeaning ? Math.round(sample.leanDeg) : Math.round(sample.gLat * 100) / 100;
  });
  const left = useTelemetry(({ peaks }) =>
    isLeaning ? formatAngle(peaks.leanLeftDeg) : formatNumber(peaks.lateralLeftG, 1),
  );
  const right = useTelemetry(({ peaks }) =>
    isLeaning ? formatAngle(peaks.leanRightDeg) : formatNumber(peaks.lateralRightG, 1),
  );
  const arcDeg = (value ?? 0) * (isLeaning ? 1 : MAX_ARC_DEG / FULL_SCALE_LATERAL_G);
  const text = isLeaning ? `${formatSigned(value ?? 0)}°` : formatSigned(value ?? 0, 2);

  return (
    <GaugeCard title={isLeaning ? t('live.lean') : t('live.lateralG')}>
      <View style={styles.dial}>
        <Svg
          width="100%"
          height={50}
          viewBox={VIEW_BOX}
          fill="none"
          strokeWidth={ARC_STROKE_WIDTH}
          strokeLinecap="round"
        >
          <Path d={createArcPath(-MAX_ARC_DEG, MAX_ARC_DEG)} stroke={colors.raisedFill} />
          {value !== null && (
            <Path
              d={createArcPath(0, clampValue(arcDeg || 0.1, -MAX_ARC_DEG, MAX_ARC_DEG))}
              stroke={colors.lapA}
            />
          )}
        </Svg>
        <Text
          align="center"
          color={value === null ? 'secondaryText' : 'text'}
          allowFontScaling={false}
          style={styles.value}
        >
          {value === null ? NO_VALUE : text}
        </Text>
      </View>
      <Text variant="label" color="secondaryText" align="center">
        {t('live.cornerPeaks', { left, right })}
      </Text>
    </GaugeCard>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1, justifyContent: 'center' },
  value: { ...createMeasurementStyle(38), marginTop: -24 },
});
