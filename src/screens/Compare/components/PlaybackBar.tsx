import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PlaybackRateButton, PlayButton } from '@/components/chart/PlaybackControls';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { Playback } from '@/hooks/usePlayback';

import type { PositionSource } from '../hooks/useLinkedCursor';
import { getLossColorName } from '../lapColors';

const LEVEL_TOLERANCE_M = 0.5;

function PlaybackReadout({ cursor, getPoints }: PositionSource): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDistance } = useFormatters();
  const clockMs = useStore(cursor);
  const { a, b } = getPoints(clockMs);
  const leadM = a.distanceM - b.distanceM;
  const isLevel = Math.abs(leadM) < LEVEL_TOLERANCE_M;
  const lineProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.15 };
  return (
    <View style={styles.readout}>
      <Text {...lineProps} testID="playbackClock" variant="measurementSmall">
        {formatClockTime(clockMs)}
      </Text>
      <Text
        {...lineProps}
        testID="playbackGap"
        variant="label"
        color={getLossColorName(isLevel ? 0 : leadM)}
        style={styles.gap}
      >
        {isLevel
          ? t('compare.playback.level')
          : t(leadM > 0 ? 'compare.playback.behind' : 'compare.playback.ahead', {
              distance: formatDistance(Math.abs(leadM)),
            })}
      </Text>
    </View>
  );
}

interface PlaybackBarProps {
  playback: Playback;
  positions: PositionSource;
  onClose: () => void;
}

export function PlaybackBar({ playback, positions, onClose }: PlaybackBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <PlayButton playback={playback} />
      <PlaybackReadout {...positions} />
      <PlaybackRateButton playback={playback} />
      <IconButton
        icon={X}
        label={t('compare.playback.close')}
        color="secondaryText"
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  readout: { flex: 1, marginLeft: SPACING.xs },
  gap: { fontVariant: ['tabular-nums'] },
});
