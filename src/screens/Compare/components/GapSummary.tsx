import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findGapSource } from '@/analysis/comparison/compareSegments';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { Comparison, SegmentId } from '@/types/comparison';

import { getLossColorName } from '../lapColors';

interface GapSummaryProps {
  comparison: Comparison;
  onFocus: (segment: SegmentId) => void;
}

function GapSourceLink({ comparison, onFocus }: GapSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = findGapSource(comparison);
  if (!source) return null;
  if (source.kind === 'unusableRange') {
    return (
      <Text variant="footnote" color="secondaryText" align="right" style={styles.flexible}>
        {t('compare.summary.mostInUnusable')}
      </Text>
    );
  }
  const minorityKey = comparison.gapMs > 0 ? 'biggestLoss' : 'biggestGain';
  const key = source.isMajority ? 'mostInTurn' : minorityKey;
  return (
    <Touchable
      testID="gapSource"
      onPress={() => onFocus(source.corner)}
      style={[styles.flexible, styles.link]}
    >
      <Text variant="footnoteStrong" color="accent" align="right" style={styles.linkText}>
        {t(`compare.summary.${key}`, { number: source.corner.index + 1 })}
      </Text>
      <ChevronRight size={16} color={colors.accent} />
    </Touchable>
  );
}

export function GapSummary({ comparison, onFocus }: GapSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const { gapMs } = comparison;
  return (
    <View style={styles.row}>
      <Text role="heading" variant="bodyStrong" style={styles.sentence}>
        {gapMs === 0 ? (
          t('compare.summary.equal')
        ) : (
          <Trans
            i18nKey={gapMs > 0 ? 'compare.summary.slower' : 'compare.summary.faster'}
            values={{ gap: formatSeconds(Math.abs(gapMs), 3) }}
            components={{
              gap: <Text variant="measurementSmall" color={getLossColorName(gapMs)} />,
            }}
          />
        )}
      </Text>
      <GapSourceLink comparison={comparison} onFocus={onFocus} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_TARGET },
  sentence: { maxWidth: '62%' },
  flexible: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: MIN_TOUCH_TARGET,
  },
  linkText: { flexShrink: 1 },
});
