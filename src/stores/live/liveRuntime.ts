import { AccelerationTester } from '@/services/live/AccelerationTester';
import type { LiveSource } from '@/services/live/liveSource';
import { LiveTelemetry } from '@/services/live/LiveTelemetry';
import { ManualRecorder } from '@/services/recording/ManualRecorder';
import type { ServiceContext } from '@/services/serviceContext';

export interface LiveRuntime {
  recorder: ManualRecorder;
  telemetry: LiveTelemetry;
  acceleration: AccelerationTester;
  dispose(): void;
}

/** Starts following the logger, and recovers an interrupted recording in the background. */
export async function createLiveRuntime(
  context: ServiceContext,
  source: LiveSource,
): Promise<LiveRuntime> {
  const recorder = new ManualRecorder(context, source);
  const telemetry = new LiveTelemetry(context, source, recorder.store);
  const acceleration = new AccelerationTester(context, source);
  recorder.recoverRecordings().catch(context.reportError);

  return {
    recorder,
    telemetry,
    acceleration,
    dispose() {
      acceleration.stopTest();
      telemetry.dispose();
      recorder.dispose();
    },
  };
}
