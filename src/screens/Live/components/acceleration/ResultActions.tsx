import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { SPACING } from '@/constants/layout';
import { useAppRuntime } from '@/hooks/useAppRuntime';

interface ResultActionsProps {
  isSaved: boolean;
  onEditNote: () => void;
}

export function ResultActions({ isSaved, onEditNote }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { acceleration } = useAppRuntime().live;
  return (
    <View style={styles.row}>
      <Button
        label={t('acceleration.note')}
        variant="secondary"
        icon={NotebookPen}
        isDisabled={!isSaved}
        onPress={onEditNote}
      />
      <Button
        label={t('acceleration.runAgain')}
        onPress={() => acceleration.dismissResult()}
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
