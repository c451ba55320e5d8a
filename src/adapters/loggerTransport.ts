export type BluetoothState =
  'unknown' | 'poweredOn' | 'poweredOff' | 'unauthorized' | 'unsupported';

export interface DiscoveredLogger {
  /** The platform's Bluetooth identifier, which differs between phones. */
  deviceId: string;
  /** The advertised local name. */
  serial: string;
  rssiDbm: number;
}

export interface ScanHandlers {
  /** May be called many times for one logger. */
  onDiscover(logger: DiscoveredLogger): void;
  onError(error: unknown): void;
}

export interface LinkHandlers {
  /** One notification: any part of the byte stream, with no regard to line boundaries. */
  onData(bytes: Uint8Array): void;
  /** Called at most once, and not after `LoggerLink.disconnect`. */
  onDisconnect(): void;
}

export interface LoggerLink {
  /** Splits `bytes` to fit the MTU. Concurrent calls are written in order, never interleaved. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Idempotent; never rejects. */
  disconnect(): Promise<void>;
}

/** A byte stream to a logger. Framing, validation, timeouts and retries sit above it. */
export interface LoggerTransport {
  /**
   * Calls `listener` with the current state and on each change; returns the unsubscribe function.
   * On iOS the first call shows the permission prompt.
   */
  subscribeToBluetoothState(listener: (state: BluetoothState) => void): () => void;
  /** Never prompts. False only when the permission is known to be missing. */
  checkPermission(): Promise<boolean>;
  /** Prompts if the system allows it. False only when the permission is known to be missing. */
  requestPermission(): Promise<boolean>;
  /** Returns the function that stops the scan. */
  startScan(handlers: ScanHandlers): () => void;
  /** Resolves once bonded and subscribed to notifications; rejects on failure or its own timeout. */
  connect(deviceId: string, handlers: LinkHandlers): Promise<LoggerLink>;
}
