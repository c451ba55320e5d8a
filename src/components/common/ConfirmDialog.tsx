import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();

  // An open keyboard would cover the buttons, and the scroll view would spend a tap on closing it.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <Overlay justifyContent="center" onClose={onCancel}>
      <ScrollView role="alertdialog" style={styles.dialog} contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  dialog: {
    flexGrow: 0,
    width: '86%',
    maxWidth: 380,
    maxHeight: '90%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  buttons: { gap: SPACING.sm, marginTop: SPACING.md },
}));
