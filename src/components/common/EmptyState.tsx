import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { Button } from './Button';
import { CircuitIllustration } from './CircuitIllustration';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateAction {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: LucideIcon;
  /** Without a tone the icon stands on the drawing of a circuit; with one, on a tile. */
  tone?: Tone;
  /** Replaces the icon and its drawing. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

/** Fills the free height of its parent, and centres itself there. */
export function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  // In landscape the height is needed for the message and its actions.
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      {!isLandscape && (
        <View style={styles.illustration}>
          {illustration ??
            (tone ? (
              <IconTile icon={icon} tone={tone} size={72} />
            ) : (
              <CircuitIllustration icon={icon} />
            ))}
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text
        color="secondaryText"
        align="center"
        style={isLandscape ? styles.landscapeMessage : styles.message}
      >
        {message}
      </Text>
      {(action ?? secondaryAction) && (
        <View style={[styles.actions, isLandscape && styles.landscapeActions]}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  illustration: { marginBottom: SPACING.md },
  message: { maxWidth: 320 },
  actions: { minWidth: 232, gap: SPACING.xs, marginTop: SPACING.lg },
  landscapeContainer: { paddingVertical: 0 },
  landscapeMessage: { maxWidth: 480 },
  landscapeActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
