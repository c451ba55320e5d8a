import { z } from 'zod';

import { GPS_FIXES, type LoggerStatus } from '@/types/logger';
import type { Sample } from '@/types/recording';
import { parseJsonOrUndefined } from '@/utils/json';

export const LOGGER_SAMPLE_RATE_HZ = 20;

export const uint32Schema = z.int().min(0).max(0xffffffff);

const sampleSchema = z.object({
  t: z.number().min(0),
  lat: z.number(),
  lon: z.number(),
  spd: z.number(),
  lean: z.number(),
  gx: z.number(),
  gy: z.number(),
  hdop: z.number(),
  bat: z.number(),
});

const statusSchema = z
  .object({
    serial: z.string().min(1),
    fw: z.string(),
    bat: z.number(),
    fix: z.enum(GPS_FIXES),
    sats: z.int().min(0),
    storePct: z.number(),
    bootId: uint32Schema.nullish(),
    isFirmwareConfirmed: z.boolean().default(true),
    recordingSid: uint32Schema.nullish(),
  })
  .transform((message): LoggerStatus => ({
    serial: message.serial,
    firmwareVersion: message.fw,
    batteryPct: Math.round(message.bat),
    gpsFix: message.fix,
    satelliteCount: message.sats,
    storageUsedPct: Math.round(message.storePct),
    bootId: message.bootId ?? null,
    isFirmwareConfirmed: message.isFirmwareConfirmed,
    recordingSid: message.recordingSid ?? null,
  }));

const chunkSchema = z.object({
  sid: uint32Schema,
  seq: z.int().min(1),
  last: z.boolean(),
  payload: z.string(),
  crc32: uint32Schema.optional(),
});

const replySchema = z.looseObject({ requestId: z.int(), errorCode: z.string().optional() });

export type StatusMessage = z.input<typeof statusSchema>;
export type ChunkMessage = z.output<typeof chunkSchema>;
export type ReplyMessage = z.output<typeof replySchema>;

export type LoggerMessage =
  | { type: 'sample'; sample: Sample; batteryPct: number }
  | { type: 'chunk'; chunk: ChunkMessage }
  | { type: 'status'; status: LoggerStatus }
  | { type: 'reply'; reply: ReplyMessage };

/** Returns null for a malformed line or an unknown message. One key selects the schema to run. */
export function parseLoggerLine(line: string): LoggerMessage | null {
  const value = parseJsonOrUndefined(line);
  if (typeof value !== 'object' || value === null) return null;
  if ('spd' in value) return parseSample(value);
  if ('seq' in value) {
    const chunk = chunkSchema.safeParse(value).data;
    return chunk ? { type: 'chunk', chunk } : null;
  }
  if ('serial' in value) {
    const status = statusSchema.safeParse(value).data;
    return status ? { type: 'status', status } : null;
  }
  const reply = replySchema.safeParse(value).data;
  return reply ? { type: 'reply', reply } : null;
}

function parseSample(value: object): LoggerMessage | null {
  const message = sampleSchema.safeParse(value).data;
  if (!message) return null;
  const sample: Sample = {
    // A sample file holds `t` in 32 bits, which a logger that counts from the epoch exceeds.
    t: Math.round(message.t) % 2 ** 32,
    lat: message.lat,
    lon: message.lon,
    speedKmh: message.spd,
    leanDeg: message.lean,
    gLong: message.gx,
    gLat: message.gy,
    hdop: message.hdop,
  };
  return { type: 'sample', sample, batteryPct: Math.round(message.bat) };
}
