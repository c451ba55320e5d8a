import { min } from 'd3-array';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card, Divider } from '@/components/common/Card';
import { NO_VALUE, Stat, StatRow } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { SceneDrawing } from '@/components/map/SceneDrawing';
import { SPACING } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/mapColors';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useViewRect } from '@/hooks/useViewRect';
import { joinDetails } from '@/i18n/formatters';
import type { ImportPreview } from '@/services/files/importSession';
import type { MapScene } from '@/types/map';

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
            {startedAtMs === null
              ? t('import.noDate')
              : joinDetails([
                  formatters.formatDate(startedAtMs),
                  formatters.formatTime(startedAtMs),
                ])}
          </Text>
        </View>
        <StatRow>
          <Stat
            label={t('import.duration')}
            value={formatters.formatDuration(durationS)}
            variant="measurement"
          />
          <Stat
            label={t('import.laps')}
            value={formatters.formatNumber(analysis.laps.length)}
            variant="measurement"
          />
          <Stat
            label={t('import.bestLap')}
            value={bestLapMs === undefined ? NO_VALUE : formatters.formatLapTime(bestLapMs)}
            variant="measurement"
          />
          <Stat
            label={t('import.topSpeed')}
            value={formatters.formatSpeedValue(peaks.topSpeedKmh)}
            unit={formatters.speedUnit}
            variant="measurement"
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
  const [rect, handleLayout] = useViewRect();
  const scene = useMemo((): MapScene => {
    const band = track?.layout.referencePath;
    const points = band ? [...band, band[0]!] : analysis.fields.routeOutline;
    return {
      band,
      polylines: [{ id: 'route', points, color: MAP_COLORS.line }],
      timingLines: track ? [{ id: 'start', kind: 'start', line: track.layout.startLine }] : [],
    };
  }, [track, analysis]);
  return (
    <View aria-hidden style={styles.drawingFrame}>
      <View onLayout={handleLayout} style={styles.drawing}>
        {rect && <SceneDrawing scene={scene} width={rect.width} height={rect.height} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  drawingFrame: { padding: SPACING.sm, backgroundColor: MAP_COLORS.background },
  drawing: { height: 180 },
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
