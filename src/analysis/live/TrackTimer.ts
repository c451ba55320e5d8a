import { KMH_PER_METRE_PER_SECOND } from '@/constants/units';
import type { GpsOffset, LapTrace, LiveLap, LiveTiming, TrackLayout } from '@/types/analysis';
import type { Sample } from '@/types/recording';

import { toLocalPoint } from '../geo/localFrame';
import { LapDetector, type Crossing } from '../laps/LapDetector';
import { computeSessionMedians, findInvalidReason } from '../laps/lapValidity';
import { STATIONARY_SPEED_KMH } from '../samples/motion';
import { MIN_GAP_THRESHOLD_MS } from '../samples/sampleRate';
import { buildTraceFromTime } from '../trace/buildLapTrace';
import { getElapsedMsAtDistance } from '../trace/interpolateTrace';
import { RunningOffset } from './RunningOffset';
import type { SampleHistory } from './SampleHistory';

export interface BestLap {
  timeMs: number;
  /** Null for a lap recorded at under 5 Hz, which is no reference for the delta. */
  trace: LapTrace | null;
}

/** The offset changes only this far from a timing line, so that no crossing spans a change. */
const REFIT_CLEARANCE_M = 10;

/** Times a stream of clean samples on one track. */
export class TrackTimer {
  personalBest: BestLap | null = null;
  /** Distance driven on this track: in all, and since the last excursion. */
  onTrackDistanceM = 0;
  continuousDistanceM = 0;

  private readonly detector: LapDetector;
  private readonly runningOffset: RunningOffset;
  private lapStartOffset: GpsOffset;
  private sessionBest: BestLap | null = null;
  private sessionBestBeforeLastLap: BestLap | null = null;
  private lastLap: LiveLap | null = null;
  private timeMs: number | null = null;

  /** `trackId` is null for a track found in this stream, whose GPS offset is zero. */
  constructor(
    readonly trackId: string | null,
    readonly layout: TrackLayout,
    private readonly history: SampleHistory,
  ) {
    this.detector = new LapDetector(layout);
    this.runningOffset = new RunningOffset(this.detector.path);
    this.lapStartOffset = this.runningOffset.offset;
  }

  addSample(sample: Sample): void {
    const { detector, runningOffset } = this;
    const { t: timeMs, speedKmh } = sample;
    const { odometerM } = detector;
    const crossingCount = detector.crossings.length;
    const point = toLocalPoint(detector.path.frame, sample);
    const x = point.x - runningOffset.offset.eastM;
    const y = point.y - runningOffset.offset.northM;
    const isAfterGap = timeMs - (this.timeMs ?? timeMs) > MIN_GAP_THRESHOLD_MS;
    detector.addPoint({ index: 0, timeMs, x, y, speedKmh }, isAfterGap);
    this.timeMs = timeMs;

    if (detector.crossings.length > crossingCount) this.handleCrossing();
    else this.revokePitLaneLap();

    if (detector.cursor.state !== 'onTrack') {
      this.continuousDistanceM = 0;
    } else if (speedKmh > STATIONARY_SPEED_KMH) {
      this.onTrackDistanceM += detector.odometerM - odometerM;
      this.continuousDistanceM += detector.odometerM - odometerM;
      if (this.trackId !== null) runningOffset.addPoint(point, timeMs);
    }
    if (runningOffset.isRefitDue() && detector.getClearanceM() > REFIT_CLEARANCE_M) {
      runningOffset.refitOffset();
    }
  }

  getTiming(): LiveTiming {
    const { crossings } = this.detector;
    const lapStart = crossings[crossings.length - 1];
    const lapTimeMs = lapStart ? Math.max(0, this.timeMs! - this.getStartTimeMs(lapStart)) : null;
    return {
      phase: lapStart ? 'timing' : 'outLap',
      trackId: this.trackId,
      lapNumber: lapStart ? crossings.length : null,
      lapTimeMs: lapTimeMs === null ? null : Math.round(lapTimeMs),
      deltaMs: lapStart && lapTimeMs !== null ? this.computeDeltaMs(lapStart, lapTimeMs) : null,
      lastLap: this.lastLap,
      bestLapTimeMs: this.getBestTimeMs(),
    };
  }

  private getBestTimeMs(): number | null {
    return selectFaster(this.personalBest, this.sessionBest)?.timeMs ?? null;
  }

  /** The time at which the lap would have started with the present estimate of the offset. */
  private getStartTimeMs(lapStart: Crossing): number {
    const { direction } = this.detector.path.startLine;
    const { eastM, northM } = this.runningOffset.offset;
    const shiftM =
      (eastM - this.lapStartOffset.eastM) * direction.x +
      (northM - this.lapStartOffset.northM) * direction.y;
    return lapStart.timeMs + (1000 * shiftM * KMH_PER_METRE_PER_SECOND) / lapStart.speedKmh;
  }

  private computeDeltaMs(lapStart: Crossing, lapTimeMs: number): number | null {
    const { cursor, incidents, sectorTimer } = this.detector;
    const personalReference = this.personalBest?.trace ? this.personalBest : null;
    const trace = selectFaster(personalReference, this.sessionBest)?.trace;
    const isComparable =
      cursor.state === 'onTrack' &&
      !incidents.isStopped &&
      !incidents.hasIncident('vehicleStopped', lapStart.timeMs, Infinity) &&
      !incidents.hasIncident('offTrack', lapStart.timeMs, Infinity);
    if (!trace || !sectorTimer || !isComparable) return null;
    return Math.round(lapTimeMs - getElapsedMsAtDistance(trace, sectorTimer.distanceM));
  }

  private handleCrossing(): void {
    const { crossings } = this.detector;
    const start = crossings[crossings.length - 2];
    if (start) this.finishLap(this.getStartTimeMs(start), crossings[crossings.length - 1]!.timeMs);
    this.lapStartOffset = this.runningOffset.offset;
  }

  private finishLap(startTimeMs: number, endTimeMs: number): void {
    const { crossings } = this.detector;
    const number = crossings.length - 1;
    const timeMs = Math.round(endTimeMs - startTimeMs);
    const medians = computeSessionMedians(crossings);
    const invalidReason = findInvalidReason(this.detector, number - 1, medians);
    const bestTimeMs = this.getBestTimeMs();
    const isValid = invalidReason === null;
    this.lastLap = {
      number,
      timeMs,
      invalidReason,
      deltaMs: isValid && bestTimeMs !== null ? timeMs - bestTimeMs : null,
      isNewBest: isValid && timeMs < (bestTimeMs ?? Infinity),
    };

    this.sessionBestBeforeLastLap = this.sessionBest;
    if (!isValid || timeMs >= (this.sessionBest?.timeMs ?? Infinity)) return;
    const recording = this.history.getRecording(startTimeMs, endTimeMs);
    const { offset } = this.runningOffset;
    const trace = buildTraceFromTime(recording, { startTimeMs, timeMs }, this.layout, offset);
    this.sessionBest = { timeMs, trace };
  }

  /** Only the stop that follows shows that a lap ended in the pit lane. */
  private revokePitLaneLap(): void {
    const { crossings, incidents } = this.detector;
    if (!incidents.isStopped || this.lastLap?.invalidReason !== null) return;
    const endTimeMs = crossings[crossings.length - 1]!.timeMs;
    if (!incidents.hasIncident('vehicleStopped', endTimeMs, endTimeMs)) return;
    const invalidReason = 'vehicleStopped';
    this.lastLap = { ...this.lastLap, invalidReason, deltaMs: null, isNewBest: false };
    this.sessionBest = this.sessionBestBeforeLastLap;
  }
}

function selectFaster(first: BestLap | null, second: BestLap | null): BestLap | null {
  return first && second ? (second.timeMs < first.timeMs ? second : first) : (first ?? second);
}
