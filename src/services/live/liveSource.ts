import type { LoggerConnection } from '../logger/loggerConnection';
import type { AssignmentService } from '../logger/vehicleAssignment';
import type { SyncEngine } from '../sync/SyncEngine';

/** The parts of the logger runtime that recording, telemetry and acceleration tests use. */
export interface LiveSource {
  connection: Pick<LoggerConnection, 'store' | 'subscribeToSamples'>;
  assignment: Pick<AssignmentService, 'store'>;
  sync: Pick<SyncEngine, 'holdSync'>;
}
