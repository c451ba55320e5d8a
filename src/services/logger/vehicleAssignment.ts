import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  findAssignment,
  insertAssignment,
  markAssignmentApplied,
  type VehicleAssignment,
} from '@/database/assignmentRepository';
import { LoggerError } from '@/logger/loggerErrors';

import type { ServiceContext } from '../serviceContext';
import { isLinkUp, type LoggerConnection } from './loggerConnection';

interface AssignmentSnapshot {
  vehicleId: string | null;
  /** True until the logger has the assignment. */
  isPending: boolean;
}

export interface AssignmentService {
  store: StoreApi<AssignmentSnapshot>;
  /** Resolves once the assignment is stored on the phone; the logger gets it when it can. */
  assignVehicle(vehicleId: string | null): Promise<void>;
  dispose(): void;
}

/** Keeps the logger's vehicle equal to the newest assignment in the database. */
export async function createAssignmentService(
  context: ServiceContext,
  connection: LoggerConnection,
): Promise<AssignmentService> {
  const store = createStore<AssignmentSnapshot>(() => ({ vehicleId: null, isPending: false }));
  const sendMutex = new Mutex();
  /** The last assignment sent over the current link. */
  let sentAssignment: VehicleAssignment | null = null;

  async function loadAssignment(): Promise<VehicleAssignment | null> {
    const serial = connection.store.getState().logger?.status.serial;
    const assignment = serial ? await findAssignment(context.database, serial) : null;
    const vehicleId = assignment?.vehicleId ?? null;
    store.setState({ vehicleId, isPending: assignment?.appliedAtMs === null });
    return assignment;
  }

  async function sendAssignment(assignment: VehicleAssignment): Promise<void> {
    const { id, vehicleId, appliedAtMs } = assignment;
    const isSent = sentAssignment?.id === id && sentAssignment.vehicleId === vehicleId;
    if (isSent || !isLinkUp(connection.store.getState().state)) return;
    await connection.sendRequest('assignVehicle', { vehicleId });
    sentAssignment = assignment;
    if (appliedAtMs === null) await markAssignmentApplied(context.database, id, Date.now());
  }

  async function reconcileAssignment(): Promise<void> {
    try {
      const assignment = await loadAssignment();
      if (assignment) await sendMutex.runExclusive(() => sendAssignment(assignment));
    } catch (error) {
      // The assignment stays pending, and the next connection or database write sends it again.
      if (!(error instanceof LoggerError)) context.reportError(error);
    }
  }

  await loadAssignment();
  const unsubscribeFromDatabase = context.database.subscribeToChanges(reconcileAssignment);
  const unsubscribeFromConnection = connection.store.subscribe(({ state }, previous) => {
    if (isLinkUp(state) === isLinkUp(previous.state)) return;
    sentAssignment = null;
    void reconcileAssignment();
  });

  return {
    store,
    async assignVehicle(vehicleId) {
      const serial = connection.store.getState().logger?.status.serial;
      if (!serial) throw new Error(`Cannot assign vehicle ${vehicleId}: no logger is paired`);
      await insertAssignment(context.database, { serial, vehicleId, assignedAtMs: Date.now() });
      await loadAssignment();
    },
    dispose() {
      unsubscribeFromDatabase();
      unsubscribeFromConnection();
    },
  };
}
