import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMetricDisplay } from '@/components/chart/useMetricDisplay';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { TracePoint } from '@/types/analysis';
import type { MetricChannel } from '@/types/recording';

/** Four columns share one row, so their text grows less than other text. */
const MAX_READOUT_FONT_SCALE = 1.1;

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
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  // Lean and lateral G show the same thing, and share a column.
  const corneringChannel =
    selectedChannel !== 'gLat' && channels.includes('leanDeg') ? 'leanDeg' : 'gLat';
  const columns: MetricChannel[] = ['speedKmh', corneringChannel, 'gLong'];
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
      <Readout label={t('replay.time')} value={formatClockTime(point.elapsedMs)} />
    </View>
  );
}

interface ChannelReadoutProps {
  channel: MetricChannel;
  value: number;
  isSelected: boolean;
}

function ChannelReadout({ channel, value, isSelected }: ChannelReadoutProps): ReactElement {
  const { label, unit, formatValue } = useMetricDisplay(channel);
  return <Readout label={label} value={formatValue(value)} unit={unit} isSelected={isSelected} />;
}

interface ReadoutProps {
  label: string;
  value: string;
  unit?: string;
  isSelected?: boolean;
}

/** Unlike a `Stat`, it has a fixed width, so that changing values do not move their neighbours. */
function Readout({ label, value, unit, isSelected }: ReadoutProps): ReactElement {
  const lineProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_READOUT_FONT_SCALE,
  };
  return (
    <View accessible testID={`readout:${label}`} style={styles.readout}>
      <Text variant="caption" color={isSelected ? 'accent' : 'secondaryText'} {...lineProps}>
        {label}
      </Text>
      <Text variant="measurement" {...lineProps}>
        {value}
        {unit ? (
          <Text
            variant="measurementTiny"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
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
  readout: { flex: 1 },
});
