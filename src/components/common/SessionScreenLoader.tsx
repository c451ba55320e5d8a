import type { ReactElement } from 'react';

import { DeletedState } from '@/components/session/DeletedState';
import { useSessionScoring } from '@/hooks/useSessionScoring';
import type { SessionScoring } from '@/services/sessions/sessionScoring';

import { QueryView } from './QueryView';
import { StackScreen } from './StackScreen';

interface SessionScreenLoaderProps {
  sessionId: string;
  /** The screen's title until the session has loaded. */
  title: string;
  /** Renders the whole screen, with its own `StackScreen`. */
  children: (scoring: SessionScoring) => ReactElement;
}

/** Renders the loading, error and deleted states of a screen about one session. */
export function SessionScreenLoader({
  sessionId,
  title,
  children,
}: SessionScreenLoaderProps): ReactElement {
  const query = useSessionScoring(sessionId);
  if (query.data) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryView query={query}>{() => <DeletedState subject="sessions" />}</QueryView>
    </StackScreen>
  );
}
