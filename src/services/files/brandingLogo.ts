import { deleteUnusedFiles } from '@/adapters/deleteUnusedFiles';
import type { PickedImage } from '@/adapters/deviceServices';

import type { ServiceContext } from '../serviceContext';

export const MAX_LOGO_SIZE_MB = 20;

const LOGO_DIRECTORY = 'branding';

export class LogoError extends Error {
  constructor(
    readonly code: 'tooLarge' | 'unreadable',
    message: string,
  ) {
    super(message);
    this.name = 'LogoError';
  }
}

/**
 * Copies a picked image out of the picker's purgeable cache, and returns its path in the file
 * store. Each logo gets a new path, because image views cache by URI.
 */
export async function saveLogoFile(context: ServiceContext, image: PickedImage): Promise<string> {
  const { name, sizeBytes, widthPx, heightPx } = image;
  if (sizeBytes > MAX_LOGO_SIZE_MB * 1e6) {
    throw new LogoError('tooLarge', `Logo size ${sizeBytes} bytes exceeds ${MAX_LOGO_SIZE_MB} MB`);
  }
  if (!(widthPx > 0 && heightPx > 0)) {
    throw new LogoError('unreadable', `Logo dimensions ${widthPx}×${heightPx} px are invalid`);
  }
  const extension = /\.[a-z]+$/i.exec(name)?.[0] ?? '';
  const path = `${LOGO_DIRECTORY}/${context.createId()}${extension}`;
  await context.fileStore.writeFile(path, await image.readBytes());
  return path;
}

/** Deletes every logo file except `currentPath`. Never rejects: the next call retries. */
export async function deleteUnusedLogoFiles(
  context: ServiceContext,
  currentPath: string | null,
): Promise<void> {
  const usedPaths = currentPath === null ? [] : [currentPath];
  await deleteUnusedFiles(context.fileStore, LOGO_DIRECTORY, usedPaths).catch(context.reportError);
}
