import { type ReactElement, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { FONTS, MAX_FONT_SCALE } from '@/constants/typography';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string;
  hint?: string;
  prefix?: string;
  suffix?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  hint,
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = errorMessage ?? hint;
  return (
    <View style={[styles.field, style]}>
      <Text variant="footnoteStrong" color="neutral">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {prefix ? <Text color="secondaryText">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS moves a multiline field above the keyboard only if the field does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <Text color="secondaryText">{suffix}</Text> : null}
      </View>
      {message ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="footnote"
          color={errorMessage ? 'danger' : 'secondaryText'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
