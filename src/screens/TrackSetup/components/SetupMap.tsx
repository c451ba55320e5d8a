import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { moveStartLine, setSectorBoundaries } from '@/analysis/track/editLayout';
import {
  findNearestTrackDistance,
  getPointAtDistance,
  getTimingLineAtDistance,
} from '@/analysis/track/trackGeometry';
import { TrackMap } from '@/components/map/TrackMap';
import { createSectorScene, getAlternatingSectorColor } from '@/components/session/trackScene';
import { MAP_COLORS } from '@/constants/mapColors';
import type { TrackLayout } from '@/types/analysis';
import type { GeoPoint } from '@/types/geo';
import type { MapScene } from '@/types/map';

interface SetupMapProps {
  layout: TrackLayout;
  onChange: (layout: TrackLayout) => void;
}

/** The line at the start of sector `sectorIndex`, while it is dragged. Index 0 is the start line. */
interface LineDrag {
  sectorIndex: number;
  distanceM: number;
}

export function SetupMap({ layout, onChange }: SetupMapProps): ReactElement {
  const { t } = useTranslation();
  const [drag, setDrag] = useState<LineDrag | null>(null);
  const scene = useSetupScene(layout, drag);

  function handleDrag(id: string, position: GeoPoint, isFinal: boolean): void {
    const line = { sectorIndex: Number(id), distanceM: findNearestTrackDistance(layout, position) };
    setDrag(isFinal ? null : line);
    if (isFinal) onChange(applyLineDrag(layout, line));
  }

  return (
    <TrackMap
      isInScrollView
      scene={scene}
      accessibilityLabel={t('tracks.setup.mapLabel')}
      style={styles.map}
      onMarkerDrag={handleDrag}
    />
  );
}

function applyLineDrag(layout: TrackLayout, { sectorIndex, distanceM }: LineDrag): TrackLayout {
  if (sectorIndex === 0) return moveStartLine(layout, distanceM);
  return setSectorBoundaries(
    layout,
    layout.sectorBoundariesM.map((boundaryM, index) =>
      index === sectorIndex - 1 ? distanceM : boundaryM,
    ),
  );
}

/** A handle has its sector's index as its id. The layout itself changes only after the drag. */
function useSetupScene(layout: TrackLayout, drag: LineDrag | null): MapScene {
  const { t } = useTranslation();
  const sectorScene = useMemo(() => createSectorScene(layout, getAlternatingSectorColor), [layout]);
  return useMemo(() => {
    const distancesM = [0, ...layout.sectorBoundariesM].map((distanceM, sectorIndex) =>
      sectorIndex === drag?.sectorIndex ? drag.distanceM : distanceM,
    );
    return {
      ...sectorScene,
      timingLines: sectorScene.timingLines?.map((timingLine, sectorIndex) =>
        sectorIndex === drag?.sectorIndex
          ? { ...timingLine, line: getTimingLineAtDistance(layout, drag.distanceM) }
          : timingLine,
      ),
      markers: distancesM.map((distanceM, sectorIndex) => {
        const number = sectorIndex + 1;
        const isStart = sectorIndex === 0;
        return {
          id: String(sectorIndex),
          kind: 'handle',
          position: getPointAtDistance(layout, distanceM),
          color: isStart ? MAP_COLORS.green : MAP_COLORS.line,
          text: isStart ? t('tracks.setup.startHandle') : String(number),
          accessibilityLabel: isStart
            ? t('tracks.setup.startLine')
            : t('tracks.setup.boundaryHandle', { number }),
        };
      }),
    };
  }, [sectorScene, layout, drag, t]);
}

const styles = StyleSheet.create({
  map: { height: 300 },
});
