/** Under the sample interval, so that a steady stream shows every sample at once. */
const MIN_DISPLAY_INTERVAL_MS = 40;

export interface DisplayThrottle {
  /** Publishes now, or once at the end of the interval when the last update is too recent. */
  requestUpdate(): void;
  cancelUpdate(): void;
}

/** Keeps a burst of samples from causing a render each. */
export function createDisplayThrottle(publishUpdate: () => void): DisplayThrottle {
  let publishedAtMs = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelUpdate(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function publishNow(): void {
    cancelUpdate();
    publishedAtMs = Date.now();
    publishUpdate();
  }

  function requestUpdate(): void {
    // The absolute value allows for a system clock that was set back.
    const waitMs = MIN_DISPLAY_INTERVAL_MS - Math.abs(Date.now() - publishedAtMs);
    if (waitMs <= 0) publishNow();
    else timer ??= setTimeout(publishNow, waitMs);
  }

  return { requestUpdate, cancelUpdate };
}
