import type { ChannelPresence, Recording } from '@/types/recording';
import { createDataView } from '@/utils/bytes';
import { clampValue } from '@/utils/math';
import { allocateRecording, sliceRecording } from '@/utils/recording';
import { runToCompletion, type Steps } from '@/utils/steps';

/** Magic number (u32), format version (u16), channel mask (u16); all little-endian. */
export const SAMPLE_FILE_HEADER_BYTES = 8;
export const SAMPLE_RECORD_BYTES = 22;

/** The ASCII bytes "KBLS". */
const MAGIC_NUMBER = 0x534c424b;
const FORMAT_VERSION = 1;
const CHANNEL_BITS = { hasLean: 1, hasGForces: 2, hasHdop: 4 } as const;
const SAMPLES_PER_STEP = 4096;

export class SampleFileError extends Error {
  constructor(
    readonly code: 'missing' | 'damaged' | 'newerVersion',
    message: string,
  ) {
    super(message);
    this.name = 'SampleFileError';
  }
}

export function encodeSampleFileHeader(channels: ChannelPresence): Uint8Array {
  const bytes = new Uint8Array(SAMPLE_FILE_HEADER_BYTES);
  const view = createDataView(bytes);
  const channelMask =
    (channels.hasLean ? CHANNEL_BITS.hasLean : 0) |
    (channels.hasGForces ? CHANNEL_BITS.hasGForces : 0) |
    (channels.hasHdop ? CHANNEL_BITS.hasHdop : 0);
  view.setUint32(0, MAGIC_NUMBER, true);
  view.setUint16(4, FORMAT_VERSION, true);
  view.setUint16(6, channelMask, true);
  return bytes;
}

export function decodeSampleFileHeader(bytes: Uint8Array): ChannelPresence {
  const view = createDataView(bytes);
  if (bytes.length < SAMPLE_FILE_HEADER_BYTES || view.getUint32(0, true) !== MAGIC_NUMBER) {
    throw new SampleFileError('damaged', `No sample file header in ${bytes.length} bytes`);
  }
  const version = view.getUint16(4, true);
  if (version > FORMAT_VERSION) {
    throw new SampleFileError(
      'newerVersion',
      `Expected sample file version ${FORMAT_VERSION}, found ${version}`,
    );
  }
  const channelMask = view.getUint16(6, true);
  return {
    hasLean: (channelMask & CHANNEL_BITS.hasLean) !== 0,
    hasGForces: (channelMask & CHANNEL_BITS.hasGForces) !== 0,
    hasHdop: (channelMask & CHANNEL_BITS.hasHdop) !== 0,
  };
}

/** Values outside a field's range saturate, so that an impossible sample stays recognisable. */
export function encodeSampleRecords(recording: Recording): Uint8Array {
  const bytes = new Uint8Array(recording.sampleCount * SAMPLE_RECORD_BYTES);
  const view = createDataView(bytes);
  const { t, lat, lon, speedKmh, leanDeg, gLong, gLat, hdop } = recording;
  for (let index = 0; index < recording.sampleCount; index++) {
    const offset = index * SAMPLE_RECORD_BYTES;
    view.setUint32(offset, t[index]!, true);
    view.setInt32(offset + 4, roundToInt32(lat[index]! * 1e7), true);
    view.setInt32(offset + 8, roundToInt32(lon[index]! * 1e7), true);
    view.setUint16(offset + 12, roundToUint16(speedKmh[index]! * 100), true);
    view.setInt16(offset + 14, roundToInt16(leanDeg[index]! * 100), true);
    view.setInt16(offset + 16, roundToInt16(gLong[index]! * 1000), true);
    view.setInt16(offset + 18, roundToInt16(gLat[index]! * 1000), true);
    view.setUint16(offset + 20, roundToUint16(hdop[index]! * 100), true);
  }
  return bytes;
}

/** Ignores a truncated last record. */
export function decodeSampleRecords(bytes: Uint8Array, channels: ChannelPresence): Recording {
  const recording = allocateRecording(Math.floor(bytes.length / SAMPLE_RECORD_BYTES), channels);
  fillRecording(recording, bytes);
  return recording;
}

function fillRecording(recording: Recording, recordBytes: Uint8Array): void {
  const view = createDataView(recordBytes);
  const { t, lat, lon, speedKmh, leanDeg, gLong, gLat, hdop } = recording;
  for (let index = 0; index < recording.sampleCount; index++) {
    const offset = index * SAMPLE_RECORD_BYTES;
    t[index] = view.getUint32(offset, true);
    lat[index] = view.getInt32(offset + 4, true) / 1e7;
    lon[index] = view.getInt32(offset + 8, true) / 1e7;
    speedKmh[index] = view.getUint16(offset + 12, true) / 100;
    leanDeg[index] = view.getInt16(offset + 14, true) / 100;
    gLong[index] = view.getInt16(offset + 16, true) / 1000;
    gLat[index] = view.getInt16(offset + 18, true) / 1000;
    hdop[index] = view.getUint16(offset + 20, true) / 100;
  }
}

export function* encodeSampleFileInSteps(recording: Recording): Steps<Uint8Array> {
  const { sampleCount, channels } = recording;
  const bytes = new Uint8Array(getRecordOffset(sampleCount));
  bytes.set(encodeSampleFileHeader(channels));
  for (let index = 0; index < sampleCount; index += SAMPLES_PER_STEP) {
    const slice = sliceRecording(recording, index, index + SAMPLES_PER_STEP);
    bytes.set(encodeSampleRecords(slice), getRecordOffset(index));
    yield index / sampleCount;
  }
  return bytes;
}

/** Ignores a truncated last record. */
export function* decodeSampleFileInSteps(bytes: Uint8Array): Steps<Recording> {
  const channels = decodeSampleFileHeader(bytes);
  const sampleCount = countSampleRecords(bytes);
  const recording = allocateRecording(sampleCount, channels);
  for (let index = 0; index < sampleCount; index += SAMPLES_PER_STEP) {
    const slice = sliceRecording(recording, index, index + SAMPLES_PER_STEP);
    fillRecording(slice, bytes.subarray(getRecordOffset(index)));
    yield index / sampleCount;
  }
  return recording;
}

/** Blocks the UI for a long recording, unlike `encodeSampleFileInSteps`. */
export function encodeSampleFile(recording: Recording): Uint8Array {
  return runToCompletion(encodeSampleFileInSteps(recording));
}

/** Blocks the UI for a long recording, unlike `decodeSampleFileInSteps`. */
export function decodeSampleFile(bytes: Uint8Array): Recording {
  return runToCompletion(decodeSampleFileInSteps(bytes));
}

export function countSampleRecords(sampleFileBytes: Uint8Array): number {
  return Math.floor((sampleFileBytes.length - SAMPLE_FILE_HEADER_BYTES) / SAMPLE_RECORD_BYTES);
}

/** Returns the byte offset of the record at `sampleIndex` in a sample file. */
export function getRecordOffset(sampleIndex: number): number {
  return SAMPLE_FILE_HEADER_BYTES + sampleIndex * SAMPLE_RECORD_BYTES;
}

function roundToInt32(value: number): number {
  return clampValue(Math.round(value), -0x80000000, 0x7fffffff);
}

function roundToInt16(value: number): number {
  return clampValue(Math.round(value), -0x8000, 0x7fff);
}

function roundToUint16(value: number): number {
  return clampValue(Math.round(value), 0, 0xffff);
}
