import { LiveLapTimer } from '@/analysis/live/LiveLapTimer';
import { MIN_DETAILED_SAMPLE_RATE_HZ } from '@/analysis/samples/sampleRate';
import { findPersonalBestLap } from '@/database/personalBestRepository';
import { findSession } from '@/database/sessionRepository';
import { findTrack, listTracks } from '@/database/trackRepository';
import { SampleFileError } from '@/formats/sampleFile';
import type { LapTrace, LiveTiming } from '@/types/analysis';
import type { Sample } from '@/types/recording';

import type { ServiceContext } from '../serviceContext';
import { readLapTrace } from '../sessions/sampleFiles';

/** Returns null without a lap that can be a reference, or when its sample file is unreadable. */
async function readReferenceTrace(
  context: ServiceContext,
  trackId: string,
  vehicleId: string,
): Promise<LapTrace | null> {
  const { database } = context;
  const lap = await findPersonalBestLap(database, trackId, vehicleId, MIN_DETAILED_SAMPLE_RATE_HZ);
  const session = lap && (await findSession(database, lap.sessionId));
  const track = await findTrack(database, trackId);
  if (!lap || !session || !track) return null;
  try {
    return await readLapTrace(context, session, lap, track.layout);
  } catch (error) {
    if (error instanceof SampleFileError) return null;
    throw error;
  }
}

/** Times the laps of one outing, and supplies the timer with the stored tracks and personal best. */
export class LapTimingSession {
  /** Null until the timer has its first sample. */
  timing: LiveTiming | null = null;
  private timer: LiveLapTimer | null = null;
  /** The samples that arrive while the tracks load. */
  private readonly queuedSamples: Sample[] = [];
  /** The track and vehicle whose personal best was last requested. */
  private requestedBest = { trackId: '', vehicleId: '' };

  constructor(
    private readonly context: ServiceContext,
    private readonly getVehicleId: () => string | null,
    private readonly onTimerReady: () => void,
  ) {}

  addSample(sample: Sample): void {
    if (this.timer) return this.timeSample(this.timer, sample);
    this.queuedSamples.push(sample);
    if (this.queuedSamples.length === 1) this.createTimer().catch(this.context.reportError);
  }

  private async createTimer(): Promise<void> {
    const tracks = await listTracks(this.context.database).catch((error: unknown) => {
      this.context.reportError(error);
      return [];
    });
    const timer = new LiveLapTimer(tracks);
    this.timer = timer;
    this.queuedSamples.splice(0).forEach((sample) => this.timeSample(timer, sample));
    this.onTimerReady();
  }

  private timeSample(timer: LiveLapTimer, sample: Sample): void {
    this.timing = timer.addSample(sample);
    const { trackId } = this.timing;
    const vehicleId = this.getVehicleId();
    if (trackId === null || vehicleId === null) return;
    if (trackId === this.requestedBest.trackId && vehicleId === this.requestedBest.vehicleId)
      return;
    this.requestedBest = { trackId, vehicleId };
    this.loadPersonalBest(timer, trackId, vehicleId).catch(this.context.reportError);
  }

  private async loadPersonalBest(
    timer: LiveLapTimer,
    trackId: string,
    vehicleId: string,
  ): Promise<void> {
    const lap = await findPersonalBestLap(this.context.database, trackId, vehicleId);
    if (!lap) return;
    const trace = await readReferenceTrace(this.context, trackId, vehicleId);
    timer.setPersonalBest(trackId, { timeMs: lap.timeMs, trace });
  }
}
