import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/services/sharing/accountFields';

interface CodeInputProps {
  code: string;
  errorMessage: string | undefined;
  onChange: (code: string) => void;
}

/** One box per digit, under a single invisible input that takes typing, pasting and autofill. */
export function CodeInput({ code, errorMessage, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="footnoteStrong" color="neutral">
        {t('account.code.label')}
      </Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(SIGN_IN_CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.nextBox,
                errorMessage !== undefined && styles.invalidBox,
              ]}
            >
              <Text variant="measurementLarge">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('account.code.label')}
          value={code}
          onChangeText={(text) => onChange(extractSignInCode(text, code))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage ? (
        <Text role="alert" variant="footnote" color="danger">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  nextBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  // iOS gives no touches, and so no paste menu, to a view with an opacity under 0.01.
  input: { opacity: 0.015, color: colors.card },
}));
