import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { classifySectorDelta } from '@/analysis/scoring/lapStatistics';
import { NO_VALUE } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { RATING_TONES } from '@/constants/ratingTones';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { ComparedSegment, SegmentId } from '@/types/comparison';

import { getSegmentName, getShortSegmentName } from '../segmentNames';

const MAX_COLUMN_COUNT = 5;
const BORDER_ALPHA_HEX = '2e';

interface SegmentChipProps {
  segment: ComparedSegment;
  isSelected: boolean;
  onPress: (segment: SegmentId) => void;
}

function SegmentChip({ segment, isSelected, onPress }: SegmentChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDelta } = useFormatters();
  const { deltaMs } = segment;
  const tone = deltaMs === null ? 'neutral' : RATING_TONES[classifySectorDelta(deltaMs)];
  const delta = deltaMs === null ? NO_VALUE : formatDelta(deltaMs);
  const backgroundColor = colors[`${tone}Background`];
  return (
    <Touchable
      aria-label={t('compare.segmentLabel', { name: getSegmentName(segment, t), delta })}
      aria-selected={isSelected}
      onPress={() => onPress(segment)}
      style={[
        styles.chip,
        { backgroundColor, borderColor: colors[tone] + (isSelected ? '' : BORDER_ALPHA_HEX) },
      ]}
    >
      <Text variant="caption" color="neutral" maxFontSizeMultiplier={1.2}>
        {getShortSegmentName(segment, t)}
      </Text>
      <Text
        variant="measurementTiny"
        color={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {delta}
      </Text>
    </Touchable>
  );
}

interface SegmentChipsProps {
  segments: ComparedSegment[];
  focus: ComparedSegment | null;
  onPress: (segment: SegmentId) => void;
}

/** The delta of each sector or corner, in rows of equal length. */
export function SegmentChips({ segments, focus, onPress }: SegmentChipsProps): ReactElement {
  const rowCount = Math.ceil(segments.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(segments.length / rowCount);
  return (
    <View style={styles.grid}>
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {range(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((index) => {
            const segment = segments[index];
            return (
              <View key={index} style={styles.cell}>
                {segment && (
                  <SegmentChip segment={segment} isSelected={segment === focus} onPress={onPress} />
                )}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  cell: { flex: 1 },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
});
