import { deleteSessionLaps } from '@/database/lapRepository';
import { listPersonalBests } from '@/database/personalBestRepository';
import { updateSessionAnalysis } from '@/database/sessionRepository';
import { deleteUnusedTracks } from '@/database/trackRepository';
import { encodeSampleFile } from '@/formats/sampleFile';
import { createRouteOutline } from '@/services/sessions/outline';
import { type NewSession, saveSession } from '@/services/sessions/saveSession';
import { loadSessionScoring, type SessionScoring } from '@/services/sessions/sessionScoring';
import type { Recording } from '@/types/recording';
import type { Track } from '@/types/session';
import type { Vehicle } from '@/types/vehicle';

import { type LapScript, simulateRecording } from '../simulator/simulateRecording';
import { createTestContext, insertTestVehicle, type TestContext } from './createTestContext';

const FIRST_START_MS = Date.UTC(2026, 5, 14, 9);
const HOUR_MS = 3_600_000;

/** A database with one vehicle, in which each saved session starts an hour after the previous. */
export class SessionLibrary {
  private savedCount = 0;

  private constructor(
    readonly context: TestContext,
    readonly vehicle: Vehicle,
  ) {}

  static async create(): Promise<SessionLibrary> {
    const context = await createTestContext();
    return new SessionLibrary(context, await insertTestVehicle(context));
  }

  createInput(recording: Recording, overrides: Partial<NewSession> = {}): NewSession {
    return {
      sampleFileBytes: encodeSampleFile(recording),
      startedAtMs: FIRST_START_MS + this.savedCount++ * HOUR_MS,
      vehicleId: this.vehicle.id,
      ...overrides,
    };
  }

  saveRecording(recording: Recording, overrides?: Partial<NewSession>): Promise<string> {
    return saveSession(this.context, this.createInput(recording, overrides));
  }

  /** Saves laps of the base circuit, whose standard lap takes 60.000 s. */
  saveLaps(laps: LapScript[], overrides?: Partial<NewSession>): Promise<string> {
    return this.saveRecording(simulateRecording({ laps }), overrides);
  }

  /** Stores a session as an analysis that found no circuit would. It must be the first session. */
  async saveWithoutTrack(recording: Recording): Promise<string> {
    const { database } = this.context;
    const sessionId = await this.saveRecording(recording);
    const { session } = await this.getScoring(sessionId);
    const routeOutline = createRouteOutline(recording);
    await updateSessionAnalysis(database, { ...session, trackId: null, routeOutline });
    await deleteSessionLaps(database, sessionId);
    await deleteUnusedTracks(database);
    return sessionId;
  }

  async getScoring(sessionId: string): Promise<SessionScoring> {
    const scoring = await loadSessionScoring(this.context, sessionId);
    if (!scoring) throw new Error(`Session ${sessionId} does not exist`);
    return scoring;
  }

  async getTrack(sessionId: string): Promise<Track> {
    const { track } = await this.getScoring(sessionId);
    if (!track) throw new Error(`Session ${sessionId} has no track`);
    return track;
  }

  async getFilePath(sessionId: string): Promise<string> {
    return (await this.getScoring(sessionId)).session.sampleFilePath;
  }

  async listBestSessionIds(): Promise<string[]> {
    return (await listPersonalBests(this.context.database)).map((best) => best.sessionId);
  }
}
