import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { FirmwareRelease } from '@/api/schemas';
import {
  assertFirmwareImageSize,
  type FirmwareImage,
  readFirmwareImage,
} from '@/formats/firmwareImage';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { compareVersions } from '@/services/firmware/compareVersions';
import { countUnsyncedSessions } from '@/services/sync/loggerStorage';
import { runCooperatively } from '@/utils/steps';

import { useRefusalMessage } from './useRefusalMessage';

export type InstallationQuestion =
  | { kind: 'notNewer'; version: string; installedVersion: string }
  | { kind: 'unsynced'; sessionCount: number };

interface PreparedImage {
  image: FirmwareImage;
  /** Those that the user has yet to accept. */
  questions: InstallationQuestion[];
}

export interface Installation {
  installRelease(release: FirmwareRelease): void;
  installFromFile(): void;
  retryImage(image: FirmwareImage): void;
  isPreparing: boolean;
  refusalMessage: string | null;
  question: InstallationQuestion | null;
  acceptQuestion(): void;
  cancelInstallation(): void;
  syncFirst(): void;
}

/** The way from choosing an image, through the checks and questions, to a running update. */
export function useInstallation(): Installation {
  const navigation = useNavigation();
  const { adapters, context, firmware, logger } = useAppRuntime();
  const getRefusalMessage = useRefusalMessage();
  const [prepared, setPrepared] = useState<PreparedImage | null>(null);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const { mutate: runTask, isPending } = useMutation({
    mutationFn: (task: () => Promise<void>) => task(),
    onMutate: () => setRefusalMessage(null),
    onError: (error) => setRefusalMessage(getRefusalMessage(error)),
  });

  async function askOrInstall({ image, questions }: PreparedImage): Promise<void> {
    setPrepared(questions.length > 0 ? { image, questions } : null);
    if (questions.length === 0) await firmware.updater.runUpdate(image);
  }

  async function prepareImage(loadImage: () => Promise<FirmwareImage>): Promise<void> {
    const { firmwareVersion: installedVersion } = await firmware.updater.checkPreconditions();
    const image = await loadImage();
    const sessionCount = await countUnsyncedSessions(context, logger.connection);
    const questions: InstallationQuestion[] = [];
    if (sessionCount > 0) questions.push({ kind: 'unsynced', sessionCount });
    if (compareVersions(image.version, installedVersion) <= 0) {
      questions.push({ kind: 'notNewer', version: image.version, installedVersion });
    }
    await askOrInstall({ image, questions });
  }

  async function preparePickedFile(): Promise<void> {
    const file = await adapters.filePicker.pickFile();
    if (!file) return;
    assertFirmwareImageSize(file.sizeBytes);
    const image = await runCooperatively(readFirmwareImage(await file.readBytes()));
    await prepareImage(async () => image);
  }

  return {
    installRelease: (release) =>
      runTask(() => prepareImage(() => firmware.catalog.loadImage(release))),
    installFromFile: () => runTask(preparePickedFile),
    retryImage: (image) => runTask(() => firmware.updater.runUpdate(image)),
    isPreparing: isPending,
    refusalMessage,
    question: prepared?.questions[0] ?? null,
    acceptQuestion() {
      if (!prepared) return;
      runTask(() => askOrInstall({ ...prepared, questions: prepared.questions.slice(1) }));
    },
    cancelInstallation: () => setPrepared(null),
    syncFirst() {
      setPrepared(null);
      logger.sync.syncNow().catch(context.reportError);
      navigation.goBack();
    },
  };
}
