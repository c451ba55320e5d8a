import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useAssignedVehicleId } from '@/hooks/useLogger';

import { useSessionSave } from './useSessionSave';

export interface RecordingControl {
  isStarting: boolean;
  isSaving: boolean;
  isChoosingVehicle: boolean;
  /** Asks for a vehicle first when the logger has none. */
  requestStart(): void;
  /** Also assigns the vehicle to the logger. */
  startWithVehicle(vehicleId: string): void;
  closeVehiclePicker(): void;
  stopRecording(): void;
}

export function useRecordingControl(): RecordingControl {
  const { live, logger, adapters } = useAppRuntime();
  const assignedVehicleId = useAssignedVehicleId();
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);
  const stop = useSessionSave(() => live.recorder.stopRecording());
  const start = useAction(async (_context, vehicleId: string) => {
    if (vehicleId !== assignedVehicleId) await logger.assignment.assignVehicle(vehicleId);
    await live.recorder.startRecording(vehicleId);
    adapters.deviceControls.playHaptic('success');
  });

  return {
    isStarting: start.isPending,
    isSaving: stop.isPending,
    isChoosingVehicle,
    requestStart() {
      if (assignedVehicleId === null) setIsChoosingVehicle(true);
      else start.mutate(assignedVehicleId);
    },
    startWithVehicle: (vehicleId) => start.mutate(vehicleId),
    closeVehiclePicker: () => setIsChoosingVehicle(false),
    stopRecording: () => stop.mutate(),
  };
}
