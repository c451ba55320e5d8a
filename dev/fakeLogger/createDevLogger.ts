import type { LoggerTransport } from '@/adapters/loggerTransport';
import type { Command } from '@/logger/commands';
import { encodeAscii } from '@/logger/lineCodec';

import { createFakeLogger, type FakeLoggerOptions } from './createFakeLogger';
import type { FakeLogger, ReceivedRequest } from './FakeLogger';
import type { FakeLoggerSettings } from './fakeLoggerSettings';
import {
  createScriptedSession,
  createTrackDay,
  loadScriptSamples,
  type ScriptSource,
  type StoredSessionScript,
} from './loggerScripts';

export interface DevLoggerOptions extends FakeLoggerOptions {
  /** Default: a track day of five sessions on two circuits. */
  storedSessions?: StoredSessionScript[];
}

export interface DevLoggerState extends FakeLoggerSettings {
  isConnected: boolean;
  isPlaying: boolean;
  isRecording: boolean;
  firmwareVersion: string;
  assignedVehicleId: string | null;
  storedSessionCount: number;
}

/** Every argument and result is JSON-serialisable, so that Playwright can call these. */
export interface DevLoggerControls {
  getState(): DevLoggerState;
  configure(settings: Partial<FakeLoggerSettings>): void;
  /** Parks the logger at the script's first position; returns the script's sample count. */
  loadScript(source: ScriptSource): number;
  playScript(playbackRate?: number): void;
  stopScript(): void;
  storeSession(script: StoredSessionScript): void;
  dropLink(): void;
  restartLogger(): void;
  /** Sends `text` as it is, for example a malformed line. */
  sendText(text: string): void;
  listRequests(command: Command): ReceivedRequest[];
}

export function createDevLogger({ storedSessions, ...options }: DevLoggerOptions = {}): {
  transport: LoggerTransport;
  controls: DevLoggerControls;
} {
  const { logger, transport } = createFakeLogger(options);
  const sessions = storedSessions?.map(createScriptedSession) ?? createTrackDay();
  sessions.forEach((session) => logger.storage.addSession(session));
  return { transport, controls: createControls(logger) };
}

function createControls(logger: FakeLogger): DevLoggerControls {
  const { settings, player, recorder, storage } = logger;
  return {
    getState: () => ({
      ...settings.getState(),
      isConnected: logger.link !== null,
      isPlaying: player.isPlaying,
      isRecording: recorder.isRecording,
      firmwareVersion: logger.firmware.version,
      assignedVehicleId: logger.assignedVehicleId,
      storedSessionCount: storage.sessions.length,
    }),
    configure: (changes) => settings.setState(changes),
    loadScript(source) {
      const samples = loadScriptSamples(source);
      // A recording must not span the jump to the new script's position.
      recorder.stopRecording();
      player.loadScript(samples);
      return samples.length;
    },
    playScript(playbackRate = settings.getState().playbackRate) {
      player.playScript();
      settings.setState({ playbackRate });
    },
    stopScript: () => player.stopScript(),
    storeSession(script) {
      // A recording in progress has reserved the next sid.
      recorder.stopRecording();
      storage.addSession(createScriptedSession(script));
      logger.handleStateChange();
    },
    dropLink: () => logger.link?.drop(),
    restartLogger: () => logger.restartLogger(),
    sendText: (text) => logger.link?.sendBytes(encodeAscii(text)),
    listRequests: (command) =>
      logger.receivedRequests.filter((request) => request.command === command),
  };
}
