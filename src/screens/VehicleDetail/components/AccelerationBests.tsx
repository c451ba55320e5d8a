import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Text } from '@/components/common/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { AccelerationBest } from '@/types/acceleration';

interface AccelerationBestsProps {
  vehicleId: string;
  bests: AccelerationBest[];
}

export function AccelerationBests({ vehicleId, bests }: AccelerationBestsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSeconds } = useFormatters();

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
      {bests.map(({ test, resultMs }) => (
        <SettingsRow
          key={test}
          label={t(`acceleration.test.${test}`)}
          accessory={<Text variant="measurement">{formatSeconds(resultMs)}</Text>}
        />
      ))}
    </ListCard>
  );
}
