import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Avatar } from '@/components/sharing/Avatar';
import { listRecentRecipients } from '@/database/sendRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { formatHandle } from '@/utils/handle';

interface RecentRecipientsProps {
  userId: string;
  selectedHandle: string;
  onSelect: (handle: string) => void;
}

export function RecentRecipients({
  userId,
  selectedHandle,
  onSelect,
}: RecentRecipientsProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge } = useFormatters();
  const { data: recipients = [] } = useDatabaseQuery(['recentRecipients', userId], ({ database }) =>
    listRecentRecipients(database, userId),
  );
  if (recipients.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('send.recent')} />
      <ListCard>
        {recipients.map(({ handle, lastSentAtMs }) => (
          <SettingsRow
            key={handle}
            leading={<Avatar handle={handle} />}
            label={formatHandle(handle)}
            description={t('send.lastSent', { age: formatAge(lastSentAtMs) })}
            isChecked={handle === selectedHandle}
            accessory={handle === selectedHandle && <Check size={20} color={colors.accent} />}
            hasChevron={false}
            onPress={() => onSelect(handle)}
          />
        ))}
      </ListCard>
    </>
  );
}
