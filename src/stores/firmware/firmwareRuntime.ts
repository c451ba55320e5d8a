import type { FirmwareApi } from '@/api/firmwareApi';
import { FirmwareCatalog } from '@/services/firmware/FirmwareCatalog';
import { FirmwareUpdater } from '@/services/firmware/FirmwareUpdater';
import {
  type ConnectionSnapshot,
  isLinkUp,
  type LoggerConnection,
} from '@/services/logger/loggerConnection';
import type { ServiceContext } from '@/services/serviceContext';

export interface FirmwareRuntime {
  catalog: FirmwareCatalog;
  updater: FirmwareUpdater;
}

interface FirmwareDependencies {
  connection: LoggerConnection;
  api: FirmwareApi;
  isRecordingManually: () => boolean;
}

/** Checks for a release at launch and on pairing, and resumes a pending update on each new link. */
export async function createFirmwareRuntime(
  context: ServiceContext,
  { connection, api, isRecordingManually }: FirmwareDependencies,
): Promise<FirmwareRuntime> {
  const catalog = new FirmwareCatalog(context, api);
  const updater = new FirmwareUpdater(context, connection, isRecordingManually);
  await catalog.restoreRelease();

  function handleConnection(
    { state, logger }: ConnectionSnapshot,
    previous?: ConnectionSnapshot,
  ): void {
    if (!logger) return updater.dismissOutcome();
    if (!previous?.logger) void catalog.checkForUpdate(logger.status.firmwareVersion);
    if (isLinkUp(state) && !(previous && isLinkUp(previous.state))) {
      updater.resumePendingUpdate(logger.status).catch(context.reportError);
    }
  }

  handleConnection(connection.store.getState());
  connection.store.subscribe(handleConnection);
  return { catalog, updater };
}
