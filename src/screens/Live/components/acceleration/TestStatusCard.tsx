import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Satellite from 'lucide-react-native/icons/satellite';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TEST_DEFINITIONS } from '@/analysis/acceleration/testDefinitions';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createMeasurementStyle } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useAccelerationTester, useTelemetry } from '@/hooks/useLive';
import { useLoggerConnection } from '@/hooks/useLogger';
import { useTheme } from '@/hooks/useTheme';
import { isLinkUp } from '@/services/logger/loggerConnection';
import type { AccelerationTest } from '@/types/acceleration';

import { TintedPanel } from '../TintedPanel';
import { RunningReadout } from './RunningReadout';

const STATE_APPEARANCES = {
  noVehicle: { icon: Warehouse, tone: undefined },
  noLogger: { icon: Bluetooth, tone: undefined },
  noData: { icon: Hourglass, tone: 'warning' },
  waiting: { icon: Hand, tone: undefined },
  waitingToSlow: { icon: Hand, tone: undefined },
  weakGps: { icon: Satellite, tone: 'warning' },
  armed: { icon: Zap, tone: 'success' },
  armedRolling: { icon: Zap, tone: 'success' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone | undefined }>;

type TestState = keyof typeof STATE_APPEARANCES | 'running';

interface TestStatusCardProps {
  test: AccelerationTest;
  hasVehicle: boolean;
  onChooseVehicle: () => void;
}

function useTestState(test: AccelerationTest, hasVehicle: boolean): TestState {
  const isConnected = useLoggerConnection(({ state }) => isLinkUp(state));
  const hasSample = useTelemetry(({ sample }) => sample !== null);
  const phase = useAccelerationTester((snapshot) => snapshot.phase);
  const isRollingStart = TEST_DEFINITIONS[test].startKmh > 0;
  if (!isConnected) return 'noLogger';
  if (!hasVehicle) return 'noVehicle';
  if (!hasSample) return 'noData';
  if (isRollingStart && phase === 'waiting') return 'waitingToSlow';
  return isRollingStart && phase === 'armed' ? 'armedRolling' : phase;
}

function CurrentSpeed(): ReactElement {
  const { formatSpeed } = useFormatters();
  const speed = useTelemetry(({ sample }) => sample && formatSpeed(sample.speedKmh));
  return <Text variant="measurementLarge">{speed}</Text>;
}

/** Everything before a result: what the test is waiting for, or the run in progress. */
export function TestStatusCard({
  test,
  hasVehicle,
  onChooseVehicle,
}: TestStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSpeed } = useFormatters();
  const navigation = useNavigation();
  const state = useTestState(test, hasVehicle);
  const isLandscape = useIsLandscape();
  const panelStyle = [styles.panel, isLandscape && styles.landscapePanel];

  if (state === 'running') {
    return (
      <TintedPanel style={panelStyle}>
        <RunningReadout test={test} />
      </TintedPanel>
    );
  }

  const { icon: Icon, tone } = STATE_APPEARANCES[state];
  return (
    <TintedPanel tone={tone} style={panelStyle}>
      {!isLandscape && <Icon size={40} color={colors[tone ?? 'accent']} />}
      <View aria-live="polite" style={styles.texts}>
        <Text
          role="heading"
          variant="title"
          color={tone}
          align="center"
          numberOfLines={tone === 'success' ? 1 : undefined}
          adjustsFontSizeToFit
          style={tone === 'success' && styles.armedTitle}
        >
          {t(`acceleration.state.${state}.title`)}
        </Text>
        <Text color="neutral" align="center">
          {t(`acceleration.state.${state}.detail`, {
            speed: formatSpeed(TEST_DEFINITIONS[test].startKmh),
          })}
        </Text>
      </View>
      {state === 'noLogger' && (
        <Button
          label={t('live.connect.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Device' })}
        />
      )}
      {state === 'noVehicle' && (
        <Button label={t('acceleration.chooseVehicle')} onPress={onChooseVehicle} />
      )}
      {state !== 'noLogger' && state !== 'noVehicle' && <CurrentSpeed />}
    </TintedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 280, gap: SPACING.md, padding: SPACING.lg },
  landscapePanel: { minHeight: 184, gap: SPACING.sm, paddingVertical: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: SPACING.xs, marginBottom: SPACING.xs },
  armedTitle: createMeasurementStyle(64),
});
