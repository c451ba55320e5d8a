import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import type { PersonalBest } from '@/types/session';

import { ListCard } from '../common/Card';
import { SettingsRow } from '../common/SettingsRow';
import { Text } from '../common/Text';
import { TrackThumbnail } from '../map/TrackThumbnail';

interface PersonalBestListProps {
  personalBests: PersonalBest[];
  getDescription: (personalBest: PersonalBest) => string;
}

/** Each row opens the session that set the time. */
export function PersonalBestList({
  personalBests,
  getDescription,
}: PersonalBestListProps): ReactElement {
  const navigation = useNavigation();
  const { formatLapTime } = useFormatters();
  const { getTrackName } = useSessionLabels();
  return (
    <ListCard>
      {personalBests.map((personalBest) => (
        <SettingsRow
          key={personalBest.sessionId}
          leading={<TrackThumbnail outline={personalBest.track.outline} size={44} />}
          label={getTrackName(personalBest.track)}
          description={getDescription(personalBest)}
          accessory={<Text variant="measurement">{formatLapTime(personalBest.timeMs)}</Text>}
          hasChevron={false}
          onPress={() =>
            navigation.navigate('SessionDetail', { sessionId: personalBest.sessionId })
          }
        />
      ))}
    </ListCard>
  );
}
