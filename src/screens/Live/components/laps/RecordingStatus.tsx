import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { SPACING } from '@/constants/layout';
import { useRecordingKind, useTelemetry } from '@/hooks/useLive';
import { joinDetails } from '@/i18n/formatters';

import { LoggerHealth } from '../LoggerHealth';

export function RecordingStatus(): ReactElement {
  const { t } = useTranslation();
  const recordingKind = useRecordingKind();
  const lapNumber = useTelemetry(({ timing }) => timing?.lapNumber ?? null);
  const label = joinDetails([
    t(`live.status.${recordingKind ?? 'idle'}`),
    recordingKind && lapNumber !== null && t('live.status.lap', { number: lapNumber }),
  ]);
  return (
    <View style={styles.row}>
      <View style={styles.badge}>
        <Badge
          label={label}
          tone={recordingKind ? 'danger' : 'neutral'}
          icon={recordingKind ? CircleDot : undefined}
        />
      </View>
      <LoggerHealth />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  badge: { flexShrink: 1 },
});
