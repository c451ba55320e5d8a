import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface TextEntrySheetProps {
  title: string;
  initialText: string;
  field: Pick<
    ComponentProps<typeof TextField>,
    'label' | 'hint' | 'placeholder' | 'maxLength' | 'multiline' | 'autoCapitalize'
  >;
  isSaving: boolean;
  /** The sheet stays open, so that a failed save loses no text. */
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Edits one text, and asks before a change is discarded. */
export function TextEntrySheet({
  title,
  initialText,
  field,
  isSaving,
  onSave,
  onClose,
}: TextEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      isVisible
      title={title}
      onClose={() => (text === initialText ? onClose() : setIsConfirmingDiscard(true))}
    >
      <TextField
        {...field}
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : () => onSave(text)}
      />
      <Button label={t('common.save')} isLoading={isSaving} onPress={() => onSave(text)} />
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
        onConfirm={onClose}
      />
    </Sheet>
  );
}
