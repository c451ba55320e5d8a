import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { computeDistanceM } from '@/analysis/geo/localFrame';
import { findNearestTracePoint, getTracePointAtTime } from '@/analysis/trace/interpolateTrace';
import { createColorScale } from '@/components/map/colorScale';
import { ColorScaleLegend } from '@/components/map/ColorScaleLegend';
import { MapChip } from '@/components/map/MapChip';
import { createTracePolylines } from '@/components/map/tracePolylines';
import { TrackMap } from '@/components/map/TrackMap';
import { MAP_COLORS } from '@/constants/mapColors';
import { useFormatters } from '@/hooks/useFormatters';
import type { SessionTrace } from '@/hooks/useSessionTrace';
import { joinDetails } from '@/i18n/formatters';
import type { TrackLayout } from '@/types/analysis';
import type { Cursor } from '@/types/cursor';
import type { GeoPoint } from '@/types/geo';
import type { MapMarker, MapScene } from '@/types/map';
import type { MetricChannel } from '@/types/recording';

interface ReplayMapProps extends SessionTrace {
  layout: TrackLayout | undefined;
  channel: MetricChannel;
  cursor: Cursor;
  /** Undefined when the session has no laps. */
  onChooseLap: (() => void) | undefined;
}

export function ReplayMap({
  trace,
  lap,
  layout,
  channel,
  cursor,
  onChooseLap,
}: ReplayMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatLapTime } = useFormatters();
  const scale = useMemo(() => createColorScale(channel, trace[channel]), [channel, trace]);
  const scene = useMemo(
    (): MapScene => ({
      band: layout?.referencePath,
      polylines: createTracePolylines(trace, (index) => scale.getColor(trace[channel][index]!)),
      timingLines: layout && [{ id: 'start', kind: 'start', line: layout.startLine }],
    }),
    [layout, trace, channel, scale],
  );
  // A whole session also covers the paddock, and the camera must not move when the colours change.
  const focusPoints = useMemo(
    () =>
      (lap && layout?.referencePath) ??
      createTracePolylines(trace, () => MAP_COLORS.line).flatMap(({ points }) => points),
    [lap, layout, trace],
  );

  function listMarkers(elapsedMs: number): MapMarker[] {
    const { lat, lon } = getTracePointAtTime(trace, elapsedMs);
    return [
      {
        id: 'vehicle',
        kind: 'vehicle',
        position: { lat, lon },
        color: MAP_COLORS.marker,
        accessibilityLabel: t('replay.markerLabel'),
      },
    ];
  }

  function seekToPosition(position: GeoPoint, toleranceM: number): void {
    const point = findNearestTracePoint(trace, position);
    if (computeDistanceM(point, position) <= toleranceM) cursor.setState(point.elapsedMs);
  }

  const lapLabel = lap
    ? joinDetails([t('sessions.lap', { number: lap.number }), formatLapTime(lap.timeMs)])
    : t('replay.wholeSession');

  return (
    <TrackMap
      isInScrollView
      accessibilityLabel={t('replay.mapLabel')}
      style={styles.map}
      scene={scene}
      focusPoints={focusPoints}
      movingMarkers={{ cursor, getItems: listMarkers }}
      topLeft={onChooseLap && <MapChip icon={ChevronDown} label={lapLabel} onPress={onChooseLap} />}
      legend={<ColorScaleLegend scale={scale} channel={channel} />}
      onPress={seekToPosition}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 200 },
});
