import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { useListRowStyles } from '@/components/common/listRowStyles';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { LAP_SIDES, type LapOption, type LapPair, type LapSide } from '@/types/comparison';
import { getOtherSide } from '@/utils/lapPair';

import { SideBadge } from '../components/SideBadge';
import { getLossColorName } from '../lapColors';

interface LapOptionRowProps {
  option: LapOption;
  pair: LapPair<LapOption>;
  /** The side being chosen. */
  side: LapSide;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function LapOptionRow({
  option,
  pair,
  side,
  isFirst,
  isLast,
  onPress,
}: LapOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLapTime, formatDelta } = useFormatters();
  const { getInvalidReasonLabel } = useSessionLabels();
  const rowStyles = useListRowStyles();
  const { id, number, timeMs, invalidReason, isPersonalBest } = option;
  const currentSide = LAP_SIDES.find((candidate) => pair[candidate].id === id);
  const otherLap = pair[getOtherSide(side)];
  const gapMs = timeMs - otherLap.timeMs;
  return (
    <Touchable
      role="radio"
      aria-checked={currentSide === side}
      onPress={() => onPress()}
      style={[
        styles.row,
        rowStyles.row,
        isFirst && rowStyles.firstRow,
        isLast && rowStyles.lastRow,
        currentSide === side && rowStyles.selectedRow,
      ]}
    >
      <Text variant="footnote" color="neutral" style={styles.number}>
        {t('sessions.lap', { number })}
      </Text>
      <Text variant="measurementSmall" color={invalidReason ? 'neutral' : 'text'}>
        {formatLapTime(timeMs)}
      </Text>
      <View style={styles.badges}>
        {currentSide && <SideBadge side={currentSide} />}
        {isPersonalBest && (
          <Badge icon={Trophy} tone="personalBest" label={t('sessions.personalBestShort')} />
        )}
        {invalidReason && <Badge label={getInvalidReasonLabel(invalidReason)} />}
      </View>
      {id !== otherLap.id && (
        <Text
          variant="measurementSmall"
          color={invalidReason ? 'neutral' : getLossColorName(gapMs)}
        >
          {formatDelta(gapMs)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  number: { minWidth: 46 },
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
