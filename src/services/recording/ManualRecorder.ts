import { createStore } from 'zustand/vanilla';

import { StorageFullError } from '@/adapters/fileStore';
import { MAX_RECORDING_DURATION_S } from '@/constants/recording';
import {
  clearManualRecordingBootId,
  insertManualRecording,
  listManualRecordings,
} from '@/database/manualRecordingRepository';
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

export interface RecorderSnapshot {
  activeRecording: ManualRecording | null;
  /** The active recording is held in memory, because the disk refuses it. */
  hasWriteFailed: boolean;
  /** Recordings whose save failed. Each stays until it is saved or discarded. */
  unsavedRecordings: UnsavedRecording[];
  /** A session that was saved without the user pressing Stop, until the user has been told. */
  automaticSave: { reason: 'recovered' | 'limitReached'; sessionId: string } | null;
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
  async startRecording(vehicleId: string): Promise<void> {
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
    if (Date.now() - recording.startedAtMs >= MAX_RECORDING_MS) {
      this.endWriting();
      void this.saveAutomatically(recording, 'limitReached');
    } else if (this.source.connection.store.getState().logger?.status.serial === recording.serial) {
      writer.addSample(sample);
    }
  }

  private handleConnectionChange(
    { state, logger }: ConnectionSnapshot,
    writer: SampleFileWriter,
  ): void {
    if (!isLinkUp(state)) void writer.flushSamples();
    const recording = this.store.getState().activeRecording!;
    if (recording.bootId === null || !logger || logger.status.bootId === recording.bootId) return;
    // `t` has restarted, so it no longer identifies the logger's stored copy of this run.
    this.store.setState({ activeRecording: { ...recording, bootId: null } });
    clearManualRecordingBootId(this.context.database, recording.id).catch(this.context.reportError);
  }

  private async saveAutomatically(
    recording: ManualRecording,
    reason: NonNullable<RecorderSnapshot['automaticSave']>['reason'],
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
