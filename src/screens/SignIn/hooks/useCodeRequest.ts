import { useTranslation } from 'react-i18next';

import { type SharingRequest, useSharingRequest } from '@/hooks/useSharingRequest';
import { LANGUAGES } from '@/types/settings';

/** Asks for a sign-in code, mailed in the app's language. */
export function useCodeRequest(onSent: (email: string) => void): SharingRequest<string> {
  const { i18n } = useTranslation();
  const language = LANGUAGES.find((candidate) => candidate === i18n.language) ?? 'en';
  return useSharingRequest(
    ({ accounts }, email: string) => accounts.requestCode(email, language),
    (_result, email) => onSent(email),
  );
}
