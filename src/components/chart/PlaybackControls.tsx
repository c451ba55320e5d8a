import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { PLAYBACK_RATES, type Playback } from '@/hooks/usePlayback';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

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

export function PlaybackRateSelector({ playback }: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <SegmentedControl
      label={t('chart.playbackRate')}
      options={PLAYBACK_RATES.map((rate) => ({
        value: rate,
        label: t('chart.rate', { rate: formatNumber(rate, Number.isInteger(rate) ? 0 : 1) }),
      }))}
      value={playback.rate}
      onChange={playback.setRate}
      style={styles.rateSelector}
    />
  );
}

export function PlaybackControls({ playback }: PlaybackControlsProps): ReactElement {
  return (
    <View style={useStyles().controls}>
      <PlayButton playback={playback} size={52} />
      <PlaybackRateSelector playback={playback} />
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
  rateSelector: { flex: 1 },
}));
