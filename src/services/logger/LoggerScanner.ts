import { createStore } from 'zustand/vanilla';

import type { DiscoveredLogger, LoggerTransport } from '@/adapters/loggerTransport';

import type { LoggerConnection } from './loggerConnection';

/** Also keeps repeated scans below Android's limit of five in 30 s. */
const SCAN_DURATION_MS = 10_000;

export interface ScanSnapshot {
  /** 'requested' waits for the permission and for Bluetooth to be on. */
  phase: 'idle' | 'requested' | 'scanning' | 'finished' | 'failed' | 'pairing' | 'pairingFailed';
  /** In order of discovery, so that no row moves under the user's finger. */
  loggers: DiscoveredLogger[];
  /** The logger of the phases 'pairing' and 'pairingFailed'. */
  selectedLogger: DiscoveredLogger | null;
}

const IDLE_SNAPSHOT: ScanSnapshot = { phase: 'idle', loggers: [], selectedLogger: null };

/** The steps from "Find my logger" to a paired logger. */
export class LoggerScanner {
  readonly store = createStore<ScanSnapshot>(() => IDLE_SNAPSHOT);

  private stopTransportScan: (() => void) | null = null;
  private scanTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly transport: LoggerTransport,
    private readonly connection: LoggerConnection,
  ) {
    connection.store.subscribe(() => this.followBluetoothState());
  }

  async startScan(): Promise<void> {
    await this.connection.requestBluetoothAccess();
    this.enterPhase({ ...IDLE_SNAPSHOT, phase: 'requested' });
    this.followBluetoothState();
  }

  async pairLogger(selectedLogger: DiscoveredLogger): Promise<void> {
    if (this.store.getState().phase === 'pairing') return;
    this.enterPhase({ phase: 'pairing', selectedLogger });
    try {
      await this.connection.pairLogger(selectedLogger.deviceId);
      this.resetScan();
    } catch {
      // A cancelled attempt also rejects, possibly after another has started.
      const isCancelled = this.connection.store.getState().state !== 'unpaired';
      if (this.store.getState().phase !== 'pairing' || isCancelled) return;
      this.enterPhase({ phase: 'pairingFailed' });
    }
  }

  async cancelPairing(): Promise<void> {
    this.enterPhase({ phase: 'finished', selectedLogger: null });
    await this.connection.unpairLogger();
  }

  resetScan(): void {
    this.enterPhase(IDLE_SNAPSHOT);
  }

  private followBluetoothState(): void {
    const isPoweredOn = this.connection.store.getState().bluetoothState === 'poweredOn';
    const { phase } = this.store.getState();
    if (phase === 'scanning' && !isPoweredOn) this.enterPhase({ phase: 'requested', loggers: [] });
    if (phase !== 'requested' || !isPoweredOn) return;

    this.enterPhase({ phase: 'scanning' });
    this.scanTimer = setTimeout(() => this.enterPhase({ phase: 'finished' }), SCAN_DURATION_MS);
    this.stopTransportScan = this.transport.startScan({
      onDiscover: (logger) => this.addLogger(logger),
      onError: () => this.enterPhase({ phase: 'failed' }),
    });
  }

  private addLogger(logger: DiscoveredLogger): void {
    const loggers = [...this.store.getState().loggers];
    const index = loggers.findIndex(({ serial }) => serial === logger.serial);
    loggers[index === -1 ? loggers.length : index] = logger;
    this.store.setState({ loggers });
  }

  /** Stops a running scan: Android connects unreliably while it scans. */
  private enterPhase(changes: Partial<ScanSnapshot>): void {
    clearTimeout(this.scanTimer);
    this.stopTransportScan?.();
    this.stopTransportScan = null;
    this.store.setState(changes);
  }
}
