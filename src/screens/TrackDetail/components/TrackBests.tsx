import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Text } from '@/components/common/Text';
import { VEHICLE_ICONS } from '@/components/common/vehicleIcons';
import { useFormatters } from '@/hooks/useFormatters';
import type { PersonalBest } from '@/types/session';

interface TrackBestsProps {
  personalBests: PersonalBest[];
}

export function TrackBests({ personalBests }: TrackBestsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatLapTime } = useFormatters();
  return (
    <>
      <SectionHeader title={t('tracks.detail.personalBests')} />
      <ListCard>
        {personalBests.map(({ vehicleId, vehicleType, vehicleName, sessionId, ...best }) => (
          <SettingsRow
            key={vehicleId}
            icon={VEHICLE_ICONS[vehicleType]}
            label={vehicleName}
            description={formatDate(best.startedAtMs)}
            accessory={
              <Text variant="measurement" color="personalBest">
                {formatLapTime(best.timeMs)}
              </Text>
            }
            onPress={() => navigation.navigate('SessionDetail', { sessionId })}
          />
        ))}
      </ListCard>
    </>
  );
}
