import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padding, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of rows with a divider between each two. The rows bring their own padding. */
export function ListCard({ children, style }: Pick<CardProps, 'children' | 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.rowDivider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider({ style }: Pick<CardProps, 'style'>): ReactElement {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  padding: { padding: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.border },
  rowDivider: { marginHorizontal: SPACING.lg },
}));
