import type { LoggerConnection } from './loggerConnection';

const POLL_INTERVAL_MS = 20_000;

/** Requests the status while the link is idle, in case a pushed one was lost or is never sent. */
export function startStatusPolling(connection: LoggerConnection): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  connection.store.subscribe(({ state }, previous) => {
    if (state === previous.state) return;
    clearInterval(timer);
    if (state !== 'connected') return;
    timer = setInterval(() => {
      // The next poll replaces a failed one.
      connection.sendRequest('getStatus', {}).catch(() => undefined);
    }, POLL_INTERVAL_MS);
  });
}
