import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StackScreen } from '@/components/common/StackScreen';
import { HandleField } from '@/components/sharing/HandleField';
import { SessionPreview } from '@/components/sharing/SessionPreview';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useNameTrackRow } from '@/components/sharing/useNameTrackRow';
import { usePendingSends } from '@/hooks/usePendingSends';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { Account } from '@/types/sharing';

import { useRecipientField } from '../hooks/useRecipientField';
import { PendingSendCard } from './PendingSendCard';
import { RecentRecipients } from './RecentRecipients';

interface SendFormProps {
  account: Account;
  scoring: SessionScoring;
}

export function SendForm({ account, scoring }: SendFormProps): ReactElement {
  const { t } = useTranslation();
  const { getTrackName } = useSessionLabels();
  const { session, track, laps, bestLap } = scoring;
  const { fieldProps, submit, isPending } = useRecipientField(session.id, account.handle);
  const pendingSends = usePendingSends();
  const nameTrackRow = useNameTrackRow(scoring);
  return (
    <StackScreen
      title={t('send.title')}
      footer={
        <Button icon={Send} label={t('send.submit')} isLoading={isPending} onPress={submit} />
      }
    >
      <Card>
        <SessionPreview
          trackName={getTrackName(track)}
          outline={track?.outline ?? session.routeOutline}
          vehicleName={session.vehicleNameSnapshot}
          startedAtMs={session.startedAtMs}
          lapCount={laps.length}
          bestLapMs={bestLap?.timeMs ?? null}
        />
      </Card>
      {nameTrackRow && (
        <ListCard>
          <SettingsRow {...nameTrackRow} />
        </ListCard>
      )}
      {!track && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title={t('send.wholeRouteTitle')}
          message={t('send.wholeRouteMessage')}
        />
      )}
      <HandleField
        {...fieldProps}
        label={t('send.recipientLabel')}
        hint={t('send.recipientHint')}
        returnKeyType="send"
      />
      {pendingSends.length > 0 && <SectionHeader title={t('send.pending')} />}
      {pendingSends.map((send) => (
        <PendingSendCard key={send.id} send={send} />
      ))}
      <RecentRecipients
        userId={account.userId}
        selectedHandle={fieldProps.value}
        onSelect={fieldProps.onChangeText}
      />
      {track && <Notice icon={ShieldCheck} message={t('send.contents')} />}
    </StackScreen>
  );
}
