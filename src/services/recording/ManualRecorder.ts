import { createStore } from 'zustand/vanilla';

import { StorageFullError } from '@/adapters/fileStore';
import { MAX_RECORDING_DURATION_S } from '@/constants/recording';
import { insertManualRecording, listManualRecordings } from '@/database/manualRecordingRepository';
import type { ManualRecording } from '@/types/manualRecording';
import type { Sample } from '@/types/recording';

import type { LiveSource } from '../live/liveSource';
import { type ConnectionSnapshot, isLinkUp } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import { SessionError } from '../sessions/sessionError';
import {
  commitRecording,
  deleteOrphanedRecordingFiles,
  deleteRecording,
  getRecordingPath,
  readRecordingFile,
} from './recordingFiles';
import { SampleFileWriter } from './SampleFileWriter';

export interface UnsavedRecording extends Pick<ManualRecording, 'id' | 'startedAtMs'> {
  failure: 'vehicleNotFound' | 'storageFull' | 'unexpected';
}

/** 'recovered': a killed app, a restart of the logger or an unpair ended the recording. */
type AutomaticSaveReason = 'recovered' | 'limitReached';

export interface RecorderSnapshot {
  activeRecording: ManualRecording | null;
  /** The active recording is held in memory, because writing to its file fails. */
  hasWriteFailed: boolean;
  /** Recordings whose save failed. Each stays until it is saved or discarded. */
  unsavedRecordings: UnsavedRecording[];
  /** A session that was saved without the user pressing Stop, until the user has been told. */
  automaticSave: { reason: AutomaticSaveReason; sessionId: string } | null;
}

/** A minute short of the longest session, which allows for drift of the logger's clock. */
const MAX_RECORDING_MS = (MAX_RECORDING_DURATION_S - 60) * 1000;

function classifyFailure(error: unknown): UnsavedRecording['failure'] {
  if (error instanceof StorageFullError) return 'storageFull';
  const isVehicleMissing = error instanceof SessionError && error.code === 'vehicleNotFound';
  return isVehicleMissing ? 'vehicleNotFound' : 'unexpected';
}

/** Records the sample stream between Start and Stop, across dropped links and app launches. */
export class ManualRecorder {
  readonly store = createStore<RecorderSnapshot>(() => ({
    activeRecording: null,
    hasWriteFailed: false,
    unsavedRecordings: [],
    automaticSave: null,
  }));
  /** By recording id. A writer is kept until its save succeeds, as it may hold unwritten samples. */
  private readonly writers = new Map<string, SampleFileWriter>();
  private cleanups: (() => void)[] = [];
  private isStarting = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly source: LiveSource,
  ) {}

  /** Saves what earlier launches left unsaved. Call it once, before the first `startRecording`. */
  async recoverRecordings(): Promise<void> {
    const recordings = await listManualRecordings(this.context.database);
    for (const recording of recordings) await this.saveAutomatically(recording, 'recovered');
    await deleteOrphanedRecordingFiles(this.context);
  }

  /** Does nothing while a recording is active. */
  async startRecording(vehicleId: string | null): Promise<void> {
    if (this.isStarting || this.store.getState().activeRecording) return;
    const { logger } = this.source.connection.store.getState();
    if (!logger) throw new Error(`Cannot record vehicle ${vehicleId}: no logger is paired`);
    const { serial, bootId } = logger.status;
    const id = this.context.createId();
    const recording = { id, serial, bootId, vehicleId, startedAtMs: Date.now() };

    this.isStarting = true;
    try {
      await insertManualRecording(this.context.database, recording);
    } finally {
      this.isStarting = false;
    }
    this.beginWriting(recording);
  }

  /** Returns the session's id. After a rejection the recording is listed as unsaved. */
  async stopRecording(): Promise<string> {
    const { activeRecording } = this.store.getState();
    if (!activeRecording) throw new Error('Cannot stop: no recording is active');
    this.endWriting();
    return this.saveRecording(activeRecording);
  }

  /** Returns the session's id. A recording without a usable sample is deleted, and rejects. */
  async saveRecording(
    { id, startedAtMs }: Pick<ManualRecording, 'id' | 'startedAtMs'>,
    replacementVehicleId?: string,
  ): Promise<string> {
    try {
      const bytes = await (this.writers.get(id)?.readAllBytes() ??
        readRecordingFile(this.context, id));
      const sessionId = await commitRecording(this.context, id, bytes, replacementVehicleId);
      this.removeRecording(id);
      return sessionId;
    } catch (error) {
      const isEmpty = error instanceof SessionError && error.code === 'noSamples';
      if (isEmpty) await this.discardRecording(id);
      else this.setUnsaved(id, { id, startedAtMs, failure: classifyFailure(error) });
      throw error;
    }
  }

  async discardRecording(recordingId: string): Promise<void> {
    await deleteRecording(this.context, recordingId);
    this.removeRecording(recordingId);
  }

  acknowledgeAutomaticSave(): void {
    this.store.setState({ automaticSave: null });
  }

  /** Leaves an active recording on disk, where the next launch recovers it. */
  dispose(): void {
    this.endWriting();
  }

  private beginWriting(recording: ManualRecording): void {
    const { connection, sync } = this.source;
    const writer = new SampleFileWriter(
      this.context,
      getRecordingPath(recording.id),
      (hasWriteFailed) => {
        if (this.store.getState().activeRecording) this.store.setState({ hasWriteFailed });
      },
    );
    this.writers.set(recording.id, writer);
    this.store.setState({ activeRecording: recording });
    this.cleanups = [
      sync.holdSync(),
      connection.subscribeToSamples((sample) => this.handleSample(sample, writer)),
      connection.store.subscribe((snapshot) => this.handleConnectionChange(snapshot, writer)),
    ];
  }

  private endWriting(): void {
    this.cleanups.splice(0).forEach((runCleanup) => runCleanup());
    this.store.setState({ activeRecording: null, hasWriteFailed: false });
  }

  private handleSample(sample: Sample, writer: SampleFileWriter): void {
    const recording = this.store.getState().activeRecording!;
    if (Date.now() - recording.startedAtMs < MAX_RECORDING_MS) return writer.addSample(sample);
    this.stopAutomatically(recording, 'limitReached');
  }

  private handleConnectionChange(
    { state, logger }: ConnectionSnapshot,
    writer: SampleFileWriter,
  ): void {
    const recording = this.store.getState().activeRecording!;
    if (!logger) this.stopAutomatically(recording, 'recovered');
    else if (logger.status.bootId !== recording.bootId) this.splitRecording(recording);
    else if (!isLinkUp(state)) void writer.flushSamples();
  }

  /** `t` restarts at each boot, and a recording merges with its stored copy only within one boot. */
  private splitRecording(recording: ManualRecording): void {
    const releaseSync = this.source.sync.holdSync();
    this.stopAutomatically(recording, 'recovered');
    this.startRecording(recording.vehicleId).catch(this.context.reportError).finally(releaseSync);
  }

  private stopAutomatically(recording: ManualRecording, reason: AutomaticSaveReason): void {
    this.endWriting();
    void this.saveAutomatically(recording, reason);
  }

  private async saveAutomatically(
    recording: ManualRecording,
    reason: AutomaticSaveReason,
  ): Promise<void> {
    try {
      const sessionId = await this.saveRecording(recording);
      this.store.setState({ automaticSave: { reason, sessionId } });
    } catch (error) {
      const isExpected = error instanceof SessionError || error instanceof StorageFullError;
      if (!isExpected) this.context.reportError(error);
    }
  }

  private removeRecording(recordingId: string): void {
    this.writers.delete(recordingId);
    this.setUnsaved(recordingId, null);
  }

  private setUnsaved(recordingId: string, unsaved: UnsavedRecording | null): void {
    const others = this.store.getState().unsavedRecordings.filter(({ id }) => id !== recordingId);
    this.store.setState({ unsavedRecordings: unsaved ? [...others, unsaved] : others });
  }
}
