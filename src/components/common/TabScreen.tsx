import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';

import { ScreenScrollView } from './ScreenScrollView';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /** Tinted icon buttons. */
  actions?: ReactNode;
  /** False when the children scroll and pad themselves. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  actions,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="largeTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - 2,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
