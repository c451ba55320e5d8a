export type DeviceState =
  'unpaired' | 'connecting' | 'connected' | 'syncing' | 'updating' | 'disconnected';

export const GPS_FIXES = ['none', '2d', '3d'] as const;

export interface LoggerStatus {
  serial: string;
  firmwareVersion: string;
  batteryPct: number;
  gpsFix: (typeof GPS_FIXES)[number];
  satelliteCount: number;
  storageUsedPct: number;
  /** Changes at each boot, when `Sample.t` restarts. Null when the logger does not report it. */
  bootId: number | null;
  isFirmwareConfirmed: boolean;
  /** Null unless the logger is recording by itself. */
  recordingSid: number | null;
}

export interface PairedLogger {
  deviceId: string;
  /** Current while the link is up; otherwise the last known values. */
  status: LoggerStatus;
  /** When `status` was last known to be current. */
  lastSeenAtMs: number;
}

/** A finished recording in the logger's storage. */
export interface StoredSession {
  sid: number;
  /** Null when the logger had no date. */
  startedAtMs: number | null;
  bootId: number | null;
  sizeBytes: number;
  chunkSizeBytes: number;
  crc32: number;
  vehicleId: string | null;
}

/** This phone's record of a stored session. */
export interface Download extends Omit<StoredSession, 'startedAtMs'> {
  id: number;
  serial: string;
  startedAtMs: number;
  /**
   * 'downloaded' is verified and not yet imported; 'corrupt' failed its CRC in every attempt;
   * 'rejected' is intact and can never be imported.
   */
  state: 'pending' | 'downloaded' | 'imported' | 'corrupt' | 'rejected';
  /** The session that it was imported into, which may have been deleted since. */
  sessionId: string | null;
}
