import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { type SyncDisplay, useSyncSummary } from '@/hooks/useSyncSummary';

import { SyncItemRow } from './SyncItemRow';

const COLLAPSED_ROW_COUNT = 5;

interface SyncCardProps {
  onSyncNow: () => void;
  onChooseVehicle: (downloadIds: number[]) => void;
}

export function SyncCard(props: SyncCardProps): ReactElement | null {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const [isExpanded, setIsExpanded] = useState(false);
  const { phase, items, position } = summary;
  if (phase === null || phase === 'checking') return null;

  // The collapsed rows follow the item in transfer.
  const startIndex = Math.max(0, position + 1 - COLLAPSED_ROW_COUNT);
  const firstIndex = Math.min(startIndex, Math.max(0, items.length - COLLAPSED_ROW_COUNT));
  const shownItems = isExpanded ? items : items.slice(firstIndex, firstIndex + COLLAPSED_ROW_COUNT);
  return (
    <ListCard>
      <SyncHeader summary={summary} {...props} />
      {shownItems.map((item) => (
        <SyncItemRow key={item.download.id} item={item} onChooseVehicle={props.onChooseVehicle} />
      ))}
      {shownItems.length < items.length && (
        <Button
          variant="plain"
          label={t('device.sync.showAll', { total: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

interface SyncHeaderProps extends SyncCardProps {
  summary: SyncDisplay;
}

function SyncHeader({ summary, onSyncNow, onChooseVehicle }: SyncHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useAppRuntime().logger;
  const { phase, problem, title, detail, progress, items, unassignedDownloadIds } = summary;
  const hasProgress = items.length > 0 && phase !== 'finished' && phase !== 'needsVehicle';
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {detail}
          </Text>
        </View>
        <View style={styles.control}>
          {phase === 'transferring' && (
            <IconButton icon={Pause} label={t('device.sync.pause')} onPress={sync.pauseSync} />
          )}
          {phase === 'paused' && (
            <IconButton icon={Play} label={t('device.sync.resume')} onPress={onSyncNow} />
          )}
          {phase === 'stopped' && (
            <IconButton icon={RefreshCw} label={t('common.tryAgain')} onPress={onSyncNow} />
          )}
        </View>
      </View>
      {hasProgress && (
        <ProgressBar
          label={t('device.sync.progressLabel')}
          progress={progress}
          color={phase === 'transferring' || phase === 'analyzing' ? 'accent' : 'secondaryText'}
        />
      )}
      {problem && (
        <Notice icon={CircleAlert} tone="danger" message={t(`device.sync.problem.${problem}`)} />
      )}
      {unassignedDownloadIds.length > 0 && (
        <Button
          variant="tinted"
          size="small"
          label={t('device.sync.prompt.action')}
          onPress={() => onChooseVehicle(unassignedDownloadIds)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  // The touch target overhangs the row instead of heightening it.
  control: { marginVertical: -SPACING.md, transform: [{ translateX: SPACING.md }] },
});
