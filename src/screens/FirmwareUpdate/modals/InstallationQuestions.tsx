import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';

import type { Installation } from '../hooks/useInstallation';

interface InstallationQuestionsProps {
  installation: Installation;
}

export function InstallationQuestions({
  installation: { question, acceptQuestion, cancelInstallation, syncFirst },
}: InstallationQuestionsProps): ReactElement | null {
  const { t } = useTranslation();
  if (!question) return null;
  if (question.kind === 'notNewer') {
    const { version, installedVersion } = question;
    return (
      <ConfirmDialog
        isVisible
        title={t('firmware.notNewer.title', { version })}
        message={t('firmware.notNewer.message', { installedVersion })}
        confirmLabel={t('firmware.notNewer.confirm')}
        onConfirm={acceptQuestion}
        onCancel={cancelInstallation}
      />
    );
  }
  return (
    <Sheet isVisible title={t('firmware.unsynced.title')} onClose={cancelInstallation}>
      <Text color="secondaryText">
        {t('firmware.unsynced.message', { count: question.sessionCount })}
      </Text>
      <Button label={t('firmware.unsynced.syncFirst')} onPress={syncFirst} />
      <Button variant="secondary" label={t('firmware.unsynced.skip')} onPress={acceptQuestion} />
    </Sheet>
  );
}
