import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createMeasurementStyle } from '@/constants/typography';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import type { LiveLap } from '@/types/analysis';

import { FittedNumber } from '../FittedNumber';
import { TintedPanel } from '../TintedPanel';

interface FinishedLapProps {
  lap: LiveLap;
}

function getLapTone({ invalidReason, isNewBest, deltaMs }: LiveLap): Tone {
  if (invalidReason) return 'neutral';
  if (isNewBest) return 'personalBest';
  return deltaMs !== null && deltaMs > 0 ? 'danger' : 'success';
}

export function FinishedLap({ lap }: FinishedLapProps): ReactElement {
  const { t } = useTranslation();
  const { formatLapTime, formatDelta } = useFormatters();
  const { getInvalidReasonLabel } = useSessionLabels();
  const { deviceControls } = useAppRuntime().adapters;
  const tone = getLapTone(lap);
  const statusLabel = lap.invalidReason
    ? getInvalidReasonLabel(lap.invalidReason)
    : lap.isNewBest && t('live.newBest');
  const captionAlign = lap.deltaMs === null ? 'center' : 'left';

  useEffect(() => {
    if (lap.isNewBest) deviceControls.playHaptic('success');
  }, [deviceControls, lap]);

  return (
    <TintedPanel tone={tone}>
      <FittedNumber value={formatLapTime(lap.timeMs)} digitCount={6} maxFontSize={104} />
      <View style={styles.details}>
        <View style={styles.captions}>
          <Text variant="footnoteStrong" color={tone} align={captionAlign}>
            {t('live.status.lap', { number: lap.number })}
          </Text>
          {statusLabel ? (
            <Text variant="footnoteStrong" color={tone} align={captionAlign}>
              {statusLabel}
            </Text>
          ) : null}
        </View>
        {lap.deltaMs !== null && (
          <Text color={tone} allowFontScaling={false} style={styles.delta}>
            {formatDelta(lap.deltaMs)}
          </Text>
        )}
      </View>
    </TintedPanel>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  captions: { flexShrink: 1 },
  delta: { ...createMeasurementStyle(40), marginVertical: -SPACING.xs },
});
