import type { StoreApi } from 'zustand/vanilla';

import type { LoggerStatus } from '@/types/logger';

import type { FirmwareFault } from './FakeFirmware';

export const TRANSFER_FAULT_TYPES = [
  /** The link drops after chunk `seq` is acknowledged, in the middle of the next line. */
  'disconnect',
  /** As 'disconnect', and the logger then stays out of range. */
  'leaveRange',
  'loseChunk',
  'duplicateChunk',
  'corruptChunk',
  /** The chunk's own CRC matches its wrong bytes, so only the session's CRC reveals it. */
  'corruptFlashRead',
  'loseAcknowledgement',
] as const;

/** Each fault occurs once, at the chunk with its `seq`, in whichever session is in transfer. */
export interface TransferFault {
  type: (typeof TRANSFER_FAULT_TYPES)[number];
  seq: number;
}

/** Everything that a test or the dev panel can change while the logger runs. */
export interface FakeLoggerSettings {
  isPermissionGranted: boolean;
  isBluetoothSupported: boolean;
  isBluetoothOn: boolean;
  failsScans: boolean;
  isInRange: boolean;
  acceptsConnections: boolean;
  connectDelayMs: number;
  bandwidthBytesPerS: number;
  roundTripMs: number;
  mtuBytes: number;

  /** Unless 'supported', the logger has only the fixed messages and keys, and `getStatus`. */
  protocolExtensions: 'supported' | 'refused' | 'ignored';
  batteryPct: number;
  gpsFix: LoggerStatus['gpsFix'];
  /** Storage that counts as used in addition to the stored sessions. */
  reservedStoragePct: number;
  recordsAutomatically: boolean;
  /** When false, samples are sent only while a script plays. */
  streamsAtRest: boolean;
  /** Logger time per real time, while a script plays or its recording has not ended. */
  playbackRate: number;

  transferFaults: TransferFault[];
  /** Occurs once, and is then reset to null. */
  firmwareFault: FirmwareFault | null;
}

export type SettingsStore = StoreApi<FakeLoggerSettings>;

export const DEFAULT_SETTINGS: FakeLoggerSettings = {
  isPermissionGranted: true,
  isBluetoothSupported: true,
  isBluetoothOn: true,
  failsScans: false,
  isInRange: true,
  acceptsConnections: true,
  connectDelayMs: 600,
  bandwidthBytesPerS: 60_000,
  roundTripMs: 60,
  mtuBytes: 247,
  protocolExtensions: 'supported',
  batteryPct: 82,
  gpsFix: '3d',
  reservedStoragePct: 0,
  recordsAutomatically: true,
  streamsAtRest: true,
  playbackRate: 1,
  transferFaults: [],
  firmwareFault: null,
};
