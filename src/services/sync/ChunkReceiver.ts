import { toByteArray } from 'base64-js';

import type { FileStore } from '@/adapters/fileStore';
import { isTimeout } from '@/logger/loggerErrors';
import type { ChunkMessage } from '@/logger/messages';
import type { Download } from '@/types/logger';
import { computeCrc32 } from '@/utils/crc32';

import type { LoggerConnection } from '../logger/loggerConnection';
import { getPartialFilePath } from './partialFiles';
import { TransferEventQueue } from './TransferEventQueue';

/** Long enough for a 3,072-byte chunk at 1 kB/s, the slowest usable link. */
const CHUNK_TIMEOUT_MS = 5000;
/** Counted since the last accepted chunk. */
const MAX_START_ATTEMPTS = 6;

export interface TransferOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** The logger cannot deliver this session intact; other sessions are unaffected. */
export class TransferError extends Error {
  override name = 'TransferError';
}

export class TransferAbortedError extends Error {
  override name = 'TransferAbortedError';
}

/** Completes one partial file. Each chunk is checked, appended and only then acknowledged. */
export class ChunkReceiver {
  private readonly eventQueue = new TransferEventQueue();
  private startAttemptCount = 0;
  /** True while chunks of the previous `startSync` may still be in flight. */
  private isAwaitingStart = false;

  constructor(
    private readonly fileStore: FileStore,
    private readonly connection: LoggerConnection,
    private readonly download: Download,
    private receivedBytes: number,
  ) {}

  async receiveChunks({ signal, onProgress }: TransferOptions): Promise<void> {
    const { sid, sizeBytes } = this.download;
    const abortError = new TransferAbortedError(`The transfer of sid ${sid} was aborted`);
    const handleAbort = (): void =>
      this.eventQueue.pushEvent({ type: 'failed', error: abortError });
    if (signal.aborted) throw abortError;
    signal.addEventListener('abort', handleAbort);
    const unsubscribe = this.connection.subscribeToChunks((chunk) => {
      if (chunk.sid === sid) this.eventQueue.pushEvent({ type: 'chunk', chunk });
    });
    try {
      this.requestChunks();
      while (this.receivedBytes < sizeBytes) {
        await this.handleNextEvent();
        onProgress(this.receivedBytes);
      }
    } finally {
      unsubscribe();
      signal.removeEventListener('abort', handleAbort);
    }
  }

  private get expectedSeq(): number {
    return Math.floor(this.receivedBytes / this.download.chunkSizeBytes) + 1;
  }

  private async handleNextEvent(): Promise<void> {
    const event = await this.eventQueue.takeEvent(CHUNK_TIMEOUT_MS);
    if (event.type === 'failed') throw event.error;
    if (event.type === 'chunk') await this.handleChunk(event.chunk);
    else if (event.type === 'started') this.isAwaitingStart = false;
    else this.requestChunks();
  }

  private requestChunks(): void {
    const { sid } = this.download;
    const fromSeq = this.expectedSeq;
    if (++this.startAttemptCount > MAX_START_ATTEMPTS) {
      throw new TransferError(
        `No valid chunk ${fromSeq} of sid ${sid} after ${MAX_START_ATTEMPTS} requests`,
      );
    }
    this.isAwaitingStart = true;
    this.connection.sendRequest('startSync', { sid, fromSeq }).then(
      () => this.eventQueue.pushEvent({ type: 'started' }),
      (error: unknown) => {
        // A reply timeout is ignored: either the chunks arrive, or their own timeout expires.
        if (!isTimeout(error)) this.eventQueue.pushEvent({ type: 'failed', error });
      },
    );
  }

  private async handleChunk(chunk: ChunkMessage): Promise<void> {
    const { sid, seq } = chunk;
    if (seq > this.expectedSeq) {
      if (!this.isAwaitingStart) this.requestChunks();
      return;
    }
    if (seq === this.expectedSeq) {
      const bytes = this.decodePayload(chunk);
      if (!bytes) return this.requestChunks();
      await this.appendPayload(bytes);
    }
    this.connection.acknowledgeChunk({ sid, seq });
  }

  private async appendPayload(bytes: Uint8Array): Promise<void> {
    // An interrupted write leaves the first bytes of this chunk in the file.
    const missingBytes = bytes.subarray(this.receivedBytes % this.download.chunkSizeBytes);
    await this.fileStore.appendFile(getPartialFilePath(this.download), missingBytes);
    this.receivedBytes += missingBytes.length;
    this.startAttemptCount = 0;
  }

  /** Returns null for a corrupt chunk. */
  private decodePayload({ seq, payload, crc32 }: ChunkMessage): Uint8Array | null {
    // base64-js throws on any other length.
    if (payload.length % 4 !== 0) return null;
    const bytes = toByteArray(payload);
    const { sizeBytes, chunkSizeBytes } = this.download;
    const expectedLength = Math.min(chunkSizeBytes, sizeBytes - (seq - 1) * chunkSizeBytes);
    if (bytes.length !== expectedLength) return null;
    return crc32 === undefined || crc32 === computeCrc32(bytes) ? bytes : null;
  }
}
