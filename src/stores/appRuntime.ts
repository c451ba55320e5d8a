import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Adapters } from '@/adapters/adapters';
import { createFirmwareApi } from '@/api/firmwareApi';
import { createServiceContext, type ServiceContext } from '@/services/serviceContext';
import { runSessionMaintenance } from '@/services/sessions/runSessionMaintenance';

import { createFirmwareRuntime, type FirmwareRuntime } from './firmware/firmwareRuntime';
import { createLiveRuntime, type LiveRuntime } from './live/liveRuntime';
import { createLoggerRuntime, type LoggerRuntime } from './logger/loggerRuntime';
import { createQueryClient } from './queryClient';
import { createSharingRuntime, type SharingRuntime } from './sharing/sharingRuntime';

/** Everything that lives as long as the app, whichever screen is open. */
export interface AppRuntime {
  adapters: Adapters;
  context: ServiceContext;
  queryClient: QueryClient;
  logger: LoggerRuntime;
  firmware: FirmwareRuntime;
  live: LiveRuntime;
  sharing: SharingRuntime;
}

export async function createAppRuntime(adapters: Adapters): Promise<AppRuntime> {
  const context = await createServiceContext(adapters);
  const queryClient = createQueryClient(context);
  const sharing = await createSharingRuntime(context, adapters, queryClient);
  const logger = await createLoggerRuntime(context, adapters.loggerTransport);
  const live = await createLiveRuntime(context, logger);
  const firmware = await createFirmwareRuntime(context, {
    connection: logger.connection,
    api: createFirmwareApi(adapters.apiUrl),
    isRecordingManually: () => live.recorder.store.getState().activeRecording !== null,
  });

  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    logger.handleForeground();
    sharing.handleForeground();
  });
  runSessionMaintenance(context).catch(context.reportError);

  return { adapters, context, queryClient, logger, firmware, live, sharing };
}
