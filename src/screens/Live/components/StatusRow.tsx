import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NO_VALUE } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTelemetry } from '@/hooks/useLive';
import { useLoggerConnection } from '@/hooks/useLogger';
import { useTheme } from '@/hooks/useTheme';
import { isLinkUp } from '@/services/logger/loggerConnection';
import { LOW_BATTERY_PCT } from '@/services/logger/loggerReadiness';

import { classifyGpsQuality, type GpsQuality } from '../gpsQuality';

const GPS_COLORS: Record<GpsQuality, ColorName> = {
  good: 'success',
  weak: 'warning',
  none: 'danger',
};

interface IndicatorProps {
  icon: LucideIcon;
  color: ColorName;
  text: string;
  accessibilityLabel: string;
}

function Indicator({ icon: Icon, color, text, accessibilityLabel }: IndicatorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.indicator}>
      <Icon size={16} color={colors[text === NO_VALUE ? 'secondaryText' : color]} />
      <Text variant="footnote" color="neutral">
        {text}
      </Text>
    </View>
  );
}

interface StatusRowProps {
  children: ReactNode;
}

/** Its children, followed by GPS quality and the logger's battery. */
export function StatusRow({ children }: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const gpsFix = useLoggerConnection(({ logger }) => logger?.status.gpsFix ?? 'none');
  const batteryPct = useLoggerConnection(({ state, logger }) =>
    logger && isLinkUp(state) ? logger.status.batteryPct : null,
  );
  const gpsQuality = useTelemetry(({ sample }) => sample && classifyGpsQuality(sample, gpsFix));
  const quality = gpsQuality ? t(`live.gps.${gpsQuality}`) : NO_VALUE;
  const percent = batteryPct === null ? NO_VALUE : formatPercent(batteryPct);
  const isBatteryLow = batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;

  return (
    <View style={styles.row}>
      <View style={styles.leading}>{children}</View>
      <Indicator
        icon={Satellite}
        color={GPS_COLORS[gpsQuality ?? 'none']}
        text={quality}
        accessibilityLabel={t('live.gpsLabel', { quality })}
      />
      <Indicator
        icon={isBatteryLow ? BatteryLow : BatteryFull}
        color={isBatteryLow ? 'danger' : 'success'}
        text={percent}
        accessibilityLabel={t('live.batteryLabel', { percent })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  leading: { flex: 1, alignItems: 'flex-start' },
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
