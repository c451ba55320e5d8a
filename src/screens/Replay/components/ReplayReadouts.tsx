import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMetricDisplay } from '@/components/chart/useMetricDisplay';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { TracePoint } from '@/types/analysis';
import type { MetricChannel } from '@/types/recording';

/** Four columns share one row, so their text grows less than other text. */
const LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.1 };
const MIN_WIDE_WINDOW_WIDTH = 370;

interface ReplayReadoutsProps {
  point: TracePoint;
  channels: MetricChannel[];
  selectedChannel: MetricChannel;
}

export function ReplayReadouts({
  point,
  channels,
  selectedChannel,
}: ReplayReadoutsProps): ReactElement {
  const { formatClockTime } = useFormatters();
  // On a bike, lean and lateral G show the same thing, and share a column.
  const columns: MetricChannel[] = channels.includes('leanDeg')
    ? ['speedKmh', selectedChannel === 'gLat' ? 'gLat' : 'leanDeg', 'gLong']
    : channels;
  return (
    <View style={styles.row}>
      {columns
        .filter((channel) => channels.includes(channel))
        .map((channel) => (
          <ChannelReadout
            key={channel}
            channel={channel}
            value={point[channel]}
            isSelected={channel === selectedChannel}
          />
        ))}
      <Readout column="time" value={formatClockTime(point.elapsedMs)} />
    </View>
  );
}

interface ChannelReadoutProps {
  channel: MetricChannel;
  value: number;
  isSelected: boolean;
}

function ChannelReadout({ channel, value, isSelected }: ChannelReadoutProps): ReactElement {
  const { unit, formatValue } = useMetricDisplay(channel);
  return (
    <Readout column={channel} value={formatValue(value)} unit={unit} isSelected={isSelected} />
  );
}

interface ReadoutProps {
  column: MetricChannel | 'time';
  value: string;
  unit?: string;
  isSelected?: boolean;
}

/** Unlike a `Stat`, it has a fixed width, so that changing values do not move their neighbours. */
function Readout({ column, value, unit, isSelected }: ReadoutProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <View
      accessible
      testID={`readout:${column}`}
      style={column === 'speedKmh' ? styles.wideColumn : styles.column}
    >
      <Text variant="caption" color={isSelected ? 'accent' : 'secondaryText'} {...LINE_PROPS}>
        {t(`replay.shortLabel.${column}`)}
      </Text>
      <Text variant={isWide ? 'measurement' : 'measurementSmall'} {...LINE_PROPS}>
        {value}
        {unit ? (
          <Text
            variant="measurementTiny"
            color="secondaryText"
            maxFontSizeMultiplier={LINE_PROPS.maxFontSizeMultiplier}
          >
            {`\u2009${unit}`}
          </Text>
        ) : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, marginBottom: SPACING.sm },
  column: { flex: 1 },
  wideColumn: { flex: 1.15 },
});
