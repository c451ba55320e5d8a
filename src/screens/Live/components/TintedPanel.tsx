import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface TintedPanelProps {
  /** The whole panel takes the colour, so that it reads from the corner of the eye. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TintedPanel({ tone, style, children }: TintedPanelProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Background`] : colors.card;
  return (
    <View style={[styles.panel, { backgroundColor }, style]}>
      <View
        style={[
          styles.border,
          tone && styles.tintedBorder,
          { borderColor: colors[tone ?? 'border'] },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    // Holds a two-line message, so that the layout stays still when the content changes.
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  border: { ...StyleSheet.absoluteFill, borderWidth: 1, borderRadius: RADIUS.md },
  tintedBorder: { opacity: 0.3 },
});
