import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

import {
  getElapsedMsAtDistance,
  getTracePointAtDistance,
  getTracePointAtTime,
} from '@/analysis/trace/interpolateTrace';
import { useCursor } from '@/hooks/useCursor';
import { usePlayback, type Playback } from '@/hooks/usePlayback';
import type { LapTrace, TracePoint, TrackRange } from '@/types/analysis';
import type { LapPair } from '@/types/comparison';
import type { Cursor } from '@/types/cursor';
import { createLapPair } from '@/utils/lapPair';
import { clampValue } from '@/utils/math';

/** Where the two laps are for each value of `cursor`. */
export interface PositionSource {
  cursor: Cursor;
  getPoints(cursorValue: number): LapPair<TracePoint>;
}

export interface LinkedCursor {
  /** Track distance. During playback it follows lap A. */
  distanceCursor: Cursor;
  /** Both laps at one distance; during playback, both at one time since the range's start. */
  positions: PositionSource;
  /** Null until playback is opened. */
  playback: Playback | null;
  seekToDistance(distanceM: number): void;
  openPlayback(): void;
  closePlayback(): void;
}

/** The one cursor of the map and the charts within `range`. It rests at the end of a new range. */
export function useLinkedCursor(traces: LapPair<LapTrace>, range: TrackRange): LinkedCursor {
  const { startM, endM } = range;
  const distanceCursor = useCursor(endM);
  const clock = useCursor(0);
  const [isPlaybackOpen, setIsPlaybackOpen] = useState(false);

  const { startMs, durationMs, getPointsAtTime } = useMemo(() => {
    const starts = createLapPair((side) => getElapsedMsAtDistance(traces[side], startM));
    const ends = createLapPair((side) => getElapsedMsAtDistance(traces[side], endM));
    return {
      startMs: starts.a,
      durationMs: Math.max(ends.a - starts.a, ends.b - starts.b),
      getPointsAtTime: (clockMs: number) =>
        createLapPair((side) =>
          getTracePointAtTime(traces[side], Math.min(ends[side], starts[side] + clockMs)),
        ),
    };
  }, [traces, startM, endM]);
  const playback = usePlayback(clock, durationMs);

  useLayoutEffect(() => {
    clock.setState(0);
    distanceCursor.setState(endM);
  }, [clock, distanceCursor, startM, endM]);

  useEffect(() => {
    if (!isPlaybackOpen) return;
    function followClock(clockMs: number): void {
      distanceCursor.setState(clampValue(getPointsAtTime(clockMs).a.distanceM, startM, endM));
    }
    followClock(clock.getState());
    return clock.subscribe(followClock);
  }, [clock, distanceCursor, getPointsAtTime, isPlaybackOpen, startM, endM]);

  function seekToDistance(distanceM: number): void {
    clock.setState(getElapsedMsAtDistance(traces.a, distanceM) - startMs);
    distanceCursor.setState(distanceM);
  }

  return {
    distanceCursor,
    positions: isPlaybackOpen
      ? { cursor: clock, getPoints: getPointsAtTime }
      : {
          cursor: distanceCursor,
          getPoints: (distanceM) =>
            createLapPair((side) => getTracePointAtDistance(traces[side], distanceM)),
        },
    playback: isPlaybackOpen ? playback : null,
    seekToDistance,
    openPlayback() {
      const distanceM = distanceCursor.getState();
      seekToDistance(distanceM < endM ? distanceM : startM);
      setIsPlaybackOpen(true);
      playback.togglePlayback();
    },
    closePlayback() {
      playback.pausePlayback();
      setIsPlaybackOpen(false);
    },
  };
}
