import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '@/hooks/useInbox';
import { dismissToast } from '@/stores/toastStore';

import { IconButton } from '../common/IconButton';

const MAX_BADGE_COUNT = 99;

/** The header button that opens the inbox, with the number of unanswered sessions. */
export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInbox().data?.pages[0]?.pendingCount ?? 0;
  const countText = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
  function openInbox(): void {
    // The toast of an arrival would cover the item that it announces.
    dismissToast();
    navigation.navigate('Inbox');
  }

  return (
    <IconButton
      variant="tinted"
      icon={Inbox}
      label={count > 0 ? t('inbox.buttonLabel', { count }) : t('inbox.title')}
      badgeText={count > 0 ? countText : undefined}
      onPress={openInbox}
    />
  );
}
