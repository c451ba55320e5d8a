import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleFileError } from '@/formats/sampleFile';
import { SessionError } from '@/services/sessions/sessionError';
import type { InvalidReason } from '@/types/analysis';
import type { TrackIdentity } from '@/types/session';

export interface SessionLabels {
  /** The track's name, its default name, or the label of a session without a track. */
  getTrackName(track: Pick<TrackIdentity, 'name' | 'number'> | null | undefined): string;
  getInvalidReasonLabel(reason: InvalidReason): string;
  /** The message of a `SessionError` or a `SampleFileError`; undefined for any other error. */
  getSessionErrorMessage(error: Error): string | undefined;
}

export function useSessionLabels(): SessionLabels {
  const { t } = useTranslation();
  return useMemo<SessionLabels>(
    () => ({
      getTrackName(track) {
        if (!track) return t('sessions.noTrack');
        if (track.name !== '') return track.name;
        const { number } = track;
        return number === 0 ? t('tracks.unnamed') : t('tracks.defaultName', { number });
      },
      getInvalidReasonLabel: (reason) => t(`sessions.invalidReason.${reason}`),
      getSessionErrorMessage(error) {
        if (error instanceof SessionError) return t(`sessions.error.${error.code}`);
        if (error instanceof SampleFileError) return t(`sessions.fileFault.${error.code}`);
        return undefined;
      },
    }),
    [t],
  );
}
