import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { LAP_SIDES } from '@/types/comparison';

import type { TableRow } from '../hooks/useTableRows';
import { getLossColorName, LAP_COLOR_NAMES } from '../lapColors';

/** A time with minutes needs smaller figures to keep its columns apart. */
const MAX_FULL_SIZE_LENGTH = 7;
const CELL_PROPS = { align: 'right', maxFontSizeMultiplier: 1.15 } as const;

interface ComparisonTableProps {
  title: string;
  rows: TableRow[];
  /** Makes the title a button. */
  onPress?: () => void;
}

function ValueRow({ row }: { row: TableRow }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, values, difference, loss } = row;
  const isLong = [values.a, values.b, difference].some(
    (text) => text.length > MAX_FULL_SIZE_LENGTH,
  );
  const variant = isLong ? 'measurementTiny' : 'measurementSmall';
  return (
    <View
      accessible
      role="row"
      aria-label={t('compare.table.rowLabel', { name, ...values, difference })}
      style={[styles.row, styles.valueRow]}
    >
      <Text variant="footnote" style={styles.name}>
        {name}
      </Text>
      {LAP_SIDES.map((side) => (
        <Text
          key={side}
          {...CELL_PROPS}
          variant={variant}
          color={LAP_COLOR_NAMES[side]}
          style={styles.cell}
        >
          {values[side]}
        </Text>
      ))}
      <Text
        {...CELL_PROPS}
        variant={variant}
        color={loss === null ? 'text' : getLossColorName(loss)}
        style={styles.cell}
      >
        {difference}
      </Text>
    </View>
  );
}

export function ComparisonTable({ title, rows, onPress }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const columnTitles = [t('compare.side.a'), t('compare.side.b'), t('sessions.sector.difference')];
  const titleText = (
    <Text variant="bodyStrong" style={styles.title}>
      {title}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={styles.titleCell}>
            {titleText}
            <ChevronRight size={16} color={colors.accent} />
          </Touchable>
        ) : (
          <View style={styles.titleCell}>{titleText}</View>
        )}
        {columnTitles.map((columnTitle) => (
          <Text
            key={columnTitle}
            {...CELL_PROPS}
            variant="caption"
            color="secondaryText"
            style={styles.cell}
          >
            {columnTitle}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <ValueRow key={row.name} row={row} />
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: 0, paddingHorizontal: SPACING.md, paddingBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  valueRow: { paddingVertical: 7, borderTopWidth: 1, borderTopColor: colors.border },
  titleCell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_TARGET,
  },
  title: { flexShrink: 1, paddingVertical: SPACING.xs },
  name: { flex: 1 },
  cell: { minWidth: '21%', paddingLeft: 6 },
}));
