import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { computeDistanceM } from '@/analysis/geo/localFrame';
import { classifySectorDelta } from '@/analysis/scoring/lapStatistics';
import {
  findNearestTrackDistance,
  findSectorIndex,
  getPointAtDistance,
} from '@/analysis/track/trackGeometry';
import { MapChip } from '@/components/map/MapChip';
import { TrackMap } from '@/components/map/TrackMap';
import {
  createSectorScene,
  createTurnLabels,
  listSectorAnchors,
  TRACK_MAP_STYLE,
} from '@/components/session/trackScene';
import { MAP_COLORS } from '@/constants/mapColors';
import { useFormatters } from '@/hooks/useFormatters';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { TrackLayout } from '@/types/analysis';
import type { GeoPoint } from '@/types/geo';
import type { MapScene } from '@/types/map';
import type { Lap } from '@/types/session';

import { getSectorDeltaMs } from '../lapSelection';

/** The labels of more sectors need free space above and below the track. */
const MAX_REGULAR_SECTOR_COUNT = 6;
const TALL_MAP_STYLE = { height: 340 };
/** Room for a sector's label between the track and the map's edge. */
const LABEL_PADDING_PT = 36;

interface SectorMapProps {
  scoring: SessionScoring;
  layout: TrackLayout;
  lap: Lap;
  /** Names `lap` and its reference. */
  caption: string;
  onCaptionPress: () => void;
  onSectorPress: (sectorIndex: number) => void;
}

export function SectorMap({
  scoring,
  layout,
  lap,
  caption,
  onCaptionPress,
  onSectorPress,
}: SectorMapProps): ReactElement {
  const { t } = useTranslation();
  const scene = useSectorScene(scoring, layout, lap);

  function handleMapPress(position: GeoPoint, toleranceM: number): void {
    const distanceM = findNearestTrackDistance(layout, position);
    if (computeDistanceM(position, getPointAtDistance(layout, distanceM)) <= toleranceM) {
      onSectorPress(findSectorIndex(layout, distanceM));
    }
  }

  return (
    <TrackMap
      isInScrollView
      scene={scene}
      paddingPt={LABEL_PADDING_PT}
      accessibilityLabel={t('sessions.detail.mapLabel', { number: lap.number })}
      style={lap.sectorTimesMs.length > MAX_REGULAR_SECTOR_COUNT ? TALL_MAP_STYLE : TRACK_MAP_STYLE}
      legend={<MapChip icon={ChevronsUpDown} label={caption} onPress={onCaptionPress} />}
      onPress={handleMapPress}
      onLabelPress={(id) => onSectorPress(Number(id))}
    />
  );
}

/** A sector's label has its index as its id. Only the turns that a tip names are numbered. */
function useSectorScene(scoring: SessionScoring, layout: TrackLayout, lap: Lap): MapScene {
  const { t } = useTranslation();
  const { formatDelta, formatLapTime } = useFormatters();
  return useMemo(() => {
    const sectorLabels = listSectorAnchors(layout).map((anchors, sectorIndex) => {
      const number = sectorIndex + 1;
      const deltaMs = getSectorDeltaMs(scoring, lap, sectorIndex);
      const value =
        deltaMs === null || lap.id === scoring.referenceLap?.id
          ? formatLapTime(lap.sectorTimesMs[sectorIndex] ?? 0)
          : formatDelta(deltaMs);
      return {
        id: String(sectorIndex),
        anchor: anchors[0]!,
        alternativeAnchors: anchors.slice(1),
        text: `${t('sessions.sectorShort', { number })} ${value}`,
        color: deltaMs === null ? MAP_COLORS.caption : MAP_COLORS[classifySectorDelta(deltaMs)],
        accessibilityLabel: t('sessions.sector.label', { number, value }),
      };
    });
    const turnLabels = createTurnLabels(layout, (number) =>
      t('tracks.turnShort', { number }),
    ).filter((_label, cornerIndex) => scoring.tips.some((tip) => tip.cornerIndex === cornerIndex));
    return {
      ...createSectorScene(layout, (sectorIndex) => sectorLabels[sectorIndex]!.color),
      labels: [...sectorLabels, ...turnLabels],
    };
  }, [scoring, layout, lap, t, formatDelta, formatLapTime]);
}
