import { encodeSampleFile } from '@/formats/sampleFile';
import type { Command } from '@/logger/commands';
import { encodeAscii, encodeJsonLine } from '@/logger/lineCodec';
import type { StatusMessage } from '@/logger/messages';
import type { Sample } from '@/types/recording';
import { createRecording } from '@/utils/recording';

import { formatSampleLine } from '../simulator/loggerLines';
import { AutomaticRecorder } from './AutomaticRecorder';
import { type CommandHandlers, type CommandResult, createRefusal } from './commandHandlers';
import { FakeFirmware } from './FakeFirmware';
import type { SettingsStore } from './fakeLoggerSettings';
import { FakeStorage } from './FakeStorage';
import { countChunks, FakeTransfer } from './FakeTransfer';
import { SamplePlayer } from './SamplePlayer';

export const FAKE_SERIAL = 'KL-20417';

const TICK_INTERVAL_MS = 50;
const RESTART_DELAY_MS = 500;
const BOOT_DURATION_MS = 2500;
const SATELLITE_COUNTS = { none: 0, '2d': 3, '3d': 14 };
const NO_FIX_HDOP = 99.9;

/** The logger's end of a link. */
export interface PhoneLink {
  sendBytes(bytes: Uint8Array, timeScale?: number): void;
  drop(): void;
}

export type ReceivedRequest = { requestId: number; command: Command } & Record<string, unknown>;

/** The logger's side of docs/logger-protocol.md. */
export class FakeLogger {
  readonly storage: FakeStorage;
  readonly firmware: FakeFirmware;
  readonly recorder: AutomaticRecorder;
  readonly player = new SamplePlayer((sample, isScripted) => this.handleSample(sample, isScripted));
  /** Oldest first, without the payloads of firmware chunks. */
  readonly receivedRequests: ReceivedRequest[] = [];
  assignedVehicleId: string | null = null;
  /** From the time, so that a logger created after a page reload counts as a new boot. */
  bootId = Math.floor(Date.now() / 1000);
  isBooting = false;
  link: PhoneLink | null = null;

  private transfer: FakeTransfer | null = null;
  private recordingStart = { startedAtMs: 0, vehicleId: this.assignedVehicleId };
  private lastStatusJson = '';
  private tickTimer: ReturnType<typeof setTimeout> | undefined;
  private lastTickAtMs = Date.now();

  constructor(
    readonly settings: SettingsStore,
    firmwareVersion: string,
  ) {
    this.storage = new FakeStorage(settings);
    this.firmware = new FakeFirmware(
      {
        settings,
        isRecording: () => this.recorder.isRecording,
        dropLink: () => this.link?.drop(),
        scheduleRestart: () => setTimeout(() => this.restartLogger(), RESTART_DELAY_MS),
      },
      firmwareVersion,
    );
    this.recorder = new AutomaticRecorder({
      isEnabled: () => settings.getState().recordsAutomatically,
      getFreeBytes: () => this.storage.getFreeBytes(),
      onStart: (elapsedMs) => this.handleRecordingStart(elapsedMs),
      onStop: (samples) => this.handleRecordingStop(samples),
    });
    settings.subscribe(() => this.handleStateChange());
  }

  setLink(link: PhoneLink | null): void {
    this.link = link;
    this.transfer = null;
    this.scheduleTick();
  }

  handleLine(line: string): void {
    const request = JSON.parse(line) as ReceivedRequest;
    this.receivedRequests.push({ ...request, payload: undefined });
    const { protocolExtensions } = this.settings.getState();
    if (protocolExtensions !== 'supported') return this.answerWithoutExtensions(request);
    const handler = this.getHandlers()[request.command] as
      ((parameters: object) => CommandResult) | undefined;
    const reply = handler ? handler(request) : createRefusal('unknownCommand');
    if (reply) this.link?.sendBytes(encodeJsonLine({ requestId: request.requestId, ...reply }));
    this.handleStateChange();
    this.transfer?.fillWindow();
  }

  getStatus(): StatusMessage {
    const { batteryPct, gpsFix, protocolExtensions } = this.settings.getState();
    const fixedKeys = {
      serial: FAKE_SERIAL,
      fw: this.firmware.version,
      bat: batteryPct,
      fix: gpsFix,
      sats: SATELLITE_COUNTS[gpsFix],
      storePct: this.storage.getUsedPct(),
    };
    if (protocolExtensions !== 'supported') return fixedKeys;
    return {
      ...fixedKeys,
      bootId: this.bootId,
      isFirmwareConfirmed: this.firmware.isConfirmed,
      recordingSid: this.recorder.isRecording ? this.storage.nextSid : undefined,
    };
  }

  /** Pushes the status if it has changed, and starts the clock if it is needed. */
  handleStateChange(): void {
    const status = this.getStatus();
    const statusJson = JSON.stringify(status);
    if (statusJson !== this.lastStatusJson) this.link?.sendBytes(encodeJsonLine(status));
    this.lastStatusJson = statusJson;
    this.scheduleTick();
  }

  restartLogger(): void {
    this.isBooting = true;
    this.link?.drop();
    this.recorder.stopRecording();
    this.player.resetClock();
    this.firmware.handleBoot();
    this.bootId++;
    setTimeout(() => (this.isBooting = false), BOOT_DURATION_MS);
  }

  private answerWithoutExtensions({ requestId, command }: ReceivedRequest): void {
    if (command === 'getStatus') {
      this.link?.sendBytes(encodeJsonLine(this.getStatus()));
    } else if (this.settings.getState().protocolExtensions === 'refused') {
      this.link?.sendBytes(encodeJsonLine({ requestId, ...createRefusal('unknownCommand') }));
    }
  }

  private getHandlers(): CommandHandlers {
    return {
      ...this.storage.handlers,
      ...this.firmware.handlers,
      getStatus: () => this.getStatus(),
      startSync: ({ sid, fromSeq }) => this.startTransfer(sid, fromSeq),
      acknowledgeChunk: ({ sid, seq }) => {
        this.transfer?.handleAcknowledgement(sid, seq);
        return null;
      },
      abortTransfer: () => {
        this.transfer = null;
        return {};
      },
      stopRecording: () => {
        if (this.recorder.isRecording && !this.recorder.isAtRest) return createRefusal('moving');
        this.recorder.stopRecording();
        return {};
      },
      assignVehicle: ({ vehicleId }) => {
        this.assignedVehicleId = vehicleId;
        return {};
      },
    };
  }

  private startTransfer(sid: number, fromSeq: number): CommandResult {
    if (this.recorder.isRecording) return createRefusal('recording');
    const session = this.storage.findSession(sid);
    if (!session) return createRefusal('unknownSession');
    if (fromSeq < 1 || fromSeq > countChunks(session)) return createRefusal('invalidParameters');
    const host = {
      settings: this.settings,
      sendBytes: (bytes: Uint8Array) => this.link?.sendBytes(bytes),
      dropLink: () => this.link?.drop(),
    };
    this.transfer = new FakeTransfer(host, session, fromSeq);
    return {};
  }

  /** No timer runs while nothing can observe the samples. */
  private scheduleTick(): void {
    const isStreaming = this.link !== null && this.settings.getState().streamsAtRest;
    if (this.tickTimer !== undefined || !(isStreaming || this.isRunInProgress())) return;
    this.lastTickAtMs = Date.now();
    this.tickTimer = setTimeout(() => {
      this.player.advanceClock((Date.now() - this.lastTickAtMs) * this.getTimeScale());
      this.tickTimer = undefined;
      this.scheduleTick();
    }, TICK_INTERVAL_MS);
  }

  private isRunInProgress(): boolean {
    return this.player.isPlaying || this.recorder.isRecording;
  }

  private getTimeScale(): number {
    return this.isRunInProgress() ? this.settings.getState().playbackRate : 1;
  }

  private handleSample(sample: Sample, isScripted: boolean): void {
    this.recorder.addSample(sample);
    const { streamsAtRest, batteryPct, gpsFix, playbackRate } = this.settings.getState();
    if (this.transfer?.isActive || !(isScripted || streamsAtRest)) return;
    const hdop = gpsFix === 'none' ? NO_FIX_HDOP : sample.hdop;
    const line = formatSampleLine({ ...sample, hdop }, batteryPct);
    this.link?.sendBytes(encodeAscii(line), Math.max(1, playbackRate));
  }

  private handleRecordingStart(elapsedMs: number): void {
    this.transfer = null;
    const startedAtMs = Math.round(Date.now() - elapsedMs / this.getTimeScale());
    this.recordingStart = { startedAtMs, vehicleId: this.assignedVehicleId };
    this.handleStateChange();
  }

  private handleRecordingStop(samples: Sample[]): void {
    const sampleFileBytes = encodeSampleFile(createRecording(samples));
    this.storage.addSession({ sampleFileBytes, bootId: this.bootId, ...this.recordingStart });
    this.handleStateChange();
  }
}
