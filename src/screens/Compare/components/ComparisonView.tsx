import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { isInRange } from '@/analysis/comparison/compareSegments';
import { SPACING } from '@/constants/layout';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { Comparison, SegmentId } from '@/types/comparison';
import type { MetricChannel } from '@/types/recording';
import { clampValue } from '@/utils/math';

import { useLinkedCursor } from '../hooks/useLinkedCursor';
import type { MapMode } from '../scene/compareScene';
import { listDrivingEvents } from '../scene/drivingEvents';
import { CompareCharts } from './CompareCharts';
import { CompareLayout } from './CompareLayout';
import { CompareMap } from './CompareMap';
import { ComparisonDetails } from './ComparisonDetails';
import { DataNotices } from './DataNotices';
import { FocusStepper } from './FocusStepper';
import { GapSummary } from './GapSummary';
import { PlaybackBar } from './PlaybackBar';
import { SegmentChips } from './SegmentChips';

/** Fractions of the screen's height, chosen so that the map and both charts fit on it together. */
const MAP_HEIGHT_FRACTION = 0.27;
const CHART_HEIGHT_FRACTIONS = { portrait: 0.118, landscape: 0.235 };
const MIN_MAP_HEIGHT = 200;
const CHART_HEIGHT_LIMITS = [76, 160] as const;
const DEFAULT_MAP_MODES: Record<'lap' | 'focus', MapMode> = { lap: 'faster', focus: 'lines' };

interface ComparisonViewProps {
  comparison: Comparison;
  selectors: ReactNode;
  focusId: SegmentId | null;
  onFocus: (segment: SegmentId | null) => void;
}

export function ComparisonView({
  comparison,
  selectors,
  focusId,
  onFocus,
}: ComparisonViewProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { height } = useWindowDimensions();
  const siblings = focusId?.kind === 'corner' ? comparison.corners : comparison.sectors;
  const focus = (focusId && siblings[focusId.index]) ?? null;
  const { startM = 0, endM = comparison.layout.lengthM } = focus?.range ?? {};
  const range = useMemo(() => ({ startM, endM }), [startM, endM]);
  const events = useMemo(() => listDrivingEvents(comparison, focus), [comparison, focus]);
  const linkedCursor = useLinkedCursor(comparison.traces, range);
  const { playback, positions, closePlayback } = linkedCursor;
  // Held here, because a rotation mounts the map and the charts again.
  const [channel, setChannel] = useState<MetricChannel>('speedKmh');
  const [mapModes, setMapModes] = useState(DEFAULT_MAP_MODES);
  const mapView = focus ? 'focus' : 'lap';
  const sharedProps = { comparison, range, events, linkedCursor };
  const chartHeight = height * CHART_HEIGHT_FRACTIONS[isLandscape ? 'landscape' : 'portrait'];

  return (
    <CompareLayout
      isLandscape={isLandscape}
      scrollKey={`${startM}:${endM}`}
      selectors={selectors}
      summary={!focus && <GapSummary comparison={comparison} onFocus={onFocus} />}
      map={
        <CompareMap
          {...sharedProps}
          isFocused={focus !== null}
          mode={mapModes[mapView]}
          onModeChange={(mode) => setMapModes({ ...mapModes, [mapView]: mode })}
          isInScrollView={!isLandscape && !focus}
          style={
            isLandscape
              ? { flex: 1 }
              : {
                  height: Math.max(MIN_MAP_HEIGHT, Math.round(height * MAP_HEIGHT_FRACTION)),
                  marginTop: focus ? SPACING.sm : 0,
                }
          }
          onPressOutsideRange={(distanceM) =>
            onFocus(siblings.find((segment) => isInRange(segment.range, distanceM)) ?? focus)
          }
          onClearFocus={() => onFocus(null)}
        />
      }
      navigator={
        focus ? (
          <FocusStepper comparison={comparison} focus={focus} onFocus={onFocus} />
        ) : (
          <SegmentChips segments={comparison.sectors} focus={null} onPress={onFocus} />
        )
      }
      charts={
        <>
          <CompareCharts
            {...sharedProps}
            focus={focus}
            channel={channel}
            onChannelChange={setChannel}
            chartHeight={Math.round(clampValue(chartHeight, ...CHART_HEIGHT_LIMITS))}
          />
          <DataNotices comparison={comparison} range={range} />
        </>
      }
      details={<ComparisonDetails comparison={comparison} focus={focus} onFocus={onFocus} />}
      playbackBar={
        playback && (
          <PlaybackBar playback={playback} positions={positions} onClose={closePlayback} />
        )
      }
    />
  );
}
