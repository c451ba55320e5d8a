import type { LoggerLink, LoggerTransport } from '@/adapters/loggerTransport';

import {
  type CommandParameters,
  type CommandReply,
  REPLY_SCHEMAS,
  type RequestCommand,
} from './commands';
import { createLineDecoder, encodeJsonLine } from './lineCodec';
import { LoggerError, LoggerRefusalError } from './loggerErrors';
import { type LoggerMessage, parseLoggerLine, type ReplyMessage } from './messages';

const DEFAULT_TIMEOUT_MS = 5000;

export interface RequestOptions {
  timeoutMs?: number;
}

export interface ClientHandlers {
  onMessage(message: Exclude<LoggerMessage, { type: 'reply' }>): void;
  /** The link dropped; not called after `close`. */
  onDisconnect(): void;
}

interface PendingRequest {
  command: RequestCommand;
  resolve(reply: unknown): void;
  reject(error: LoggerError): void;
}

/** The protocol over one link: framing, validation, and requests with timeouts. */
export class LoggerClient {
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private link: LoggerLink | null = null;
  private lastRequestId = 0;
  private isClosed = false;

  constructor(private readonly handlers: ClientHandlers) {}

  async connect(transport: Pick<LoggerTransport, 'connect'>, deviceId: string): Promise<void> {
    const link = await transport.connect(deviceId, {
      onData: createLineDecoder((line) => this.handleLine(line)),
      onDisconnect: () => {
        if (this.isClosed) return;
        this.close();
        this.handlers.onDisconnect();
      },
    });
    if (this.isClosed) {
      await link.disconnect();
      throw new LoggerError('disconnected', `Closed while connecting to device ${deviceId}`);
    }
    this.link = link;
  }

  /** Rejects with a `LoggerError`. */
  async sendRequest<Name extends RequestCommand>(
    command: Name,
    parameters: CommandParameters[Name],
    { timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<CommandReply<Name>> {
    const requestId = ++this.lastRequestId;
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise((resolve, reject) => {
        this.pendingRequests.set(requestId, { command, resolve, reject });
        timer = setTimeout(() => {
          reject(new LoggerError('timeout', `No reply to ${command} within ${timeoutMs} ms`));
        }, timeoutMs);
        this.writeMessage({ requestId, command, ...parameters }).catch(reject);
      });
    } finally {
      clearTimeout(timer);
      this.pendingRequests.delete(requestId);
    }
  }

  /** A failed write counts as a lost acknowledgement, from which the transfer recovers. */
  acknowledgeChunk(parameters: CommandParameters['acknowledgeChunk']): void {
    const requestId = ++this.lastRequestId;
    this.writeMessage({ requestId, command: 'acknowledgeChunk', ...parameters }).catch(
      () => undefined,
    );
  }

  close(): void {
    this.isClosed = true;
    void this.link?.disconnect();
    this.link = null;
    for (const { command, reject } of this.pendingRequests.values()) {
      reject(new LoggerError('disconnected', `The link closed before the reply to ${command}`));
    }
  }

  private async writeMessage(message: { command: string; requestId: number }): Promise<void> {
    if (!this.link) throw new LoggerError('disconnected', `No link to send ${message.command}`);
    try {
      await this.link.writeBytes(encodeJsonLine(message));
    } catch (cause) {
      throw new LoggerError('writeFailed', `Writing ${message.command} failed`, { cause });
    }
  }

  private handleLine(line: string): void {
    const message = this.isClosed ? null : parseLoggerLine(line);
    if (message === null) return;
    if (message.type === 'reply') return this.handleReply(message.reply);
    this.handlers.onMessage(message);
    if (message.type !== 'status') return;
    // A status with only the specification's keys has no requestId.
    for (const request of this.pendingRequests.values()) {
      if (request.command === 'getStatus') request.resolve(message.status);
    }
  }

  private handleReply(reply: ReplyMessage): void {
    const request = this.pendingRequests.get(reply.requestId);
    if (!request) return;
    const { command, resolve, reject } = request;
    if (reply.errorCode !== undefined) {
      return reject(new LoggerRefusalError(command, reply.errorCode));
    }
    const result = command === 'getStatus' ? null : REPLY_SCHEMAS[command].safeParse(reply);
    if (result?.success) return resolve(result.data);
    reject(new LoggerError('invalidReply', `The reply to ${command} does not match its schema`));
  }
}
