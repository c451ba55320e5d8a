import { parseJsonOrUndefined } from '@/utils/json';

import { type Credentials, REQUEST_TIMEOUT_MS } from './httpClient';
import { type ApiSchemas, type ServerMessage, serverMessageSchema } from './schemas';

const CLOSE_CODE_UNAUTHORIZED = 4401;
/** The server sends a heartbeat every 25 s; two missed ones mean a dead connection. */
const IDLE_TIMEOUT_MS = 60_000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** `ready` follows every connection. Each event means that the inbox or account may have changed. */
export type InboxEvent = Exclude<ServerMessage, { type: 'heartbeat' }>;

/** Receives inbox events, and reconnects with exponential backoff until `disconnect` is called. */
export class InboxSocket {
  private socket: WebSocket | null = null;
  /** The idle timeout while there is a socket, otherwise the reconnect delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  constructor(
    private readonly baseUrl: string,
    private readonly credentials: Credentials,
    private readonly onEvent: (event: InboxEvent) => void,
  ) {}

  /** Replaces any open connection, which may be dead after a network change. */
  connect(): void {
    this.disconnect();
    const socket = new WebSocket(`${this.baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`);
    const authentication: ApiSchemas['ClientMessage'] = {
      type: 'authenticate',
      token: this.credentials.token,
    };
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    // A close event follows every error event.
    socket.onerror = () => undefined;
    this.socket = socket;
    this.restartIdleTimer(REQUEST_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleMessage(text: string): void {
    this.restartIdleTimer(IDLE_TIMEOUT_MS);
    // A newer server may send message types that this release does not know.
    const message = serverMessageSchema.safeParse(parseJsonOrUndefined(text)).data;
    if (!message || message.type === 'heartbeat') return;
    this.reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    this.onEvent(message);
  }

  private handleClose(code: number | undefined): void {
    if (code === CLOSE_CODE_UNAUTHORIZED) {
      this.disconnect();
      this.credentials.onUnauthorized();
    } else {
      this.scheduleReconnect();
    }
  }

  private restartIdleTimer(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), timeoutMs);
  }

  private scheduleReconnect(): void {
    this.disconnect();
    // Jitter keeps clients from reconnecting together after a server restart.
    const delayMs = this.reconnectDelayMs * (0.5 + Math.random() / 2);
    this.timer = setTimeout(() => this.connect(), delayMs);
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }
}
