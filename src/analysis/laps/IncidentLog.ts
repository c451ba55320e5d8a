import type { DetectedInvalidReason } from '@/types/analysis';

import { MIN_STOP_DURATION_MS } from '../samples/motion';

type IncidentReason = Extract<DetectedInvalidReason, 'gpsGap' | 'vehicleStopped' | 'offTrack'>;

interface Incident {
  startMs: number;
  endMs: number;
}

/** Further from the path than this, a vehicle that stops is taken to be in the pit lane. */
export const PIT_LANE_OFFSET_M = 5;

/** Collects the time spans that make a lap invalid. */
export class IncidentLog {
  /** Within one reason, the spans are disjoint and ascending. */
  private readonly incidents: Record<IncidentReason, Incident[]> = {
    gpsGap: [],
    vehicleStopped: [],
    offTrack: [],
  };
  private stationarySinceMs: number | null = null;
  private besidePathSinceMs: number | null = null;
  private isLeavingStop = false;
  isStopped = false;

  /** Adds a span, and merges it with the previous one of its reason if they touch. */
  addIncident(reason: IncidentReason, startMs: number, endMs: number): void {
    const incidents = this.incidents[reason];
    const last = incidents[incidents.length - 1];
    if (last && startMs <= last.endMs) last.endMs = endMs;
    else incidents.push({ startMs, endMs });
  }

  addStationaryPoint(timeMs: number): void {
    this.stationarySinceMs ??= timeMs;
    if (timeMs - this.stationarySinceMs < MIN_STOP_DURATION_MS) return;
    this.isStopped = true;
    this.isLeavingStop = true;
    this.addIncident('vehicleStopped', this.besidePathSinceMs ?? this.stationarySinceMs, timeMs);
  }

  /**
   * A stop extends over the whole time spent beside the path before and after it, so that a pit
   * lane that crosses the start line invalidates the laps on both sides of the line.
   */
  addMovingPoint(timeMs: number, isBesidePath: boolean): void {
    this.stationarySinceMs = null;
    this.isStopped = false;
    if (!isBesidePath) {
      this.besidePathSinceMs = null;
      this.isLeavingStop = false;
      return;
    }
    this.besidePathSinceMs ??= timeMs;
    if (this.isLeavingStop) this.addIncident('vehicleStopped', -Infinity, timeMs);
  }

  hasIncident(reason: IncidentReason, startMs: number, endMs: number): boolean {
    const incidents = this.incidents[reason];
    for (let index = incidents.length - 1; index >= 0; index--) {
      const incident = incidents[index]!;
      if (incident.endMs < startMs) return false;
      if (incident.startMs <= endMs) return true;
    }
    return false;
  }
}
