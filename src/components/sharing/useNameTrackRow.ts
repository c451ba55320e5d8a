import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionScoring } from '@/services/sessions/sessionScoring';

import type { SettingsRow } from '../common/SettingsRow';

export type NameTrackRow = ComponentProps<typeof SettingsRow>;

/** The row that offers to name a track before others see it. Null unless it is own and unnamed. */
export function useNameTrackRow({ session, track }: SessionScoring): NameTrackRow | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (session.source !== 'own' || track?.name !== '') return null;
  return {
    icon: MapPin,
    label: t('tracks.nameTrack'),
    onPress: () => navigation.navigate('TrackSetup', { trackId: track.id, sessionId: session.id }),
  };
}
