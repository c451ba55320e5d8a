import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useTheme } from '@/hooks/useTheme';
import type { LapSide } from '@/types/comparison';

import { LAP_COLOR_NAMES } from '../lapColors';

export function SideBadge({ side }: { side: LapSide }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[LAP_COLOR_NAMES[side]] }]}>
      <Text variant="footnoteStrong" color="card" allowFontScaling={false}>
        {t(`compare.side.${side}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
});
