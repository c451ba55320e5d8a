import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildSessionTrace } from '@/analysis/trace/buildSessionTrace';
import { readLapTrace, readSessionRecording } from '@/services/sessions/sampleFiles';
import type { Trace } from '@/types/analysis';
import type { Lap, Session, Track } from '@/types/session';

import { useAppRuntime } from './useAppRuntime';

export interface SessionTrace {
  trace: Trace;
  /** Null when the trace is the whole session. */
  lap: Lap | null;
}

/** Reads one lap, or the whole session for a null `lap`. The previous trace stays while it loads. */
export function useSessionTrace(
  session: Session,
  track: Track | null,
  lap: Lap | null,
): UseQueryResult<SessionTrace> {
  const { context } = useAppRuntime();
  return useQuery({
    queryKey: [
      'sessionTrace',
      session.sampleFilePath,
      track?.layout.startLine,
      lap?.id,
      lap?.timeMs,
    ],
    async queryFn(): Promise<SessionTrace> {
      if (lap && track)
        return { trace: await readLapTrace(context, session, lap, track.layout), lap };
      const recording = await readSessionRecording(context, session);
      return { trace: buildSessionTrace(recording, session.gpsOffset), lap: null };
    },
    placeholderData: keepPreviousData,
  });
}
