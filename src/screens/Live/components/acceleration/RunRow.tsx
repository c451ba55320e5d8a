import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { AccelerationRunSummary } from '@/types/acceleration';

interface RunRowProps {
  run: AccelerationRunSummary;
  isBest: boolean;
  onPress: () => void;
}

export function RunRow({ run, isBest, onPress }: RunRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime, formatSeconds } = useFormatters();
  const validColor: ColorName = isBest ? 'personalBest' : 'text';

  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.dateRow}>
          <Text>{formatDateTime(run.createdAtMs)}</Text>
          {run.invalidReason && (
            <Badge label={t(`acceleration.invalidReason.${run.invalidReason}`)} />
          )}
        </View>
        {run.note !== '' && (
          <Text variant="footnote" color="secondaryText" numberOfLines={2}>
            {run.note}
          </Text>
        )}
      </View>
      {isBest && <Trophy size={16} color={colors.personalBest} />}
      <Text variant="measurement" color={run.invalidReason ? 'secondaryText' : validColor}>
        {formatSeconds(run.resultMs)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
