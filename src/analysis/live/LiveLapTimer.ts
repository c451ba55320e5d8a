import type { KnownTrack, LiveTiming } from '@/types/analysis';
import type { Sample } from '@/types/recording';

import { SampleFilter } from '../samples/SampleFilter';
import { MIN_GAP_THRESHOLD_MS } from '../samples/sampleRate';
import { createLayoutFromLoop } from '../track/detectTrackLayout';
import { LoopFinder, type Loop } from '../track/LoopFinder';
import { isCircuit } from '../track/loopPath';
import { isNearTrack, isSameCircuit } from '../track/matchTrack';
import { SampleHistory } from './SampleHistory';
import { TrackTimer, type BestLap } from './TrackTimer';

const NO_TIMING: LiveTiming = {
  phase: 'findingTrack',
  trackId: null,
  lapNumber: null,
  lapTimeMs: null,
  deltaMs: null,
  lastLap: null,
  bestLapTimeMs: null,
};

const PROXIMITY_CHECK_INTERVAL_MS = 2000;
/** A known track is recognised after this distance along it. */
const RECOGNITION_DISTANCE_M = 100;
/** Another layout becomes active once this much more distance has been driven on it. */
const SWITCH_MARGIN_M = 50;

/**
 * Times laps sample by sample, at a constant cost per sample. It follows every known track nearby
 * and reports the one that fits best; at a new track it builds a layout when the first loop closes.
 */
export class LiveLapTimer {
  private readonly filter = new SampleFilter();
  private readonly history = new SampleHistory();
  private readonly personalBests = new Map<string, BestLap>();
  private distantTracks: readonly KnownTrack[];
  private timers: TrackTimer[] = [];
  private activeTimer: TrackTimer | null = null;
  private loopFinder: LoopFinder | null = null;
  private lastTimeMs: number | null = null;
  private nextProximityCheckMs = 0;
  private nextDiscoveryOdometerM = 0;
  private latestLoopStartIndex = 0;

  constructor(knownTracks: readonly KnownTrack[]) {
    this.distantTracks = knownTracks;
  }

  setPersonalBest(trackId: string, personalBest: BestLap): void {
    this.personalBests.set(trackId, personalBest);
    const timer = this.timers.find((candidate) => candidate.trackId === trackId);
    if (timer) timer.personalBest = personalBest;
  }

  /** A sample that cleaning drops leaves the timing as it was. */
  addSample(rawSample: Sample): LiveTiming {
    const timeMs = this.filter.filterSample(rawSample);
    if (timeMs !== null) {
      this.addCleanSample(timeMs === rawSample.t ? rawSample : { ...rawSample, t: timeMs });
    }
    return this.activeTimer?.getTiming() ?? NO_TIMING;
  }

  private addCleanSample(sample: Sample): void {
    const isAfterGap = sample.t - (this.lastTimeMs ?? sample.t) > MIN_GAP_THRESHOLD_MS;
    this.lastTimeMs = sample.t;
    this.history.addSample(sample);
    if (sample.t >= this.nextProximityCheckMs) this.startNearbyTimers(sample);
    for (const timer of this.timers) {
      timer.addSample(sample);
      if (this.fitsBetter(timer)) this.activeTimer = timer;
    }

    this.loopFinder ??= new LoopFinder(sample);
    const loop = this.loopFinder.addSample(sample, sample.t, sample.speedKmh, isAfterGap);
    // A loop that holds an earlier one is two circuits, as where the lap before took a shortcut.
    if (!loop || loop.start.index < this.latestLoopStartIndex) return;
    this.latestLoopStartIndex = loop.start.index;
    if (this.isOffActiveTrack(loop)) this.discoverTrack(this.loopFinder, loop);
  }

  private startNearbyTimers(sample: Sample): void {
    this.nextProximityCheckMs = sample.t + PROXIMITY_CHECK_INTERVAL_MS;
    const nearbyTracks = this.distantTracks.filter(({ layout }) => isNearTrack(layout, sample));
    this.distantTracks = this.distantTracks.filter((track) => !nearbyTracks.includes(track));
    for (const { id, layout } of nearbyTracks) {
      const timer = new TrackTimer(id, layout, this.history);
      timer.personalBest = this.personalBests.get(id) ?? null;
      this.timers.push(timer);
    }
  }

  private fitsBetter(timer: TrackTimer): boolean {
    if (timer.continuousDistanceM < RECOGNITION_DISTANCE_M) return false;
    const activeDistanceM = this.activeTimer?.onTrackDistanceM ?? -Infinity;
    return timer.onTrackDistanceM > activeDistanceM + SWITCH_MARGIN_M;
  }

  private isOffActiveTrack(loop: Loop): boolean {
    const onTrackDistanceM = this.activeTimer?.continuousDistanceM ?? 0;
    return (
      loop.end.odometerM >= this.nextDiscoveryOdometerM &&
      onTrackDistanceM < loop.lengthM - SWITCH_MARGIN_M &&
      isCircuit(loop)
    );
  }

  /** Times the history on the loop's layout, and keeps it if it fits better than the active one. */
  private discoverTrack(finder: LoopFinder, loop: Loop): void {
    this.nextDiscoveryOdometerM = loop.end.odometerM + loop.lengthM / 2;
    const layout = createLayoutFromLoop(finder, loop);
    if (!layout || this.timers.some((timer) => isSameCircuit(timer.layout, layout))) return;

    const timer = new TrackTimer(null, layout, this.history);
    this.history.samples.forEach((sample) => timer.addSample(sample));
    if (!this.fitsBetter(timer)) return;
    this.timers = [...this.timers.filter(({ trackId }) => trackId !== null), timer];
    this.activeTimer = timer;
  }
}
