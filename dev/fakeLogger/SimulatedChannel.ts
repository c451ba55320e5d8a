import type { SettingsStore } from './fakeLoggerSettings';

const ATT_HEADER_BYTES = 3;

/** One direction of a link: ordered, with the bandwidth, latency and MTU of the settings. */
export class SimulatedChannel {
  private readonly queue: { bytes: Uint8Array; arrivalAtMs: number }[] = [];
  private busyUntilMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly settings: SettingsStore,
    private readonly onPacket: (bytes: Uint8Array) => void,
  ) {}

  /** `timeScale` multiplies the bandwidth, so that accelerated playback builds no backlog. */
  sendBytes(bytes: Uint8Array, timeScale = 1): void {
    if (this.isClosed) return;
    const { bandwidthBytesPerS, roundTripMs } = this.settings.getState();
    const transmissionMs = (1000 * bytes.length) / (bandwidthBytesPerS * timeScale);
    this.busyUntilMs = Math.max(this.busyUntilMs, Date.now()) + transmissionMs;
    this.queue.push({ bytes, arrivalAtMs: this.busyUntilMs + roundTripMs / 2 });
    this.scheduleDelivery();
  }

  /** Discards the bytes in flight. */
  close(): void {
    this.isClosed = true;
    this.queue.length = 0;
    clearTimeout(this.timer);
  }

  private scheduleDelivery(): void {
    const [next] = this.queue;
    if (!next || this.timer !== undefined) return;
    const delayMs = Math.max(0, Math.ceil(next.arrivalAtMs - Date.now()));
    this.timer = setTimeout(() => this.deliverArrivedBytes(), delayMs);
  }

  private deliverArrivedBytes(): void {
    this.timer = undefined;
    const packetBytes = this.settings.getState().mtuBytes - ATT_HEADER_BYTES;
    while (this.queue[0] && this.queue[0].arrivalAtMs <= Date.now()) {
      const { bytes } = this.queue.shift()!;
      for (let offset = 0; offset < bytes.length && !this.isClosed; offset += packetBytes) {
        this.onPacket(bytes.subarray(offset, offset + packetBytes));
      }
    }
    this.scheduleDelivery();
  }
}
