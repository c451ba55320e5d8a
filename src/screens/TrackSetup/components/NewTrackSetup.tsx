import MapPin from 'lucide-react-native/icons/map-pin';
import RouteOff from 'lucide-react-native/icons/route-off';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { screenStyles } from '@/components/common/ScreenScrollView';
import { StackScreen } from '@/components/common/StackScreen';
import { TrackMap } from '@/components/map/TrackMap';
import { createRouteScene } from '@/components/session/trackScene';
import { useAction } from '@/hooks/useAction';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { saveNewTrackSetup } from '@/services/sessions/editTrack';
import { createLayoutAtPoint } from '@/services/sessions/layoutDrafts';
import type { GeoPoint } from '@/types/geo';
import type { MapScene } from '@/types/map';
import type { Session } from '@/types/session';

import { SetupEditor } from './SetupEditor';

interface NewTrackSetupProps {
  session: Session;
}

/** Lets the user place a start line on a session without a track, then edit the new track. */
export function NewTrackSetup({ session }: NewTrackSetupProps): ReactElement {
  const { t } = useTranslation();
  const { getSessionErrorMessage } = useSessionLabels();
  const placement = useAction(
    (context, point: GeoPoint) => createLayoutAtPoint(context, session, point),
    { getErrorMessage: getSessionErrorMessage },
  );
  const { line, layout } = placement.data ?? {};
  const scene = useMemo<MapScene>(
    () => ({
      ...createRouteScene(session.routeOutline),
      timingLines: line ? [{ id: 'start', line, kind: 'start' }] : [],
    }),
    [session.routeOutline, line],
  );

  if (layout) {
    return (
      <SetupEditor
        track={null}
        initialLayout={layout}
        previewSession={session}
        sessionCount={1}
        writeSetup={(context, setup) => saveNewTrackSetup(context, session.id, setup)}
      />
    );
  }
  return (
    <StackScreen title={t('tracks.setup.title')} isScrollable={false}>
      <View style={screenStyles.content}>
        <TrackMap
          scene={scene}
          accessibilityLabel={t('sessions.detail.routeLabel')}
          style={styles.map}
          onPress={(point) => placement.mutate(point)}
        />
        {placement.isSuccess ? (
          <Notice
            icon={RouteOff}
            tone="warning"
            title={t('tracks.setup.placeFailedTitle')}
            message={t('tracks.setup.placeFailedMessage')}
          />
        ) : (
          <Notice
            icon={MapPin}
            title={t('tracks.setup.placeTitle')}
            message={t('tracks.setup.placeMessage')}
          />
        )}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
