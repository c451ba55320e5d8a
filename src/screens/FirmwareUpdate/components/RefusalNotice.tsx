import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';

interface RefusalNoticeProps {
  message: string | null;
}

export function RefusalNotice({ message }: RefusalNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (message === null) return null;
  return (
    <Notice icon={CircleAlert} tone="danger" title={t('firmware.refusedTitle')} message={message} />
  );
}
