import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted message within a screen. */
export function Notice({
  icon: Icon,
  tone = 'accent',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Background`] }]}
    >
      <Icon size={20} color={colors[tone]} />
      <View style={styles.texts}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="footnote">{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={tone === 'neutral' ? 'accent' : tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', marginBottom: -SPACING.sm },
});
