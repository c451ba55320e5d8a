import { useTranslation } from 'react-i18next';

import { HANDLE_PATTERN, normalizeHandle } from '@/services/sharing/accountFields';

import { type RequestField, useRequestField } from './useRequestField';
import { useSharingRequest } from './useSharingRequest';

/** The form that sets the account's handle. */
export function useOwnHandleField(
  initialText: string,
  onSaved: (handle: string) => void,
): RequestField {
  const { t } = useTranslation();
  const request = useSharingRequest(
    ({ accounts }, handle: string) => accounts.changeHandle(handle),
    (_result, handle) => onSaved(handle),
  );
  return useRequestField(request, {
    initialText,
    normalize: normalizeHandle,
    validate: (handle) =>
      HANDLE_PATTERN.test(handle) ? undefined : t('account.failure.invalidHandle'),
  });
}
