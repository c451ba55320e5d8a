import { concatBytes } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';

import { StorageFullError } from '@/adapters/fileStore';
import { encodeSampleFileHeader, encodeSampleRecords } from '@/formats/sampleFile';
import type { Sample } from '@/types/recording';
import { ALL_CHANNELS, createRecording } from '@/utils/recording';

import type { ServiceContext } from '../serviceContext';

/** One second of samples. Data triggers the write, because iOS suspends timers in the background. */
const SAMPLES_PER_WRITE = 20;

/** Appends samples to a new sample file. Bytes whose write fails stay in memory for a retry. */
export class SampleFileWriter {
  private readonly mutex = new Mutex();
  private pendingSamples: Sample[] = [];
  private unwrittenBytes = encodeSampleFileHeader(ALL_CHANNELS);
  private writtenByteCount = 0;
  private hasWriteFailed = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly path: string,
    private readonly onWriteFailureChange: (hasWriteFailed: boolean) => void,
  ) {}

  addSample(sample: Sample): void {
    this.pendingSamples.push(sample);
    // While a write is queued, the samples of a burst collect for it.
    if (this.pendingSamples.length === SAMPLES_PER_WRITE) void this.flushSamples();
  }

  /** Never rejects. */
  flushSamples(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const records = encodeSampleRecords(createRecording(this.pendingSamples));
      this.pendingSamples = [];
      this.unwrittenBytes = concatBytes(this.unwrittenBytes, records);
      try {
        await this.appendUnwrittenBytes();
        this.setWriteFailure(false);
      } catch (error) {
        const isExpected = error instanceof StorageFullError;
        if (!isExpected && !this.hasWriteFailed) this.context.reportError(error);
        this.setWriteFailure(true);
      }
    });
  }

  /** Returns the whole sample file, including the part that could not be written. */
  async readAllBytes(): Promise<Uint8Array> {
    await this.flushSamples();
    if (this.writtenByteCount === 0) return this.unwrittenBytes;
    const writtenBytes = await this.context.fileStore.readRange(
      this.path,
      0,
      this.writtenByteCount,
    );
    return concatBytes(writtenBytes, this.unwrittenBytes);
  }

  private async appendUnwrittenBytes(): Promise<void> {
    const { fileStore } = this.context;
    if (this.hasWriteFailed) {
      // A failed append may have written part of its bytes.
      this.markWritten(((await fileStore.getFileSize(this.path)) ?? 0) - this.writtenByteCount);
    }
    await fileStore.appendFile(this.path, this.unwrittenBytes);
    this.markWritten(this.unwrittenBytes.length);
  }

  private markWritten(byteCount: number): void {
    this.writtenByteCount += byteCount;
    this.unwrittenBytes = this.unwrittenBytes.subarray(byteCount);
  }

  private setWriteFailure(hasWriteFailed: boolean): void {
    if (hasWriteFailed === this.hasWriteFailed) return;
    this.hasWriteFailed = hasWriteFailed;
    this.onWriteFailureChange(hasWriteFailed);
  }
}
