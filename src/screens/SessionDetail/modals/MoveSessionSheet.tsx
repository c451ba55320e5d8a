import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { QueryView } from '@/components/common/QueryView';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { TrackThumbnail } from '@/components/map/TrackThumbnail';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useSessionOverview } from '@/hooks/useSessionOverview';
import { useTheme } from '@/hooks/useTheme';
import { moveSessionToTrack } from '@/services/sessions/editSession';
import { showToast } from '@/stores/toastStore';
import type { Session } from '@/types/session';

const THUMBNAIL_SIZE = 40;

interface MoveSessionSheetProps {
  session: Session;
  onClose: () => void;
}

export function MoveSessionSheet({ session, onClose }: MoveSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTrackLength } = useFormatters();
  const { getTrackName, getSessionErrorMessage } = useSessionLabels();
  const overviewQuery = useSessionOverview();
  const move = useAction(
    (context, trackId: string | null) =>
      moveSessionToTrack(context, session.id, trackId).finally(onClose),
    {
      getErrorMessage: getSessionErrorMessage,
      onSuccess: () => showToast({ message: t('sessions.move.done'), tone: 'success' }),
    },
  );

  function getRowProps(trackId: string | null): Partial<ComponentProps<typeof SettingsRow>> {
    return {
      hasChevron: false,
      isDisabled: move.isPending,
      accessory: move.isPending && move.variables === trackId && (
        <ActivityIndicator aria-label={t('sessions.move.progress')} color={colors.accent} />
      ),
      onPress: () => move.mutate(trackId),
    };
  }

  return (
    <Sheet
      isVisible
      title={t('sessions.menu.moveToTrack')}
      subtitle={t('sessions.move.subtitle')}
      onClose={onClose}
    >
      <QueryView query={overviewQuery}>
        {({ tracks }) => (
          <ListCard>
            {tracks
              .filter((track) => track.id !== session.trackId)
              .map((track) => (
                <SettingsRow
                  key={track.id}
                  {...getRowProps(track.id)}
                  leading={<TrackThumbnail outline={track.outline} size={THUMBNAIL_SIZE} />}
                  label={getTrackName(track)}
                  description={formatTrackLength(track.lengthM)}
                />
              ))}
            <SettingsRow
              {...getRowProps(null)}
              leading={<IconTile icon={Plus} size={THUMBNAIL_SIZE} />}
              label={t('sessions.move.newTrack')}
              description={t('sessions.move.newTrackDescription')}
            />
          </ListCard>
        )}
      </QueryView>
    </Sheet>
  );
}
