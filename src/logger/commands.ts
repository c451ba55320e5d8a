import { z } from 'zod';

import type { LoggerStatus, StoredSession } from '@/types/logger';

import { uint32Schema } from './messages';

/** The largest payload whose base64 form, with the other keys, fits in a line. */
const MAX_CHUNK_BYTES = 6000;

export interface CommandParameters {
  getStatus: Record<string, never>;
  listSessions: { afterSid: number };
  startSync: { sid: number; fromSeq: number };
  acknowledgeChunk: { sid: number; seq: number };
  abortTransfer: Record<string, never>;
  stopRecording: Record<string, never>;
  assignVehicle: { vehicleId: string | null };
  eraseSession: { sid: number; crc32: number };
  /** `sha256` is the lower-case hexadecimal digest of the whole image file. */
  beginFirmwareUpload: { sizeBytes: number; sha256: string };
  /** `payload` is base64. */
  writeFirmwareChunk: { offsetBytes: number; payload: string };
  installFirmware: Record<string, never>;
  confirmFirmware: Record<string, never>;
}

export type Command = keyof CommandParameters;

/** The commands that the logger answers. */
export type RequestCommand = Exclude<Command, 'acknowledgeChunk'>;

export type CommandReply<Name extends RequestCommand> = Name extends keyof typeof REPLY_SCHEMAS
  ? z.output<(typeof REPLY_SCHEMAS)[Name]>
  : LoggerStatus;

/** The refusals of today's protocol. A newer logger may send others. */
export type RefusalCode =
  | 'unknownCommand'
  | 'invalidParameters'
  | 'unknownSession'
  | 'recording'
  | 'moving'
  | 'batteryLow'
  | 'noUpload'
  | 'flashFailed'
  | 'imageInvalid';

const storedSessionSchema = z
  .object({
    sid: uint32Schema,
    /** Unix time in milliseconds. */
    startedAt: z.number().nullish(),
    bootId: uint32Schema.nullish(),
    sizeBytes: uint32Schema,
    chunkSizeBytes: z.int().min(1).max(MAX_CHUNK_BYTES),
    crc32: uint32Schema,
    vehicleId: z.string().nullish(),
  })
  .transform(({ startedAt, bootId, vehicleId, ...session }): StoredSession => ({
    ...session,
    startedAtMs: startedAt ?? null,
    bootId: bootId ?? null,
    vehicleId: vehicleId ?? null,
  }));

export type StoredSessionMessage = z.input<typeof storedSessionSchema>;

const emptySchema = z.object({});
const offsetSchema = z.object({ offsetBytes: uint32Schema });

/** `getStatus` is absent: any status message answers it. */
export const REPLY_SCHEMAS = {
  listSessions: z.object({
    // A malformed entry becomes null, so that it does not hide the rest of its page.
    sessions: z.array(storedSessionSchema.nullable().catch(null)),
    /** The `afterSid` of the next page; absent on the last page. */
    nextAfterSid: uint32Schema.nullish(),
  }),
  startSync: emptySchema,
  abortTransfer: emptySchema,
  stopRecording: emptySchema,
  assignVehicle: emptySchema,
  eraseSession: emptySchema,
  beginFirmwareUpload: offsetSchema,
  writeFirmwareChunk: offsetSchema,
  installFirmware: emptySchema,
  confirmFirmware: emptySchema,
};
