import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useRecorder } from '@/hooks/useLive';
import { useAssignedVehicleId } from '@/hooks/useLogger';
import { useVehicles } from '@/hooks/useVehicles';

import { CorneringGauge } from './CorneringGauge';
import { GForceGauge } from './GForceGauge';
import { LapTimes } from './LapTimes';
import { SpeedReadout } from './SpeedReadout';
import { TimingReadout } from './TimingReadout';

/** Lays out the readouts. Each subscribes to its own value, so a sample does not render this. */
export function Readouts(): ReactElement {
  const isLandscape = useIsLandscape();
  const assignedVehicleId = useAssignedVehicleId();
  const recordedVehicleId = useRecorder(({ activeRecording }) => activeRecording?.vehicleId);
  const vehicleId = recordedVehicleId ?? assignedVehicleId;
  const vehicle = useVehicles().data?.find(({ id }) => id === vehicleId);

  const timing = (
    <View style={styles.timing}>
      <TimingReadout />
    </View>
  );
  const gauges = (
    <View style={styles.gauges}>
      <CorneringGauge isLeaning={!vehicle || vehicle.type === 'bike'} />
      <GForceGauge />
    </View>
  );

  if (!isLandscape) {
    return (
      <>
        <SpeedReadout />
        {timing}
        <LapTimes />
        {gauges}
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <SpeedReadout />
        {gauges}
      </View>
      <View style={styles.column}>
        {timing}
        <LapTimes />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timing: { flexGrow: 2 },
  gauges: { flexDirection: 'row', gap: SPACING.sm },
  columns: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.sm },
});
