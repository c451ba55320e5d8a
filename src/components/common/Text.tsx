import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
