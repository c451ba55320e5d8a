import type { ChunkMessage } from '@/logger/messages';

export type TransferEvent =
  | { type: 'chunk'; chunk: ChunkMessage }
  /** The reply to `startSync`: every later chunk belongs to that request. */
  | { type: 'started' }
  | { type: 'timeout' }
  | { type: 'failed'; error: unknown };

/** Buffers the events of a transfer, so that they are handled in order between file writes. */
export class TransferEventQueue {
  private readonly events: TransferEvent[] = [];
  private notifyReader: (() => void) | null = null;

  pushEvent(event: TransferEvent): void {
    this.events.push(event);
    this.notifyReader?.();
  }

  async takeEvent(timeoutMs: number): Promise<TransferEvent> {
    if (this.events.length === 0) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      await new Promise<void>((resolve) => {
        this.notifyReader = resolve;
        timer = setTimeout(resolve, timeoutMs);
      });
      clearTimeout(timer);
    }
    return this.events.shift() ?? { type: 'timeout' };
  }
}
