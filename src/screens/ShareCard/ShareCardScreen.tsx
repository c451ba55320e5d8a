import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { SessionScreenLoader } from '@/components/common/SessionScreenLoader';
import { StackScreen } from '@/components/common/StackScreen';
import { useNameTrackRow } from '@/components/sharing/useNameTrackRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useSessionTrace } from '@/hooks/useSessionTrace';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { RootScreenProps } from '@/types/navigation';

import { createCardContent } from './cardContent';
import { CardEditor } from './components/CardEditor';

export function ShareCardScreen({ route }: RootScreenProps<'ShareCard'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SessionScreenLoader sessionId={route.params.sessionId} title={t('shareCard.title')}>
      {(scoring) => <SessionCard scoring={scoring} />}
    </SessionScreenLoader>
  );
}

interface SessionCardProps {
  scoring: SessionScoring;
}

function SessionCard({ scoring }: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { getTrackName, getSessionErrorMessage } = useSessionLabels();
  const { session, track, bestLap } = scoring;
  const traceQuery = useSessionTrace(session, track, bestLap);
  const nameTrackRow = useNameTrackRow(scoring);
  return (
    <StackScreen isScrollable={false} title={t('shareCard.title')}>
      <QueryView query={traceQuery} getErrorMessage={getSessionErrorMessage}>
        {({ trace }) => (
          <CardEditor
            content={createCardContent(scoring, track && getTrackName(track), t, formatters)}
            route={{ trace, startLine: track?.layout.startLine ?? null }}
            nameTrackRow={nameTrackRow}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
