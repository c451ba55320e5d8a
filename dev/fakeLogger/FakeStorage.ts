import type { StoredSessionMessage } from '@/logger/commands';
import { computeCrc32 } from '@/utils/crc32';

import { type CommandHandlers, createRefusal } from './commandHandlers';
import type { SettingsStore } from './fakeLoggerSettings';

const CAPACITY_BYTES = 4_000_000;
const DEFAULT_CHUNK_BYTES = 3072;
const PAGE_SIZE = 20;

export interface NewSession {
  sampleFileBytes: Uint8Array;
  startedAtMs: number | null;
  bootId?: number | null;
  vehicleId?: string | null;
  chunkSizeBytes?: number;
}

export interface FakeSession {
  entry: StoredSessionMessage;
  sampleFileBytes: Uint8Array;
}

export class FakeStorage {
  sessions: FakeSession[] = [];
  nextSid = 1;

  readonly handlers: CommandHandlers<'listSessions' | 'eraseSession'> = {
    listSessions: ({ afterSid }) => {
      const entries = this.sessions.map(({ entry }) => entry).filter(({ sid }) => sid > afterSid);
      const sessions = entries.slice(0, PAGE_SIZE);
      const nextAfterSid = entries.length > PAGE_SIZE ? sessions.at(-1)?.sid : undefined;
      return { sessions, nextAfterSid };
    },
    eraseSession: ({ sid, crc32 }) => {
      const session = this.findSession(sid);
      if (session?.entry.crc32 !== crc32) return createRefusal('unknownSession');
      this.sessions = this.sessions.filter((other) => other !== session);
      return {};
    },
  };

  constructor(private readonly settings: SettingsStore) {}

  /** Returns the new session's sid. */
  addSession({ sampleFileBytes, startedAtMs, ...options }: NewSession): number {
    const entry: StoredSessionMessage = {
      sid: this.nextSid++,
      startedAt: startedAtMs,
      bootId: options.bootId ?? null,
      sizeBytes: sampleFileBytes.length,
      chunkSizeBytes: options.chunkSizeBytes ?? DEFAULT_CHUNK_BYTES,
      crc32: computeCrc32(sampleFileBytes),
      vehicleId: options.vehicleId ?? null,
    };
    this.sessions.push({ entry, sampleFileBytes });
    return entry.sid;
  }

  findSession(sid: number): FakeSession | undefined {
    return this.sessions.find(({ entry }) => entry.sid === sid);
  }

  getFreeBytes(): number {
    const reservedBytes = (CAPACITY_BYTES * this.settings.getState().reservedStoragePct) / 100;
    const usedBytes = this.sessions.reduce((sum, { entry }) => sum + entry.sizeBytes, 0);
    return Math.max(0, CAPACITY_BYTES - reservedBytes - usedBytes);
  }

  getUsedPct(): number {
    return Math.round(100 * (1 - this.getFreeBytes() / CAPACITY_BYTES));
  }
}
