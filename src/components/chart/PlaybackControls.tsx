import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { PLAYBACK_RATES, type Playback, type PlaybackRate } from '@/hooks/usePlayback';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/i18n/formatters';

interface PlaybackControlsProps {
  playback: Playback;
}

export function PlayButton({
  playback,
  size = MIN_TOUCH_TARGET,
}: PlaybackControlsProps & { size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = playback.isPlaying ? Pause : Play;
  return (
    <Touchable
      aria-label={playback.isPlaying ? t('chart.pause') : t('chart.play')}
      onPress={() => playback.togglePlayback()}
      style={[styles.playButton, { width: size, height: size }]}
    >
      <Icon size={size * 0.42} color={colors.onFill} fill={colors.onFill} />
    </Touchable>
  );
}

function useRateFormat(): (rate: PlaybackRate) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (rate) => t('chart.rate', { rate: formatNumber(rate, Number.isInteger(rate) ? 0 : 1) });
}

/** Steps through the rates, where the selector has no room. */
export function PlaybackRateButton({ playback }: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation();
  const formatRate = useRateFormat();
  const nextIndex = (PLAYBACK_RATES.indexOf(playback.rate) + 1) % PLAYBACK_RATES.length;
  return (
    <Touchable
      aria-label={joinDetails([t('chart.playbackRate'), formatRate(playback.rate)])}
      onPress={() => playback.setRate(PLAYBACK_RATES[nextIndex]!)}
      style={useStyles().rateButton}
    >
      <Text variant="bodyStrong">{formatRate(playback.rate)}</Text>
    </Touchable>
  );
}

export function PlaybackControls({ playback }: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation();
  const formatRate = useRateFormat();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <PlayButton playback={playback} size={52} />
      <SegmentedControl
        label={t('chart.playbackRate')}
        options={PLAYBACK_RATES.map((rate) => ({ value: rate, label: formatRate(rate) }))}
        value={playback.rate}
        onChange={playback.setRate}
        style={styles.rateSelector}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentFill,
  },
  rateButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
  rateSelector: { flex: 1 },
}));
