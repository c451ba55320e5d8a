import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';

const EXAMPLE_DISTANCE_M = 18;
const EXAMPLE_GAIN_MS = 410;

/** The caption of the illustration, in the form of a tip. */
export function ExampleTip(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDeltaSeconds } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">
          {t('account.welcome.exampleTip', { distance: formatDistance(EXAMPLE_DISTANCE_M) })}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {t('account.welcome.exampleTipDetail')}
        </Text>
      </View>
      <Badge tone="success" label={formatDeltaSeconds(-EXAMPLE_GAIN_MS, 2)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flexShrink: 1 },
});
