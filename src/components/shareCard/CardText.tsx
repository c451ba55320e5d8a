import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { SHARE_CARD_COLORS } from '@/constants/shareCardColors';
import { FONTS, NATURAL_LINE_HEIGHT_RATIO } from '@/constants/typography';

interface CardTextProps extends TextProps {
  variant: keyof typeof styles;
  /** Replaces the variant's font size. */
  size?: number;
}

/** One line by default. It ignores the system's font size, so that every phone makes the same card. */
export function CardText({ variant, size, style, ...textProps }: CardTextProps): ReactElement {
  const fontSize = size ?? styles[variant].fontSize;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles[variant],
        { fontSize, lineHeight: Math.round(fontSize * NATURAL_LINE_HEIGHT_RATIO) },
        style,
      ]}
      {...textProps}
    />
  );
}

const { text, secondaryText } = SHARE_CARD_COLORS;

const styles = {
  title: { fontFamily: FONTS.bold, fontSize: 36, letterSpacing: -0.7, color: text },
  detail: { fontFamily: FONTS.medium, fontSize: 17, color: secondaryText },
  signature: { fontFamily: FONTS.semiBold, fontSize: 18, color: text },
  caption: {
    fontFamily: FONTS.semiBold,
    fontSize: 14,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
    color: secondaryText,
  },
  value: { fontFamily: FONTS.measurement, fontSize: 42, color: text },
  unit: { fontFamily: FONTS.measurement, fontSize: 20, color: secondaryText },
} satisfies Record<string, TextStyle>;
