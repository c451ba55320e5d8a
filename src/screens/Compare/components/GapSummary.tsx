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

function GapSentence({ gapMs }: Pick<Comparison, 'gapMs'>): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  return (
    <Text role="heading" variant="bodyStrong">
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
  );
}

/** The gap's source stands beside the gap, or under it where the two do not fit on one line. */
export function GapSummary({ comparison, onFocus }: GapSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { gapMs } = comparison;
  const source = findGapSource(comparison);

  if (!source || source.kind === 'unusableRange') {
    return (
      <View style={styles.row}>
        <View style={styles.texts}>
          <GapSentence gapMs={gapMs} />
          {source && (
            <Text variant="footnote" color="secondaryText">
              {t('compare.summary.mostInUnusable')}
            </Text>
          )}
        </View>
      </View>
    );
  }
  const minorityKey = gapMs > 0 ? 'biggestLoss' : 'biggestGain';
  const key = source.isMajority ? 'mostInTurn' : minorityKey;
  return (
    <Touchable onPress={() => onFocus(source.corner)} style={styles.row}>
      <View style={styles.texts}>
        <GapSentence gapMs={gapMs} />
        <Text testID="gapSource" variant="footnoteStrong" color="accent">
          {t(`compare.summary.${key}`, { number: source.corner.index + 1 })}
        </Text>
      </View>
      <ChevronRight size={16} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
