import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Cursor } from '@/types/cursor';

export const PLAYBACK_RATES = [0.5, 1, 2, 4] as const;

export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

export interface Playback {
  isPlaying: boolean;
  rate: PlaybackRate;
  togglePlayback(): void;
  pausePlayback(): void;
  setRate(rate: PlaybackRate): void;
}

/**
 * Advances `cursor`, in milliseconds, from its current value to `endMs`. Each frame adds the time
 * since the previous one, so dropped frames do not slow playback and setting the cursor seeks.
 */
export function usePlayback(cursor: Cursor, endMs: number): Playback {
  const [isPlaying, setIsPlaying] = useState(false);
  const [rate, setRate] = useState<PlaybackRate>(1);

  useEffect(() => {
    if (!isPlaying) return;
    let previousFrameMs = performance.now();
    let frameId = requestAnimationFrame(advanceCursor);

    function advanceCursor(): void {
      const frameMs = performance.now();
      const positionMs = Math.min(endMs, cursor.getState() + (frameMs - previousFrameMs) * rate);
      previousFrameMs = frameMs;
      cursor.setState(positionMs);
      if (positionMs < endMs) frameId = requestAnimationFrame(advanceCursor);
      else setIsPlaying(false);
    }

    return () => cancelAnimationFrame(frameId);
  }, [cursor, endMs, isPlaying, rate]);

  const pausePlayback = useCallback(() => setIsPlaying(false), []);
  const togglePlayback = useCallback(() => {
    if (!isPlaying && cursor.getState() >= endMs) cursor.setState(0);
    setIsPlaying(!isPlaying);
  }, [cursor, endMs, isPlaying]);

  return useMemo(
    () => ({ isPlaying, rate, togglePlayback, pausePlayback, setRate }),
    [isPlaying, rate, togglePlayback, pausePlayback],
  );
}
