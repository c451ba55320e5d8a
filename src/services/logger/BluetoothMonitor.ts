import type { BluetoothState, LoggerTransport } from '@/adapters/loggerTransport';

/** Combines the radio's state with the permission, which Android reports separately. */
export class BluetoothMonitor {
  private radioState: BluetoothState = 'unknown';
  /** Null until it has been checked. */
  private hasPermission: boolean | null = null;
  private unsubscribe: (() => void) | null = null;
  private isDisposed = false;

  constructor(
    private readonly transport: LoggerTransport,
    private readonly onChange: (state: BluetoothState) => void,
  ) {}

  /** On iOS this shows the permission prompt, so it waits until Bluetooth is needed. */
  startMonitoring(): void {
    if (this.isDisposed) return;
    this.unsubscribe ??= this.transport.subscribeToBluetoothState((radioState) => {
      // The radio leaves 'unauthorized' only when the user grants the permission.
      const wasGranted = this.radioState === 'unauthorized' && radioState !== 'unauthorized';
      if (wasGranted) this.hasPermission = true;
      this.radioState = radioState;
      this.publishState();
    });
  }

  async requestAccess(): Promise<void> {
    this.hasPermission = await this.transport.requestPermission();
    this.startMonitoring();
    this.publishState();
  }

  async refreshPermission(): Promise<void> {
    if (!this.unsubscribe) return;
    this.hasPermission = await this.transport.checkPermission();
    this.publishState();
  }

  dispose(): void {
    this.isDisposed = true;
    this.unsubscribe?.();
  }

  private publishState(): void {
    if (this.isDisposed || this.hasPermission === null) return;
    this.onChange(this.hasPermission ? this.radioState : 'unauthorized');
  }
}
