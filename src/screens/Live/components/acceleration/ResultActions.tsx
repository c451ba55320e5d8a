import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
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
  const isLandscape = useIsLandscape();
  const noteButtonProps = {
    label: t('acceleration.note'),
    icon: NotebookPen,
    isDisabled: !isSaved,
    onPress: onEditNote,
  };
  return (
    <View style={styles.row}>
      {isLandscape ? (
        <IconButton {...noteButtonProps} />
      ) : (
        <Button {...noteButtonProps} variant="secondary" />
      )}
      <Button
        label={t('acceleration.runAgain')}
        size={isLandscape ? 'small' : 'regular'}
        icon={RotateCw}
        onPress={() => acceleration.dismissResult()}
        style={!isLandscape && styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
