import type { GpsOffset, InvalidReason, MeasuredLap, Peaks, TrackLayout } from './analysis';
import type { GeoPoint } from './geo';
import type { ChannelPresence } from './recording';
import type { VehicleType } from './vehicle';

export interface TrackIdentity {
  id: string;
  /** Empty until the user or an import gives one. */
  name: string;
  /** The number in the default name: from 1 among own tracks, and 0 for a received track. */
  number: number;
}

/** What a list needs of a track: everything but its layout. */
export interface TrackSummary extends TrackIdentity {
  /** A received track belongs to one received session and is never matched or listed. */
  source: 'own' | 'received';
  /** False until the user has named the track and confirmed its start line. */
  isConfirmed: boolean;
  lengthM: number;
  /** The reference path simplified for thumbnails. */
  outline: GeoPoint[];
  createdAtMs: number;
}

export interface Track extends TrackSummary {
  layout: TrackLayout;
}

/** `receivedReference` holds only the sender's reference lap, and is never listed. */
export type SessionSource = 'own' | 'received' | 'receivedReference';

export interface Session {
  id: string;
  /** Null when the recording holds no closed circuit. */
  trackId: string | null;
  /** Null for a received session and after the vehicle was deleted. */
  vehicleId: string | null;
  /** Follows the vehicle while it exists, and keeps its last name afterwards. */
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
  /** The simplified route of a session without a track; otherwise empty. */
  routeOutline: GeoPoint[];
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

/** A row of the session list. */
export interface SessionSummary extends Pick<
  Session,
  | 'id'
  | 'trackId'
  | 'vehicleId'
  | 'vehicleNameSnapshot'
  | 'startedAtMs'
  | 'durationS'
  | 'routeOutline'
  | 'source'
  | 'senderHandle'
> {
  lapCount: number;
  /** Null without a valid lap. */
  bestLapMs: number | null;
}

/** A lap without its measurements, with what a lap picker shows of its session. */
export interface LapSummary
  extends
    Pick<Lap, 'id' | 'sessionId' | 'number' | 'timeMs' | 'invalidReason'>,
    Pick<Session, 'vehicleId' | 'startedAtMs'> {}

/** The user's override of a lap's validity. */
export interface LapChoice {
  /** Epoch time of the middle of the lap, which identifies it after a re-analysis. */
  epochMs: number;
  decision: 'exclude' | 'count';
}

export interface PersonalBest {
  track: TrackSummary;
  vehicleId: string;
  vehicleName: string;
  vehicleType: VehicleType;
  timeMs: number;
  sessionId: string;
  startedAtMs: number;
}
