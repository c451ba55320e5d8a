import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import { ApiError, hasApiErrorCode } from './apiError';
import { type HttpClient, parseReply } from './httpClient';

/** Android's timeout covers a whole request, so each one must fit in it on a slow link. */
const TRANSFER_CHUNK_BYTES = 256 * 1024;

const uploadOffsetSchema = z.coerce.number().int().nonnegative();

interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface MediaUpload {
  mediaId: string;
  sizeBytes: number;
  readRange(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
}

/** Uploads the bytes that the server does not hold yet, so calling it again resumes. */
export async function uploadMedia(
  client: HttpClient,
  upload: MediaUpload,
  { signal, onProgress }: TransferOptions = {},
): Promise<void> {
  let offsetBytes = await fetchUploadOffset(client, upload.mediaId, signal);
  while (offsetBytes < upload.sizeBytes) {
    onProgress?.(offsetBytes / upload.sizeBytes);
    const nextOffsetBytes = await uploadChunk(client, upload, offsetBytes, { signal, onProgress });
    if (nextOffsetBytes === offsetBytes) {
      throw new ApiError('invalidResponse', `Upload-Offset stayed at ${offsetBytes}`);
    }
    offsetBytes = nextOffsetBytes;
  }
  onProgress?.(1);
}

export function downloadMedia(
  client: HttpClient,
  media: { mediaId: string; sizeBytes: number },
  options?: TransferOptions,
): Promise<Uint8Array> {
  return downloadFile(client, `/media/${media.mediaId}`, media.sizeBytes, options);
}

/** Downloads a file of a known size in consecutive ranges. */
export async function downloadFile(
  client: HttpClient,
  path: string,
  sizeBytes: number,
  { signal, onProgress }: TransferOptions = {},
): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  for (let startByte = 0; startByte < sizeBytes; startByte += TRANSFER_CHUNK_BYTES) {
    const lengthBytes = Math.min(TRANSFER_CHUNK_BYTES, sizeBytes - startByte);
    const { data } = await client.get<ArrayBuffer>(path, {
      headers: { Range: `bytes=${startByte}-${startByte + lengthBytes - 1}` },
      responseType: 'arraybuffer',
      signal,
      onDownloadProgress: ({ loaded }) =>
        onProgress?.(Math.min(1, (startByte + loaded) / sizeBytes)),
    });
    if (data.byteLength !== lengthBytes) {
      const message = `Expected ${lengthBytes} bytes at ${startByte}, received ${data.byteLength}`;
      throw new ApiError('invalidResponse', message);
    }
    bytes.set(new Uint8Array(data), startByte);
    onProgress?.((startByte + lengthBytes) / sizeBytes);
  }
  return bytes;
}

async function fetchUploadOffset(
  client: HttpClient,
  mediaId: string,
  signal?: AbortSignal,
): Promise<number> {
  const response = await client.head(`/media/${mediaId}`, {
    validateStatus: (status) => status === 200 || status === 404,
    signal,
  });
  return response.status === 404 ? 0 : readUploadOffset(response);
}

/** Resolves to the offset that the server expects next. */
async function uploadChunk(
  client: HttpClient,
  { mediaId, sizeBytes, readRange }: MediaUpload,
  offsetBytes: number,
  { signal, onProgress }: TransferOptions,
): Promise<number> {
  // axios sends a typed array's whole backing buffer, so the chunk gets a buffer of its own.
  const chunk = new Uint8Array(await readRange(offsetBytes, TRANSFER_CHUNK_BYTES));
  const headers = {
    'Content-Type': 'application/octet-stream',
    'Upload-Offset': offsetBytes,
    'Upload-Length': sizeBytes,
  };
  try {
    const response = await client.put(`/media/${mediaId}`, chunk, {
      headers,
      signal,
      onUploadProgress: ({ loaded }) => onProgress?.((offsetBytes + loaded) / sizeBytes),
    });
    return readUploadOffset(response);
  } catch (error) {
    if (!hasApiErrorCode(error, 'uploadOffsetMismatch')) throw error;
    return fetchUploadOffset(client, mediaId, signal);
  }
}

function readUploadOffset(response: AxiosResponse): number {
  return parseReply(uploadOffsetSchema, response.headers['upload-offset']);
}
