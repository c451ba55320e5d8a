import { ignoreApiError } from './apiError';
import { createHttpClient, parseReply } from './httpClient';
import { type FirmwareRelease, firmwareReleaseSchema } from './schemas';
import { downloadFile } from './transfer';

/** The calls that need no account. Each rejects with an `ApiError`. */
export interface FirmwareApi {
  /** Resolves to null when no release is published. */
  fetchLatestRelease(): Promise<FirmwareRelease | null>;
  /** The caller verifies the bytes against the release's `sha256`. */
  downloadImage(release: FirmwareRelease): Promise<Uint8Array>;
}

export function createFirmwareApi(baseUrl: string): FirmwareApi {
  const client = createHttpClient(baseUrl);
  return {
    async fetchLatestRelease() {
      const response = await ignoreApiError(client.get('/firmware/latest'), 'firmwareNotFound');
      return response && parseReply(firmwareReleaseSchema, response.data);
    },
    downloadImage: ({ version, sizeBytes }) =>
      downloadFile(client, `/firmware/${encodeURIComponent(version)}`, sizeBytes),
  };
}
