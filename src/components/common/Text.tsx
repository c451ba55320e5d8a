import type { ReactElement } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  MAX_FONT_SCALE,
  NATURAL_LINE_HEIGHT_RATIO,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { createStyleHook } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/**
 * iOS does not scale a line height when it fits a text. Where rounding makes the frame a fraction
 * lower than that height, no font size fits and the text is drawn at 4 pt.
 */
function convertLineHeightToPadding(style: StyleProp<TextStyle>): TextStyle {
  const { lineHeight = 0, ...otherStyles } = StyleSheet.flatten(style);
  const leading = lineHeight - (otherStyles.fontSize ?? 0) * NATURAL_LINE_HEIGHT_RATIO;
  return { paddingVertical: Math.max(0, leading / 2), ...otherStyles };
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const textStyle = [
    variantStyles[variant],
    colorStyles[color],
    align && alignStyles[align],
    style,
  ];
  const isFittedOnIos = textProps.adjustsFontSizeToFit && Platform.OS === 'ios';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={isFittedOnIos ? convertLineHeightToPadding(textStyle) : textStyle}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createStyleHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
