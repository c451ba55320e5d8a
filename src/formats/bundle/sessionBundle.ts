import type { Recording } from '@/types/recording';

import type { BundledLap, BundledTrack, SessionDescription } from './manifestSchema';

export interface BundledSession extends SessionDescription {
  laps: BundledLap[];
  recording: Recording;
}

/** A session with everything that shows it as its sender saw it. */
export interface SessionBundle {
  track: BundledTrack | null;
  session: BundledSession;
  /**
   * The laps of other sessions that this one is scored against, each cropped to that lap: the
   * personal best, and the tips' reference when the personal best has too few samples for tips.
   */
  references: BundledSession[];
}
