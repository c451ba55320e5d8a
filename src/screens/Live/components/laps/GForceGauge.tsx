import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';

import { NO_VALUE } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTelemetry } from '@/hooks/useLive';
import { useTheme } from '@/hooks/useTheme';
import type { Sample } from '@/types/recording';

import { GaugeCard } from './GaugeCard';

const FULL_SCALE_G = 1.5;
const PLOT_RADIUS = 42;
const UNITS_PER_G = PLOT_RADIUS / FULL_SCALE_G;
const AXES_PATH = `M${-PLOT_RADIUS} 0H${PLOT_RADIUS}M0 ${-PLOT_RADIUS}V${PLOT_RADIUS}`;

/** Acceleration is up and a right turn is right. A value beyond the scale stays on the rim. */
function projectSample({ gLat, gLong }: Sample): { cx: number; cy: number } {
  const scale = UNITS_PER_G / Math.max(1, Math.hypot(gLat, gLong) / FULL_SCALE_G);
  return { cx: gLat * scale, cy: -gLong * scale };
}

function GForcePlot(): ReactElement {
  const { colors } = useTheme();
  const points = useTelemetry(({ recentSamples }) => recentSamples).map(projectSample);
  const point = points.at(-1);
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100" fill="none" style={styles.svg}>
      <Path d={AXES_PATH} stroke={colors.raisedFill} />
      {[0.5, 1, FULL_SCALE_G].map((ringG) => (
        <Circle key={ringG} r={ringG * UNITS_PER_G} stroke={colors.raisedFill} />
      ))}
      {point && (
        <>
          <Polyline
            points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
            stroke={colors.lapA}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
            opacity={0.45}
          />
          <Circle {...point} r={6} fill={colors.lapA} stroke={colors.text} strokeWidth={2} />
        </>
      )}
    </Svg>
  );
}

interface GForceValueProps {
  channel: 'gLat' | 'gLong';
  label: string;
}

function GForceValue({ channel, label }: GForceValueProps): ReactElement {
  const { formatSigned } = useFormatters();
  const value = useTelemetry(({ sample }) => sample && formatSigned(sample[channel], 2));
  return (
    <View accessible>
      <Text
        variant="measurement"
        color={value === null ? 'secondaryText' : 'text'}
        align="right"
        allowFontScaling={false}
      >
        {value ?? NO_VALUE}
      </Text>
      <Text variant="label" color="secondaryText" align="right" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function GForceGauge(): ReactElement {
  const { t } = useTranslation();
  return (
    <GaugeCard title={t('live.gForce')}>
      <View style={styles.row}>
        <View aria-hidden style={styles.plot}>
          <GForcePlot />
        </View>
        <View style={styles.values}>
          <GForceValue channel="gLat" label={t('live.lateralShort')} />
          <GForceValue channel="gLong" label={t('live.longitudinalShort')} />
        </View>
      </View>
    </GaugeCard>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  plot: { flex: 1, marginLeft: -SPACING.xs },
  svg: { position: 'absolute' },
  values: { minWidth: 50, justifyContent: 'space-evenly' },
});
