import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Stat, StatRow } from '@/components/common/Stat';
import { TrackMap } from '@/components/map/TrackMap';
import {
  createSectorScene,
  createTurnLabels,
  getAlternatingSectorColor,
  TRACK_MAP_STYLE,
} from '@/components/session/trackScene';
import { useFormatters } from '@/hooks/useFormatters';
import type { TrackLayout } from '@/types/analysis';

interface TrackOverviewProps {
  layout: TrackLayout;
}

export function TrackOverview({ layout }: TrackOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTrackLength } = useFormatters();
  const scene = useMemo(
    () => ({
      ...createSectorScene(layout, getAlternatingSectorColor),
      labels: createTurnLabels(layout, (number) => t('tracks.turnShort', { number })),
    }),
    [layout, t],
  );
  return (
    <>
      <TrackMap
        isInScrollView
        scene={scene}
        accessibilityLabel={t('tracks.detail.mapLabel')}
        style={TRACK_MAP_STYLE}
      />
      <Card>
        <StatRow>
          <Stat label={t('tracks.detail.length')} value={formatTrackLength(layout.lengthM)} />
          <Stat label={t('tracks.detail.turns')} value={formatNumber(layout.corners.length)} />
          <Stat
            label={t('tracks.sectors')}
            value={formatNumber(layout.sectorBoundariesM.length + 1)}
          />
        </StatRow>
      </Card>
    </>
  );
}
