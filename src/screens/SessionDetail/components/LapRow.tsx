import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { LapTimeLine, SectorTimesLine } from '@/components/session/LapTimes';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';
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
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        isSelected && styles.selectedRow,
      ]}
    >
      <Touchable aria-selected={isSelected} onPress={() => onSelect(lap.id)} style={styles.times}>
        <LapTimeLine lap={lap} bestLap={bestLap} />
        {!details && <SectorTimesLine lap={lap} />}
      </Touchable>
      {details}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  lastRow: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  selectedRow: { backgroundColor: colors.accentBackground },
  times: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
}));
