import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { SPACING } from '@/constants/layout';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useIsLandscape } from '@/hooks/useIsLandscape';

interface ResultActionsProps {
  isSaved: boolean;
  onEditNote: () => void;
}

export function ResultActions({ isSaved, onEditNote }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { acceleration } = useAppRuntime().live;
  const size = useIsLandscape() ? 'small' : 'regular';
  return (
    <View style={styles.row}>
      <Button
        label={t('acceleration.note')}
        variant="secondary"
        size={size}
        icon={NotebookPen}
        isDisabled={!isSaved}
        onPress={onEditNote}
      />
      <Button
        label={t('acceleration.runAgain')}
        size={size}
        icon={RotateCw}
        onPress={() => acceleration.dismissResult()}
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flexGrow: 1, flexShrink: 1 },
});
