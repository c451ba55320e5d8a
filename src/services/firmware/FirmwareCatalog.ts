import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { StorageFullError } from '@/adapters/fileStore';
import { ApiError } from '@/api/apiError';
import type { FirmwareApi } from '@/api/firmwareApi';
import type { FirmwareRelease } from '@/api/schemas';
import { findLatestRelease, updateLatestRelease } from '@/database/firmwareRepository';
import {
  assertFirmwareImageSize,
  type FirmwareImage,
  FirmwareImageError,
  readFirmwareImage,
} from '@/formats/firmwareImage';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { compareVersions } from './compareVersions';

const CACHED_IMAGE_PATH = 'firmware/latest.bin';

export interface CatalogSnapshot {
  /** The newest release that this phone has heard of, also while offline. */
  release: FirmwareRelease | null;
  checkState: 'checking' | 'checked' | 'failed';
}

/** The server's latest release, with its image cached so that an update runs offline. */
export class FirmwareCatalog {
  readonly store = createStore<CatalogSnapshot>(() => ({ release: null, checkState: 'checking' }));

  private readonly cacheMutex = new Mutex();

  constructor(
    private readonly context: ServiceContext,
    private readonly api: FirmwareApi,
  ) {}

  async restoreRelease(): Promise<void> {
    this.store.setState({ release: await findLatestRelease(this.context.database) });
  }

  /** Also downloads a release that is newer than `installedVersion`. Never rejects. */
  async checkForUpdate(installedVersion: string): Promise<void> {
    this.store.setState({ checkState: 'checking' });
    try {
      const release = await this.api.fetchLatestRelease();
      if (release?.sha256 !== this.store.getState().release?.sha256) {
        await updateLatestRelease(this.context.database, release);
      }
      this.store.setState({ release, checkState: 'checked' });
      if (release && compareVersions(release.version, installedVersion) > 0) {
        await this.loadImage(release);
      }
    } catch (error) {
      this.store.setState({ checkState: 'failed' });
      if (!(error instanceof ApiError)) this.context.reportError(error);
    }
  }

  /** Rejects with an `ApiError` or a `FirmwareImageError`. */
  loadImage(release: FirmwareRelease): Promise<FirmwareImage> {
    const { fileStore } = this.context;
    return this.cacheMutex.runExclusive(async () => {
      // The cached file may be absent, damaged or of an earlier release.
      const cachedImage = await fileStore
        .readFile(CACHED_IMAGE_PATH)
        .then((bytes) => readReleaseImage(release, bytes))
        .catch(() => null);
      if (cachedImage) return cachedImage;

      assertFirmwareImageSize(release.sizeBytes);
      const image = await readReleaseImage(release, await this.api.downloadImage(release));
      await fileStore.writeFile(CACHED_IMAGE_PATH, image.bytes).catch((error: unknown) => {
        // Without the cache the update still runs, though not offline.
        if (!(error instanceof StorageFullError)) throw error;
      });
      return image;
    });
  }
}

async function readReleaseImage(
  release: FirmwareRelease,
  bytes: Uint8Array,
): Promise<FirmwareImage> {
  const image = await runCooperatively(readFirmwareImage(bytes));
  if (image.sha256 === release.sha256) return image;
  throw new FirmwareImageError(
    'imageCorrupt',
    `Expected release SHA-256 ${release.sha256}, computed ${image.sha256}`,
  );
}
