import type { Command, RefusalCode } from './commands';

/** A failure of the link or of the logger, as opposed to a fault in the app. */
export class LoggerError extends Error {
  constructor(
    readonly code: 'disconnected' | 'writeFailed' | 'timeout' | 'invalidReply' | 'refused',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'LoggerError';
  }
}

export class LoggerRefusalError extends LoggerError {
  constructor(
    command: Command,
    readonly errorCode: string,
  ) {
    super('refused', `The logger refused ${command} with errorCode ${errorCode}`);
    this.name = 'LoggerRefusalError';
  }
}

export function isRefusal(error: unknown, errorCode: RefusalCode): boolean {
  return error instanceof LoggerRefusalError && error.errorCode === errorCode;
}

export function isTimeout(error: unknown): boolean {
  return error instanceof LoggerError && error.code === 'timeout';
}

export function isDisconnection(error: unknown): boolean {
  return error instanceof LoggerError && error.code === 'disconnected';
}
