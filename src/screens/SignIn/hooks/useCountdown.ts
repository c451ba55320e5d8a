import { useEffect, useState } from 'react';

interface Countdown {
  remainingS: number;
  restart(): void;
}

/** Follows the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationS: number): Countdown {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const remainingS = Math.max(0, durationS - Math.round(Math.max(0, nowMs - startMs) / 1000));
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingS, restart: () => setStartMs(Date.now()) };
}
