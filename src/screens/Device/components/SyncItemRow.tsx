import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SettingsRow } from '@/components/common/SettingsRow';
import { Text } from '@/components/common/Text';
import { useSyncItemLabels } from '@/components/sync/useSyncItemLabels';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';
import type { SyncItem, SyncItemStatus } from '@/services/sync/syncQueue';

const ICON_SIZE = 20;

const STATUS_ICONS = {
  waiting: { Icon: Clock, color: 'secondaryText' },
  needsVehicle: { Icon: CircleQuestionMark, color: 'warning' },
  imported: { Icon: CircleCheck, color: 'success' },
  failed: { Icon: CircleAlert, color: 'danger' },
  rejected: { Icon: CircleSlash, color: 'secondaryText' },
} as const;

interface SyncItemRowProps {
  item: SyncItem;
  onChooseVehicle: (downloadIds: number[]) => void;
}

export function SyncItemRow({ item, onChooseVehicle }: SyncItemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, details, sessionId } = useSyncItemLabels(item);
  // A synced session's two lines need the width of the action's label.
  const hasChevron = useIsNarrow() && sessionId !== null;

  function getAction(): { label: string; onPress: () => void } | undefined {
    if (sessionId !== null) {
      const onPress = (): void => navigation.navigate('SessionDetail', { sessionId });
      return { label: t('device.sync.open'), onPress };
    }
    if (item.status !== 'needsVehicle') return undefined;
    const onPress = (): void => onChooseVehicle([item.download.id]);
    return { label: t('device.sync.item.choose'), onPress };
  }

  const action = getAction();
  return (
    <SettingsRow
      leading={<StatusIcon status={item.status} />}
      label={title}
      description={details}
      hasChevron={hasChevron}
      onPress={action?.onPress}
      accessory={
        action && !hasChevron ? (
          <Text variant="bodyStrong" color="accent">
            {action.label}
          </Text>
        ) : (
          <StatusText item={item} />
        )
      }
    />
  );
}

function StatusIcon({ status }: { status: SyncItemStatus }): ReactElement {
  const { colors } = useTheme();
  if (status === 'downloading' || status === 'analyzing') {
    return (
      <View style={styles.spinner}>
        <ActivityIndicator color={colors.accent} />
      </View>
    );
  }
  const { Icon, color } = STATUS_ICONS[status];
  return <Icon size={ICON_SIZE} color={colors[color]} />;
}

function StatusText({ item }: { item: SyncItem }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { status, receivedBytes, download } = item;
  if (status === 'imported' || status === 'needsVehicle') return null;
  if (status === 'downloading' || (status === 'waiting' && receivedBytes > 0)) {
    const percent = Math.floor((100 * receivedBytes) / Math.max(1, download.sizeBytes));
    return <Text variant="measurementSmall">{formatPercent(percent)}</Text>;
  }
  return (
    <Text variant="footnote" color={status === 'failed' ? 'danger' : 'secondaryText'}>
      {t(`device.sync.item.${status}`)}
    </Text>
  );
}

const styles = StyleSheet.create({ spinner: { width: ICON_SIZE, alignItems: 'center' } });
