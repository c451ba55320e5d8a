import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { ACCELERATION_TESTS, type AccelerationTest } from '@/types/acceleration';

interface TestSelectorProps {
  test: AccelerationTest;
  onChange: (test: AccelerationTest) => void;
}

export function TestSelector({ test, onChange }: TestSelectorProps): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);

  function revealSelectedChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ x: Math.max(0, layout.x - layout.width * 2), animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {ACCELERATION_TESTS.map((value) => (
        <View key={value} onLayout={value === test ? revealSelectedChip : undefined}>
          <Chip
            label={t(`acceleration.test.${value}`)}
            isSelected={value === test}
            onPress={() => onChange(value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: -SPACING.sm, marginBottom: SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
