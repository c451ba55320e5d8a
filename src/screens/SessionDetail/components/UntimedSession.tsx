import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { TrackMap } from '@/components/map/TrackMap';
import { createRouteScene, TRACK_MAP_STYLE } from '@/components/session/trackScene';
import type { SessionScoring } from '@/services/sessions/sessionScoring';

import { useSampleFileFault } from '../hooks/useSampleFileFault';
import { SessionActions } from './SessionActions';
import { SessionFooter } from './SessionFooter';
import { SourceNotices, TrackNotice } from './SessionNotices';

interface UntimedSessionProps {
  scoring: SessionScoring;
  onEditNote: () => void;
}

/** A session without laps. */
export function UntimedSession({ scoring, onEditNote }: UntimedSessionProps): ReactElement {
  const { t } = useTranslation();
  const { session, track } = scoring;
  const fileFault = useSampleFileFault(session);
  const outline = track?.outline ?? session.routeOutline;
  const scene = useMemo(() => createRouteScene(outline), [outline]);
  return (
    <ScreenScrollView>
      <SourceNotices scoring={scoring} fileFault={fileFault} />
      <TrackNotice scoring={scoring} fileFault={fileFault} />
      {outline.length > 1 && (
        <TrackMap
          isInScrollView
          scene={scene}
          accessibilityLabel={t('sessions.detail.routeLabel')}
          style={TRACK_MAP_STYLE}
        />
      )}
      <SessionActions scoring={scoring} isDisabled={fileFault !== null} />
      <SessionFooter session={session} onEditNote={onEditNote} />
    </ScreenScrollView>
  );
}
