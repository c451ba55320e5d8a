import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { classifySectorDelta } from '@/analysis/scoring/lapStatistics';
import { Badge } from '@/components/common/Badge';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { RATING_TONES } from '@/constants/ratingTones';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import type { ScoredLap } from '@/types/analysis';

const MAX_SECTORS_PER_LINE = 5;
const LAP_NUMBER_WIDTH = 28;

interface LapTimeLineProps {
  lap: ScoredLap;
  /** The fastest valid lap of the same session. */
  bestLap: ScoredLap | null;
}

/** Returns the width that spreads `sectorCount` cells evenly over the fewest lines. */
export function getSectorCellWidth(sectorCount: number): DimensionValue {
  const lineCount = Math.ceil(sectorCount / MAX_SECTORS_PER_LINE);
  return `${Math.floor(1000 / Math.ceil(sectorCount / lineCount)) / 10}%`;
}

/** The lap's number, its time, and its delta to the best lap or its invalid reason. */
export function LapTimeLine({ lap, bestLap }: LapTimeLineProps): ReactElement {
  const { formatLapTime, formatNumber } = useFormatters();
  return (
    <View style={styles.line}>
      <Text variant="footnote" color="neutral" style={styles.number}>
        {formatNumber(lap.number)}
      </Text>
      <Text variant="measurement" color={lap.invalidReason ? 'neutral' : 'text'}>
        {formatLapTime(lap.timeMs)}
      </Text>
      <View style={styles.status}>
        <LapStatus lap={lap} bestLap={bestLap} />
      </View>
    </View>
  );
}

function SectorColumns({ texts }: { texts: string[] }): ReactElement {
  const width = getSectorCellWidth(texts.length);
  return (
    <View style={styles.sectorColumns}>
      {texts.map((text, sectorIndex) => (
        <Text
          key={sectorIndex}
          variant="measurementTiny"
          color="neutral"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
          style={{ width }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

export function SectorTimesLine({ lap }: Pick<LapTimeLineProps, 'lap'>): ReactElement {
  const { formatLapTime } = useFormatters();
  return <SectorColumns texts={lap.sectorTimesMs.map((timeMs) => formatLapTime(timeMs))} />;
}

/** The column headings of the `SectorTimesLine` of `lap`. */
export function SectorHeadings({ lap }: Pick<LapTimeLineProps, 'lap'>): ReactElement {
  const { t } = useTranslation();
  const names = lap.sectorTimesMs.map((_timeMs, index) =>
    t('sessions.sectorShort', { number: index + 1 }),
  );
  return (
    <View aria-hidden style={styles.headings}>
      <SectorColumns texts={names} />
    </View>
  );
}

function LapStatus({ lap, bestLap }: LapTimeLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDelta } = useFormatters();
  const { getInvalidReasonLabel } = useSessionLabels();
  if (lap.invalidReason) return <Badge label={getInvalidReasonLabel(lap.invalidReason)} />;
  if (!bestLap || lap.number === bestLap.number) {
    return <Badge tone="personalBest" label={t('sessions.laps.best')} />;
  }
  const deltaMs = lap.timeMs - bestLap.timeMs;
  return (
    <Text variant="measurementSmall" color={RATING_TONES[classifySectorDelta(deltaMs)]}>
      {formatDelta(deltaMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  number: { minWidth: LAP_NUMBER_WIDTH },
  status: { flex: 1, alignItems: 'flex-end', paddingLeft: SPACING.sm },
  // The last column's spare width extends into the row's padding.
  sectorColumns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: LAP_NUMBER_WIDTH,
    marginRight: -SPACING.sm,
  },
  headings: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
