import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListRowStyles } from '@/components/common/listRowStyles';
import { Touchable } from '@/components/common/Touchable';
import { LapTimeLine, SectorHeadings, SectorTimesLine } from '@/components/session/LapTimes';
import { SPACING } from '@/constants/layout';
import type { Lap } from '@/types/session';

interface LapRowProps {
  lap: Lap;
  bestLap: Lap | null;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  /** Replaces the line of sector times. */
  details?: ReactNode;
  onSelect: (lapId: string) => void;
}

/** The rows of the virtualised table draw its card between them. */
export const LapRow = memo(function LapRow({
  lap,
  bestLap,
  isFirst,
  isLast,
  isSelected,
  details,
  onSelect,
}: LapRowProps): ReactElement {
  const rowStyles = useListRowStyles();
  return (
    <>
      {isFirst && (
        <View style={[rowStyles.row, rowStyles.firstRow]}>
          <SectorHeadings lap={lap} />
        </View>
      )}
      <View
        style={[rowStyles.row, isLast && rowStyles.lastRow, isSelected && rowStyles.selectedRow]}
      >
        <Touchable aria-selected={isSelected} onPress={() => onSelect(lap.id)} style={styles.times}>
          <LapTimeLine lap={lap} bestLap={bestLap} />
          {!details && <SectorTimesLine lap={lap} />}
        </Touchable>
        {details}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  times: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
