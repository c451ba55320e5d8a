import { fromByteArray } from 'base64-js';

import { encodeJsonLine } from '@/logger/lineCodec';
import type { ChunkMessage } from '@/logger/messages';
import { computeCrc32 } from '@/utils/crc32';

import type { SettingsStore, TransferFault } from './fakeLoggerSettings';
import type { FakeSession } from './FakeStorage';

const WINDOW_CHUNKS = 4;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export interface TransferHost {
  settings: SettingsStore;
  sendBytes(bytes: Uint8Array): void;
  dropLink(): void;
}

export function countChunks({ entry }: FakeSession): number {
  return Math.ceil(entry.sizeBytes / entry.chunkSizeBytes);
}

export function createChunk(session: FakeSession, seq: number, isCorrupt = false): ChunkMessage {
  const { sid, chunkSizeBytes } = session.entry;
  const bytes = session.sampleFileBytes.slice((seq - 1) * chunkSizeBytes, seq * chunkSizeBytes);
  if (isCorrupt) bytes[0]! ^= 0xff;
  const last = seq === countChunks(session);
  return { sid, seq, last, payload: fromByteArray(bytes), crc32: computeCrc32(bytes) };
}

/** The sending side of one `startSync`, with the transfer faults of the settings. */
export class FakeTransfer {
  private acknowledgedSeq: number;
  private sentSeq: number;
  private acknowledgedAtMs = Date.now();
  private pendingDisconnect: TransferFault | undefined;

  constructor(
    private readonly host: TransferHost,
    private readonly session: FakeSession,
    fromSeq: number,
  ) {
    this.acknowledgedSeq = fromSeq - 1;
    this.sentSeq = fromSeq - 1;
  }

  get isActive(): boolean {
    const hasTimedOut = Date.now() - this.acknowledgedAtMs > ACKNOWLEDGEMENT_TIMEOUT_MS;
    return this.acknowledgedSeq < countChunks(this.session) && !hasTimedOut;
  }

  handleAcknowledgement(sid: number, seq: number): void {
    if (sid !== this.session.entry.sid || seq > this.sentSeq) return;
    if (this.takeFault('loseAcknowledgement', seq)) return;
    this.acknowledgedSeq = Math.max(this.acknowledgedSeq, seq);
    this.acknowledgedAtMs = Date.now();
    if (seq !== this.pendingDisconnect?.seq) return;
    if (this.pendingDisconnect.type === 'leaveRange') {
      this.host.settings.setState({ isInRange: false });
    }
    this.host.dropLink();
  }

  fillWindow(): void {
    const lastSeq = Math.min(countChunks(this.session), this.acknowledgedSeq + WINDOW_CHUNKS);
    while (this.sentSeq < lastSeq && !this.pendingDisconnect) this.sendChunk(++this.sentSeq);
  }

  private sendChunk(seq: number): void {
    const chunk = createChunk(this.session, seq, Boolean(this.takeFault('corruptFlashRead', seq)));
    if (this.takeFault('corruptChunk', seq)) {
      const { payload } = chunk;
      chunk.payload = (payload.startsWith('A') ? 'B' : 'A') + payload.slice(1);
    }
    const line = encodeJsonLine(chunk);
    if (!this.takeFault('loseChunk', seq)) this.host.sendBytes(line);
    if (this.takeFault('duplicateChunk', seq)) this.host.sendBytes(line);

    this.pendingDisconnect = this.takeFault('disconnect', seq) ?? this.takeFault('leaveRange', seq);
    if (this.pendingDisconnect && !chunk.last) {
      const nextLine = encodeJsonLine(createChunk(this.session, seq + 1));
      this.host.sendBytes(nextLine.subarray(0, nextLine.length >> 1));
    }
  }

  private takeFault(type: TransferFault['type'], seq: number): TransferFault | undefined {
    const { transferFaults } = this.host.settings.getState();
    const fault = transferFaults.find((other) => other.type === type && other.seq === seq);
    if (fault) {
      const remainingFaults = transferFaults.filter((other) => other !== fault);
      this.host.settings.setState({ transferFaults: remainingFaults });
    }
    return fault;
  }
}
