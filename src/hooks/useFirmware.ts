import { useStore } from 'zustand';

import type { FirmwareRelease } from '@/api/schemas';
import { compareVersions } from '@/services/firmware/compareVersions';
import type { FirmwareUpdate } from '@/services/firmware/FirmwareUpdater';

import { useAppRuntime } from './useAppRuntime';

/** Null unless a known release is newer than `installedVersion`. */
export function useNewerRelease(installedVersion: string): FirmwareRelease | null {
  const release = useStore(useAppRuntime().firmware.catalog.store, (catalog) => catalog.release);
  return release && compareVersions(release.version, installedVersion) > 0 ? release : null;
}

/** The running update, or the last one until its outcome is dismissed. */
export function useFirmwareUpdate(): FirmwareUpdate | null {
  return useStore(useAppRuntime().firmware.updater.store, ({ update }) => update);
}
