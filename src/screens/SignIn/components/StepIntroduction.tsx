import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';

interface StepIntroductionProps {
  icon: LucideIcon;
  heading: string;
  message: string;
}

/** Compact, so that the field under it stays above the keyboard on a small phone. */
export function StepIntroduction({ icon, heading, message }: StepIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <View style={styles.headingRow}>
        <IconTile icon={icon} size={44} />
        <Text role="heading" variant="title" style={styles.heading}>
          {heading}
        </Text>
      </View>
      <Text color="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.md, paddingVertical: SPACING.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
});
