import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { type RequestField, useRequestField } from '@/hooks/useRequestField';
import { useSharingRequest } from '@/hooks/useSharingRequest';
import { HANDLE_PATTERN, normalizeHandle } from '@/services/sharing/accountFields';

/** The form that queues the session for the entered handle. */
export function useRecipientField(sessionId: string, ownHandle: string): RequestField {
  const { t } = useTranslation();

  function validateRecipient(handle: string): string | undefined {
    if (handle === '') return t('send.recipientRequired');
    if (handle.toLowerCase() === ownHandle.toLowerCase()) return t('send.recipientIsSelf');
    return HANDLE_PATTERN.test(handle) ? undefined : t('account.failure.userNotFound');
  }

  const request = useSharingRequest(
    ({ sendQueue }, handle: string) => sendQueue.sendSession(sessionId, handle),
    () => Keyboard.dismiss(),
  );
  return useRequestField(request, {
    isClearedOnSuccess: true,
    normalize: normalizeHandle,
    validate: validateRecipient,
  });
}
