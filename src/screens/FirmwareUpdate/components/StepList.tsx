import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import {
  type FirmwareUpdate,
  UPDATE_STEPS,
  type UpdateStep,
} from '@/services/firmware/FirmwareUpdater';

const ICON_SIZE = 20;
const STATE_ICONS = {
  done: { Icon: CircleCheck, color: 'success' },
  failed: { Icon: CircleX, color: 'danger' },
  waiting: { Icon: Circle, color: 'secondaryText' },
} as const;

type StepState = keyof typeof STATE_ICONS | 'running';

function getStepState(step: UpdateStep, update: FirmwareUpdate): StepState {
  if (step !== update.step) {
    return UPDATE_STEPS.indexOf(step) < UPDATE_STEPS.indexOf(update.step) ? 'done' : 'waiting';
  }
  if (update.outcome === null) return 'running';
  return update.outcome === 'succeeded' ? 'done' : 'failed';
}

export function StepList({ update }: { update: FirmwareUpdate }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const { sentBytes, batteryPct } = update;
  const sizeBytes = update.step === 'send' ? update.image?.bytes.length : undefined;
  return (
    <ListCard>
      <StepRow state="done" label={t('firmware.step.check')} detail={formatPercent(batteryPct)} />
      <StepRow state={getStepState('send', update)} label={t('firmware.step.send')}>
        {sizeBytes ? (
          <View style={[styles.line, styles.transfer]}>
            <View style={styles.stretch}>
              <ProgressBar
                progress={sentBytes / sizeBytes}
                label={t('firmware.step.send')}
                color={update.outcome === 'failed' ? 'danger' : 'accent'}
              />
            </View>
            <Text variant="footnote" color="secondaryText" style={styles.detail}>
              {t('firmware.sentSize', {
                sent: formatBytes(sentBytes),
                total: formatBytes(sizeBytes),
              })}
            </Text>
          </View>
        ) : null}
      </StepRow>
      <StepRow state={getStepState('install', update)} label={t('firmware.step.install')} />
      <StepRow state={getStepState('restart', update)} label={t('firmware.step.restart')} />
    </ListCard>
  );
}

interface StepRowProps {
  state: StepState;
  label: string;
  detail?: string;
  children?: ReactNode;
}

function StepRow({ state, label, detail, children }: StepRowProps): ReactElement {
  const { colors } = useTheme();
  const icon = state === 'running' ? null : STATE_ICONS[state];
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        {icon ? (
          <icon.Icon size={ICON_SIZE} color={colors[icon.color]} />
        ) : (
          <ActivityIndicator color={colors.accent} />
        )}
        <Text variant="bodyMedium" style={styles.stretch}>
          {label}
        </Text>
        <Text variant="footnote" color="secondaryText" style={styles.detail}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  transfer: { marginLeft: ICON_SIZE + SPACING.sm },
  stretch: { flex: 1 },
  detail: { fontVariant: ['tabular-nums'] },
});
