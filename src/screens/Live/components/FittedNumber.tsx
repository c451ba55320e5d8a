import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { ColorName } from '@/constants/colors';
import { createMeasurementStyle } from '@/constants/typography';
import { useViewRect } from '@/hooks/useViewRect';

/** Metrics of the measurement typeface, as fractions of the font size. */
const DIGIT_HEIGHT = 0.72;
const COMMA_DESCENT = 0.12;
const DIGIT_WIDTH = 0.53;
const DIGIT_CENTRE_FROM_LINE_TOP = 0.65;

interface FittedNumberProps {
  value: string;
  /** The size allows for this many digits, so that it does not change with the value. */
  digitCount: number;
  maxFontSize: number;
  color?: ColorName;
  accessibilityLabel?: string;
}

/** A number as large as the free space of its parent allows. */
export function FittedNumber({
  value,
  digitCount,
  maxFontSize,
  color,
  accessibilityLabel,
}: FittedNumberProps): ReactElement {
  const [rect, measuringProps] = useViewRect();
  const { width = 0, height = 0 } = rect ?? {};
  // A longer value has a separator, which is half as wide as a digit.
  const widthInDigits = Math.max(digitCount, value.length - 0.5);
  const descent = value.includes(',') ? COMMA_DESCENT : 0;
  const inkHeight = DIGIT_HEIGHT + descent;
  const fontSize = Math.floor(
    Math.min(maxFontSize, height / inkHeight, width / (widthInDigits * DIGIT_WIDTH)),
  );
  const top = height / 2 - fontSize * (DIGIT_CENTRE_FROM_LINE_TOP + descent / 2);

  return (
    <View {...measuringProps} style={[styles.box, { maxHeight: maxFontSize * inkHeight }]}>
      {fontSize > 0 && (
        <Text
          aria-label={accessibilityLabel}
          color={color}
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.number, createMeasurementStyle(fontSize), { top }]}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' },
  number: { position: 'absolute', left: 0, right: 0 },
});
