import { LiveLapTimer } from '@/analysis/live/LiveLapTimer';
import { MIN_DETAILED_SAMPLE_RATE_HZ } from '@/analysis/samples/sampleRate';
import { findPersonalBestLap } from '@/database/personalBestRepository';
import { findSession } from '@/database/sessionRepository';
import { findTrack, listTracks } from '@/database/trackRepository';
import { SampleFileError } from '@/formats/sampleFile';
import type { KnownTrack, LapTrace, LiveTiming } from '@/types/analysis';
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
  /** Set while the database is read. Samples wait, so that none is timed without the best lap. */
  private queuedSamples: Sample[] | null = null;
  /** The track and vehicle whose personal best was last requested. */
  private requestedBest = { trackId: '', vehicleId: '' };

  constructor(
    private readonly context: ServiceContext,
    private readonly getVehicleId: () => string | null,
    private readonly onQueueProcessed: () => void,
  ) {}

  addSample(sample: Sample): void {
    if (this.queuedSamples) {
      this.queuedSamples.push(sample);
    } else if (this.timer) {
      this.timing = this.timer.addSample(sample);
      this.requestPersonalBest(this.timer, this.timing.trackId);
    } else {
      this.queueSamplesDuring(this.createTimer(), [sample]);
    }
  }

  private queueSamplesDuring(loading: Promise<void>, queuedSamples: Sample[]): void {
    const { reportError } = this.context;
    this.queuedSamples = queuedSamples;
    loading
      .catch(reportError)
      .then(() => {
        this.queuedSamples = null;
        queuedSamples.forEach((sample) => this.addSample(sample));
        this.onQueueProcessed();
      })
      .catch(reportError);
  }

  private async createTimer(): Promise<void> {
    let tracks: KnownTrack[] = [];
    try {
      tracks = await listTracks(this.context.database);
    } finally {
      // Without the stored tracks, laps are still timed as at a new track.
      this.timer = new LiveLapTimer(tracks);
    }
  }

  private requestPersonalBest(timer: LiveLapTimer, trackId: string | null): void {
    const vehicleId = this.getVehicleId();
    if (trackId === null || vehicleId === null) return;
    const { requestedBest } = this;
    if (trackId === requestedBest.trackId && vehicleId === requestedBest.vehicleId) return;
    this.requestedBest = { trackId, vehicleId };
    this.queueSamplesDuring(this.loadPersonalBest(timer, trackId, vehicleId), []);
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
