import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ProgressCard } from '@/components/common/ProgressCard';

import type { ImportFlow } from '../hooks/useImportFlow';

interface ImportFooterProps {
  flow: ImportFlow;
  onConfirm: () => void;
}

export function ImportFooter({ flow, onConfirm }: ImportFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, progress, chooseFile } = flow;
  const anotherFileButton = (
    <Button
      variant="plain"
      size="small"
      label={t('import.chooseAnotherFile')}
      onPress={chooseFile}
    />
  );

  switch (state.status) {
    case 'idle':
      return <Button icon={FolderOpen} label={t('import.chooseFile')} onPress={chooseFile} />;
    case 'failed':
      return (
        <Button icon={FolderOpen} label={t('import.chooseAnotherFile')} onPress={chooseFile} />
      );
    case 'reading':
      return (
        <ProgressCard label={t('import.reading')} detail={state.fileName} progress={progress} />
      );
    case 'saving':
      return <ProgressCard label={t('import.saving')} progress={progress} />;
    case 'ready':
      return (
        <>
          <Button label={t('import.confirm')} onPress={onConfirm} />
          {anotherFileButton}
        </>
      );
    case 'duplicate':
    case 'imported':
      return (
        <>
          <Button
            label={t('common.openSession')}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: state.sessionId })}
          />
          {anotherFileButton}
        </>
      );
  }
}
