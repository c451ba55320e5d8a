import { min } from 'd3-array';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card, Divider } from '@/components/common/Card';
import { NO_VALUE, Stat, StatRow } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { SceneDrawing } from '@/components/map/SceneDrawing';
import { createRouteScene, createSectorScene } from '@/components/session/trackScene';
import { SPACING } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/mapColors';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useViewRect } from '@/hooks/useViewRect';
import { joinDetails } from '@/i18n/formatters';
import type { ImportPreview } from '@/services/files/importSession';

/** In a lower window, a small drawing keeps the vehicle row in view. */
const MIN_TALL_WINDOW_HEIGHT = 780;
const MIN_WIDTH_FOR_LARGE_STATS = 375;

interface PreviewCardProps {
  preview: ImportPreview;
}

export function PreviewCard({ preview }: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { getTrackName } = useSessionLabels();
  const { track, trackName, startedAtMs, analysis } = preview;
  const { durationS, peaks } = analysis.fields;
  const bestLapMs = min(analysis.laps, (lap) => (lap.detectedInvalidReason ? null : lap.timeMs));
  const { width, fontScale } = useWindowDimensions();
  const statVariant = width / fontScale < MIN_WIDTH_FOR_LARGE_STATS ? 'measurement' : undefined;
  const dateTexts =
    startedAtMs === null
      ? [t('import.noDate')]
      : [formatters.formatDate(startedAtMs), formatters.formatTime(startedAtMs)];

  return (
    <Card style={styles.card}>
      <RouteDrawing preview={preview} />
      <View style={styles.details}>
        <View>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              {getTrackName(track && { ...track, name: track.name || (trackName ?? '') })}
            </Text>
            {analysis.newTrack && <Badge tone="accent" label={t('import.newTrack')} />}
          </View>
          <Text color="secondaryText">
            {joinDetails([...dateTexts, formatters.formatDuration(durationS)])}
          </Text>
        </View>
        <StatRow>
          <Stat
            variant={statVariant}
            label={t('import.laps')}
            value={formatters.formatNumber(analysis.laps.length)}
          />
          <Stat
            variant={statVariant}
            label={t('import.bestLap')}
            value={bestLapMs === undefined ? NO_VALUE : formatters.formatLapTime(bestLapMs)}
          />
          <Stat
            variant={statVariant}
            label={t('import.topSpeed')}
            value={formatters.formatSpeedValue(peaks.topSpeedKmh)}
            unit={formatters.speedUnit}
          />
        </StatRow>
        <Divider />
        <Text variant="footnote" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
          {joinDetails([t(`import.format.${preview.format}.name`), preview.fileName])}
        </Text>
      </View>
    </Card>
  );
}

function RouteDrawing({ preview: { track, analysis } }: PreviewCardProps): ReactElement {
  const height = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 104 : 190;
  const [rect, measuringProps] = useViewRect();
  const scene = useMemo(
    () =>
      track
        ? createSectorScene({ ...track.layout, sectorBoundariesM: [] }, () => MAP_COLORS.line)
        : createRouteScene(analysis.fields.routeOutline),
    [track, analysis],
  );
  return (
    <View aria-hidden style={styles.drawingFrame}>
      <View {...measuringProps} style={{ height }}>
        {rect && <SceneDrawing scene={scene} width={rect.width} height={rect.height} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  drawingFrame: { padding: SPACING.sm, backgroundColor: MAP_COLORS.background },
  details: { gap: SPACING.md, padding: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
