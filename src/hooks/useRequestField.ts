import { useState } from 'react';

import type { SharingRequest } from './useSharingRequest';

interface RequestFieldOptions {
  initialText?: string;
  isClearedOnSuccess?: boolean;
  normalize(text: string): string;
  /** Returns the user's message for a value that is not worth a request. */
  validate(value: string): string | undefined;
}

export interface RequestField {
  /** For a `TextField`. */
  fieldProps: {
    value: string;
    errorMessage: string | undefined;
    onChangeText(text: string): void;
    onSubmitEditing(): void;
  };
  submit(): void;
  isPending: boolean;
}

/** The state of a form with one field, whose value is the parameter of `request`. */
export function useRequestField(
  request: SharingRequest<string>,
  { initialText = '', isClearedOnSuccess = false, normalize, validate }: RequestFieldOptions,
): RequestField {
  const [text, setText] = useState(initialText);
  const [validationMessage, setValidationMessage] = useState<string>();

  function submit(): void {
    const value = normalize(text);
    const message = validate(value);
    setValidationMessage(message);
    if (message !== undefined) return;
    request.start(value, isClearedOnSuccess ? () => setText('') : undefined);
  }

  return {
    fieldProps: {
      value: text,
      errorMessage: validationMessage ?? request.errorMessage,
      onChangeText(changedText) {
        setText(changedText);
        setValidationMessage(undefined);
        request.clearError();
      },
      onSubmitEditing: submit,
    },
    submit,
    isPending: request.isPending,
  };
}
