import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

/** Makes the rows of a virtualised list look like one card. */
export const useListRowStyles = createStyleHook((colors) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  lastRow: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  selectedRow: { backgroundColor: colors.accentBackground },
}));
