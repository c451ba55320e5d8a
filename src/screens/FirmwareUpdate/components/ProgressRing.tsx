import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/common/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { FirmwareUpdate } from '@/services/firmware/FirmwareUpdater';

const SIZE = 184;
const STROKE_WIDTH = 12;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** The share of the whole update that is done when each step begins. Sending takes the longest. */
const STEP_START_PROGRESS = { send: 0, install: 0.85, restart: 0.92 };

const OUTCOME_STYLES = {
  succeeded: { Icon: Check, color: 'success' },
  failed: { Icon: X, color: 'danger' },
} as const;

function computeProgress({ outcome, step, sentBytes, image }: FirmwareUpdate): number {
  if (outcome === 'succeeded') return 1;
  if (step !== 'send' || !image) return STEP_START_PROGRESS[step];
  return (STEP_START_PROGRESS.install * sentBytes) / image.bytes.length;
}

interface ProgressRingProps {
  update: FirmwareUpdate;
}

export function ProgressRing({ update }: ProgressRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const progress = computeProgress(update);
  const outcomeStyle = update.outcome && OUTCOME_STYLES[update.outcome];
  const color = colors[outcomeStyle?.color ?? 'accent'];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('firmware.title')}
      aria-valuenow={Math.round(progress * 100)}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} fill="none" strokeWidth={STROKE_WIDTH} style={styles.arcs}>
        <Circle {...CIRCLE} stroke={colors.border} />
        <Circle
          {...CIRCLE}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
      {outcomeStyle ? (
        <outcomeStyle.Icon size={58} strokeWidth={2.5} color={color} />
      ) : (
        <Text variant="measurementHero" allowFontScaling={false}>
          {formatPercent(Math.floor(progress * 100))}
        </Text>
      )}
      <Text variant="footnote" color="secondaryText">
        {[update.fromVersion, update.toVersion].join(' → ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
