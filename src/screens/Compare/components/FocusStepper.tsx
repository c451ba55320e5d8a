import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { ComparedSegment, Comparison, SegmentId } from '@/types/comparison';

import { useSegmentExplanation } from '../hooks/useSegmentExplanation';
import { getLossColorName } from '../lapColors';
import { getSegmentName } from '../segmentNames';

interface FocusStepperProps {
  comparison: Comparison;
  focus: ComparedSegment;
  onFocus: (segment: SegmentId) => void;
}

/** Names and explains the focused segment. Stepping wraps around at the start line. */
export function FocusStepper({ comparison, focus, onFocus }: FocusStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeltaSeconds } = useFormatters();
  const explanation = useSegmentExplanation(comparison, focus);
  const { kind, index, deltaMs } = focus;
  const segmentCount = (kind === 'corner' ? comparison.corners : comparison.sectors).length;
  const corner = kind === 'corner' ? comparison.layout.corners[index] : undefined;

  function stepFocus(step: number): void {
    onFocus({ kind, index: (index + step + segmentCount) % segmentCount });
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon={ChevronLeft}
        label={t(`compare.focus.previous.${kind}`)}
        onPress={() => stepFocus(-1)}
      />
      <View aria-live="polite" style={styles.texts}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="bodyStrong">
            {corner
              ? t(`compare.turnTitle.${corner.direction}`, { number: corner.number })
              : getSegmentName(focus, t)}
          </Text>
          {deltaMs !== null && (
            <Text variant="measurementSmall" color={getLossColorName(deltaMs)}>
              {formatDeltaSeconds(deltaMs)}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="secondaryText" align="center">
          {explanation}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        label={t(`compare.focus.next.${kind}`)}
        onPress={() => stepFocus(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Tall enough for a sentence of two lines, so that stepping does not move the buttons.
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    padding: 0,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
