import { listSessionLaps } from '@/database/lapRepository';
import { encodeAscii } from '@/logger/lineCodec';
import { createLiveRuntime, type LiveRuntime } from '@/stores/live/liveRuntime';
import type { Recording } from '@/types/recording';
import type { Vehicle } from '@/types/vehicle';
import { listSamples } from '@/utils/recording';

import { formatSampleLine } from '../simulator/loggerLines';
import type { LoggerHarness } from './LoggerHarness';
import { setUpLoggerHarness } from './setUpLoggerHarness';

/** Enough for the link's latency and one display update, and less than the stale timeout. */
const DELIVERY_TIME_MS = 200;

/** The live runtime on a paired fake logger that sends only what the test gives it. */
export class LiveHarness {
  runtime!: LiveRuntime;

  constructor(
    readonly loggerHarness: LoggerHarness,
    readonly vehicle: Vehicle,
  ) {}

  async launchLive(): Promise<void> {
    const { appProcess, runtime } = this.loggerHarness;
    this.runtime = await createLiveRuntime(appProcess.context, runtime);
    await this.loggerHarness.advanceTime(DELIVERY_TIME_MS);
  }

  /** Kills the app without letting it write anything more, and launches it again. */
  async restartApp(): Promise<void> {
    this.runtime.dispose();
    await this.loggerHarness.restartApp();
    await this.launchLive();
  }

  /** Delivers the samples with `t` from `fromMs` up to `toMs` as one burst. */
  sendSamples(recording: Recording, fromMs = 0, toMs = Infinity): Promise<void> {
    const samples = listSamples(recording).filter(({ t }) => t >= fromMs && t < toMs);
    return this.sendText(samples.map((sample) => formatSampleLine(sample)).join(''));
  }

  async sendText(text: string): Promise<void> {
    this.loggerHarness.logger.link!.sendBytes(encodeAscii(text), Infinity);
    await this.loggerHarness.advanceTime(DELIVERY_TIME_MS);
  }

  startRecording(): Promise<void> {
    return this.runtime.recorder.startRecording(this.vehicle.id);
  }

  stopRecording(): Promise<string> {
    return this.loggerHarness.waitForResult(this.runtime.recorder.stopRecording());
  }

  /** Of the newest session. */
  async listLapTimes(): Promise<number[]> {
    const [session] = await this.loggerHarness.listSessions();
    const laps = await listSessionLaps(this.loggerHarness.context.database, session!.id);
    return laps.map((lap) => lap.timeMs);
  }
}

/** Gives each test of a file a new harness whose logger is paired and idle. */
export function setUpLiveHarness(onCreate: (live: LiveHarness) => void): void {
  let live: LiveHarness;
  setUpLoggerHarness(({ harness, vehicle }) => (live = new LiveHarness(harness, vehicle)));
  beforeEach(async () => {
    await live.loggerHarness.pairAndSync();
    await live.launchLive();
    onCreate(live);
  });
}
