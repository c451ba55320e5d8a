import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { useRecordingKind, useTelemetry } from '@/hooks/useLive';
import { joinDetails } from '@/i18n/formatters';

import { StatusRow } from '../StatusRow';

export function RecordingStatus(): ReactElement {
  const { t } = useTranslation();
  const recordingKind = useRecordingKind();
  const lapNumber = useTelemetry(({ timing }) => timing?.lapNumber ?? null);
  const lap = recordingKind && lapNumber !== null && t('live.status.lap', { number: lapNumber });
  const label = joinDetails([t(`live.status.${recordingKind ?? 'idle'}`), lap]);
  return (
    <StatusRow>
      <Badge
        label={label}
        tone={recordingKind ? 'danger' : 'neutral'}
        icon={recordingKind ? CircleDot : undefined}
      />
    </StatusRow>
  );
}
