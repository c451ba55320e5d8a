import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Stat } from '@/components/common/Stat';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { AccelerationBest } from '@/types/acceleration';

interface AccelerationBestsProps {
  vehicleId: string;
  bests: AccelerationBest[];
}

export function AccelerationBests({ vehicleId, bests }: AccelerationBestsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const columnCount = useIsNarrow() ? 2 : 3;

  function openAccelerationTests(): void {
    const params = { mode: 'acceleration', vehicleId } as const;
    navigation.navigate('Tabs', { screen: 'Live', params }, { pop: true });
  }

  return (
    <ListCard>
      <SettingsRow
        icon={Timer}
        label={t('garage.detail.accelerationTests')}
        onPress={openAccelerationTests}
      />
      {bests.length > 0 && (
        <View style={styles.grid}>
          {bests.map(({ test, resultMs }) => (
            <View key={test} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
              <Stat
                label={t(`acceleration.test.${test}`)}
                value={formatNumber(resultMs / 1000, 2)}
                unit={t('acceleration.secondsUnit')}
              />
            </View>
          ))}
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, padding: SPACING.lg },
});
