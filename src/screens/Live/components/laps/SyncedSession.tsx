import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useSyncItemLabels } from '@/components/sync/useSyncItemLabels';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { SyncItem } from '@/services/sync/syncQueue';

import { TintedPanel } from '../TintedPanel';

interface SyncedSessionProps {
  item: SyncItem;
  /** Shown while the item has no session to open, as after a deletion. */
  fallback: ReactElement;
}

/** Leads from the end of an automatic recording to its analysis. */
export function SyncedSession({ item, fallback }: SyncedSessionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { title, details, sessionId } = useSyncItemLabels(item);
  if (sessionId === null) return fallback;

  return (
    <TintedPanel>
      <View accessible style={styles.texts}>
        {!isNarrow && (
          <Text variant="caption" color="secondaryText" align="center">
            {t('live.lastSyncedSession')}
          </Text>
        )}
        <Text variant="headline" align="center" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        <Text variant="footnote" color="neutral" align="center">
          {details}
        </Text>
      </View>
      <Button
        variant="tinted"
        size="small"
        label={t('common.openSession')}
        onPress={() => navigation.navigate('SessionDetail', { sessionId })}
        style={styles.button}
      />
    </TintedPanel>
  );
}

const styles = StyleSheet.create({
  texts: { alignSelf: 'stretch', gap: 2 },
  button: { minWidth: '60%' },
});
