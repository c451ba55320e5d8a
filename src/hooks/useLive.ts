import { useStore } from 'zustand';

import type { AccelerationSnapshot } from '@/services/live/AccelerationTester';
import type { TelemetrySnapshot } from '@/services/live/LiveTelemetry';
import type { RecorderSnapshot } from '@/services/recording/ManualRecorder';

import { useAppRuntime } from './useAppRuntime';
import { useLoggerConnection } from './useLogger';

/** Changes with every sample: select the smallest value, in the smallest component. */
export function useTelemetry<Value>(select: (snapshot: TelemetrySnapshot) => Value): Value {
  return useStore(useAppRuntime().live.telemetry.store, select);
}

export function useRecorder<Value>(select: (snapshot: RecorderSnapshot) => Value): Value {
  return useStore(useAppRuntime().live.recorder.store, select);
}

export function useAccelerationTester<Value>(
  select: (snapshot: AccelerationSnapshot) => Value,
): Value {
  return useStore(useAppRuntime().live.acceleration.store, select);
}

/** `automatic` only while the link is up, since the logger may have stopped since it dropped. */
export function useRecordingKind(): 'manual' | 'automatic' | null {
  const isManual = useRecorder(({ activeRecording }) => activeRecording !== null);
  const isAutomatic = useLoggerConnection(
    ({ state, logger }) => state === 'connected' && Number.isInteger(logger?.status.recordingSid),
  );
  if (isManual) return 'manual';
  return isAutomatic ? 'automatic' : null;
}
