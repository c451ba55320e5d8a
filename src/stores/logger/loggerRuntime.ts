import type { LoggerTransport } from '@/adapters/loggerTransport';
import { findPairedLogger } from '@/database/loggerRepository';
import { ConnectionManager } from '@/services/logger/ConnectionManager';
import type { LoggerConnection } from '@/services/logger/loggerConnection';
import { LoggerScanner } from '@/services/logger/LoggerScanner';
import { startStatusPolling } from '@/services/logger/statusPolling';
import {
  type AssignmentService,
  createAssignmentService,
} from '@/services/logger/vehicleAssignment';
import type { ServiceContext } from '@/services/serviceContext';
import { SyncEngine } from '@/services/sync/SyncEngine';

export interface LoggerRuntime {
  connection: LoggerConnection;
  scanner: LoggerScanner;
  assignment: AssignmentService;
  sync: SyncEngine;
  handleForeground(): void;
  dispose(): void;
}

/** Restores the paired logger and its sync queue, and starts reconnecting. */
export async function createLoggerRuntime(
  context: ServiceContext,
  transport: LoggerTransport,
): Promise<LoggerRuntime> {
  const pairedLogger = await findPairedLogger(context.database);
  const connection = new ConnectionManager(context, transport, pairedLogger);
  const scanner = new LoggerScanner(transport, connection);
  const assignment = await createAssignmentService(context, connection);
  const sync = new SyncEngine(context, connection);
  startStatusPolling(connection);
  await sync.restoreQueue().catch(context.reportError);

  function handleForeground(): void {
    connection.resumeConnection().catch(context.reportError);
    sync.retryAfterProblem();
  }

  handleForeground();
  return {
    connection,
    scanner,
    assignment,
    sync,
    handleForeground,
    dispose() {
      scanner.resetScan();
      assignment.dispose();
      connection.dispose();
    },
  };
}
