import type { GpsOffset, InvalidReason, MeasuredLap, Peaks, TrackLayout } from './analysis';
import type { GeoPoint } from './geo';
import type { ChannelPresence } from './recording';
import type { VehicleType } from './vehicle';

export interface Track {
  id: string;
  name: string;
  /** A received track belongs to one received session and is never matched or listed. */
  source: 'own' | 'received';
  /** False until the user has named the track and confirmed its start line. */
  isConfirmed: boolean;
  layout: TrackLayout;
  /** The reference path simplified for thumbnails. */
  outline: GeoPoint[];
  createdAtMs: number;
}

/** `receivedReference` holds only the sender's reference lap, and is never listed. */
export type SessionSource = 'own' | 'received' | 'receivedReference';

export interface Session {
  id: string;
  /** Null when the recording holds no closed circuit. */
  trackId: string | null;
  /** Null for a received session and after the vehicle was deleted. */
  vehicleId: string | null;
  vehicleNameSnapshot: string;
  vehicleTypeSnapshot: VehicleType;
  startedAtMs: number;
  durationS: number;
  /** Relative to the file store. */
  sampleFilePath: string;
  sampleCount: number;
  sampleRateHz: number;
  channels: ChannelPresence;
  gpsOffset: GpsOffset;
  peaks: Peaks;
  note: string;
  source: SessionSource;
  senderHandle: string | null;
  analysisVersion: number;
}

export interface Lap extends MeasuredLap {
  id: string;
  sessionId: string;
  /** `detectedInvalidReason` after the user's choice to exclude or count the lap. */
  invalidReason: InvalidReason | null;
}
