import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { isInRange } from '@/analysis/comparison/compareSegments';
import { computeDistanceM } from '@/analysis/geo/localFrame';
import { findNearestTrackDistance, getPointAtDistance } from '@/analysis/track/trackGeometry';
import { MapChip } from '@/components/map/MapChip';
import { TrackMap } from '@/components/map/TrackMap';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { LapTrace, TracePoint, TrackRange } from '@/types/analysis';
import type { Comparison } from '@/types/comparison';
import type { GeoPoint } from '@/types/geo';
import type { MapMarker } from '@/types/map';

import type { LinkedCursor } from '../hooks/useLinkedCursor';
import { DRAWING_ORDER, LAP_MAP_COLORS } from '../lapColors';
import {
  createCompareScene,
  createTrackScene,
  getFocusPath,
  type MapMode,
} from '../scene/compareScene';
import type { DrivingEvent } from '../scene/drivingEvents';
import { MapModeLegend } from './MapModeLegend';

/** At any zoom, a tap on the track's surface counts as a tap on the track. */
const MIN_TAP_TOLERANCE_M = 8;

interface CompareMapProps {
  comparison: Comparison;
  range: TrackRange;
  isFocused: boolean;
  mode: MapMode;
  events: DrivingEvent[];
  linkedCursor: LinkedCursor;
  isInScrollView: boolean;
  style: StyleProp<ViewStyle>;
  onPressOutsideRange: (distanceM: number) => void;
  onClearFocus: () => void;
  onModeChange: (mode: MapMode) => void;
}

export function CompareMap({
  comparison,
  range,
  isFocused,
  mode,
  events,
  linkedCursor,
  isInScrollView,
  style,
  onPressOutsideRange,
  onClearFocus,
  onModeChange,
}: CompareMapProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isLandscape = useIsLandscape();
  const { layout, traces } = comparison;
  const { positions, playback, seekToDistance, openPlayback } = linkedCursor;
  const trackScene = useMemo(() => createTrackScene(layout), [layout]);
  const scene = useMemo(
    () => createCompareScene(comparison, { trackScene, range, mode, events }, t),
    [comparison, trackScene, range, mode, events, t],
  );
  const focusPoints = useMemo(() => getFocusPath(layout, range, events), [layout, range, events]);

  function getMarkers(cursorValue: number): MapMarker[] {
    const points = positions.getPoints(cursorValue);
    return DRAWING_ORDER.filter((side) => !isInGpsGap(traces[side], points[side])).map((side) => {
      const text = t(`compare.side.${side}`);
      return {
        id: `vehicle:${side}`,
        // At one distance the two all but coincide, so A is a dot that B surrounds.
        kind: playback || side === 'b' ? 'vehicle' : 'dot',
        position: points[side],
        color: LAP_MAP_COLORS[side],
        text: playback ? text : undefined,
        accessibilityLabel: t('compare.map.position', { side: text }),
      };
    });
  }

  function handlePress(position: GeoPoint, toleranceM: number): void {
    const distanceM = findNearestTrackDistance(layout, position);
    const offsetM = computeDistanceM(position, getPointAtDistance(layout, distanceM));
    if (offsetM > Math.max(toleranceM, MIN_TAP_TOLERANCE_M)) return;
    if (isInRange(range, distanceM)) seekToDistance(distanceM);
    else onPressOutsideRange(distanceM);
  }

  const controls = (isFocused || !playback) && (
    <View style={styles.controls}>
      {isFocused && (
        <MapChip icon={Minimize2} label={t('compare.map.wholeLap')} onPress={onClearFocus} />
      )}
      {!playback && (
        <MapChip
          icon={Play}
          label={t('chart.play')}
          isIconOnly={isFocused || isNarrow || isLandscape}
          onPress={openPlayback}
        />
      )}
    </View>
  );

  return (
    <TrackMap
      scene={scene}
      accessibilityLabel={t('compare.map.label')}
      style={style}
      focusPoints={focusPoints}
      movingMarkers={{ cursor: positions.cursor, getItems: getMarkers }}
      isInScrollView={isInScrollView}
      topLeft={controls}
      legend={<MapModeLegend mode={mode} onChange={onModeChange} />}
      onPress={handlePress}
    />
  );
}

function isInGpsGap({ unusableRanges }: LapTrace, { elapsedMs }: TracePoint): boolean {
  return unusableRanges.some(
    ({ reason, startMs, endMs }) => reason === 'gpsGap' && elapsedMs > startMs && elapsedMs < endMs,
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: 10 },
});
