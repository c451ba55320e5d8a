import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTelemetry } from '@/hooks/useLive';
import { useTheme } from '@/hooks/useTheme';
import { clampValue } from '@/utils/math';

import { FittedNumber } from '../FittedNumber';
import { TintedPanel } from '../TintedPanel';

const DISPLAY_RESOLUTION_MS = 10;
const BAR_FULL_SCALE_MS = 1000;

export function DeltaReadout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDelta } = useFormatters();
  const deltaMs = useTelemetry(
    ({ timing }) =>
      Math.round((timing?.deltaMs ?? 0) / DISPLAY_RESOLUTION_MS) * DISPLAY_RESOLUTION_MS,
  );
  const delta = formatDelta(deltaMs, Math.abs(deltaMs) < 10_000 ? 2 : 1);
  const tone = deltaMs > 0 ? 'danger' : 'success';
  const barPercent = 50 * clampValue(deltaMs / BAR_FULL_SCALE_MS, -1, 1);
  const barStyle = {
    left: `${50 + Math.min(0, barPercent)}%`,
    width: `${Math.abs(barPercent)}%`,
    backgroundColor: colors[tone],
  } as const;

  return (
    <TintedPanel tone={tone}>
      <FittedNumber
        value={delta}
        accessibilityLabel={t('live.deltaLabel', { delta })}
        color={tone}
        digitCount={5}
        maxFontSize={128}
      />
      <View style={styles.meter}>
        <View style={[styles.track, { backgroundColor: colors[tone] }]} />
        <View style={[styles.bar, barStyle]} />
        <View style={[styles.zeroMark, { backgroundColor: colors.text }]} />
      </View>
    </TintedPanel>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'stretch', height: 10, marginTop: SPACING.sm, alignItems: 'center' },
  track: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.full, opacity: 0.2 },
  bar: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.full },
  zeroMark: { width: 2, height: 16, marginTop: -3, borderRadius: 1 },
});
