import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreApiError } from '@/api/apiError';
import { markInboxItemDeclined } from '@/api/inboxApi';
import type { InboxItem } from '@/api/schemas';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { type SharingRequest, useSharingRequest } from '@/hooks/useSharingRequest';
import { acceptInboxItem } from '@/services/sharing/acceptInboxItem';
import { showToast } from '@/stores/toastStore';

interface ItemAnswers {
  acceptance: SharingRequest<void>;
  /** From 0 to 1, while `acceptance` is pending. */
  acceptanceProgress: number;
  refusal: SharingRequest<void>;
}

export function useItemAnswers(item: InboxItem): ItemAnswers {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context, sharing } = useAppRuntime();
  const [acceptanceProgress, setAcceptanceProgress] = useState(0);

  const acceptance = useSharingRequest(
    ({ accounts }) => {
      setAcceptanceProgress(0);
      const { client } = accounts.requireAuthorization();
      return acceptInboxItem(context, client, item, setAcceptanceProgress);
    },
    (sessionId) => {
      void sharing.refreshInbox();
      if (navigation.isFocused()) navigation.navigate('SessionDetail', { sessionId });
      else showToast({ tone: 'success', message: t('inbox.accepted') });
    },
  );

  const refusal = useSharingRequest(async ({ accounts, refreshInbox }) => {
    const { client } = accounts.requireAuthorization();
    await ignoreApiError(markInboxItemDeclined(client, item.id), 'inboxItemNotFound');
    await refreshInbox();
  });

  return { acceptance, acceptanceProgress, refusal };
}
