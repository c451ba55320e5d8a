import { createStore } from 'zustand/vanilla';

import { FakeLogger } from './FakeLogger';
import { DEFAULT_SETTINGS, type FakeLoggerSettings } from './fakeLoggerSettings';
import { FakeLoggerTransport } from './FakeLoggerTransport';

export interface FakeLoggerOptions extends Partial<FakeLoggerSettings> {
  firmwareVersion?: string;
}

/** Creates a logger with empty storage, and the transport that reaches it. */
export function createFakeLogger({
  firmwareVersion = '1.4.2',
  ...settings
}: FakeLoggerOptions = {}): {
  logger: FakeLogger;
  transport: FakeLoggerTransport;
} {
  const settingsStore = createStore(() => ({ ...DEFAULT_SETTINGS, ...settings }));
  const logger = new FakeLogger(settingsStore, firmwareVersion);
  return { logger, transport: new FakeLoggerTransport(logger) };
}
